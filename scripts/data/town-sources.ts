import { join } from 'node:path';

import { z } from 'zod';

import type { Boundaries } from '../../src/lib/territory';
import { COORDINATE_SCALE, type Town, type TownTable } from '../../src/lib/towns';
import { degreesCell, integerCell, provinceCell, requiredTextCell, textCell } from './cell-schemas';
import { assertNoProblems, readTable } from './csv-table';
import { findDuplicates, findPointsOutsideItaly } from './row-checks';

const townRowSchema = z.object({
  name: requiredTextCell,
  other_name: textCell,
  province: provinceCell,
  population: integerCell,
  lat: degreesCell,
  lon: degreesCell,
});

export type SourceTown = Town & { aliases: string[] };

function readAliases(
  sourceDirectory: string,
  townNames: Set<string>,
): { name: string; alias: string }[] {
  const aliasRowSchema = z.object({
    name: z.string().refine((name) => townNames.has(name), 'expected a name from towns.csv'),
    alias: requiredTextCell,
  });
  const rows = readTable(join(sourceDirectory, 'town-aliases.csv'), aliasRowSchema);
  return rows.map(({ values }) => values);
}

/** Largest first, which is the order of search results within a rank. */
export function readTowns(sourceDirectory: string, boundaries: Boundaries): SourceTown[] {
  const path = join(sourceDirectory, 'towns.csv');
  const rows = readTable(path, townRowSchema);
  assertNoProblems(path, [
    ...findDuplicates(rows, 'name', ({ name, province }) => `${name} (${province})`),
    ...findPointsOutsideItaly(rows, boundaries),
  ]);

  const aliases = readAliases(sourceDirectory, new Set(rows.map(({ values }) => values.name)));
  return rows
    .map(({ values: { other_name, ...fields } }) => ({
      ...fields,
      otherName: other_name || null,
      aliases: aliases.filter(({ name }) => name === fields.name).map(({ alias }) => alias),
    }))
    .sort(
      (first, second) =>
        second.population - first.population || first.name.localeCompare(second.name, 'en'),
    );
}

export function createTownTable(towns: Town[]): TownTable {
  return {
    names: towns.map(({ name }) => name),
    provinces: towns.map(({ province }) => province),
    populations: towns.map(({ population }) => population),
    latitudes: towns.map(({ lat }) => Math.round(lat * COORDINATE_SCALE)),
    longitudes: towns.map(({ lon }) => Math.round(lon * COORDINATE_SCALE)),
    otherNamesByIndex: Object.fromEntries(
      towns.flatMap(({ otherName }, townIndex) => (otherName ? [[townIndex, otherName]] : [])),
    ),
  };
}
