import { join } from 'node:path';

import { z } from 'zod';

import { normalizeText } from '../../src/lib/search-text';
import type { Boundaries } from '../../src/lib/territory';
import type { TownRow } from '../../src/lib/towns';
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

type SourceTown = z.output<typeof townRowSchema>;
type Alias = { name: string; alias: string };

function readSourceTowns(sourceDirectory: string, boundaries: Boundaries): SourceTown[] {
  const path = join(sourceDirectory, 'towns.csv');
  const rows = readTable(path, townRowSchema);
  assertNoProblems(path, [
    ...findDuplicates(rows, 'name', ({ name, province }) => `${name} (${province})`),
    ...findPointsOutsideItaly(rows, boundaries),
  ]);
  return rows
    .map(({ values }) => values)
    .sort(
      (first, second) =>
        second.population - first.population || first.name.localeCompare(second.name, 'en'),
    );
}

function readAliases(sourceDirectory: string, towns: SourceTown[]): Alias[] {
  const townNames = new Set(towns.map(({ name }) => name));
  const aliasRowSchema = z.object({
    name: z.string().refine((name) => townNames.has(name), 'expected a name from towns.csv'),
    alias: requiredTextCell,
  });
  const rows = readTable(join(sourceDirectory, 'town-aliases.csv'), aliasRowSchema);
  return rows.map(({ values }) => values);
}

/** Without a German keyboard, `ü` is typed as either `u` or `ue`. */
function getSpellings(name: string): string[] {
  return [normalizeText(name), normalizeText(name.replace(/[äöü]/gi, '$&e'))];
}

function createSpellingTable(towns: SourceTown[], aliases: Alias[]): Record<string, string[]> {
  const table: Record<string, string[]> = {};
  for (const { name, other_name } of towns) {
    const aliasNames = aliases.filter((alias) => alias.name === name).map(({ alias }) => alias);
    const names = [name, other_name, ...aliasNames].filter(Boolean);
    const spellings = [...new Set(names.flatMap(getSpellings))];
    if (spellings.some((spelling) => spelling !== name.toLowerCase())) table[name] = spellings;
  }
  return table;
}

function createTownRow({ name, other_name, province, population, lat, lon }: SourceTown): TownRow {
  return other_name
    ? [name, province, population, lat, lon, other_name]
    : [name, province, population, lat, lon];
}

export function readTowns(
  sourceDirectory: string,
  boundaries: Boundaries,
): { townRows: TownRow[]; spellingsByName: Record<string, string[]> } {
  const towns = readSourceTowns(sourceDirectory, boundaries);
  return {
    townRows: towns.map(createTownRow),
    spellingsByName: createSpellingTable(towns, readAliases(sourceDirectory, towns)),
  };
}
