import { useDeferredValue } from 'react';

import { findNearestTown, type NearestTown } from '@/lib/nearest-town';
import { hasLowAccuracy, type PositionFix } from '@/lib/position-fix';

/** Deferred, so that loading the towns never delays the first frame of a screen. */
export function useNearestTown(fix: PositionFix): NearestTown | null {
  const deferredFix = useDeferredValue<PositionFix | null>(fix, null);
  // A distance and a direction mean nothing when the position may be kilometres off.
  return deferredFix && !hasLowAccuracy(deferredFix) ? findNearestTown(deferredFix) : null;
}
