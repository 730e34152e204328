import { createPolyline, isNearPolyline, type Vertex } from './polyline';

const MERIDIAN = createPolyline([
  [10, 45],
  [10, 46],
]);

describe('isNearPolyline', () => {
  // At latitude 45.5, 20 km is 0.25662 degrees of longitude.
  it.each([
    [10.2563, true],
    [10.2569, false],
  ])('measures to the middle of a segment from longitude %p', (lon, expected) => {
    expect(isNearPolyline({ lat: 45.5, lon }, MERIDIAN, 20)).toBe(expected);
  });

  it('does not extend a segment beyond its end', () => {
    expect(isNearPolyline({ lat: 46.15, lon: 10.2 }, MERIDIAN, 20)).toBe(false);
  });

  it('covers every segment of a line that spans several sections', () => {
    const vertices = Array.from({ length: 200 }, (_value, index): Vertex => [index / 10, 45]);
    const polyline = createPolyline(vertices);
    const midpoints = vertices.slice(1).map(([lon, lat]) => ({ lat, lon: lon - 0.05 }));

    expect(midpoints.filter((point) => !isNearPolyline(point, polyline, 0.1))).toEqual([]);
  });
});
