import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

import Papa from 'papaparse';
import type { z } from 'zod';

import { SourceError } from './source-error';

/** `rowNumber` is the one that a spreadsheet shows: 1-based, counting the header and blank rows. */
export type TableRow<Values> = { rowNumber: number; values: Values };

export type CellProblem = { rowNumber: number; column: string; message: string };

export function assertNoProblems(path: string, problems: CellProblem[]): void {
  if (problems.length === 0) return;
  const lines = problems.map(
    ({ rowNumber, column, message }) =>
      `${basename(path)}, row ${rowNumber}, column ${column}: ${message}`,
  );
  throw new SourceError(lines.join('\n'));
}

function readCellRows(path: string): TableRow<string[]>[] {
  const text = readFileSync(path, 'utf8').replace(/\r\n?/g, '\n');
  // Blank rows mislead the delimiter guess, but row numbers must count them: hence two passes.
  const { delimiter } = Papa.parse(text, { skipEmptyLines: 'greedy', preview: 10 }).meta;
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter,
    transform: (cell) => cell.normalize('NFC').replace(/\s+/g, ' ').trim(),
  });

  const [error] = errors;
  if (error) {
    throw new SourceError(`${basename(path)}, row ${(error.row ?? 0) + 1}: ${error.message}`);
  }
  return data
    .map((values, index) => ({ rowNumber: index + 1, values }))
    .filter(({ values }) => values.some(Boolean));
}

function findHeaderProblems(header: TableRow<string[]>, columns: string[]): CellProblem[] {
  return columns.flatMap((column) => {
    const count = header.values.filter((name) => name === column).length;
    const message = `expected once in the header row, found ${count} times`;
    return count === 1 ? [] : [{ rowNumber: header.rowNumber, column, message }];
  });
}

/** Reads a UTF-8 CSV file and validates each row. Columns that `rowSchema` lacks are ignored. */
export function readTable<RowSchema extends z.ZodObject>(
  path: string,
  rowSchema: RowSchema,
): TableRow<z.output<RowSchema>>[] {
  const [header, ...cellRows] = readCellRows(path);
  if (!header || cellRows.length === 0) throw new SourceError(`${basename(path)}: no data rows`);

  const columns = header.values.map((name) => name.toLowerCase());
  assertNoProblems(
    path,
    findHeaderProblems({ ...header, values: columns }, Object.keys(rowSchema.shape)),
  );

  const rows: TableRow<z.output<RowSchema>>[] = [];
  const problems: CellProblem[] = [];
  for (const { rowNumber, values: cells } of cellRows) {
    if (cells.slice(columns.length).some(Boolean)) {
      const message = `expected ${columns.length} cells, found ${cells.length}; quote a cell that contains the delimiter`;
      problems.push({ rowNumber, column: String(columns.length + 1), message });
      continue;
    }

    const record = Object.fromEntries(columns.map((column, index) => [column, cells[index] ?? '']));
    const result = rowSchema.safeParse(record);
    if (result.success) rows.push({ rowNumber, values: result.data });
    for (const issue of result.error?.issues ?? []) {
      const column = String(issue.path[0]);
      const message = `${issue.message}, found ${JSON.stringify(record[column])}`;
      problems.push({ rowNumber, column, message });
    }
  }
  assertNoProblems(path, problems);
  return rows;
}
