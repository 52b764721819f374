import { expect, test } from 'vitest';

import { loadSettingsStore } from '@/client/settings/settings-store';
import type { KeyValueStorage } from '@/client/stored-record';
import { createToastStore } from '@/client/toast-store';
import { createMemoryStorage } from '@/test/support/memory-storage';

const DEFAULT_SETTINGS = {
  units: 'mi',
  soundOn: true,
  volume: 0.7,
  windOn: true,
  radarOn: false,
  radarOpacity: 0.5,
};
const loadStore = (storage: KeyValueStorage, toastStore = createToastStore()) =>
  loadSettingsStore({ storage, localeUnits: 'mi', toastStore });

test('a new install has the default settings, with the units of the locale', async () => {
  expect((await loadStore(createMemoryStorage())).getState().settings).toEqual(DEFAULT_SETTINGS);
});

test('a change survives a restart', async () => {
  const storage = createMemoryStorage();
  (await loadStore(storage)).getState().updateSettings({ windOn: false });

  expect((await loadStore(storage)).getState().settings).toEqual({ ...DEFAULT_SETTINGS, windOn: false });
});

test.each(['{"version":', 'null', '{"version":1,"value":{"volume":"loud"}}'])(
  'the unreadable record %s gives the defaults',
  async (settings) => {
    expect((await loadStore(createMemoryStorage({ settings }))).getState().settings).toEqual(
      DEFAULT_SETTINGS,
    );
  },
);

test('repeated failed saves show one toast', async () => {
  const toastStore = createToastStore();
  const store = await loadStore(
    { ...createMemoryStorage(), setItem: () => Promise.reject(new Error('Disk full')) },
    toastStore,
  );

  store.getState().updateSettings({ volume: 0.1 });
  store.getState().updateSettings({ volume: 0.2 });

  await expect.poll(() => toastStore.getState().messages).toEqual([expect.stringContaining('Couldn’t save')]);
});
