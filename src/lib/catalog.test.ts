import { CATALOG_META, FACILITIES } from './catalog';
import { getDistanceKm } from './distance';
import { getTowns } from './towns';

describe('catalog', () => {
  it('has as many facilities as its metadata states', () => {
    expect(FACILITIES).toHaveLength(CATALOG_META.count);
  });

  // A mistyped digit usually stays inside Italy, so the build cannot catch it.
  it('places every facility within 30 km of the centre of its city', () => {
    const townsByKey = new Map(getTowns().map((town) => [town.name + town.province, town]));
    const misplacedFacilities = FACILITIES.filter((facility) => {
      const town = townsByKey.get(facility.city + facility.province);
      return !town || getDistanceKm(facility, town) > 30;
    });
    expect(misplacedFacilities).toEqual([]);
  });
});
