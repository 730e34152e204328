import type { Coordinates } from './coordinates';
import { createLazyGetter } from './lazy-value';
import { createPolyline, getBounds, isInsideRing, type Vertex } from './polyline';

export type IslandOutline = { name: string; ring: Vertex[] };

export const MAINLAND = 'mainland';

const getIslands = createLazyGetter(() => {
  const outlines: IslandOutline[] = require('../../assets/data/landmasses.json');
  return outlines.map(({ name, ring }) => ({
    name,
    bounds: getBounds(ring),
    ring: createPolyline(ring),
  }));
});

/**
 * The name of the first Italian island whose outline contains `point`, else `'mainland'`.
 * The data has no mainland coastline, so open water and foreign islands also read as mainland.
 */
export function getLandmass(point: Coordinates): string {
  const { lat } = point;
  const island = getIslands().find(
    ({ bounds, ring }) => lat >= bounds.south && lat <= bounds.north && isInsideRing(point, ring),
  );
  return island?.name ?? MAINLAND;
}
