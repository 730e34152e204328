import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { checkCoverage } from '@/lib/coverage';
import { isFixFresh, selectLatestFix, type PositionFix } from '@/lib/position-fix';
import { tryWithTimeout } from '@/lib/timeout';
import type { LocationService, Unsubscribe } from '@/services/types';
import { isAccessGranted, type LocationAccessState } from '@/stores/location-access-store';
import type { Persistence } from '@/stores/persistence';
import { measurementSchema, STORED_VALUES } from '@/stores/stored-values';

const LAST_KNOWN_TIMEOUT_MS = 1_000;
const CURRENT_POSITION_TIMEOUT_MS = 15_000;
const MAX_TIMESTAMP_MS = Date.UTC(9999, 0);

const positionSchema = measurementSchema.extend({
  timestampMs: z.number().positive().max(MAX_TIMESTAMP_MS),
});

type PositionSource = 'cache' | 'sensor';

type PositionState = {
  fix: PositionFix | null;
  loadFix: () => Promise<void>;
  /**
   * Resolves to whether a position was obtained. Without `isForced`, a fresh fix, the app's or
   * the system's, is enough. A position that arrives after the timeout still updates `fix`.
   */
  refreshFix: (options: { isForced: boolean }) => Promise<boolean>;
  startTracking: () => Unsubscribe;
  /** Also discards every position still in flight. */
  resetFix: () => void;
};

function createFix(position: unknown, source: PositionSource, isApproximate: boolean): PositionFix {
  const { timestampMs, ...measurement } = positionSchema.parse(position);
  // Satellite time can run ahead of the device clock; a new measurement is never in the future.
  const takenAtMs = source === 'sensor' ? Math.min(timestampMs, Date.now()) : timestampMs;
  return {
    ...measurement,
    takenAt: new Date(takenAtMs).toISOString(),
    coverage: checkCoverage(measurement).coverage,
    isApproximate,
  };
}

export function createPositionStore(
  location: LocationService,
  accessStore: StoreApi<LocationAccessState>,
  persistence: Persistence,
): StoreApi<PositionState> {
  let resetCount = 0;

  return createStore<PositionState>((set, get) => {
    function applyFix(fix: PositionFix): void {
      set({ fix: selectLatestFix(get().fix, fix, Date.now()) });
    }

    function applyPosition(position: unknown, source: PositionSource): void {
      applyFix(createFix(position, source, accessStore.getState().access === 'approximate'));
    }

    function storeFix(): void {
      const { fix } = get();
      // The stored fix is only a fallback for the next launch, so a failed write is not reported.
      if (fix) persistence.writeValue(STORED_VALUES.lastFix, fix).catch(() => undefined);
    }

    function hasFreshFix(): boolean {
      const { fix } = get();
      return fix !== null && isFixFresh(fix, Date.now());
    }

    function readPosition(source: PositionSource, initialResetCount: number): Promise<boolean> {
      const read = source === 'cache' ? location.getLastKnownPosition : location.getCurrentPosition;
      return tryWithTimeout(
        async () => {
          const position = await read();
          const isCacheEmpty = source === 'cache' && position === null;
          if (isCacheEmpty || resetCount !== initialResetCount) return;
          applyPosition(position, source);
          storeFix();
        },
        source === 'cache' ? LAST_KNOWN_TIMEOUT_MS : CURRENT_POSITION_TIMEOUT_MS,
      );
    }

    return {
      fix: null,

      loadFix: async () => {
        const initialResetCount = resetCount;
        const fix = await persistence.readValue(STORED_VALUES.lastFix).catch(() => null);
        if (fix && resetCount === initialResetCount) applyFix(fix);
      },

      refreshFix: async ({ isForced }) => {
        const initialResetCount = resetCount;
        await accessStore.getState().ensureAccessRequested();
        const { access } = accessStore.getState();
        if (access !== null && !isAccessGranted(access)) return false;

        // The system's position can be newer than the app's, even when that one is fresh.
        await readPosition('cache', initialResetCount);
        if (!isForced && hasFreshFix()) return true;
        return readPosition('sensor', initialResetCount);
      },

      startTracking: () => {
        const initialResetCount = resetCount;
        void readPosition('cache', initialResetCount);
        const unsubscribe = location.watchPosition((position) => {
          const isValid = positionSchema.safeParse(position).success;
          if (isValid && resetCount === initialResetCount) applyPosition(position, 'sensor');
        });
        return () => {
          unsubscribe();
          // Updates arrive every second or so; only the last one is worth a write.
          storeFix();
        };
      },

      resetFix: () => {
        resetCount += 1;
        set({ fix: null });
      },
    };
  });
}
