import * as fc from 'fast-check';

import { readCases } from '../../test/support/case-files';
import {
  createNearbyArbitrary,
  positionAroundItaly,
  positionOnEarth,
  SEEDED_RUNS,
} from '../../test/support/geo-arbitraries';
import { FACILITIES, type Facility } from './catalog';
import type { Coordinates } from './coordinates';
import { getDistanceKm } from './distance';
import { findDedicatedMatches, findNearestFacilities, type FacilityMatch } from './facility-search';
import { getLandmass } from './landmass';
import { createSpatialIndex } from './nearest-neighbors';
import { getOriginLandmass } from './origin-landmass';

const MILAN = { lat: 45.4642, lon: 9.19 };
const KM_PER_DEGREE = 111.195;

const cases = readCases<'name' | 'lat' | 'lon' | 'nearest_ids' | 'nearest_km' | 'primary_id'>(
  'nearest.csv',
).map((row) => ({ ...row, origin: { lat: Number(row.lat), lon: Number(row.lon) } }));

const anyPosition = fc.oneof(
  positionOnEarth,
  positionAroundItaly,
  createNearbyArbitrary(FACILITIES, 0.1),
);

function getIds(matches: FacilityMatch[]) {
  return matches.map(({ facility }) => facility.id);
}

function sortByBruteForce(origin: Coordinates): FacilityMatch[] {
  const matches = FACILITIES.map((facility) => ({
    facility,
    distanceKm: getDistanceKm(origin, facility),
  })).sort((a, b) => a.distanceKm - b.distanceKm || a.facility.id.localeCompare(b.facility.id));
  const landmass = getOriginLandmass(origin, matches[0].facility);
  return matches.map((match) => ({
    ...match,
    isAcrossWater: getLandmass(match.facility) !== landmass,
  }));
}

function createFacility(id: string, kmNorthOfMilan: number, fields?: Partial<Facility>): Facility {
  return {
    ...(FACILITIES[0] as Facility),
    id,
    lat: MILAN.lat + kmNorthOfMilan / KM_PER_DEGREE,
    lon: MILAN.lon,
    kind: 'general',
    restriction: null,
    ...fields,
  };
}

function searchFromMilan(facilities: Facility[]) {
  return findNearestFacilities(MILAN, createSpatialIndex(facilities));
}

describe('nearest matches', () => {
  it.each(cases)('lists the five nearest to $name', ({ origin, nearest_ids }) => {
    expect(getIds(findNearestFacilities(origin).nearestMatches)).toEqual(nearest_ids.split(' '));
  });

  it.each(cases)('measures $nearest_km km from $name', ({ origin, nearest_km }) => {
    expect(findNearestFacilities(origin).nearestMatches[0]?.distanceKm.toFixed(1)).toBe(nearest_km);
  });

  it('breaks ties by id', () => {
    const facilities = [...'fcadeb'].map((id) => createFacility(id, 1));
    expect(getIds(searchFromMilan(facilities).nearestMatches)).toEqual([...'abcde']);
  });

  it('marks Sicilian facilities as across the water from Calabria', () => {
    const { nearestMatches } = findNearestFacilities({ lat: 38.22, lon: 15.637 });
    const flags = nearestMatches.map(({ isAcrossWater }) => isAcrossWater);
    expect(flags).toEqual([true, true, true, false, false]);
  });

  it('agrees with a brute-force sort anywhere on Earth', () => {
    fc.assert(
      fc.property(anyPosition, (origin) => {
        const expected = sortByBruteForce(origin).slice(0, 5);
        expect(findNearestFacilities(origin).nearestMatches).toEqual(expected);
      }),
      SEEDED_RUNS,
    );
  });
});

describe('primary match', () => {
  it.each(cases)('is $primary_id from $name', ({ origin, primary_id }) => {
    expect(findNearestFacilities(origin).primaryMatch.facility.id).toBe(primary_id);
  });

  it('may rank beyond the five nearest', () => {
    const eyeFacilities = [...'abcde'].map((id) => createFacility(id, 1, { restriction: 'eye' }));
    const { primaryMatch } = searchFromMilan([...eyeFacilities, createFacility('general', 79)]);
    expect(primaryMatch.facility.id).toBe('general');
  });

  it('is the nearest of any kind when no general ER is within 80 km', () => {
    const { primaryMatch } = searchFromMilan([
      createFacility('pediatric', 10, { kind: 'pediatric' }),
      createFacility('general', 81),
    ]);
    expect(primaryMatch.facility.id).toBe('pediatric');
  });

  it('is a first-aid point but not a specialist ER when nothing is within 80 km', () => {
    const { primaryMatch } = searchFromMilan([
      createFacility('pediatric', 90, { kind: 'pediatric' }),
      createFacility('eye', 100, { restriction: 'eye' }),
      createFacility('first-aid', 110, { restriction: 'first_aid' }),
      createFacility('general', 120),
    ]);
    expect(primaryMatch.facility.id).toBe('first-aid');
  });

  it('is across the water from an island with no facility', () => {
    const giglio = { lat: 42.365, lon: 10.901 };
    expect(findNearestFacilities(giglio).primaryMatch.isAcrossWater).toBe(true);
  });

  it.each([
    { lat: 37.25, lon: 15.45, city: 'Augusta' },
    { lat: 40.79, lon: 13.9, city: 'Lacco Ameno' },
  ])("is the island's ER, across the water, from a boat off $city", ({ city, ...origin }) => {
    const { primaryMatch } = findNearestFacilities(origin);
    expect(primaryMatch).toMatchObject({ facility: { city }, isAcrossWater: true });
  });

  it.each([
    { name: 'Cannitello, facing Sicily', lat: 38.234, lon: 15.653 },
    { name: 'Punta Campanella, facing Capri', lat: 40.5705, lon: 14.3255 },
    { name: 'Capo Miseno, facing Procida', lat: 40.779, lon: 14.089 },
  ])('stays on the mainland at $name', (origin) => {
    expect(findNearestFacilities(origin).primaryMatch.isAcrossWater).toBe(false);
  });

  it('agrees with a brute-force reference anywhere on Earth', () => {
    fc.assert(
      fc.property(anyPosition, (origin) => {
        const matches = sortByBruteForce(origin);
        const reachable = matches.filter((match) => !match.isAcrossWater && match.distanceKm <= 80);
        const expected =
          reachable.find(({ facility }) => facility.kind === 'general' && !facility.restriction) ??
          reachable[0] ??
          matches.find(
            ({ facility }) =>
              facility.kind === 'general' && [null, 'first_aid'].includes(facility.restriction),
          );
        expect(findNearestFacilities(origin).primaryMatch).toEqual(expected);
      }),
      SEEDED_RUNS,
    );
  });
});

describe('findDedicatedMatches', () => {
  const getNames = (matches: FacilityMatch[]) => matches.map(({ facility }) => facility.name);

  it("returns the nearest children's ER, then the nearest maternity ER", () => {
    const lingotto = { lat: 45.034, lon: 7.672 };
    const kinds = findDedicatedMatches(lingotto, []).map(({ facility }) => facility.kind);
    expect(kinds).toEqual(['pediatric', 'obstetric']);
  });

  it('lists a mother-and-child hospital once', () => {
    const trieste = { lat: 45.6495, lon: 13.7768 };
    expect(getNames(findDedicatedMatches(trieste, []))).toEqual([expect.stringContaining('Burlo')]);
  });

  it('does not replace a listed facility with the next nearest', () => {
    const listedMatches = findDedicatedMatches(MILAN, []);
    expect(findDedicatedMatches(MILAN, listedMatches)).toEqual([]);
  });

  it('leaves out a facility across the water', () => {
    const capri = { lat: 40.5507, lon: 14.2426 };
    expect(findDedicatedMatches(capri, [])).toEqual([]);
  });

  it('agrees with a brute-force reference within 50 km', () => {
    fc.assert(
      fc.property(createNearbyArbitrary(FACILITIES, 0.3), (origin) => {
        const reachable = sortByBruteForce(origin).filter(
          (match) => !match.isAcrossWater && match.distanceKm <= 50,
        );
        const expected = ['pediatric', 'obstetric'].flatMap(
          (kind) =>
            reachable.find(
              ({ facility }) => facility.kind === kind || facility.alsoServes === kind,
            ) ?? [],
        );
        expect(findDedicatedMatches(origin, [])).toEqual([...new Set(expected)]);
      }),
      SEEDED_RUNS,
    );
  });
});
