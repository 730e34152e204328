import type { Coordinates } from './coordinates';
import { getTerritory } from './coverage';
import {
  getBoundsAround,
  getDistanceKm,
  getKmPerLongitudeDegree,
  KM_PER_LATITUDE_DEGREE,
} from './distance';
import { getLandmass } from './landmass';
import { getTownsInBounds, type Town } from './towns';

const COMPASS_DIRECTIONS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;

type CompassDirection = (typeof COMPASS_DIRECTIONS)[number];

export type NearestTown = {
  town: Town;
  distanceKm: number;
  /** Where the position lies as seen from the town centre. */
  direction: CompassDirection;
};

const MAX_DISTANCE_KM = 15;
const SECTOR_RADIANS = (2 * Math.PI) / COMPASS_DIRECTIONS.length;

function getCompassDirection(from: Coordinates, to: Coordinates): CompassDirection {
  const eastwardKm = (to.lon - from.lon) * getKmPerLongitudeDegree(from.lat);
  const northwardKm = (to.lat - from.lat) * KM_PER_LATITUDE_DEGREE;
  // Westward bearings give a negative index, which `at` counts back from north.
  const sectorIndex = Math.round(Math.atan2(eastwardKm, northwardKm) / SECTOR_RADIANS);
  return COMPASS_DIRECTIONS.at(sectorIndex) ?? 'north';
}

/**
 * The nearest town centre within 15 km on the same landmass, or null; always null outside Italy.
 * The position is often in another municipality's territory.
 */
export function findNearestTown(position: Coordinates): NearestTown | null {
  if (getTerritory(position) !== 'italy') return null;

  const landmass = getLandmass(position);
  const nearest = getTownsInBounds(getBoundsAround(position, MAX_DISTANCE_KM))
    .map((town) => ({ town, distanceKm: getDistanceKm(position, town) }))
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .find(
      ({ town, distanceKm }) => distanceKm <= MAX_DISTANCE_KM && getLandmass(town) === landmass,
    );
  return nearest ? { ...nearest, direction: getCompassDirection(nearest.town, position) } : null;
}
