import type { ServerDependencies } from '../dependencies';
import { isDatabaseUnavailableError } from '../services/db/databaseErrors';
import {
  listBikeIdsWithDueUpdates,
  postponeUpdatesOfActiveRuns,
} from '../services/rides/pendingUpdateQueries';
import { recordDueRides } from '../services/rides/rideRecording';

/** Records the rides that have ended, and recomputes those that late positions have changed. */
export async function updateRides(
  dependencies: ServerDependencies,
  signal?: AbortSignal
): Promise<void> {
  const { pool, clock, logger } = dependencies;
  const now = clock.getCurrentTime();
  await postponeUpdatesOfActiveRuns(pool, now);
  for (const bikeId of await listBikeIdsWithDueUpdates(pool, now)) {
    if (signal?.aborted) {
      return;
    }
    try {
      await recordDueRides(dependencies, bikeId, now);
    } catch (error) {
      if (isDatabaseUnavailableError(error)) {
        throw error;
      }
      logger.error({ err: error, bikeId }, 'Ride update failed');
    }
  }
}
