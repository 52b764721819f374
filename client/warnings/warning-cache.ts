import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createStoredRecord, type KeyValueStorage } from '@/client/stored-record';
import { DAY_MS, type Clock } from '@/domain/time';
import { isWarningExpired, warningSchema, type Warning } from '@/domain/warnings/warning';

const RETENTION_AFTER_EXPIRY_MS = DAY_MS;

interface WarningCacheState {
  /** At most one for each eventKey. */
  warnings: Warning[];
  /** Takes effect at once. If the storage fails, the warning is kept until the app closes. */
  saveWarning: (warning: Warning) => void;
}

export type WarningCache = StoreApi<WarningCacheState>;

interface WarningCacheDependencies {
  storage: KeyValueStorage;
  clock: Clock;
}

/** The warnings of opened notifications, so that their detail opens offline and after they expire. */
export async function loadWarningCache({ storage, clock }: WarningCacheDependencies): Promise<WarningCache> {
  const record = createStoredRecord(storage, 'warning-cache', z.array(warningSchema));
  const isRetained = (warning: Warning): boolean =>
    !isWarningExpired(warning, clock.getNowMs() - RETENTION_AFTER_EXPIRY_MS);
  // A full storage must not keep the user from reading a warning.
  const writeWarnings = (warnings: Warning[]): void => void record.writeValue(warnings).catch(() => {});

  const storedWarnings = (await record.readValue()) ?? [];
  const retainedWarnings = storedWarnings.filter(isRetained);
  if (retainedWarnings.length < storedWarnings.length) writeWarnings(retainedWarnings);

  return createStore<WarningCacheState>((set, get) => ({
    warnings: retainedWarnings,
    saveWarning: (warning) => {
      const otherWarnings = get().warnings.filter(({ eventKey }) => eventKey !== warning.eventKey);
      // `warning` itself is exempt from pruning, because a notification can be opened days later.
      const warnings = [...otherWarnings.filter(isRetained), warning];
      set({ warnings });
      writeWarnings(warnings);
    },
  }));
}
