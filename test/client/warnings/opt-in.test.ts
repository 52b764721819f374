import { expect, test, vi } from 'vitest';

import { blockNextCall, createPhone, flushMicrotasks, TORONTO } from '@/test/support/subscription-harness';

test('while warnings are off, synchronization sends no request and fetches no token', async () => {
  const phone = await createPhone();
  const register = vi.spyOn(phone.pushService, 'register');
  await phone.synchronizeSubscription();
  expect(phone.getStatus()).toEqual({ type: 'off', reason: null, isDeletionPending: false });
  expect(phone.backend.requests).toEqual([]);
  expect(register).not.toHaveBeenCalled();
});

test('following the phone subscribes its rounded position', async () => {
  const phone = await createPhone();
  await phone.turnOn({ shouldFollowPhone: true });
  expect(phone.getBackendPositions()).toEqual([[35.47, -97.52]]);
  expect(phone.getStatus()).toEqual({
    type: 'on',
    shouldFollowPhone: true,
    coveredLocation: { source: 'phone', position: { lat: 35.47, lon: -97.52 } },
    hasUpdateFailed: false,
  });
});

test('covering home only subscribes the rounded home', async () => {
  const phone = await createPhone();
  await phone.turnOn({ shouldFollowPhone: false });
  expect(phone.getBackendPositions()).toEqual([[36.15, -95.99]]);
  expect(phone.getStatus()).toMatchObject({ coveredLocation: { source: 'home', reason: 'chosen' } });
});

test.each(['requestPermission', 'getPosition', 'startUpdates'] as const)(
  'covering home only does not call backgroundLocation.%s',
  async (methodName) => {
    const phone = await createPhone();
    const method = vi.spyOn(phone.backgroundLocation, methodName);
    await phone.turnOn({ shouldFollowPhone: false });
    expect(method).not.toHaveBeenCalled();
  },
);

test('denied background location falls back to home', async () => {
  const phone = await createPhone();
  phone.outcomes.location = 'denied';
  await phone.turnOn();
  expect(phone.getBackendPositions()).toEqual([[36.15, -95.99]]);
  expect(phone.getStatus()).toMatchObject({ coveredLocation: { reason: 'location-denied' } });
});

test('location updates that fail to start fall back to home', async () => {
  const phone = await createPhone();
  vi.spyOn(phone.backgroundLocation, 'startUpdates').mockRejectedValue(new Error('Unavailable'));
  await phone.turnOn();
  expect(phone.getStatus()).toMatchObject({ coveredLocation: { source: 'home' } });
});

test('an unknown phone position falls back to home', async () => {
  const phone = await createPhone();
  vi.spyOn(phone.backgroundLocation, 'getPosition').mockResolvedValue(null);
  await phone.turnOn();
  expect(phone.getStatus()).toMatchObject({ coveredLocation: { reason: 'position-unknown' } });
});

test('the status is turning-on until the backend confirms', async () => {
  const phone = await createPhone();
  blockNextCall(phone.subscriptionApi, 'putSubscription');
  void phone.turnOn();
  await flushMicrotasks();
  expect(phone.getStatus()).toEqual({ type: 'turning-on' });
});

test('two concurrent calls of turnOn subscribe once', async () => {
  const phone = await createPhone();
  await Promise.all([phone.turnOn(), phone.turnOn()]);
  expect(phone.backend.requests).toEqual(['PUT device-1']);
});

test('denied notifications revert to off without a request', async () => {
  const phone = await createPhone();
  phone.outcomes.push = 'denied';
  await phone.turnOn();
  expect(phone.getStatus()).toEqual({
    type: 'off',
    reason: 'notifications-denied',
    isDeletionPending: false,
  });
  expect(phone.backend.requests).toEqual([]);
});

test('a failed token request reverts to off', async () => {
  const phone = await createPhone();
  phone.outcomes.push = 'failure';
  await phone.turnOn();
  expect(phone.getStatus()).toMatchObject({ type: 'off', reason: 'push-unavailable' });
});

test('a home outside the US is refused before any prompt', async () => {
  const phone = await createPhone();
  const requestPermission = vi.spyOn(phone.pushService, 'requestPermission');
  await phone.homeStore.getState().saveHome(TORONTO, 'Toronto');
  await phone.turnOn();
  expect(phone.getStatus()).toMatchObject({ type: 'off', reason: 'outside-us' });
  expect(requestPermission).not.toHaveBeenCalled();
});

test.each(['outside-us', 'not-configured'] as const)('a PUT refused as %s reverts to off', async (reason) => {
  const phone = await createPhone();
  phone.backend.putRefusal = reason;
  await phone.turnOn();
  expect(phone.getStatus()).toEqual({ type: 'off', reason, isDeletionPending: false });
});

test('a failed opt-in stops location updates', async () => {
  const phone = await createPhone();
  phone.backend.networkMode = 'offline';
  await phone.turnOn();
  expect(phone.backgroundLocation.hasStartedUpdates()).toBe(false);
});

test('an opt-in without a response becomes a pending delete', async () => {
  const phone = await createPhone();
  phone.backend.networkMode = 'offline';
  await phone.turnOn();
  expect(phone.getStatus()).toEqual({ type: 'off', reason: 'server-unreachable', isDeletionPending: true });
});

test('a record created by a PUT whose response was lost is deleted', async () => {
  const phone = await createPhone();
  phone.backend.networkMode = 'response-lost';
  await phone.turnOn();
  expect(phone.backend.requests).toEqual(['PUT device-1', 'DELETE device-1']);
});

test('no PUT is sent if the deviceId cannot be stored', async () => {
  const phone = await createPhone();
  phone.failStorageWrites();
  await phone.turnOn();
  expect(phone.getStatus()).toMatchObject({ type: 'off', reason: 'storage-failure' });
  expect(phone.backend.requests).not.toContain('PUT device-1');
});

test('the opt-in is undone if its confirmation cannot be stored', async () => {
  const phone = await createPhone();
  const unblockPut = blockNextCall(phone.subscriptionApi, 'putSubscription');
  void phone.turnOn();
  await flushMicrotasks();
  phone.failStorageWrites();
  await unblockPut();
  expect(phone.getStatus()).toMatchObject({ type: 'off', reason: 'storage-failure' });
  expect(phone.backend.records.size).toBe(0);
});
