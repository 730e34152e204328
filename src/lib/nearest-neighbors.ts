import type { Coordinates } from './coordinates';
import { getDistanceKm, KM_PER_LATITUDE_DEGREE } from './distance';

export type Neighbor<Candidate> = { candidate: Candidate; distanceKm: number };

type NeighborOptions<Candidate> = {
  count?: number;
  maxDistanceKm?: number;
  /** Called only for candidates that are near enough to enter the result. */
  isEligible?: (candidate: Candidate) => boolean;
};

/** The `count` nearest eligible candidates, nearest first. Ties keep the order of `candidates`. */
export function findNearestNeighbors<Candidate extends Coordinates>(
  origin: Coordinates,
  candidates: readonly Candidate[],
  { count = 1, maxDistanceKm = Infinity, isEligible = () => true }: NeighborOptions<Candidate>,
): Neighbor<Candidate>[] {
  const neighbors: Neighbor<Candidate>[] = [];
  let radiusKm = maxDistanceKm;

  for (const candidate of candidates) {
    // The north-south offset is a lower bound of the distance and needs no trigonometry.
    if (Math.abs(candidate.lat - origin.lat) * KM_PER_LATITUDE_DEGREE > radiusKm) continue;

    const distanceKm = getDistanceKm(origin, candidate);
    if (distanceKm > radiusKm || !isEligible(candidate)) continue;

    neighbors.push({ candidate, distanceKm });
    neighbors.sort((first, second) => first.distanceKm - second.distanceKm);
    neighbors.splice(count);
    radiusKm = neighbors[count - 1]?.distanceKm ?? maxDistanceKm;
  }
  return neighbors;
}
