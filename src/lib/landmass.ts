import type { Coordinates } from './coordinates';
import { createLazyGetter } from './lazy-value';
import { createPolyline, isInsideRing, type Vertex } from './polyline';

export type IslandOutline = { name: string; ring: Vertex[] };

const MAINLAND = 'mainland';

const getIslands = createLazyGetter(() => {
  const outlines: IslandOutline[] = require('../../assets/data/landmasses.json');
  return outlines.map(({ name, ring }) => ({ name, ring: createPolyline(ring) }));
});

/**
 * The name of the first Italian island whose outline contains `point`, else `'mainland'`.
 * The data has no mainland coastline, so open water and foreign islands also read as mainland.
 */
export function getLandmass(point: Coordinates): string {
  return getIslands().find((island) => isInsideRing(point, island.ring))?.name ?? MAINLAND;
}
