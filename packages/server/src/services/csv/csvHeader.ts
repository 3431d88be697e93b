// Locates the header row of a CSV file, and with it the delimiter.

import Papa from 'papaparse';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 50;

export interface CsvHeader {
  delimiter: string;
  rowIndex: number;
  /** For each cell of the header row, the known column that it names. */
  columnNames: (string | undefined)[];
}

/** `Frame number`, `frame_number` and `FRAMENUMBER` all name the column `frameNumber`. */
function normalizeColumnName(name: string): string {
  return name.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

export function matchColumnName(
  cell: string,
  knownColumns: string[]
): string | undefined {
  const normalizedCell = normalizeColumnName(cell);
  return knownColumns.find(
    column => normalizeColumnName(column) === normalizedCell
  );
}

function countMatchedColumns(header: CsvHeader): number {
  return new Set(header.columnNames.filter(name => name !== undefined)).size;
}

/** Returns the row and delimiter that match the most `knownColumns`. Throws if a required column is missing. */
export function findCsvHeader(
  text: string,
  knownColumns: string[],
  requiredColumns: string[]
): CsvHeader {
  const candidates = DELIMITERS.flatMap(delimiter =>
    Papa.parse<string[]>(text, {
      delimiter,
      preview: MAX_HEADER_ROW_NUMBER,
    }).data.map((cells, rowIndex) => ({
      delimiter,
      rowIndex,
      columnNames: cells.map(cell => matchColumnName(cell, knownColumns)),
    }))
  );
  const [header] = candidates.sort(
    (first, second) => countMatchedColumns(second) - countMatchedColumns(first)
  );
  if (!header || countMatchedColumns(header) === 0) {
    throw new Error(
      `The first ${MAX_HEADER_ROW_NUMBER} rows contain no header with the columns ${requiredColumns.join(', ')}`
    );
  }

  const { columnNames, rowIndex } = header;
  const missingColumns = requiredColumns.filter(
    column => !columnNames.includes(column)
  );
  if (missingColumns.length > 0) {
    throw new Error(
      `Row ${rowIndex + 1}: the header has no column ${missingColumns.join(', ')}`
    );
  }
  const repeatedColumn = knownColumns.find(
    column => columnNames.indexOf(column) !== columnNames.lastIndexOf(column)
  );
  if (repeatedColumn) {
    throw new Error(
      `Row ${rowIndex + 1}: the header has the column ${repeatedColumn} more than once`
    );
  }
  return header;
}
