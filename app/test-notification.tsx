export { TestNotificationScreen as default } from '@/components/warnings/test-notification-screen';
