// Keeps the seeded trackers reporting while the development server runs.

import { setTimeout as sleep } from 'node:timers/promises';
import { type Coordinates, MINUTE_MS, SECOND_MS } from '@spokewatch/shared';
import type pg from 'pg';
import { getErrorMessage } from '../../src/services/errors';
import type { Fix } from '../../src/services/tracking/trackerReport';
import {
  type DevTracker,
  PARKED_TRACKER,
  RIDING_TRACKER,
  UNPAIRED_TRACKER,
} from '../seed/testAccount';
import { COMMUTE_WAYPOINTS, HOME_LOCATION, SHOP_LOCATION } from './locations';
import { sendReport } from './trackerClient';
import { createPosition, generateTrip } from './trips';

const PAUSE_BETWEEN_TRIPS_MS = 7 * MINUTE_MS;
const RETRY_DELAY_MS = 10 * SECOND_MS;

async function findLatestFix(
  pool: pg.Pool,
  tracker: DevTracker
): Promise<Fix | null> {
  const { rows } = await pool.query<{ latestFix: Fix | null }>(
    `SELECT latest_fix AS "latestFix"
     FROM trackers
     JOIN bikes ON bikes.tracker_id = trackers.id AND bikes.state <> 'unpaired'
     JOIN bike_states ON bike_states.bike_id = bikes.id
     WHERE frame_number = $1`,
    [tracker.frameNumber]
  );
  return rows[0]?.latestFix ?? null;
}

async function simulateRoundTrip(signal: AbortSignal): Promise<void> {
  let batteryPct = 86;
  for (const waypoints of [COMMUTE_WAYPOINTS, COMMUTE_WAYPOINTS.toReversed()]) {
    for (const position of generateTrip(waypoints, {
      startMs: Date.now(),
      averageSpeedKmh: 20,
      batteryPct,
    })) {
      await sleep(
        Math.max(0, Date.parse(position.ts) - Date.now()),
        undefined,
        { signal }
      );
      await sendReport(RIDING_TRACKER, { positions: [position] });
      batteryPct = position.batteryPct ?? batteryPct;
    }
    await sleep(PAUSE_BETWEEN_TRIPS_MS, undefined, { signal });
  }
}

/** Repeats the latest stored location, so that the bike stays where a scenario left it. */
async function simulateParkedInterval(
  pool: pg.Pool,
  tracker: DevTracker,
  initialLocation: Coordinates,
  signal: AbortSignal
): Promise<void> {
  const latestFix = await findLatestFix(pool, tracker);
  const isScenarioRunning =
    latestFix?.moving && Date.now() - latestFix.timestampMs < MINUTE_MS;
  if (isScenarioRunning) {
    await sleep(RETRY_DELAY_MS, undefined, { signal });
    return;
  }
  const location = latestFix ?? initialLocation;
  const { parkedIntervalSeconds } = await sendReport(tracker, {
    positions: [{ ...createPosition(location, Date.now()), batteryPct: 64 }],
  });
  await sleep(parkedIntervalSeconds * SECOND_MS, undefined, { signal });
}

async function repeatUntilAborted(
  signal: AbortSignal,
  runIteration: () => Promise<void>
): Promise<void> {
  while (!signal.aborted) {
    try {
      await runIteration();
    } catch (error) {
      if (signal.aborted) {
        return;
      }
      console.error(`Simulated tracker failed: ${getErrorMessage(error)}`);
      await sleep(RETRY_DELAY_MS, undefined, { ref: false });
    }
  }
}

export function startSimulatedTrackers(
  pool: pg.Pool,
  signal: AbortSignal
): void {
  void repeatUntilAborted(signal, () => simulateRoundTrip(signal));
  void repeatUntilAborted(signal, () =>
    simulateParkedInterval(pool, PARKED_TRACKER, HOME_LOCATION, signal)
  );
  void repeatUntilAborted(signal, () =>
    simulateParkedInterval(pool, UNPAIRED_TRACKER, SHOP_LOCATION, signal)
  );
}
