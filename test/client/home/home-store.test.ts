import { expect, test } from 'vitest';

import { loadHomeStore } from '@/client/home/home-store';
import type { KeyValueStorage } from '@/client/stored-record';
import { createFakeClock } from '@/test/support/fake-clock';
import { createMemoryStorage } from '@/test/support/memory-storage';
import { buildStoredItems } from '@/test/support/stored-items';
import { JACKSON } from '@/test/support/strike-builders';

const STORED_ITEMS = buildStoredItems({ home: { ...JACKSON, label: 'Jackson' } });
const loadStore = (storage: KeyValueStorage) =>
  loadHomeStore({ storage, deviceClock: createFakeClock(), createUuid: () => 'new-id' });

test('a saved home survives a restart', async () => {
  const storage = createMemoryStorage();
  await (await loadStore(storage)).getState().saveHome(JACKSON, 'Jackson');

  const { home } = (await loadStore(storage)).getState();

  expect(home).toEqual({ id: 'new-id', ...JACKSON, label: 'Jackson', createdAt: '2026-06-01T18:00:00.000Z' });
});

test('a home in format version 1 opens beside an unreadable settings record', async () => {
  const store = await loadStore(createMemoryStorage({ ...STORED_ITEMS, settings: '{"version":' }));

  expect(store.getState().home).toMatchObject({ ...JACKSON, label: 'Jackson' });
});

test('deleting home removes it from the storage', async () => {
  const storage = createMemoryStorage(STORED_ITEMS);

  await (await loadStore(storage)).getState().deleteHome();

  expect(storage.items.size).toBe(0);
});

test('a failed save rejects and keeps the previous home', async () => {
  const store = await loadStore({
    ...createMemoryStorage(STORED_ITEMS),
    setItem: () => Promise.reject(new Error('Disk full')),
  });

  await expect(store.getState().saveHome({ lat: 1, lon: 2 }, 'Elsewhere')).rejects.toThrow('Disk full');

  expect(store.getState().home?.label).toBe('Jackson');
});
