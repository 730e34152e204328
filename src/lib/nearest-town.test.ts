import * as fc from 'fast-check';

import {
  createNearbyArbitrary,
  positionOnEarth,
  SEEDED_RUNS,
} from '../../test/support/geo-arbitraries';
import { getTerritory } from './coverage';
import { getDistanceKm } from './distance';
import { getLandmass } from './landmass';
import { findNearestTown } from './nearest-town';
import { getTowns, type Town } from './towns';

const FOGGIA = getTowns().find(({ name }) => name === 'Foggia') as Town;

describe('findNearestTown', () => {
  it('gives Fiumicino for Ostia, although Ostia belongs to Rome', () => {
    expect(findNearestTown({ lat: 41.7322, lon: 12.2765 })?.town.name).toBe('Fiumicino');
  });

  it.each([
    ['north', 1, 0],
    ['northEast', 1, 1],
    ['east', 0, 1],
    ['southEast', -1, 1],
    ['south', -1, 0],
    ['southWest', -1, -1],
    ['west', 0, -1],
    ['northWest', 1, -1],
    ['north', 1, -0.1],
    ['south', -1, -0.1],
  ])('says %s of the centre for an offset of %p north and %p east', (expected, north, east) => {
    const position = { lat: FOGGIA.lat + north * 0.02, lon: FOGGIA.lon + east * 0.02 };
    expect(findNearestTown(position)?.direction).toBe(expected);
  });

  it.each([
    ['in Chiasso, next to an Italian town', { lat: 45.8353, lon: 9.0297 }],
    ['in the Vatican', { lat: 41.9029, lon: 12.4534 }],
    ['on Vulcano, whose nearest town is on Lipari', { lat: 38.4145, lon: 14.959 }],
    ['at sea, over 15 km from a town', { lat: 44.5, lon: 12.5 }],
  ])('is null %s', (_name, position) => {
    expect(findNearestTown(position)).toBeNull();
  });

  it('agrees with a brute-force reference anywhere on Earth', () => {
    fc.assert(
      fc.property(fc.oneof(positionOnEarth, createNearbyArbitrary(getTowns(), 0.2)), (position) => {
        const [nearest] = getTowns()
          .filter((town) => getDistanceKm(position, town) <= 15)
          .filter((town) => getLandmass(town) === getLandmass(position))
          .sort((a, b) => getDistanceKm(position, a) - getDistanceKm(position, b));
        const expected = getTerritory(position) === 'italy' ? nearest : undefined;
        expect(findNearestTown(position)?.town).toEqual(expected);
      }),
      SEEDED_RUNS,
    );
  });
});
