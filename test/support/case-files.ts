import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import Papa from 'papaparse';

/** The rows of a CSV file in test/cases, keyed by column name. */
export function readCases<Column extends string>(fileName: string): Record<Column, string>[] {
  const text = readFileSync(join(__dirname, '../cases', fileName), 'utf8');
  return Papa.parse<Record<Column, string>>(text, { header: true, skipEmptyLines: true }).data;
}
