import { z } from 'zod';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** Each method rejects if the storage fails. */
export interface StoredRecord<Value> {
  /** Resolves to null if the record is missing or its content is invalid. */
  readValue: () => Promise<Value | null>;
  writeValue: (value: Value) => Promise<void>;
  removeValue: () => Promise<void>;
}

const FORMAT_VERSION = 1;

/** One value under its own key, so that an invalid record cannot affect another. */
export function createStoredRecord<Value>(
  storage: KeyValueStorage,
  key: string,
  valueSchema: z.ZodType<Value>,
): StoredRecord<Value> {
  const recordSchema = z.object({ version: z.literal(FORMAT_VERSION), value: valueSchema });
  return {
    readValue: async () => {
      const json = await storage.getItem(key);
      if (json === null) return null;
      try {
        return recordSchema.parse(JSON.parse(json)).value;
      } catch {
        return null;
      }
    },
    writeValue: (value) => storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, value })),
    removeValue: () => storage.removeItem(key),
  };
}
