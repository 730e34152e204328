import { FACILITIES, type Facility, type FacilityKind } from './catalog';
import type { Coordinates } from './coordinates';
import { getLandmass } from './landmass';
import { createLazyGetter } from './lazy-value';
import {
  createNeighborFinder,
  createSpatialIndex,
  type Neighbor,
  type NeighborFinder,
  type SpatialIndex,
} from './nearest-neighbors';
import { getOriginLandmass } from './origin-landmass';

export type FacilityMatch = {
  facility: Facility;
  distanceKm: number;
  /**
   * The facility and the origin are on different landmasses. Places abroad and the waters off the
   * mainland count as mainland, so from a boat `false` does not imply that a road exists.
   */
  isAcrossWater: boolean;
};

export type NearestFacilities = { nearestMatches: FacilityMatch[]; primaryMatch: FacilityMatch };

const NEAREST_MATCH_COUNT = 5;
const PRIMARY_RADIUS_KM = 80;
const DEDICATED_RADIUS_KM = 50;
const DEDICATED_KINDS: FacilityKind[] = ['pediatric', 'obstetric'];

const getCatalogIndex = createLazyGetter(() => createSpatialIndex(FACILITIES));

function isUnrestrictedGeneral({ kind, restriction }: Facility): boolean {
  return kind === 'general' && restriction === null;
}

function isGeneralOrFirstAid({ kind, restriction }: Facility): boolean {
  return kind === 'general' && (restriction === null || restriction === 'first_aid');
}

function createMatch(neighbor: Neighbor<Facility>, originLandmass: string): FacilityMatch {
  const { item: facility, distanceKm } = neighbor;
  return { facility, distanceKm, isAcrossWater: getLandmass(facility) !== originLandmass };
}

function findPrimary(
  findNeighbors: NeighborFinder<Facility>,
  originLandmass: string,
): Neighbor<Facility> {
  const isOnLandmass = (facility: Facility): boolean => getLandmass(facility) === originLandmass;
  const isGeneralOnLandmass = (facility: Facility): boolean =>
    isUnrestrictedGeneral(facility) && isOnLandmass(facility);

  const primary =
    findNeighbors({ maxDistanceKm: PRIMARY_RADIUS_KM, isEligible: isGeneralOnLandmass })[0] ??
    findNeighbors({ maxDistanceKm: PRIMARY_RADIUS_KM, isEligible: isOnLandmass })[0] ??
    findNeighbors({ isEligible: isGeneralOrFirstAid })[0];
  if (!primary) throw new Error('index must include a facility of kind "general"');
  return primary;
}

/** The five nearest facilities, ties by id, and the primary one, which may rank beyond them. */
export function findNearestFacilities(
  origin: Coordinates,
  index: SpatialIndex<Facility> = getCatalogIndex(),
): NearestFacilities {
  const findNeighbors = createNeighborFinder(origin, index);
  const neighbors = findNeighbors({ count: NEAREST_MATCH_COUNT });
  const landmass = getOriginLandmass(origin, neighbors[0]?.item);
  return {
    nearestMatches: neighbors.map((neighbor) => createMatch(neighbor, landmass)),
    primaryMatch: createMatch(findPrimary(findNeighbors, landmass), landmass),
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
  const findNeighbors = createNeighborFinder(origin, getCatalogIndex());
  const landmass = getOriginLandmass(origin, findNeighbors({})[0]?.item);
  const dedicatedMatches: FacilityMatch[] = [];

  for (const kind of DEDICATED_KINDS) {
    const [neighbor] = findNeighbors({
      maxDistanceKm: DEDICATED_RADIUS_KM,
      isEligible: (facility) =>
        (facility.kind === kind || facility.alsoServes === kind) &&
        getLandmass(facility) === landmass,
    });
    if (!neighbor) continue;

    const isListed = [...listedMatches, ...dedicatedMatches].some(
      (match) => match.facility.id === neighbor.item.id,
    );
    if (!isListed) dedicatedMatches.push(createMatch(neighbor, landmass));
  }
  return dedicatedMatches;
}
