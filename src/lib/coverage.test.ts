import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import * as fc from 'fast-check';

import coverageArea from '../../assets/data/coverage-area.json';
import { readCases } from '../../test/support/case-files';
import {
  createNearbyArbitrary,
  positionAroundItaly,
  positionOnEarth,
  SEEDED_RUNS,
} from '../../test/support/geo-arbitraries';
import { checkCoverage } from './coverage';

const MILAN = { lat: 45.4642, lon: 9.19 };
const COMO = { lat: 45.8081, lon: 9.0852 };
const MUNICH = { lat: 48.1374, lon: 11.5755 };

const cases = readCases<'name' | 'lat' | 'lon' | 'expected_coverage' | 'expected_near_border'>(
  'coverage.csv',
).map((row) => ({
  ...row,
  position: { lat: Number(row.lat), lon: Number(row.lon), accuracyM: 10 },
}));

describe('coverage', () => {
  it.each(cases)('$name is $expected_coverage', ({ position, expected_coverage }) => {
    expect(checkCoverage(position).coverage).toBe(expected_coverage);
  });

  it('is known at an accuracy of exactly 2 km', () => {
    expect(checkCoverage({ ...MILAN, accuracyM: 2000 }).coverage).toBe('inside');
  });

  it.each([2001, null, NaN])('is unknown at an accuracy of %p', (accuracyM) => {
    expect(checkCoverage({ ...MILAN, accuracyM }).coverage).toBe('unknown');
  });

  it('agrees with Turf anywhere on Earth and within metres of the border', () => {
    const { coordinates } = coverageArea.territory;
    const vertices = coordinates.flat(2).map(([lon = NaN, lat = NaN]) => ({ lat, lon }));
    // The offset keeps positions off the five-decimal vertices, where either answer is valid.
    const nearBorder = createNearbyArbitrary(vertices, 0.001).map(({ lat, lon }) => ({
      lat,
      lon: lon + 1e-7,
    }));

    fc.assert(
      fc.property(fc.oneof(positionOnEarth, positionAroundItaly, nearBorder), ({ lat, lon }) => {
        const isInside = booleanPointInPolygon([lon, lat], { type: 'MultiPolygon', coordinates });
        const { coverage } = checkCoverage({ lat, lon, accuracyM: 10 });
        expect(coverage).toBe(isInside ? 'inside' : 'outside');
      }),
      { ...SEEDED_RUNS, numRuns: 600 },
    );
  });
});

describe('border warning', () => {
  it.each(cases.filter((row) => row.expected_near_border !== ''))(
    'is $expected_near_border in $name',
    ({ position, expected_near_border }) => {
      expect(checkCoverage(position).isNearBorder).toBe(expected_near_border === 'true');
    },
  );

  it('does not depend on the accuracy', () => {
    expect(checkCoverage({ ...COMO, accuracyM: null }).isNearBorder).toBe(true);
  });
});

describe('territory', () => {
  it.each([
    ['italy', MILAN],
    ['sanMarino', { lat: 43.9356, lon: 12.4473 }],
    ['vaticanCity', { lat: 41.9029, lon: 12.4534 }],
    ['abroad', MUNICH],
  ])('is %s whatever the accuracy', (territory, point) => {
    expect(checkCoverage({ ...point, accuracyM: null }).territory).toBe(territory);
  });
});
