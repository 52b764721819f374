import { expect, test, vi } from 'vitest';

import { createFakePushService } from '@/dev/fakes/fake-push-service';

test('launchData is delivered to the first subscription only', () => {
  const pushService = createFakePushService({ getOutcome: () => 'granted', launchData: { type: 'test' } });
  const listener = vi.fn();
  const unsubscribe = pushService.onNotification(listener);
  unsubscribe();
  pushService.onNotification(listener);
  expect(listener.mock.calls).toEqual([[{ type: 'test' }]]);
});

test('openNotification reaches a subscribed listener', () => {
  const pushService = createFakePushService({ getOutcome: () => 'granted' });
  const listener = vi.fn();
  pushService.onNotification(listener);
  pushService.openNotification({ type: 'test' });
  expect(listener.mock.calls).toEqual([[{ type: 'test' }]]);
});
