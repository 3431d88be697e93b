// Replays a finished trip. Its positions are in the past, so it needs a bike with no newer ones.

import {
  MINUTE_MS,
  type ReportedPosition,
  TimestampSchema,
} from '@spokewatch/shared';
import * as v from 'valibot';
import type { ServerDependencies } from '../../src/dependencies';
import { resolveArgumentPath } from '../../src/scripts/command';
import { readCsvFile } from '../../src/services/csv/csvFile';
import { parseCsvRecords } from '../../src/services/csv/csvRecords';
import { pairTestBike } from '../seed/seedDatabase';
import { createDevTracker } from '../seed/testAccount';
import { sendBacklog } from './trackerClient';

const REPLAY_FRAME_NUMBER_PREFIX = 'REPLAY-';
const REPLAY_END_AGE_MS = 6 * MINUTE_MS;

const DecimalCellSchema = v.pipe(v.string(), v.decimal(), v.toNumber());
const TrackRowSchema = v.object({
  ts: TimestampSchema,
  lat: DecimalCellSchema,
  lon: DecimalCellSchema,
  speedKmh: DecimalCellSchema,
  moving: v.pipe(v.string(), v.parseBoolean()),
});

/** Shifts every timestamp by the same offset, so that the newest position is REPLAY_END_AGE_MS old. */
function shiftTimestamps(positions: ReportedPosition[]): ReportedPosition[] {
  const newestMs = positions.reduce(
    (maximumMs, { ts }) => Math.max(maximumMs, Date.parse(ts)),
    0
  );
  const offsetMs = Date.now() - REPLAY_END_AGE_MS - newestMs;
  return positions.map(position => ({
    ...position,
    ts: new Date(Date.parse(position.ts) + offsetMs).toISOString(),
  }));
}

/** Pairs a new replay bike, in place of the last one, and sends it `positions`. */
export async function replayPositions(
  dependencies: ServerDependencies,
  positions: ReportedPosition[]
): Promise<void> {
  await dependencies.pool.query(
    `DELETE FROM bikes USING trackers
     WHERE trackers.id = bikes.tracker_id AND starts_with(frame_number, $1)`,
    [REPLAY_FRAME_NUMBER_PREFIX]
  );
  const tracker = createDevTracker(
    `${REPLAY_FRAME_NUMBER_PREFIX}${Date.now().toString(36)}`,
    'REPLAY'
  );
  const bike = await pairTestBike(dependencies, tracker, 'Replay bike');
  const acceptedCount = await sendBacklog(tracker, shiftTimestamps(positions));
  console.log(
    `${bike.nickname}: ${acceptedCount} of ${positions.length} positions accepted`
  );
}

export async function runTrackScenario(
  dependencies: ServerDependencies,
  filePath?: string
): Promise<void> {
  if (filePath === undefined) {
    throw new Error('Usage: npm run simulate -- track FILE');
  }
  const records = parseCsvRecords(
    await readCsvFile(resolveArgumentPath(filePath)),
    TrackRowSchema
  );
  await replayPositions(
    dependencies,
    records.map(record => record.values)
  );
}
