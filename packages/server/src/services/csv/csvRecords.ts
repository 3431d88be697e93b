// Parses CSV as spreadsheets save it: with any common delimiter, headers in
// any letter case, a title above the header, and empty rows.

import Papa from 'papaparse';
import * as v from 'valibot';
import { type CsvHeader, findCsvHeader, matchColumnName } from './csvHeader';

export interface CsvRecord<Values> {
  /** The 1-based row number that a spreadsheet shows. */
  rowNumber: number;
  values: Values;
}

type RecordSchema = v.ObjectSchema<v.ObjectEntries, undefined>;

export function createCellError(
  rowNumber: number,
  columnName: string,
  message: string
): Error {
  return new Error(`Row ${rowNumber}, column ${columnName}: ${message}`);
}

/** Papa Parse keeps the quotes of a cell that has a space before its opening quote, as in `a, "b"`. */
function trimCell(cell: string): string {
  return cell
    .replace(/^\s+"(.*)"\s*$/, (_match, content: string) =>
      content.replaceAll('""', '"')
    )
    .trim();
}

function isHeaderRow(cells: string[], { columnNames }: CsvHeader): boolean {
  return columnNames.every(
    (name, index) =>
      name === undefined || matchColumnName(cells[index] ?? '', [name])
  );
}

function parseRow<Schema extends RecordSchema>(
  schema: Schema,
  { columnNames, delimiter }: CsvHeader,
  cells: string[],
  rowNumber: number
): v.InferOutput<Schema> {
  if (cells.slice(columnNames.length).some(cell => cell !== '')) {
    throw new Error(
      `Row ${rowNumber}: expected ${columnNames.length} cells, received ${cells.length}. Quote each value that contains ${JSON.stringify(delimiter)}`
    );
  }
  const entries = columnNames
    .map((name, index) => [name, cells[index] || undefined])
    .filter(([name]) => name !== undefined);
  const result = v.safeParse(schema, Object.fromEntries(entries), {
    abortEarly: true,
  });
  if (!result.success) {
    const [issue] = result.issues;
    throw createCellError(
      rowNumber,
      String(v.getDotPath(issue)),
      issue.input === undefined ? 'must not be empty' : issue.message
    );
  }
  return result.output;
}

/**
 * Validates each row with `schema`, whose keys are the column names. An empty
 * cell is undefined. A column whose schema accepts that may be absent from the
 * file, and its key is then absent from the values.
 * Throws an error that names the row and column of the first invalid cell.
 */
export function parseCsvRecords<Schema extends RecordSchema>(
  csvText: string,
  schema: Schema
): CsvRecord<v.InferOutput<Schema>>[] {
  const text = csvText.replace(/\r\n?/g, '\n').normalize();
  const knownColumns = Object.keys(schema.entries);
  const requiredColumns = Object.entries(schema.entries)
    .filter(([, columnSchema]) => !v.is(columnSchema, undefined))
    .map(([columnName]) => columnName);
  const header = findCsvHeader(text, knownColumns, requiredColumns);

  const { data: rows, errors } = Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    transform: trimCell,
  });
  if (errors[0]) {
    throw new Error(`Row ${(errors[0].row ?? 0) + 1}: ${errors[0].message}`);
  }
  return rows
    .map((cells, rowIndex) => ({ cells, rowNumber: rowIndex + 1 }))
    .slice(header.rowIndex + 1)
    .filter(
      ({ cells }) =>
        cells.some(cell => cell !== '') && !isHeaderRow(cells, header)
    )
    .map(({ cells, rowNumber }) => ({
      rowNumber,
      values: parseRow(schema, header, cells, rowNumber),
    }));
}
