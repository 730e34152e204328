import type { Coordinates } from '../../src/lib/coordinates';
import { findTerritory, type Boundaries } from '../../src/lib/territory';
import type { CellProblem, TableRow } from './csv-table';

export function findDuplicates<Values>(
  rows: TableRow<Values>[],
  column: string,
  getKey: (values: Values) => string,
): CellProblem[] {
  const firstRowNumbers = new Map<string, number>();
  const problems: CellProblem[] = [];
  for (const { rowNumber, values } of rows) {
    const key = getKey(values);
    const firstRowNumber = firstRowNumbers.get(key);
    if (firstRowNumber === undefined) firstRowNumbers.set(key, rowNumber);
    else problems.push({ rowNumber, column, message: `"${key}" duplicates row ${firstRowNumber}` });
  }
  return problems;
}

export function findPointsOutsideItaly(
  rows: TableRow<Coordinates>[],
  boundaries: Boundaries,
): CellProblem[] {
  return rows
    .filter(({ values }) => findTerritory(values, boundaries) !== 'italy')
    .map(({ rowNumber, values: { lat, lon } }) => ({
      rowNumber,
      column: 'lat/lon',
      message: `${lat}, ${lon} is outside Italy`,
    }));
}
