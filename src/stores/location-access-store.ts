import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { tryWithTimeout } from '@/lib/timeout';
import {
  LOCATION_ACCESS_VALUES,
  type LocationAccess,
  type LocationService,
} from '@/services/types';

const CHECK_TIMEOUT_MS = 2_000;
const PROMPT_TIMEOUT_MS = 30_000;

const accessSchema = z.enum(LOCATION_ACCESS_VALUES);

export type LocationAccessState = {
  /** `null` until the system answers. Never stored: the user can change it at any time. */
  access: LocationAccess | null;
  checkAccess: () => Promise<void>;
  requestAccess: () => Promise<void>;
  /** Prompts only when the user has never been asked. */
  ensureAccessRequested: () => Promise<void>;
};

export function isAccessGranted(access: LocationAccess | null): boolean {
  return access === 'precise' || access === 'approximate';
}

export function isAccessRefused(access: LocationAccess | null): boolean {
  return access === 'denied' || access === 'blocked';
}

export type UnavailableAccess = 'denied' | 'blocked' | 'switchedOff';

/** Whether only the user can make a position available, by a permission or the location switch. */
export function isLocationUnavailable(access: LocationAccess | null): access is UnavailableAccess {
  return isAccessRefused(access) || access === 'switchedOff';
}

export function createLocationAccessStore(
  location: LocationService,
): StoreApi<LocationAccessState> {
  return createStore<LocationAccessState>((set, get) => {
    /** An answer that arrives after `timeoutMs` still applies; a failure changes nothing. */
    async function readAccess(read: () => Promise<unknown>, timeoutMs: number): Promise<void> {
      await tryWithTimeout(
        async () => set({ access: accessSchema.parse(await read()) }),
        timeoutMs,
      );
    }

    return {
      access: null,
      checkAccess: () => readAccess(location.getAccess, CHECK_TIMEOUT_MS),
      requestAccess: () => readAccess(location.requestAccess, PROMPT_TIMEOUT_MS),
      ensureAccessRequested: async () => {
        await get().checkAccess();
        const { access } = get();
        if (access === null || access === 'undetermined') await get().requestAccess();
      },
    };
  });
}
