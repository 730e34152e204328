import type { Coordinates } from './coordinates';
import { createPolyline, isInsideRing, type Polyline, type Vertex } from './polyline';

export type Territory = 'italy' | 'sanMarino' | 'vaticanCity' | 'abroad';

export type CoverageArea = {
  territory: { type: 'MultiPolygon'; coordinates: Vertex[][][] };
  /** Indexes of the holes in the first polygon of `territory`, which has no other holes. */
  holeRingIndexes: { sanMarino: number; vaticanCity: number };
  borderLine: { type: 'MultiLineString'; coordinates: Vertex[][] };
};

export type Boundaries = {
  outerRings: Polyline[];
  sanMarinoRing: Polyline;
  vaticanCityRing: Polyline;
  landBorders: Polyline[];
};

export function createBoundaries(area: CoverageArea): Boundaries {
  const polygons = area.territory.coordinates;
  const createRing = (polygonIndex: number, ringIndex: number): Polyline => {
    const vertices = polygons[polygonIndex]?.[ringIndex];
    if (!vertices) throw new Error(`territory has no ring ${ringIndex} in polygon ${polygonIndex}`);
    return createPolyline(vertices);
  };

  return {
    outerRings: polygons.map((_polygon, polygonIndex) => createRing(polygonIndex, 0)),
    sanMarinoRing: createRing(0, area.holeRingIndexes.sanMarino),
    vaticanCityRing: createRing(0, area.holeRingIndexes.vaticanCity),
    landBorders: area.borderLine.coordinates.map(createPolyline),
  };
}

export function findTerritory(point: Coordinates, boundaries: Boundaries): Territory {
  if (isInsideRing(point, boundaries.sanMarinoRing)) return 'sanMarino';
  if (isInsideRing(point, boundaries.vaticanCityRing)) return 'vaticanCity';
  return boundaries.outerRings.some((ring) => isInsideRing(point, ring)) ? 'italy' : 'abroad';
}
