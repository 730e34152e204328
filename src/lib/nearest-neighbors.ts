import type { Coordinates } from './coordinates';
import { getDistanceKm } from './distance';

type Point = Coordinates & { id: string };

/** The points of one grid square, none of them farther than `radiusKm` from `center`. */
type Cell<Item> = { center: Coordinates; radiusKm: number; items: Item[] };

export type SpatialIndex<Item> = Cell<Item>[];

export type Neighbor<Item> = { item: Item; distanceKm: number };

export type NeighborFinder<Item> = (options: {
  count?: number;
  maxDistanceKm?: number;
  /** Called only for items that are near enough to enter the result. */
  isEligible?: (item: Item) => boolean;
}) => Neighbor<Item>[];

/** Groups `items` into squares of one degree. */
export function createSpatialIndex<Item extends Point>(items: readonly Item[]): SpatialIndex<Item> {
  const cells = new Map<string, Cell<Item>>();
  for (const item of items) {
    const center = { lat: Math.round(item.lat), lon: Math.round(item.lon) };
    const key = `${center.lat},${center.lon}`;
    const cell = cells.get(key) ?? { center, radiusKm: 0, items: [] };
    cell.items.push(item);
    cell.radiusKm = Math.max(cell.radiusKm, getDistanceKm(center, item));
    cells.set(key, cell);
  }
  return [...cells.values()];
}

function compareNeighbors(first: Neighbor<Point>, second: Neighbor<Point>): number {
  return first.distanceKm - second.distanceKm || (first.item.id < second.item.id ? -1 : 1);
}

/** The finder returns the `count` eligible items nearest to `origin`, nearest first, ties by id. */
export function createNeighborFinder<Item extends Point>(
  origin: Coordinates,
  index: SpatialIndex<Item>,
): NeighborFinder<Item> {
  // By the triangle inequality, which holds anywhere on the sphere, no item of a cell is nearer
  // than its `minDistanceKm`.
  const cells = index
    .map(({ center, radiusKm, items }) => ({
      items,
      minDistanceKm: getDistanceKm(origin, center) - radiusKm,
    }))
    .sort((first, second) => first.minDistanceKm - second.minDistanceKm);

  return ({ count = 1, maxDistanceKm = Infinity, isEligible = () => true }) => {
    const neighbors: Neighbor<Item>[] = [];
    let limitKm = maxDistanceKm;

    for (const cell of cells) {
      if (cell.minDistanceKm > limitKm) break;

      for (const item of cell.items) {
        const distanceKm = getDistanceKm(origin, item);
        if (distanceKm > limitKm || !isEligible(item)) continue;

        neighbors.push({ item, distanceKm });
        neighbors.sort(compareNeighbors).splice(count);
        limitKm = neighbors[count - 1]?.distanceKm ?? maxDistanceKm;
      }
    }
    return neighbors;
  };
}
