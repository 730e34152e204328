import { buildFacilityShareText, getFacilityLimit, getPrimaryReason } from './facility-labels';

const FACILITY = {
  name: 'Ospedale Example',
  address: '',
  city: 'Milano',
  province: 'MI',
  lat: 45.4642,
  lon: 9.19,
  kind: 'general',
  alsoServes: null,
  restriction: null,
};
const BY_LAND = { isAcrossWater: false };
const ACROSS_WATER = { isAcrossWater: true };

describe('getFacilityLimit', () => {
  it.each([
    [{}, null],
    [{ alsoServes: 'pediatric' }, null],
    [{ restriction: 'first_aid' }, 'first_aid'],
    [{ kind: 'pediatric' }, 'pediatric'],
    [{ kind: 'obstetric' }, 'obstetric'],
    [{ kind: 'obstetric', alsoServes: 'pediatric' }, 'motherAndChild'],
  ])('for %j is %s', (overrides, expectedLimit) => {
    expect(getFacilityLimit({ ...FACILITY, ...overrides })).toBe(expectedLimit);
  });
});

describe('getPrimaryReason', () => {
  it.each([
    ['nearest', 'nothing is closer', BY_LAND, []],
    ['nearestGeneral', 'a restricted facility is closer', BY_LAND, [BY_LAND]],
    ['nearestByLand', 'a closer facility is across water', BY_LAND, [BY_LAND, ACROSS_WATER]],
    ['nearestGeneral', 'the primary is across water too', ACROSS_WATER, [ACROSS_WATER]],
  ])('is %s when %s', (expectedReason, _condition, primaryMatch, closerMatches) => {
    expect(getPrimaryReason(primaryMatch, closerMatches)).toBe(expectedReason);
  });
});

describe('buildFacilityShareText', () => {
  it('gives only the locality when the address is unknown', () => {
    expect(buildFacilityShareText(FACILITY)).toBe(
      'Ospedale Example\nMilano (MI)\nhttps://maps.google.com/?q=45.46420,9.19000',
    );
  });
});
