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

/** The text to store under a key; `null` removes the key. */
type Change = { text: string | null };

export function createPersistence(services: Services): Persistence {
  const latestChanges = new Map<string, Change>();

  async function applyChange(storedValue: StoredValue<unknown>, change: Change): Promise<void> {
    const { key, storage } = storedValue;
    latestChanges.set(key, change);
    if (change.text === null) await services[storage].removeItem(key);
    else await services[storage].setItem(key, change.text);
    // Storage can report success without a change; the iOS keychain does for a failed deletion.
    const storedText = await services[storage].getItem(key);

    // A timeout does not cancel `change`, so it may have overwritten a later one.
    const latestChange = latestChanges.get(key) ?? change;
    if (latestChange !== change) return applyChange(storedValue, latestChange);
    if (storedText !== change.text) {
      throw new Error(`Key "${key}" in ${storage} does not hold the requested value`);
    }
  }

  return {
    readValue: ({ key, storage, schema }) =>
      runWithTimeout(async () => {
        const text = await services[storage].getItem(key);
        return text === null ? null : schema.parse(envelopeSchema.parse(JSON.parse(text)).value);
      }, STORAGE_TIMEOUT_MS),

    writeValue: (storedValue, value) => {
      const text = JSON.stringify({ formatVersion: FORMAT_VERSION, value });
      return runWithTimeout(() => applyChange(storedValue, { text }), STORAGE_TIMEOUT_MS);
    },

    removeValue: (storedValue) =>
      runWithTimeout(() => applyChange(storedValue, { text: null }), STORAGE_TIMEOUT_MS),
  };
}
