import * as fc from 'fast-check';

import { positionOnEarth, SEEDED_RUNS } from '../../test/support/geo-arbitraries';
import type { Coordinates } from './coordinates';
import { getDistanceKm } from './distance';

function getDistanceByLawOfCosines(from: Coordinates, to: Coordinates) {
  const sin = (degrees: number) => Math.sin((degrees * Math.PI) / 180);
  const cos = (degrees: number) => Math.cos((degrees * Math.PI) / 180);
  const cosine = sin(from.lat) * sin(to.lat) + cos(from.lat) * cos(to.lat) * cos(to.lon - from.lon);
  return 6371 * Math.acos(Math.max(-1, Math.min(1, cosine)));
}

describe('getDistanceKm', () => {
  it('is zero from a point to itself', () => {
    expect(getDistanceKm({ lat: 45.4642, lon: 9.19 }, { lat: 45.4642, lon: 9.19 })).toBe(0);
  });

  it('crosses the antimeridian the short way', () => {
    expect(getDistanceKm({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(111.195, 3);
  });

  it('is half the circumference between any point and its antipode', () => {
    fc.assert(
      fc.property(positionOnEarth, (point) => {
        const antipode = { lat: -point.lat, lon: point.lon - 180 };
        expect(getDistanceKm(point, antipode)).toBeCloseTo(Math.PI * 6371, 2);
      }),
      SEEDED_RUNS,
    );
  });

  it('agrees with the spherical law of cosines anywhere on Earth', () => {
    fc.assert(
      fc.property(positionOnEarth, positionOnEarth, (from, to) => {
        expect(getDistanceKm(from, to)).toBeCloseTo(getDistanceByLawOfCosines(from, to), 2);
      }),
      SEEDED_RUNS,
    );
  });
});
