import type pg from 'pg';
import type { BikeFixes } from '../tracking/positionQueries';
import type { RideActivity } from './rideActivity';

/** The fixes of one report, oldest first, with the bike's state from before that report. */
export interface IngestedFixes extends BikeFixes {
  /** A fix that is not newer than this is late or repeated. 0 if the bike had no fix. */
  previousLatestFixMs: number;
  previousRideActivity: RideActivity;
}

/** Called in the ingest transaction, with the trackers locked and the fixes stored. */
export async function scheduleRideUpdates(
  _client: pg.PoolClient,
  _reports: IngestedFixes[],
  _now: Date
): Promise<void> {}
