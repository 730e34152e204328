import { FACILITIES, type Facility, type FacilityKind } from './catalog';
import type { Coordinates } from './coordinates';
import { getLandmass } from './landmass';
import { findNearestNeighbors, type Neighbor } from './nearest-neighbors';

export type FacilityMatch = {
  facility: Facility;
  distanceKm: number;
  /**
   * The facility and the origin are on different landmasses. Open water and places abroad count
   * as mainland, so from a boat `false` does not imply that a road exists.
   */
  isAcrossWater: boolean;
};

export type NearestFacilities = { nearestMatches: FacilityMatch[]; primaryMatch: FacilityMatch };

const NEAREST_MATCH_COUNT = 5;
const PRIMARY_RADIUS_KM = 80;
const DEDICATED_RADIUS_KM = 50;
const DEDICATED_KINDS: FacilityKind[] = ['pediatric', 'obstetric'];

function isUnrestrictedGeneral({ kind, restriction }: Facility): boolean {
  return kind === 'general' && restriction === null;
}

function isGeneralOrFirstAid({ kind, restriction }: Facility): boolean {
  return kind === 'general' && (restriction === null || restriction === 'first_aid');
}

function createMatch(neighbor: Neighbor<Facility>, originLandmass: string): FacilityMatch {
  const { candidate: facility, distanceKm } = neighbor;
  return { facility, distanceKm, isAcrossWater: getLandmass(facility) !== originLandmass };
}

function findPrimary(
  origin: Coordinates,
  originLandmass: string,
  facilities: readonly Facility[],
): Neighbor<Facility> {
  const findNearest = (
    maxDistanceKm: number,
    isEligible: (facility: Facility) => boolean,
  ): Neighbor<Facility> | undefined =>
    findNearestNeighbors(origin, facilities, { maxDistanceKm, isEligible })[0];
  const isOnLandmass = (facility: Facility): boolean => getLandmass(facility) === originLandmass;
  const isGeneralOnLandmass = (facility: Facility): boolean =>
    isUnrestrictedGeneral(facility) && isOnLandmass(facility);

  const primary =
    findNearest(PRIMARY_RADIUS_KM, isGeneralOnLandmass) ??
    findNearest(PRIMARY_RADIUS_KM, isOnLandmass) ??
    findNearest(Infinity, isGeneralOrFirstAid);
  if (!primary) throw new Error('facilities must include one of kind "general"');
  return primary;
}

/**
 * The five nearest facilities, and the primary one, which may rank beyond them. Equal distances
 * keep the order of `facilities`, which in the catalog is by id.
 */
export function findNearestFacilities(
  origin: Coordinates,
  facilities: readonly Facility[] = FACILITIES,
): NearestFacilities {
  const landmass = getLandmass(origin);
  const neighbors = findNearestNeighbors(origin, facilities, { count: NEAREST_MATCH_COUNT });
  return {
    nearestMatches: neighbors.map((neighbor) => createMatch(neighbor, landmass)),
    primaryMatch: createMatch(findPrimary(origin, landmass, facilities), landmass),
  };
}

/**
 * The nearest children's ER, then the nearest maternity ER, within 50 km on the same landmass.
 * One that is in `listedMatches` is left out, not replaced by the next nearest.
 */
export function findDedicatedMatches(
  origin: Coordinates,
  listedMatches: readonly FacilityMatch[],
): FacilityMatch[] {
  const landmass = getLandmass(origin);
  const dedicatedMatches: FacilityMatch[] = [];

  for (const kind of DEDICATED_KINDS) {
    const [neighbor] = findNearestNeighbors(origin, FACILITIES, {
      maxDistanceKm: DEDICATED_RADIUS_KM,
      isEligible: (facility) =>
        (facility.kind === kind || facility.alsoServes === kind) &&
        getLandmass(facility) === landmass,
    });
    if (!neighbor) continue;

    const isListed = [...listedMatches, ...dedicatedMatches].some(
      (match) => match.facility.id === neighbor.candidate.id,
    );
    if (!isListed) dedicatedMatches.push(createMatch(neighbor, landmass));
  }
  return dedicatedMatches;
}
