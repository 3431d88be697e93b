import { SECOND_MS } from '@spokewatch/shared';
import { describe, expect, it, vi } from 'vitest';
import {
  createDeployment,
  getTimestamp,
  sendReportTo,
} from '../../../test/deployment';
import {
  createPosition,
  createTestBike,
  sendConcurrently,
} from '../../../test/factories';

const BIKE_COUNT = 30;
const POSITION_COUNT = 20;
const ACKNOWLEDGEMENT_COUNTS_AT_KILL = [100, 250, 400];

/** Every second position raises a speed alert. */
function createAlternatingPositions() {
  return Array.from({ length: POSITION_COUNT }, (_, index) =>
    createPosition(getTimestamp((index - POSITION_COUNT) * SECOND_MS), {
      speedKmh: index % 2 === 0 ? 55 : 20,
    })
  );
}

/** Each tracker resends a position until it is acknowledged, and never after. */
async function sendReportsThroughCrashes(deployment) {
  let server = await deployment.startServer();
  const fleet = await sendConcurrently(BIKE_COUNT, () =>
    createTestBike(server)
  );
  let acknowledgementCount = 0;
  let attemptCount = 0;

  async function runTracker({ tracker }) {
    for (const position of createAlternatingPositions()) {
      await vi.waitFor(
        async () => {
          attemptCount += 1;
          await sendReportTo(server, tracker, { positions: [position] }).expect(
            200
          );
        },
        { timeout: 50_000, interval: 200 }
      );
      acknowledgementCount += 1;
      if (ACKNOWLEDGEMENT_COUNTS_AT_KILL.includes(acknowledgementCount)) {
        await server.serverProcess.sendSignal('SIGKILL');
        server = await deployment.startServer();
      }
    }
  }

  await Promise.all(fleet.map(runTracker));
  expect(attemptCount).toBeGreaterThan(acknowledgementCount);
}

async function countRowsByBike({ pool }, tableName) {
  const { rows } = await pool.query(
    `SELECT count(*)::integer FROM ${tableName} GROUP BY bike_id`
  );
  return rows.map(row => row.count);
}

describe('a server process that receives SIGKILL under load', () => {
  it('loses no acknowledged position', async () => {
    const deployment = await createDeployment();

    await sendReportsThroughCrashes(deployment);

    expect(await countRowsByBike(deployment, 'positions')).toEqual(
      Array(BIKE_COUNT).fill(POSITION_COUNT)
    );
  });

  it('raises each alert once', async () => {
    const deployment = await createDeployment();

    await sendReportsThroughCrashes(deployment);

    expect(await countRowsByBike(deployment, 'alerts')).toEqual(
      Array(BIKE_COUNT).fill(POSITION_COUNT / 2)
    );
  });
});
