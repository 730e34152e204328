import type { Coordinates } from './coordinates';
import {
  getBoundsAround,
  getKmPerLongitudeDegree,
  KM_PER_LATITUDE_DEGREE,
  type Bounds,
} from './distance';

/** A GeoJSON position. */
export type Vertex = [lon: number, lat: number];

/** A run of consecutive vertices with its bounding box, so that a query can skip the whole run. */
type Section = Bounds & { vertices: Vertex[] };

export type Polyline = Section[];

const SEGMENTS_PER_SECTION = 64;

export function getBounds(vertices: Vertex[]): Bounds {
  const longitudes = vertices.map((vertex) => vertex[0]);
  const latitudes = vertices.map((vertex) => vertex[1]);
  return {
    south: Math.min(...latitudes),
    north: Math.max(...latitudes),
    west: Math.min(...longitudes),
    east: Math.max(...longitudes),
  };
}

export function createPolyline(vertices: Vertex[]): Polyline {
  const sections: Section[] = [];
  for (let start = 0; start < vertices.length - 1; start += SEGMENTS_PER_SECTION) {
    const sectionVertices = vertices.slice(start, start + SEGMENTS_PER_SECTION + 1);
    sections.push({ ...getBounds(sectionVertices), vertices: sectionVertices });
  }
  return sections;
}

function crossesEastwardRay({ lat, lon }: Coordinates, start: Vertex, end: Vertex): boolean {
  const isStartNorth = start[1] > lat;
  const isEndNorth = end[1] > lat;
  if (isStartNorth === isEndNorth) return false;

  const fraction = (lat - start[1]) / (end[1] - start[1]);
  return start[0] + fraction * (end[0] - start[0]) > lon;
}

/** Ray casting with the even-odd rule. `ring` must be closed. */
export function isInsideRing(point: Coordinates, ring: Polyline): boolean {
  let isInside = false;
  for (const section of ring) {
    if (point.lat < section.south || point.lat > section.north || point.lon > section.east)
      continue;

    let start: Vertex | undefined;
    for (const end of section.vertices) {
      if (start && crossesEastwardRay(point, start, end)) isInside = !isInside;
      start = end;
    }
  }
  return isInside;
}

type PlanePoint = { x: number; y: number };

function getDistanceFromOrigin(start: PlanePoint, end: PlanePoint): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  const projection = squaredLength > 0 ? -(start.x * deltaX + start.y * deltaY) / squaredLength : 0;
  const fraction = Math.min(1, Math.max(0, projection));
  return Math.hypot(start.x + fraction * deltaX, start.y + fraction * deltaY);
}

/**
 * Measures on an equirectangular plane centred on `point`. At Italy's latitudes and a `radiusKm`
 * of 20 the error is under 20 m; the method does not suit long distances or the poles.
 */
export function isNearPolyline(point: Coordinates, polyline: Polyline, radiusKm: number): boolean {
  const kmPerLongitudeDegree = getKmPerLongitudeDegree(point.lat);
  const { south, north, west, east } = getBoundsAround(point, radiusKm);

  for (const section of polyline) {
    if (section.north < south || section.south > north) continue;
    if (section.east < west || section.west > east) continue;

    let start: PlanePoint | undefined;
    for (const vertex of section.vertices) {
      const end = {
        x: (vertex[0] - point.lon) * kmPerLongitudeDegree,
        y: (vertex[1] - point.lat) * KM_PER_LATITUDE_DEGREE,
      };
      if (start && getDistanceFromOrigin(start, end) <= radiusKm) return true;
      start = end;
    }
  }
  return false;
}
