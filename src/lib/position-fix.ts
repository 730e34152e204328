import type { Coordinates } from './coordinates';
import type { Coverage } from './coverage';
import { getDistanceKm } from './distance';

export type PositionFix = Coordinates & {
  accuracyM: number | null;
  /** ISO 8601 measurement time. */
  takenAt: string;
  coverage: Coverage;
  /** Measured under an approximate-only permission, whatever `accuracyM` claims. */
  isApproximate: boolean;
};

const MAX_FRESH_AGE_MS = 120_000;
/** Smaller changes are GPS noise, and not worth a second message. */
const MIN_IMPROVEMENT_M = 50;

/** Negative when the clock was set back after the measurement. */
export function getFixAgeMs(fix: PositionFix, nowMs: number): number {
  return nowMs - Date.parse(fix.takenAt);
}

export function isFixFresh(fix: PositionFix, nowMs: number): boolean {
  return Math.abs(getFixAgeMs(fix, nowMs)) < MAX_FRESH_AGE_MS;
}

export function hasLowAccuracy(fix: PositionFix): boolean {
  return fix.coverage === 'unknown' || fix.isApproximate;
}

/** An inaccurate fix whose radius contains an accurate one says nothing new. */
function isRefinedBy(coarseFix: PositionFix, fineFix: PositionFix): boolean {
  const isWithinRadius = getDistanceKm(coarseFix, fineFix) * 1000 < (coarseFix.accuracyM ?? 0);
  return hasLowAccuracy(coarseFix) && !hasLowAccuracy(fineFix) && isWithinRadius;
}

/** Compares absolute ages, so that a fix dated in the future does not outrank every later one. */
export function selectLatestFix(
  currentFix: PositionFix | null,
  candidateFix: PositionFix,
  nowMs: number,
): PositionFix {
  if (currentFix === null) return candidateFix;
  if (isFixFresh(currentFix, nowMs) && isRefinedBy(candidateFix, currentFix)) return currentFix;
  const currentAgeMs = Math.abs(getFixAgeMs(currentFix, nowMs));
  const candidateAgeMs = Math.abs(getFixAgeMs(candidateFix, nowMs));
  return candidateAgeMs <= currentAgeMs ? candidateFix : currentFix;
}

/** Whether `newFix` tells a recipient of `sentFix`, sent at `sentAtMs`, something useful. */
export function isBetterFix(
  newFix: PositionFix,
  sentFix: PositionFix | null,
  sentAtMs: number,
): boolean {
  if (sentFix === null) return true;
  if (newFix.takenAt === sentFix.takenAt) return false;
  if (!isFixFresh(sentFix, sentAtMs)) return true;
  if (newFix.accuracyM === null) return false;

  const movementM = getDistanceKm(sentFix, newFix) * 1000;
  const accuracyGainM = (sentFix.accuracyM ?? Infinity) - newFix.accuracyM;
  return (
    movementM > Math.max(newFix.accuracyM, MIN_IMPROVEMENT_M) || accuracyGainM > MIN_IMPROVEMENT_M
  );
}
