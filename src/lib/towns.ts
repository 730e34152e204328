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
  /** Degrees times `COORDINATE_SCALE`: integers take half the bytecode of decimals. */
  latitudes: number[];
  longitudes: number[];
  otherNamesByIndex: Record<number, string>;
};

export const COORDINATE_SCALE = 100_000;

export const getTownTable = createLazyGetter((): TownTable =>
  require('../../assets/data/towns.json'),
);

function getTownField<Value>(column: Value[], townIndex: number): Value {
  const value = column[townIndex];
  if (value === undefined) throw new RangeError(`townIndex ${townIndex} is out of range`);
  return value;
}

export function getTown(townIndex: number): Town {
  const table = getTownTable();
  return {
    name: getTownField(table.names, townIndex),
    otherName: table.otherNamesByIndex[townIndex] ?? null,
    province: getTownField(table.provinces, townIndex),
    population: getTownField(table.populations, townIndex),
    lat: getTownField(table.latitudes, townIndex) / COORDINATE_SCALE,
    lon: getTownField(table.longitudes, townIndex) / COORDINATE_SCALE,
  };
}

/** All municipalities, largest first. */
export const getTowns = createLazyGetter((): readonly Town[] =>
  getTownTable().names.map((_name, townIndex) => getTown(townIndex)),
);

export function formatTownName({ name, province }: Town): string {
  return `${name} (${province})`;
}

export function getTownsInBounds({ south, north, west, east }: Bounds): Town[] {
  const { latitudes, longitudes } = getTownTable();
  const towns: Town[] = [];
  latitudes.forEach((scaledLat, townIndex) => {
    const lat = scaledLat / COORDINATE_SCALE;
    if (lat < south || lat > north) return;
    const lon = getTownField(longitudes, townIndex) / COORDINATE_SCALE;
    if (lon >= west && lon <= east) towns.push(getTown(townIndex));
  });
  return towns;
}
