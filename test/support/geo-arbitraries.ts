import * as fc from 'fast-check';

import type { Coordinates } from '../../src/lib/coordinates';

export const SEEDED_RUNS = { seed: 112, numRuns: 200 };

const STEPS_PER_DEGREE = 100_000;

/** `fc.double` is uniform over representable values, so it would cluster around zero. */
function createDegreesArbitrary(min: number, max: number): fc.Arbitrary<number> {
  const range = {
    min: Math.round(min * STEPS_PER_DEGREE),
    max: Math.round(max * STEPS_PER_DEGREE),
  };
  return fc.noBias(fc.integer(range)).map((steps) => steps / STEPS_PER_DEGREE);
}

export function createNearbyArbitrary(
  centers: readonly Coordinates[],
  maxDegrees: number,
): fc.Arbitrary<Coordinates> {
  const offset = createDegreesArbitrary(-maxDegrees, maxDegrees);
  return fc
    .tuple(fc.noBias(fc.constantFrom(...centers)), offset, offset)
    .map(([{ lat, lon }, latOffset, lonOffset]) => ({
      lat: lat + latOffset,
      lon: lon + lonOffset,
    }));
}

export const positionAroundItaly = fc.record({
  lat: createDegreesArbitrary(35, 48),
  lon: createDegreesArbitrary(6, 19),
});

export const positionOnEarth = fc.oneof(
  fc.record({ lat: createDegreesArbitrary(-90, 90), lon: createDegreesArbitrary(-180, 180) }),
  fc.record({ lat: fc.constantFrom(-90, 0, 90), lon: fc.constantFrom(-180, 0, 180) }),
);
