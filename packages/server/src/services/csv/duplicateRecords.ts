import { isDeepStrictEqual } from 'node:util';
import { createCellError, type CsvRecord } from './csvRecords';

/** Removes identical rows. If two rows have one key and different values, throws an error that names `columnName`. */
export function removeDuplicateRecords<Values>(
  records: CsvRecord<Values>[],
  getKey: (values: Values) => string,
  columnName: keyof Values & string
): CsvRecord<Values>[] {
  const recordByKey = new Map<string, CsvRecord<Values>>();
  for (const record of records) {
    const key = getKey(record.values);
    const firstRecord = recordByKey.get(key);
    if (!firstRecord) {
      recordByKey.set(key, record);
    } else if (!isDeepStrictEqual(firstRecord.values, record.values)) {
      throw createCellError(
        record.rowNumber,
        columnName,
        `${record.values[columnName]} has different values in row ${firstRecord.rowNumber}`
      );
    }
  }
  return [...recordByKey.values()];
}
