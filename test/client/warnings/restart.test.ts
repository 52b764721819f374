import { expect, test, vi } from 'vitest';

import {
  createPhone,
  createSubscribedPhone,
  DALLAS,
  flushMicrotasks,
  type Phone,
} from '@/test/support/subscription-harness';

/** Terminates `runAction` after 0, 1, 2... service calls, restarts, and lists the distinct results in order. */
async function collectRestartResults(
  preparePhone: () => Promise<Phone>,
  runAction: (phone: Phone) => Promise<void>,
) {
  const results = new Set<string>();
  for (let callCount = 0, wasTerminated = true; wasTerminated; callCount += 1) {
    const phone = await preparePhone();
    phone.terminateAfterCalls(callCount);
    void runAction(phone);
    await flushMicrotasks();
    wasTerminated = phone.isTerminated();
    await phone.restartApp();
    await phone.synchronizeSubscription();
    const updates = phone.backgroundLocation.hasStartedUpdates() ? 'started' : 'stopped';
    results.add(`${phone.getStatus().type}, records [${phone.getBackendPositions()}], updates ${updates}`);
  }
  return [...results];
}

test('a restart at any step of turning on ends completely off or completely on', async () => {
  expect(await collectRestartResults(createPhone, (phone) => phone.turnOn())).toEqual([
    'off, records [], updates stopped',
    'on, records [35.47,-97.52], updates started',
  ]);
});

test('a restart at any step of turning off ends completely on or completely off', async () => {
  expect(await collectRestartResults(createSubscribedPhone, (phone) => phone.turnOff())).toEqual([
    'on, records [35.47,-97.52], updates started',
    'off, records [], updates stopped',
  ]);
});

test('a restart at any step of a location update ends at the new position', async () => {
  const movePhone = (phone: Phone) => phone.backgroundLocation.movePhone(DALLAS);
  expect(await collectRestartResults(createSubscribedPhone, movePhone)).toEqual([
    'on, records [32.78,-96.8], updates started',
  ]);
});

test('the first service call of turning off persists it', async () => {
  const phone = await createSubscribedPhone();
  phone.terminateAfterCalls(1);
  void phone.turnOff();
  await flushMicrotasks();
  await phone.restartApp();
  expect(phone.getStatus()).toEqual({ type: 'turning-off' });
});

test('the confirmation of a deletion is not shown again after a restart', async () => {
  const phone = await createSubscribedPhone();
  await phone.turnOff();
  await phone.restartApp();
  expect(phone.getStatus()).toMatchObject({ type: 'off', reason: null });
});

test('a revocation that the location task detected is still reported after a restart', async () => {
  const phone = await createSubscribedPhone();
  phone.outcomes.push = 'denied';
  await phone.backgroundLocation.movePhone(DALLAS);
  await phone.restartApp();
  expect(phone.getStatus()).toMatchObject({ type: 'off', reason: 'permission-revoked' });
});

test('an invalid stored state loads as off', async () => {
  const phone = await createSubscribedPhone();
  phone.storage.items.set('warning-subscription', '{"version":1,"value":{"phase":"on"}}');
  await phone.restartApp();
  expect(phone.getStatus()).toMatchObject({ type: 'off' });
});

test('loading rejects if the storage cannot be read', async () => {
  const phone = await createSubscribedPhone();
  vi.spyOn(phone.storage, 'getItem').mockRejectedValue(new Error('Storage is locked'));
  await expect(phone.restartApp()).rejects.toThrow('Storage is locked');
});
