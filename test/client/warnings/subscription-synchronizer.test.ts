import { describe, expect, test, vi } from 'vitest';

import {
  blockNextCall,
  createPhone,
  createSubscribedPhone,
  DALLAS,
  flushMicrotasks,
  TORONTO,
  type Phone,
} from '@/test/support/subscription-harness';

async function startSynchronization(phone: Phone) {
  const stopSynchronization = phone.getState().startSynchronization();
  await flushMicrotasks();
  return stopSynchronization;
}

describe('triggers', () => {
  test('starting repeats the PUT', async () => {
    const phone = await createSubscribedPhone();
    await phone.restartApp();
    await startSynchronization(phone);
    expect(phone.backend.requests).toEqual(['PUT device-1']);
  });

  test('a cycle through the background repeats the PUT once', async () => {
    const phone = await createSubscribedPhone();
    await startSynchronization(phone);
    phone.appLifecycle.setForeground(false);
    phone.appLifecycle.setForeground(true);
    await flushMicrotasks();
    expect(phone.backend.requests).toEqual(['PUT device-1', 'PUT device-1']);
  });

  test('a rotated token is uploaded', async () => {
    const phone = await createSubscribedPhone();
    const onTokenChange = vi.spyOn(phone.pushService, 'onTokenChange');
    await startSynchronization(phone);
    vi.spyOn(phone.pushService, 'register').mockResolvedValue({ pushToken: 'rotated', platform: 'ios' });
    const [emitTokenChange] = onTokenChange.mock.lastCall;
    emitTokenChange();
    await flushMicrotasks();
    expect(phone.backend.records.get('device-1')?.pushToken).toBe('rotated');
  });

  test('nothing triggers a request after synchronization is stopped', async () => {
    const phone = await createSubscribedPhone();
    const stopSynchronization = await startSynchronization(phone);
    stopSynchronization();
    phone.appLifecycle.setForeground(true);
    await phone.homeStore.getState().saveHome(DALLAS, 'Dallas');
    await flushMicrotasks();
    expect(phone.backend.requests).toEqual(['PUT device-1']);
  });
});

describe('home', () => {
  test('moving home moves a subscription that covers home', async () => {
    const phone = await createSubscribedPhone({ shouldFollowPhone: false });
    await startSynchronization(phone);
    await phone.homeStore.getState().saveHome(DALLAS, 'Dallas');
    await flushMicrotasks();
    expect(phone.getBackendPositions()).toEqual([[32.78, -96.8]]);
  });

  test('moving home outside the US turns warnings off and deletes the record', async () => {
    const phone = await createSubscribedPhone();
    await startSynchronization(phone);
    await phone.homeStore.getState().saveHome(TORONTO, 'Toronto');
    await flushMicrotasks();
    expect(phone.getStatus()).toMatchObject({ type: 'off', reason: 'outside-us' });
    expect(phone.backend.records.size).toBe(0);
  });

  test('deleting home turns warnings off and deletes the record', async () => {
    const phone = await createSubscribedPhone();
    await startSynchronization(phone);
    await phone.homeStore.getState().deleteHome();
    await flushMicrotasks();
    expect(phone.getStatus()).toMatchObject({ type: 'off', reason: 'deleted' });
    expect(phone.backend.records.size).toBe(0);
  });

  test('deleting home stops location updates while a PUT hangs', async () => {
    const phone = await createSubscribedPhone();
    blockNextCall(phone.subscriptionApi, 'putSubscription');
    await startSynchronization(phone);
    await phone.homeStore.getState().deleteHome();
    await flushMicrotasks();
    expect(phone.backgroundLocation.hasStartedUpdates()).toBe(false);
  });

  test('moving home back to the US clears the outside-us reason', async () => {
    const phone = await createSubscribedPhone();
    await startSynchronization(phone);
    await phone.homeStore.getState().saveHome(TORONTO, 'Toronto');
    await phone.homeStore.getState().saveHome(DALLAS, 'Dallas');
    await flushMicrotasks();
    expect(phone.getStatus()).toMatchObject({ type: 'off', reason: null });
  });
});

describe('notification permission', () => {
  test('revoking it turns warnings off and deletes the record', async () => {
    const phone = await createSubscribedPhone();
    phone.outcomes.push = 'denied';
    await phone.synchronizeSubscription();
    expect(phone.getStatus()).toMatchObject({ type: 'off', reason: 'permission-revoked' });
    expect(phone.backend.records.size).toBe(0);
  });

  test('revoking it while offline reads off at once', async () => {
    const phone = await createSubscribedPhone();
    phone.outcomes.push = 'denied';
    phone.backend.networkMode = 'offline';
    await phone.synchronizeSubscription();
    expect(phone.getStatus()).toEqual({ type: 'off', reason: 'permission-revoked', isDeletionPending: true });
  });

  test('a failed check does not count as a revocation', async () => {
    const phone = await createSubscribedPhone();
    vi.spyOn(phone.pushService, 'hasPermission').mockRejectedValue(new Error('Context lost'));
    await phone.synchronizeSubscription();
    expect(phone.getStatus()).toMatchObject({ type: 'on', hasUpdateFailed: true });
  });

  test('granting it in system settings clears the notifications-denied reason', async () => {
    const phone = await createPhone();
    phone.outcomes.push = 'denied';
    await phone.turnOn();
    phone.outcomes.push = 'granted';
    await phone.synchronizeSubscription();
    expect(phone.getStatus()).toMatchObject({ type: 'off', reason: null });
  });
});

describe('failed update', () => {
  test('warnings stay on with the last confirmed position', async () => {
    const phone = await createSubscribedPhone();
    phone.backend.networkMode = 'offline';
    await phone.backgroundLocation.movePhone(DALLAS);
    expect(phone.getStatus()).toEqual({
      type: 'on',
      shouldFollowPhone: true,
      coveredLocation: { source: 'phone', position: { lat: 35.47, lon: -97.52 } },
      hasUpdateFailed: true,
    });
  });

  test('a backend that is temporarily not configured does not end the subscription', async () => {
    const phone = await createSubscribedPhone();
    phone.backend.putRefusal = 'not-configured';
    await phone.synchronizeSubscription();
    expect(phone.getStatus()).toMatchObject({ type: 'on', hasUpdateFailed: true });
  });

  test('the next successful PUT clears the failure', async () => {
    const phone = await createSubscribedPhone();
    phone.backend.networkMode = 'offline';
    await phone.synchronizeSubscription();
    phone.backend.networkMode = 'online';
    await phone.synchronizeSubscription();
    expect(phone.getStatus()).toMatchObject({ type: 'on', hasUpdateFailed: false });
  });
});

describe('test notification', () => {
  test('is requested for the current deviceId', async () => {
    const phone = await createSubscribedPhone();
    expect(await phone.getState().sendTestNotification()).toBe('sent');
    expect(phone.backend.requests).toEqual(['POST device-1']);
  });

  test('sends no request while warnings are off', async () => {
    const phone = await createPhone();
    expect(await phone.getState().sendTestNotification()).toBe('not-subscribed');
    expect(phone.backend.requests).toEqual([]);
  });

  test('restores a record that the backend removed', async () => {
    const phone = await createSubscribedPhone();
    phone.backend.records.clear();
    expect(await phone.getState().sendTestNotification()).toBe('sent');
  });
});
