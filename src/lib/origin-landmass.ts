import type { Coordinates } from './coordinates';
import { getBoundsAround, getDistanceKm } from './distance';
import { getLandmass, MAINLAND } from './landmass';
import { getTownsInBounds } from './towns';

const OPEN_WATER = 'open water';
/** From farther out no facility is within reach, so the landmass would decide nothing. */
const MAX_OFFSHORE_DISTANCE_KM = 80;

/**
 * The data has no mainland coastline, so a boat reads as mainland. A position that is nearer to an
 * island's facility than to any mainland town centre is recognised as being on open water.
 */
export function getOriginLandmass(origin: Coordinates, nearestFacility?: Coordinates): string {
  const landmass = getLandmass(origin);
  const isNearIsland = nearestFacility !== undefined && getLandmass(nearestFacility) !== MAINLAND;
  if (landmass !== MAINLAND || !isNearIsland) return landmass;

  const facilityDistanceKm = getDistanceKm(origin, nearestFacility);
  if (facilityDistanceKm > MAX_OFFSHORE_DISTANCE_KM) return landmass;

  const hasCloserMainlandTown = getTownsInBounds(getBoundsAround(origin, facilityDistanceKm)).some(
    (town) => getDistanceKm(origin, town) <= facilityDistanceKm && getLandmass(town) === MAINLAND,
  );
  return hasCloserMainlandTown ? MAINLAND : OPEN_WATER;
}
