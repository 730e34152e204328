import { createLazyGetter } from './lazy-value';

export type Town = {
  name: string;
  /** The official German, Ladin, Slovene or French name. */
  otherName: string | null;
  province: string;
  population: number;
  lat: number;
  lon: number;
};

export type TownRow = [
  name: string,
  province: string,
  population: number,
  lat: number,
  lon: number,
  otherName?: string,
];

/** All municipalities, largest first. The asset loads on first use, so start-up does not pay for it. */
export const getTowns = createLazyGetter((): readonly Town[] => {
  const rows: TownRow[] = require('../../assets/data/towns.json');
  // Array destructuring runs the iterator protocol for each row, which is slow without a JIT.
  return rows.map((row) => ({
    name: row[0],
    otherName: row[5] ?? null,
    province: row[1],
    population: row[2],
    lat: row[3],
    lon: row[4],
  }));
});

/**
 * Normalised spellings (Italian name, official second name, aliases) by town name. A town is
 * absent when its only spelling is its name in lower case.
 */
export const getTownSpellings = createLazyGetter((): Record<string, string[]> =>
  require('../../assets/data/town-spellings.json'),
);
