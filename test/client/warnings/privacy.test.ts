import { expect, test, vi } from 'vitest';

import { createBackendSubscriptionApi } from '@/client/adapters/backend-subscription-api';
import { startLoopbackServer } from '@/test/support/loopback-server';
import { createPhone, DALLAS, TORONTO, type Phone } from '@/test/support/subscription-harness';

async function runEveryAction(phone: Phone) {
  await phone.turnOn({ shouldFollowPhone: false });
  await phone.getState().setShouldFollowPhone(true);
  await phone.backgroundLocation.movePhone(DALLAS);
  await phone.backgroundLocation.movePhone(TORONTO);
  await phone.getState().sendTestNotification();
  await phone.turnOff();
}

test('no request carries the home label or an unrounded coordinate', async () => {
  const server = await startLoopbackServer(({ method }, response) =>
    response.writeHead(method === 'POST' ? 202 : 204).end(),
  );
  await runEveryAction(await createPhone({ subscriptionApi: createBackendSubscriptionApi(server.url) }));

  const registration = '"pushToken":"fake-push-token","platform":"ios"';
  expect(server.requests.map(({ method, url, body }) => `${method} ${url} ${body}`.trim())).toEqual([
    `PUT /subscriptions/device-1 {${registration},"latRounded":36.15,"lonRounded":-95.99}`,
    `PUT /subscriptions/device-1 {${registration},"latRounded":35.47,"lonRounded":-97.52}`,
    `PUT /subscriptions/device-1 {${registration},"latRounded":32.78,"lonRounded":-96.8}`,
    `PUT /subscriptions/device-1 {${registration},"latRounded":36.15,"lonRounded":-95.99}`,
    'POST /subscriptions/device-1/test-notification',
    'DELETE /subscriptions/device-1',
  ]);
});

test('the stored state never holds the home label or an unrounded coordinate', async () => {
  const phone = await createPhone();
  const setItem = vi.spyOn(phone.storage, 'setItem');
  await runEveryAction(phone);

  const writtenText = setItem.mock.calls.join();
  expect(writtenText).toContain('"lat":32.78');
  expect(writtenText).not.toMatch(/Elm Street|\.\d{3}/);
});
