// Imports a dealer list. Dealers that the file does not contain are kept.

import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { type Dealer, isZeroCoordinates } from '@spokewatch/shared';
import type pg from 'pg';
import { createCellError, parseCsvRecords } from '../csv/csvRecords';
import { removeDuplicateRecords } from '../csv/duplicateRecords';
import type { ImportSummary } from '../csv/importSummary';
import { runInTransaction } from '../db/transaction';
import {
  getAddressKey,
  getCoordinatesKey,
  matchStoredDealers,
} from './dealerMatching';
import { listDealers, lockDealerTable, upsertDealers } from './dealerQueries';
import { type DealerRow, DealerRowSchema } from './dealerRowSchema';

function parseDealerRows(csvText: string): DealerRow[] {
  const records = parseCsvRecords(csvText, DealerRowSchema);
  const placeholderRecord = records.find(({ values }) =>
    isZeroCoordinates(values)
  );
  if (placeholderRecord) {
    throw createCellError(
      placeholderRecord.rowNumber,
      'lat',
      'lat and lon must not both be 0'
    );
  }
  const uniqueByCoordinates = removeDuplicateRecords(
    records,
    getCoordinatesKey,
    'name'
  );
  const uniqueByAddress = removeDuplicateRecords(
    uniqueByCoordinates,
    row => (row.address ? getAddressKey(row) : getCoordinatesKey(row)),
    'name'
  );
  return uniqueByAddress.map(record => record.values);
}

/** An empty `address` or `phone` cell clears the stored value. A file without that column keeps it. */
function mergeDealer(row: DealerRow, storedDealer: Dealer | undefined): Dealer {
  const fields = { ...storedDealer, ...row };
  return {
    ...fields,
    id: storedDealer?.id ?? randomUUID(),
    address: fields.address ?? null,
    phone: fields.phone ?? null,
  };
}

/** Imports every row of `csvText`, or none if one is invalid. */
export async function importDealers(
  pool: pg.Pool,
  csvText: string
): Promise<ImportSummary> {
  const rows = parseDealerRows(csvText);

  return runInTransaction(pool, async client => {
    await lockDealerTable(client);
    const storedByRow = matchStoredDealers(rows, await listDealers(client));
    const changedDealers = rows.flatMap(row => {
      const storedDealer = storedByRow.get(row);
      const dealer = mergeDealer(row, storedDealer);
      return isDeepStrictEqual(dealer, storedDealer) ? [] : [dealer];
    });
    await upsertDealers(client, changedDealers);

    const createdCount = rows.length - storedByRow.size;
    return {
      createdCount,
      updatedCount: changedDealers.length - createdCount,
      unchangedCount: rows.length - changedDealers.length,
    };
  });
}
