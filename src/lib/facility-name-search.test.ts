import * as fc from 'fast-check';

import { SEEDED_RUNS } from '../../test/support/geo-arbitraries';
import { FACILITIES } from './catalog';
import { searchFacilities } from './facility-name-search';

describe('searchFacilities', () => {
  it.each([
    ['niguarda', 'Ospedale Niguarda'],
    ['nigu', 'Ospedale Niguarda'],
    ['osp. niguarda', 'Ospedale Niguarda'],
    ['gemelli roma', 'Policlinico Agostino Gemelli'],
    ['roma gemelli', 'Policlinico Agostino Gemelli'],
    ['ospedale gemelli', 'Policlinico Agostino Gemelli'],
    ['s. raffaele', 'Ospedale San Raffaele'],
    ['ss annunziata', 'Ospedale Santissima Annunziata'],
    ['santorsola', "Policlinico Sant'Orsola-Malpighi"],
    ['bambin gesu', 'Ospedale Pediatrico Bambino Gesù'],
    ['careggi florence', 'Ospedale Careggi'],
    ['Krankenhaus Bozen', 'Ospedale di Bolzano'],
    ['ospedale di corigliano', 'Ospedale di Corigliano'],
    ['ostia', 'Ospedale Grassi di Ostia'],
  ])('%p finds %s first', (query, expected) => {
    expect(searchFacilities(query)[0]?.name).toBe(expected);
  });

  it.each(['cardarelli napoli', 'cardarelli (NA)'])('tells namesakes apart by %p', (query) => {
    expect(searchFacilities(query).map(({ city }) => city)).toEqual(['Napoli']);
  });

  it("puts a city's hospitals before one elsewhere that is named after it", () => {
    expect(searchFacilities('roma')[0]?.city).toBe('Roma');
  });

  it('returns at most 30 facilities', () => {
    expect(searchFacilities('ospedale')).toHaveLength(30);
  });

  it.each(['', ' ', '.*', 'niguarda roma'])('finds nothing for %p', (query) => {
    expect(searchFacilities(query)).toEqual([]);
  });

  it('finds nothing for very long text', () => {
    expect(searchFacilities('niguarda '.repeat(200_000))).toEqual([]);
  });

  it('finds every facility by its name and city', () => {
    const missingFacilities = FACILITIES.filter(
      (facility) => !searchFacilities(`${facility.name} ${facility.city}`).includes(facility),
    );
    expect(missingFacilities).toEqual([]);
  });

  it('accepts any string', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (query) => {
        expect(searchFacilities(query).length).toBeLessThanOrEqual(30);
      }),
      SEEDED_RUNS,
    );
  });
});
