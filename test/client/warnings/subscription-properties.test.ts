import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { NETWORK_MODES } from '@/test/support/memory-subscription-api';
import {
  blockNextCall,
  createPhone,
  DALLAS,
  flushMicrotasks,
  TORONTO,
  type Phone,
} from '@/test/support/subscription-harness';

type UnblockCall = () => Promise<void>;

const PROPERTY_OPTIONS = { seed: 20260601, numRuns: 500 };
const BLOCKABLE_METHODS = [
  ['pushService', 'requestPermission'],
  ['pushService', 'register'],
  ['backgroundLocation', 'startUpdates'],
  ['backgroundLocation', 'getPosition'],
  ['subscriptionApi', 'deleteSubscription'],
  ['subscriptionApi', 'putSubscription'],
];

/** Store actions are not awaited, so that they overlap with the commands that follow. */
const COMMANDS: Record<string, (phone: Phone, blockedCalls: UnblockCall[]) => unknown> = {
  'turn on': (phone) => void phone.turnOn(),
  'turn on for home': (phone) => void phone.turnOn({ shouldFollowPhone: false }),
  'turn off': (phone) => void phone.turnOff(),
  'turn off and on': (phone) => void Promise.all([phone.turnOff(), phone.turnOn()]),
  'follow phone': (phone) => void phone.getState().setShouldFollowPhone(true),
  'cover home': (phone) => void phone.getState().setShouldFollowPhone(false),
  synchronize: (phone) => void phone.synchronizeSubscription(),
  'move phone to Dallas': (phone) => void phone.backgroundLocation.movePhone(DALLAS),
  'move phone to Toronto': (phone) => void phone.backgroundLocation.movePhone(TORONTO),
  'move home to Dallas': (phone) => phone.homeStore.getState().saveHome(DALLAS, 'Dallas'),
  'move home to Toronto': (phone) => phone.homeStore.getState().saveHome(TORONTO, 'Toronto'),
  'revoke notifications': (phone) => (phone.outcomes.push = 'denied'),
  'revoke location': (phone) => (phone.outcomes.location = 'denied'),
  'fail storage writes': (phone) => phone.failStorageWrites(),
  'terminate after 5 calls': (phone) => phone.isTerminated() || phone.terminateAfterCalls(5),
  restart: (phone) => phone.restartApp(),
  'clear faults': clearFaults,
};
for (const networkMode of NETWORK_MODES) {
  COMMANDS[`network ${networkMode}`] = (phone) => (phone.backend.networkMode = networkMode);
}
for (const [serviceName, methodName] of BLOCKABLE_METHODS) {
  COMMANDS[`block ${methodName}`] = (phone, blockedCalls) =>
    blockedCalls.push(blockNextCall(phone[serviceName], methodName));
}

// Half of the commands make progress, because a sequence of faults alone never subscribes.
const commandNamesArbitrary = fc.array(
  fc.oneof(
    fc.constantFrom(...Object.keys(COMMANDS)),
    fc.constantFrom('turn on', 'turn off', 'synchronize', 'restart', 'clear faults'),
  ),
  { maxLength: 40, size: 'max' },
);

async function clearFaults(phone: Phone, blockedCalls: UnblockCall[]) {
  phone.backend.networkMode = 'online';
  Object.assign(phone.outcomes, { push: 'granted', location: 'granted' });
  vi.spyOn(phone.storage, 'setItem').mockRestore();
  for (const unblockCall of blockedCalls.splice(0)) await unblockCall();
}

/** Runs the commands on a new phone, and leaves it running without faults. */
async function runCommands(commandNames: string[], checkInvariant = (_phone: Phone) => {}) {
  const phone = await createPhone();
  const blockedCalls: UnblockCall[] = [];
  for (const commandName of [...commandNames, 'clear faults']) {
    await COMMANDS[commandName](phone, blockedCalls);
    await flushMicrotasks();
    checkInvariant(phone);
  }
  if (phone.isTerminated()) await phone.restartApp();
  phone.terminateAfterCalls(Infinity);
  return phone;
}

test('after any sequence, off and a synchronization leave no record and no location updates', async () => {
  const property = fc.asyncProperty(commandNamesArbitrary, async (commandNames) => {
    const phone = await runCommands(commandNames);
    await phone.turnOff();
    await phone.synchronizeSubscription();
    expect([...phone.backend.records.keys()]).toEqual([]);
    expect(phone.backgroundLocation.hasStartedUpdates()).toBe(false);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('after any sequence and a synchronization, the backend holds exactly what the status reports', async () => {
  const property = fc.asyncProperty(commandNamesArbitrary, async (commandNames) => {
    const phone = await runCommands(commandNames);
    await phone.synchronizeSubscription();
    const status = phone.getStatus();
    const reportedPositions = status.type === 'on' ? [status.coveredLocation.position] : [];
    expect(['on', 'off']).toContain(status.type);
    expect(phone.getBackendPositions()).toEqual(reportedPositions.map(({ lat, lon }) => [lat, lon]));
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('at every step, the phone has stored the deviceId of each record on the backend', async () => {
  const property = fc.asyncProperty(commandNamesArbitrary, async (commandNames) => {
    await runCommands(commandNames, ({ backend, storage }) => {
      for (const deviceId of backend.records.keys()) {
        expect(storage.items.get('warning-subscription')).toContain(`"${deviceId}"`);
      }
    });
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});
