// Imports the factory's tracker list. A tracker is identified by its frame number.

import { isDeepStrictEqual } from 'node:util';
import { normalizePairingCode, PairingCodeSchema } from '@spokewatch/shared';
import type pg from 'pg';
import * as v from 'valibot';
import {
  createCellError,
  type CsvRecord,
  parseCsvRecords,
} from '../csv/csvRecords';
import { removeDuplicateRecords } from '../csv/duplicateRecords';
import type { ImportSummary } from '../csv/importSummary';
import { runInTransaction } from '../db/transaction';
import { hashSecret } from '../security/secrets';
import { hashTrackerCode } from './trackerCode';
import {
  listOverlappingTrackers,
  type TrackerIdentity,
  upsertTrackers,
} from './trackerImportQueries';

const MIN_SECRET_LENGTH = 32;

// A damaged cell, such as `#REF!` or `4.8E+11`, would import a tracker that no owner can pair.
// The message omits the value, because a tracker code is a credential.
const PairingCodeCellSchema = v.pipe(
  PairingCodeSchema,
  v.check(
    code =>
      /^[\w./]+$/.test(normalizePairingCode(code)) && !/\p{Cc}/u.test(code),
    'must contain only ASCII letters, digits, spaces, hyphens, underscores, periods and slashes. In a spreadsheet, format the column as text'
  )
);

const TrackerRowSchema = v.object({
  frameNumber: PairingCodeCellSchema,
  trackerCode: PairingCodeCellSchema,
  secret: v.optional(
    v.pipe(
      v.string(),
      v.minLength(
        MIN_SECRET_LENGTH,
        issue =>
          `must have at least ${MIN_SECRET_LENGTH} characters, received ${issue.received}`
      ),
      v.regex(
        /^[!-~]+$/,
        'must be printable ASCII without spaces, because it is sent in an HTTP header'
      )
    )
  ),
  imei: v.optional(
    v.pipe(
      v.string(),
      v.transform(imei => imei.replace(/[\s-]/g, '')),
      v.regex(
        /^\d{15}$/,
        issue =>
          `must have 15 digits, received ${issue.received}. In a spreadsheet, format the column as text`
      )
    )
  ),
});

type TrackerRecord = CsvRecord<TrackerIdentity>;

function parseTrackerRecords(csvText: string): TrackerRecord[] {
  return parseCsvRecords(csvText, TrackerRowSchema).map(
    ({ rowNumber, values }) => {
      const { frameNumber, trackerCode, secret, imei } = values;
      if (secret === undefined && imei === undefined) {
        throw createCellError(
          rowNumber,
          'secret',
          'secret or imei must be set'
        );
      }
      return {
        rowNumber,
        values: {
          frameNumber: frameNumber.toUpperCase(),
          normalizedFrameNumber: normalizePairingCode(frameNumber),
          trackerCodeHash: hashTrackerCode(trackerCode),
          secretHash: secret === undefined ? null : hashSecret(secret),
          imei: imei ?? null,
        },
      };
    }
  );
}

function assertUniqueCredential(
  records: TrackerRecord[],
  otherTrackers: TrackerIdentity[],
  field: 'secretHash' | 'imei',
  columnName: string
): void {
  const frameNumberByCredential = new Map(
    otherTrackers.map(tracker => [tracker[field], tracker.frameNumber])
  );
  for (const { rowNumber, values } of records) {
    const otherFrameNumber = frameNumberByCredential.get(values[field]);
    if (values[field] !== null && otherFrameNumber !== undefined) {
      throw createCellError(
        rowNumber,
        columnName,
        `already belongs to frameNumber ${otherFrameNumber}`
      );
    }
    frameNumberByCredential.set(values[field], values.frameNumber);
  }
}

/** An empty `secret` or `imei` keeps the stored value. */
function mergeCredentials(
  imported: TrackerIdentity,
  stored: TrackerIdentity | undefined
): TrackerIdentity {
  return {
    ...imported,
    secretHash: imported.secretHash ?? stored?.secretHash ?? null,
    imei: imported.imei ?? stored?.imei ?? null,
  };
}

/** Imports every row of `csvText`, or none if one is invalid. */
export async function importTrackers(
  pool: pg.Pool,
  csvText: string
): Promise<ImportSummary> {
  const fileRecords = removeDuplicateRecords(
    parseTrackerRecords(csvText),
    tracker => tracker.normalizedFrameNumber,
    'frameNumber'
  );
  const fileFrameNumbers = new Set(
    fileRecords.map(({ values }) => values.normalizedFrameNumber)
  );

  return runInTransaction(pool, async client => {
    const storedTrackers = await listOverlappingTrackers(
      client,
      fileRecords.map(record => record.values)
    );
    const storedByFrameNumber = new Map(
      storedTrackers.map(tracker => [tracker.normalizedFrameNumber, tracker])
    );
    const records = fileRecords.map(({ rowNumber, values }) => ({
      rowNumber,
      values: mergeCredentials(
        values,
        storedByFrameNumber.get(values.normalizedFrameNumber)
      ),
    }));

    const otherTrackers = storedTrackers.filter(
      tracker => !fileFrameNumbers.has(tracker.normalizedFrameNumber)
    );
    assertUniqueCredential(records, otherTrackers, 'secretHash', 'secret');
    assertUniqueCredential(records, otherTrackers, 'imei', 'imei');

    const changedTrackers = records
      .map(record => record.values)
      .filter(
        tracker =>
          !isDeepStrictEqual(
            tracker,
            storedByFrameNumber.get(tracker.normalizedFrameNumber)
          )
      );
    await upsertTrackers(client, changedTrackers);

    const createdCount = changedTrackers.filter(
      tracker => !storedByFrameNumber.has(tracker.normalizedFrameNumber)
    ).length;
    return {
      createdCount,
      updatedCount: changedTrackers.length - createdCount,
      unchangedCount: records.length - changedTrackers.length,
    };
  });
}
