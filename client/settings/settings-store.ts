import { createStore, type StoreApi } from 'zustand/vanilla';

import { createStoredRecord, type KeyValueStorage } from '@/client/stored-record';
import type { ToastStore } from '@/client/toast-store';
import { createDefaultSettings, settingsSchema, type Settings, type Units } from '@/domain/settings';

export interface SettingsState {
  settings: Settings;
  /** Takes effect at once. If the storage fails, the change lasts until the app closes and a toast says so. */
  updateSettings: (changes: Partial<Settings>) => void;
}

export type SettingsStore = StoreApi<SettingsState>;

interface SettingsStoreDependencies {
  storage: KeyValueStorage;
  localeUnits: Units;
  toastStore: ToastStore;
}

export async function loadSettingsStore({
  storage,
  localeUnits,
  toastStore,
}: SettingsStoreDependencies): Promise<SettingsStore> {
  const record = createStoredRecord(storage, 'settings', settingsSchema);
  const storedSettings = await record.readValue();

  return createStore<SettingsState>((set, get) => ({
    settings: storedSettings ?? createDefaultSettings(localeUnits),
    updateSettings: (changes) => {
      const settings = { ...get().settings, ...changes };
      set({ settings });
      record.writeValue(settings).catch(() => {
        toastStore.getState().showToast('Couldn’t save that setting. Free up some storage and try again.');
      });
    },
  }));
}
