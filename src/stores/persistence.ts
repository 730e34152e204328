import { z } from 'zod';

import { runWithTimeout } from '@/lib/timeout';
import type { Services } from '@/services/types';
import { FORMAT_VERSION, type StoredValue } from '@/stores/stored-values';

const STORAGE_TIMEOUT_MS = 3_000;

const envelopeSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), value: z.unknown() });

/** Each function rejects when the storage fails or exceeds `STORAGE_TIMEOUT_MS`. */
export type Persistence = {
  /** Resolves to `null` when the key is absent, and rejects when its content is invalid. */
  readValue: <Value>(storedValue: StoredValue<Value>) => Promise<Value | null>;
  writeValue: <Value>(storedValue: StoredValue<Value>, value: Value) => Promise<void>;
  removeValue: (storedValue: StoredValue<unknown>) => Promise<void>;
};

export function createPersistence(services: Services): Persistence {
  return {
    readValue: ({ key, storage, schema }) =>
      runWithTimeout(async () => {
        const text = await services[storage].getItem(key);
        return text === null ? null : schema.parse(envelopeSchema.parse(JSON.parse(text)).value);
      }, STORAGE_TIMEOUT_MS),

    writeValue: ({ key, storage }, value) =>
      runWithTimeout(
        () =>
          services[storage].setItem(key, JSON.stringify({ formatVersion: FORMAT_VERSION, value })),
        STORAGE_TIMEOUT_MS,
      ),

    removeValue: ({ key, storage }) =>
      runWithTimeout(async () => {
        await services[storage].removeItem(key);
        // The iOS keychain reports success even when the deletion fails.
        if ((await services[storage].getItem(key)) !== null) {
          throw new Error(`Key "${key}" is still present in ${storage} after removeItem`);
        }
      }, STORAGE_TIMEOUT_MS),
  };
}
