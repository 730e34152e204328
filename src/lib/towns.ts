import type { Bounds } from './distance';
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

/**
 * Parallel arrays, largest town first. They load faster and compile to less bytecode than one
 * record for each town, and a query creates objects only for the towns that it considers.
 */
export type TownTable = {
  names: string[];
  provinces: string[];
  populations: number[];
  latitudes: number[];
  longitudes: number[];
  otherNamesByIndex: Record<number, string>;
};

const getTownTable = createLazyGetter((): TownTable => require('../../assets/data/towns.json'));

function getCell<Value>(column: Value[], townIndex: number): Value {
  const value = column[townIndex];
  if (value === undefined) throw new RangeError(`townIndex ${townIndex} is out of range`);
  return value;
}

export function getTown(townIndex: number): Town {
  const table = getTownTable();
  return {
    name: getCell(table.names, townIndex),
    otherName: table.otherNamesByIndex[townIndex] ?? null,
    province: getCell(table.provinces, townIndex),
    population: getCell(table.populations, townIndex),
    lat: getCell(table.latitudes, townIndex),
    lon: getCell(table.longitudes, townIndex),
  };
}

/** All municipalities, largest first. */
export const getTowns = createLazyGetter((): readonly Town[] =>
  getTownTable().names.map((_name, townIndex) => getTown(townIndex)),
);

export function getTownsInBounds({ south, north, west, east }: Bounds): Town[] {
  const { latitudes, longitudes } = getTownTable();
  const towns: Town[] = [];
  latitudes.forEach((lat, townIndex) => {
    if (lat < south || lat > north) return;
    const lon = getCell(longitudes, townIndex);
    if (lon >= west && lon <= east) towns.push(getTown(townIndex));
  });
  return towns;
}
