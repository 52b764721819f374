import { expect, test, vi } from 'vitest';

import {
  blockNextCall,
  createPhone,
  createSubscribedPhone,
  DALLAS,
  flushMicrotasks,
} from '@/test/support/subscription-harness';

async function createOfflinePhoneWithPendingDelete() {
  const phone = await createSubscribedPhone();
  phone.backend.networkMode = 'offline';
  await phone.turnOff();
  return phone;
}

test('turning off deletes the record', async () => {
  const phone = await createSubscribedPhone();
  await phone.turnOff();
  expect(phone.backend.records.size).toBe(0);
  expect(phone.getStatus()).toEqual({ type: 'off', reason: 'deleted', isDeletionPending: false });
});

test('turning off leaves nothing in storage', async () => {
  const phone = await createSubscribedPhone();
  await phone.turnOff();
  expect(phone.storage.items.size).toBe(0);
});

test('turning off unregisters the token', async () => {
  const phone = await createSubscribedPhone();
  const unregister = vi.spyOn(phone.pushService, 'unregister');
  await phone.turnOff();
  expect(unregister).toHaveBeenCalledOnce();
});

test('a failure to unregister the token does not leave the deletion pending', async () => {
  const phone = await createSubscribedPhone();
  vi.spyOn(phone.pushService, 'unregister').mockRejectedValue(new Error('Timeout'));
  await phone.turnOff();
  expect(phone.getStatus()).toMatchObject({ type: 'off', isDeletionPending: false });
});

test('the status is turning-off until the backend confirms', async () => {
  const phone = await createSubscribedPhone();
  blockNextCall(phone.subscriptionApi, 'deleteSubscription');
  void phone.turnOff();
  await flushMicrotasks();
  expect(phone.getStatus()).toEqual({ type: 'turning-off' });
});

test('off while offline, then a restart, then online deletes the record', async () => {
  const phone = await createOfflinePhoneWithPendingDelete();
  await phone.restartApp();
  expect(phone.getStatus()).toEqual({ type: 'deletion-pending' });

  phone.backend.networkMode = 'online';
  await phone.synchronizeSubscription();
  expect(phone.backend.records.size).toBe(0);
  expect(phone.getStatus()).toMatchObject({ type: 'off', reason: 'deleted' });
});

test('a hanging PUT does not delay stopping location updates', async () => {
  const phone = await createSubscribedPhone();
  blockNextCall(phone.subscriptionApi, 'putSubscription');
  void phone.synchronizeSubscription();
  await flushMicrotasks();
  void phone.turnOff();
  await flushMicrotasks();
  expect(phone.backgroundLocation.hasStartedUpdates()).toBe(false);
});

test('a hanging PUT does not delay persisting off', async () => {
  const phone = await createSubscribedPhone();
  blockNextCall(phone.subscriptionApi, 'putSubscription');
  void phone.synchronizeSubscription();
  await flushMicrotasks();
  void phone.turnOff();
  await flushMicrotasks();
  await phone.restartApp();
  expect(phone.getStatus()).toEqual({ type: 'turning-off' });
});

test('a slow start of location updates does not outlast turning off', async () => {
  const phone = await createSubscribedPhone();
  const unblockStart = blockNextCall(phone.backgroundLocation, 'startUpdates');
  void phone.backgroundLocation.movePhone({ lat: 35.47, lon: -97.52 });
  await flushMicrotasks();
  void phone.turnOff();
  await flushMicrotasks();
  await unblockStart();
  expect(phone.backgroundLocation.hasStartedUpdates()).toBe(false);
});

test('a slow write of an earlier state does not overwrite off', async () => {
  const phone = await createSubscribedPhone();
  const unblockWrite = blockNextCall(phone.storage, 'setItem');
  void phone.getState().setShouldFollowPhone(false);
  void phone.turnOff();
  await flushMicrotasks();
  await unblockWrite();
  await phone.restartApp();
  expect(phone.getStatus()).toMatchObject({ type: 'off' });
});

test('the DELETE follows a PUT that the location task has in progress', async () => {
  const phone = await createSubscribedPhone();
  const unblockPut = blockNextCall(phone.subscriptionApi, 'putSubscription');
  void phone.backgroundLocation.movePhone(DALLAS);
  await flushMicrotasks();
  void phone.turnOff();
  await flushMicrotasks();
  await unblockPut();
  expect(phone.backend.requests).toEqual(['PUT device-1', 'DELETE device-1']);
});

test.each([
  ['pushService', 'requestPermission'],
  ['backgroundLocation', 'requestPermission'],
  ['pushService', 'register'],
  ['backgroundLocation', 'startUpdates'],
  ['backgroundLocation', 'getPosition'],
])('turning off during %s.%s cancels the opt-in', async (serviceName, methodName) => {
  const phone = await createPhone();
  const unblockCall = blockNextCall(phone[serviceName], methodName);
  void phone.turnOn();
  await flushMicrotasks();
  void phone.turnOff();
  await flushMicrotasks();
  await unblockCall();
  expect(phone.getStatus()).toMatchObject({ type: 'off' });
  expect(phone.backend.requests).not.toContain('PUT device-1');
  expect(phone.backgroundLocation.hasStartedUpdates()).toBe(false);
});

test('an unanswered prompt does not block a later opt-in', async () => {
  const phone = await createPhone();
  phone.outcomes.push = 'pending';
  void phone.turnOn();
  await flushMicrotasks();
  await phone.turnOff();
  phone.outcomes.push = 'granted';
  await phone.turnOn();
  expect(phone.backend.requests).toEqual(['PUT device-2']);
});

test('the response to an ended opt-in does not confirm the next one', async () => {
  const phone = await createPhone();
  const unblockFirstPut = blockNextCall(phone.subscriptionApi, 'putSubscription');
  void phone.turnOn();
  await flushMicrotasks();
  void phone.turnOff();
  void phone.turnOn();
  await flushMicrotasks();
  blockNextCall(phone.subscriptionApi, 'putSubscription');
  await unblockFirstPut();
  expect(phone.getStatus()).toEqual({ type: 'turning-on' });
});

test('turning on while a delete is pending completes it, then subscribes a new deviceId', async () => {
  const phone = await createOfflinePhoneWithPendingDelete();
  phone.backend.networkMode = 'online';
  await phone.turnOn();
  expect(phone.backend.requests).toEqual(['DELETE device-1', 'DELETE device-1', 'PUT device-2']);
  expect([...phone.backend.records.keys()]).toEqual(['device-2']);
});

test('completing an earlier delete does not unregister the token of the new opt-in', async () => {
  const phone = await createSubscribedPhone();
  const unregister = vi.spyOn(phone.pushService, 'unregister');
  phone.backend.networkMode = 'offline';
  await phone.turnOff();
  phone.backend.networkMode = 'online';
  await phone.turnOn();
  expect(unregister).not.toHaveBeenCalled();
});

test('turning off deletes the record even if the storage is full', async () => {
  const phone = await createSubscribedPhone();
  phone.failStorageWrites();
  await phone.turnOff();
  expect(phone.backend.records.size).toBe(0);
});

test('a pending delete that could not be stored is reported until a synchronization stores it', async () => {
  const phone = await createSubscribedPhone();
  phone.backend.networkMode = 'offline';
  const setItem = phone.failStorageWrites();
  await phone.turnOff();
  expect(phone.getState().hasStorageFailed).toBe(true);

  setItem.mockRestore();
  blockNextCall(phone.subscriptionApi, 'deleteSubscription');
  void phone.synchronizeSubscription();
  await flushMicrotasks();
  expect(phone.getState().hasStorageFailed).toBe(false);
});

test('if off was never stored, the PUT for the deleted deviceId turns warnings off', async () => {
  const phone = await createSubscribedPhone();
  phone.failStorageWrites();
  vi.spyOn(phone.storage, 'removeItem').mockRejectedValue(new Error('Storage is read-only'));
  await phone.turnOff();
  await phone.restartApp();
  await phone.synchronizeSubscription();
  expect(phone.backend.requests).toContain('PUT device-1');
  expect(phone.getStatus()).toEqual({ type: 'off', reason: 'deleted', isDeletionPending: false });
});
