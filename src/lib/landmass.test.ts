import { FACILITIES } from './catalog';
import { getLandmass } from './landmass';
import { getTowns } from './towns';

const ISLAND_PROVINCES = 'AG CL CT EN ME PA RG SR TP CA NU OR SS SU'.split(' ');

describe('getLandmass', () => {
  it.each([
    ['Villa San Giovanni', 'mainland', { lat: 38.22, lon: 15.637 }],
    ['Messina', 'Sicilia', { lat: 38.1938, lon: 15.554 }],
    ['Portoferraio', 'Elba', { lat: 42.8125, lon: 10.3155 }],
    ['open water', 'mainland', { lat: 39.5, lon: 12 }],
  ])('reads %s as %s', (_name, expected, point) => {
    expect(getLandmass(point)).toBe(expected);
  });

  it('puts no town or facility of Sicily or Sardinia on the mainland', () => {
    const misplaced = [...getTowns(), ...FACILITIES].filter(
      (place) => ISLAND_PROVINCES.includes(place.province) && getLandmass(place) === 'mainland',
    );
    expect(misplaced).toEqual([]);
  });
});
