export { ErrorScreen as ErrorBoundary } from '@/components/root/error-screen';
export { RootLayout as default } from '@/components/root/root-layout';
