import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { runWithTimeout, tryWithTimeout } from '@/lib/timeout';
import { SMS_RESULTS, type SmsResult, type SmsService } from '@/services/types';

const AVAILABILITY_TIMEOUT_MS = 1_000;
/** The composer may never report back, so a repeated tap is ignored for this long at most. */
const COMPOSER_GUARD_MS = 3_000;

const smsResultSchema = z.enum(SMS_RESULTS).catch('unknown');

export type SosAttempt = {
  recipients: string[];
  body: string;
  result: SmsResult | 'unavailable' | 'failed';
  at: string;
  /** `false` while the composer may still be open. */
  isSettled: boolean;
};

type SosState = {
  /** In memory only. Its result is `unknown` until the composer reports another. */
  attempt: SosAttempt | null;
  isOpeningComposer: boolean;
  /** Resolves to `false` when the call is ignored as a repeated tap. */
  sendMessage: (recipients: string[], body: string, onNotSent?: () => void) => Promise<boolean>;
  resetAttempt: () => void;
};

async function openComposer(
  sms: SmsService,
  { recipients, body }: SosAttempt,
): Promise<SosAttempt['result']> {
  // When the check itself fails, the composer is still worth trying.
  const isAvailable = await runWithTimeout(sms.isAvailable, AVAILABILITY_TIMEOUT_MS).catch(
    () => true,
  );
  if (isAvailable === false) return 'unavailable';
  try {
    return smsResultSchema.parse(await sms.openComposer(recipients, body));
  } catch {
    return 'failed';
  }
}

export function createSosStore(sms: SmsService): StoreApi<SosState> {
  return createStore<SosState>((set, get) => ({
    attempt: null,
    isOpeningComposer: false,

    sendMessage: async (recipients, body, onNotSent) => {
      if (get().isOpeningComposer) return false;
      const at = new Date().toISOString();
      const attempt: SosAttempt = { recipients, body, result: 'unknown', at, isSettled: false };
      set({ attempt, isOpeningComposer: true });

      await tryWithTimeout(async () => {
        const result = await openComposer(sms, attempt);
        if (get().attempt === attempt) set({ attempt: { ...attempt, result, isSettled: true } });
        if (result !== 'sent' && result !== 'unknown') onNotSent?.();
      }, COMPOSER_GUARD_MS);
      set({ isOpeningComposer: false });
      return true;
    },

    resetAttempt: () => set({ attempt: null }),
  }));
}
