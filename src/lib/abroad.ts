import { checkCoverage } from './coverage';
import { hasLowAccuracy, isFixFresh, type PositionFix } from './position-fix';

export type AbroadCase = 'abroad' | 'sanMarino' | 'vaticanCity' | 'uncertain';

/** `null` when `fix` lies in Italy. An inaccurate or stale fix cannot prove that the user is abroad. */
export function getAbroadCase(fix: PositionFix, nowMs: number): AbroadCase | null {
  const { territory } = checkCoverage(fix);
  if (territory === 'italy') return null;
  return hasLowAccuracy(fix) || !isFixFresh(fix, nowMs) ? 'uncertain' : territory;
}
