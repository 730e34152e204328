import type { Facility, FacilityRestriction } from './catalog';
import type { FacilityMatch } from './facility-search';
import { buildMapUrl } from './links';

export type FacilityLimit = 'pediatric' | 'obstetric' | 'motherAndChild' | FacilityRestriction;

/** Why `facility` is not for everyone, or `null` for an unrestricted general ER. */
export function getFacilityLimit(facility: Facility): FacilityLimit | null {
  if (facility.kind === 'general') return facility.restriction;
  return facility.alsoServes === null ? facility.kind : 'motherAndChild';
}

/** Why `primaryMatch` is the primary facility, given the matches listed before it. */
export function getPrimaryReason(
  primaryMatch: FacilityMatch,
  closerMatches: FacilityMatch[],
): 'nearest' | 'nearestGeneral' | 'nearestByLand' {
  if (closerMatches.length === 0) return 'nearest';
  const isWaterAvoided = closerMatches.some((match) => match.isAcrossWater);
  return isWaterAvoided && !primaryMatch.isAcrossWater ? 'nearestByLand' : 'nearestGeneral';
}

export function formatLocality({ city, province }: Facility): string {
  return `${city} (${province})`;
}

export function buildFacilityShareText(facility: Facility): string {
  const fullAddress = [facility.address, formatLocality(facility)].filter(Boolean).join(', ');
  return [facility.name, fullAddress, buildMapUrl(facility)].join('\n');
}
