import { expect, test, vi } from 'vitest';

import { loadWarningCache } from '@/client/warnings/warning-cache';
import { buildWarning } from '@/test/support/build-warning';
import { createFakeClock } from '@/test/support/fake-clock';
import { createMemoryStorage } from '@/test/support/memory-storage';

const WARNING = buildWarning({ expires: '2026-06-01T13:30:00-05:00' });
const DAY_AFTER_EXPIRY_MS = Date.parse('2026-06-02T18:30:00Z');

async function createCacheWithWarning() {
  const dependencies = { storage: createMemoryStorage(), clock: createFakeClock() };
  const cache = await loadWarningCache(dependencies);
  cache.getState().saveWarning(WARNING);
  const reloadWarnings = async () => (await loadWarningCache(dependencies)).getState().warnings;
  return { ...dependencies, cache, reloadWarnings };
}

test('an expired warning survives a restart until a day after its expiry', async () => {
  const { clock, reloadWarnings } = await createCacheWithWarning();
  clock.setTime(DAY_AFTER_EXPIRY_MS - 1);
  expect(await reloadWarnings()).toEqual([WARNING]);
});

test('a day after its expiry, loading removes a warning from the cache and the storage', async () => {
  const { clock, storage, reloadWarnings } = await createCacheWithWarning();
  clock.setTime(DAY_AFTER_EXPIRY_MS);
  expect(await reloadWarnings()).toEqual([]);
  expect(storage.items.get('warning-cache')).toBe('{"version":1,"value":[]}');
});

test('saving a warning prunes those that expired a day ago', async () => {
  const { clock, cache } = await createCacheWithWarning();
  const laterWarning = buildWarning({ eventKey: 'later', expires: '2026-06-02T14:00:00-05:00' });
  clock.setTime(DAY_AFTER_EXPIRY_MS);
  cache.getState().saveWarning(laterWarning);
  expect(cache.getState().warnings).toEqual([laterWarning]);
});

test('a notification opened more than a day after its expiry still has its warning', async () => {
  const clock = createFakeClock(DAY_AFTER_EXPIRY_MS + 1);
  const cache = await loadWarningCache({ storage: createMemoryStorage(), clock });
  cache.getState().saveWarning(WARNING);
  expect(cache.getState().warnings).toEqual([WARNING]);
});

test('an update replaces only the warning with its eventKey', async () => {
  const { cache } = await createCacheWithWarning();
  cache.getState().saveWarning(buildWarning({ eventKey: 'other', alertId: 'other-alert' }));
  cache.getState().saveWarning({ ...WARNING, alertId: 'update' });
  expect(cache.getState().warnings.map(({ alertId }) => alertId)).toEqual(['other-alert', 'update']);
});

test('a warning is available even if the storage is full', async () => {
  const storage = createMemoryStorage();
  vi.spyOn(storage, 'setItem').mockRejectedValue(new Error('Storage is full'));
  const cache = await loadWarningCache({ storage, clock: createFakeClock() });
  cache.getState().saveWarning(WARNING);
  expect(cache.getState().warnings).toEqual([WARNING]);
});
