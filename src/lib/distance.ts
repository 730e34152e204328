import type { Coordinates } from './coordinates';

export type Bounds = { south: number; north: number; west: number; east: number };

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const KM_PER_LATITUDE_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

export function getKmPerLongitudeDegree(lat: number): number {
  return KM_PER_LATITUDE_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** The box around a circle of a few tens of kilometres, away from the poles and the antimeridian. */
export function getBoundsAround({ lat, lon }: Coordinates, radiusKm: number): Bounds {
  const latOffset = radiusKm / KM_PER_LATITUDE_DEGREE;
  const lonOffset = radiusKm / getKmPerLongitudeDegree(lat);
  return {
    south: lat - latOffset,
    north: lat + latOffset,
    west: lon - lonOffset,
    east: lon + lonOffset,
  };
}

/** Great-circle distance by the haversine formula. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  const haversine =
    latitudeTerm +
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE) * longitudeTerm;
  // Rounding can push `haversine` above 1 for antipodal points, where `asin` returns NaN.
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}
