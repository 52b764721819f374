import { expect, test, vi } from 'vitest';

import {
  blockNextCall,
  createSubscribedPhone,
  DALLAS,
  flushMicrotasks,
  TORONTO,
} from '@/test/support/subscription-harness';

test('a position 1.1 km from the covered one is uploaded', async () => {
  const phone = await createSubscribedPhone();
  await phone.backgroundLocation.movePhone({ lat: 35.4799, lon: -97.52 });
  expect(phone.getBackendPositions()).toEqual([[35.48, -97.52]]);
});

test('a position 0.9 km from the covered one is not uploaded, although it is in another cell', async () => {
  const phone = await createSubscribedPhone();
  await phone.backgroundLocation.movePhone({ lat: 35.4781, lon: -97.52 });
  expect(phone.backend.requests).toEqual([]);
});

test('after a PUT without a response, a return to the covered position is uploaded', async () => {
  const phone = await createSubscribedPhone();
  phone.backend.networkMode = 'response-lost';
  await phone.backgroundLocation.movePhone(DALLAS);
  phone.backend.networkMode = 'online';
  await phone.backgroundLocation.movePhone({ lat: 35.47, lon: -97.52 });
  expect(phone.getBackendPositions()).toEqual([[35.47, -97.52]]);
});

test('a phone outside the US covers home', async () => {
  const phone = await createSubscribedPhone();
  await phone.backgroundLocation.movePhone(TORONTO);
  expect(phone.getBackendPositions()).toEqual([[36.15, -95.99]]);
  expect(phone.getStatus()).toMatchObject({ coveredLocation: { reason: 'phone-outside-us' } });
});

test('further moves outside the US send no request', async () => {
  const phone = await createSubscribedPhone();
  await phone.backgroundLocation.movePhone(TORONTO);
  await phone.backgroundLocation.movePhone({ lat: 45.5, lon: -73.57 });
  expect(phone.backend.requests).toEqual(['PUT device-1']);
});

test('a phone that returns to the US is followed again', async () => {
  const phone = await createSubscribedPhone();
  await phone.backgroundLocation.movePhone(TORONTO);
  await phone.backgroundLocation.movePhone(DALLAS);
  expect(phone.getBackendPositions()).toEqual([[32.78, -96.8]]);
});

test('a failed position request keeps the last position of the phone', async () => {
  const phone = await createSubscribedPhone();
  vi.spyOn(phone.backgroundLocation, 'getPosition').mockResolvedValue(null);
  await phone.synchronizeSubscription();
  expect(phone.getBackendPositions()).toEqual([[35.47, -97.52]]);
});

test('revoked location permission stops updates and covers home', async () => {
  const phone = await createSubscribedPhone();
  phone.outcomes.location = 'denied';
  await phone.synchronizeSubscription();
  expect(phone.backgroundLocation.hasStartedUpdates()).toBe(false);
  expect(phone.getBackendPositions()).toEqual([[36.15, -95.99]]);
});

test('location permission granted in system settings resumes following', async () => {
  const phone = await createSubscribedPhone();
  phone.outcomes.location = 'denied';
  await phone.synchronizeSubscription();
  phone.outcomes.location = 'granted';
  await phone.synchronizeSubscription();
  await phone.backgroundLocation.movePhone(DALLAS);
  expect(phone.getBackendPositions()).toEqual([[32.78, -96.8]]);
});

test('asking to follow later prompts for permission and covers the phone', async () => {
  const phone = await createSubscribedPhone({ shouldFollowPhone: false });
  const requestPermission = vi.spyOn(phone.backgroundLocation, 'requestPermission');
  await phone.getState().setShouldFollowPhone(true);
  expect(requestPermission).toHaveBeenCalledOnce();
  expect(phone.getBackendPositions()).toEqual([[35.47, -97.52]]);
});

test('switching to home stops updates while a PUT hangs', async () => {
  const phone = await createSubscribedPhone();
  blockNextCall(phone.subscriptionApi, 'putSubscription');
  void phone.synchronizeSubscription();
  await flushMicrotasks();
  void phone.getState().setShouldFollowPhone(false);
  await flushMicrotasks();
  expect(phone.backgroundLocation.hasStartedUpdates()).toBe(false);
});

test('a position that arrives after switching to home is not sent', async () => {
  const phone = await createSubscribedPhone();
  const putSubscription = vi.spyOn(phone.subscriptionApi, 'putSubscription');
  const unblockPosition = blockNextCall(phone.backgroundLocation, 'getPosition');
  void phone.synchronizeSubscription();
  await flushMicrotasks();
  void phone.getState().setShouldFollowPhone(false);
  await unblockPosition();
  expect(putSubscription.mock.calls.map(([, body]) => body.latRounded)).toEqual([36.15, 36.15]);
});

test('an update that launches the app waits for the stored state and is uploaded', async () => {
  const phone = await createSubscribedPhone();
  const unblockRead = blockNextCall(phone.storage, 'getItem');
  void phone.restartApp();
  void phone.backgroundLocation.movePhone(DALLAS);
  await flushMicrotasks();
  await unblockRead();
  expect(phone.getBackendPositions()).toEqual([[32.78, -96.8]]);
});

test('an update that arrives while warnings are off stops the updates without a PUT', async () => {
  const phone = await createSubscribedPhone();
  vi.spyOn(phone.backgroundLocation, 'stopUpdates').mockRejectedValueOnce(new Error('Context lost'));
  await phone.turnOff();
  await phone.backgroundLocation.movePhone(DALLAS);
  expect(phone.backgroundLocation.hasStartedUpdates()).toBe(false);
  expect(phone.backend.requests).toEqual(['DELETE device-1']);
});
