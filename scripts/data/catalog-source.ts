import { join } from 'node:path';

import { z } from 'zod';

import type { CatalogMeta, Facility } from '../../src/lib/catalog';
import type { Boundaries } from '../../src/lib/territory';
import {
  createEnumCell,
  createNullableCell,
  degreesCell,
  provinceCell,
  requiredTextCell,
  textCell,
} from './cell-schemas';
import { assertNoProblems, readTable } from './csv-table';
import { readJsonFile } from './json-file';
import { findDuplicates, findPointsOutsideItaly } from './row-checks';

const metaSchema = z.object({
  version: z.string().min(1),
  builtAt: z.iso.date(),
  dataYear: z.int(),
});

const kindCell = createEnumCell(['general', 'pediatric', 'obstetric']);

const facilityRowSchema = z.object({
  id: z.string().regex(/^IT-[A-Z]{2}-\d{3}$/, 'expected an id such as IT-MI-001'),
  name: requiredTextCell,
  address: textCell,
  city: requiredTextCell,
  province: provinceCell,
  region: requiredTextCell,
  lat: degreesCell,
  lon: degreesCell,
  kind: kindCell,
  also_serves: createNullableCell(kindCell),
  restriction: createNullableCell(
    createEnumCell(['eye', 'orthopedic', 'cardiac', 'infectious', 'first_aid']),
  ),
  position_precision: createEnumCell(['verified', 'geocoded', 'approximate']),
});

export function readCatalog(
  sourceDirectory: string,
  boundaries: Boundaries,
): { meta: CatalogMeta; facilities: Facility[] } {
  const meta = readJsonFile(join(sourceDirectory, 'catalog-meta.json'), metaSchema);
  const path = join(sourceDirectory, 'emergency-rooms.csv');
  const rows = readTable(path, facilityRowSchema);
  assertNoProblems(path, [
    ...findDuplicates(rows, 'id', ({ id }) => id),
    ...findPointsOutsideItaly(rows, boundaries),
  ]);

  const facilities = rows.map(
    ({ values: { also_serves, position_precision, ...fields } }): Facility => ({
      ...fields,
      alsoServes: also_serves,
      positionPrecision: position_precision,
      catalogVersion: meta.version,
    }),
  );
  // Re-sorting the rows in a spreadsheet must not change the asset.
  facilities.sort((first, second) => first.id.localeCompare(second.id, 'en'));
  return { meta: { ...meta, count: facilities.length }, facilities };
}
