import { HOUR_MS, SECOND_MS } from '@spokewatch/shared';
import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import { createPosition, createTestBike } from '../../../test/factories';
import { fetchRides } from '../../../test/rideFactories';
import { startTestServer } from '../../../test/testServer';
import { detectRides } from '../../services/rides/rideDetection';
import { updateRides } from '../updateRides';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 40 };
const TEST_TIMEOUT_MS = 180 * SECOND_MS;

const server = await startTestServer();
const { clock } = server;
afterAll(server.stop);

// The gaps lie on both sides of the 60-second and 5-minute thresholds.
const stepArbitrary = fc.record({
  gapSeconds: fc.constantFrom(10, 10, 30, 30, 59, 60, 120, 299, 300, 1200),
  speedKmh: fc.constantFrom(20, 20, 20, 25, 0, 2, 100),
});

// A report is delivered once for each delay, so delays both shuffle and repeat reports.
const reportArbitrary = fc.record({
  steps: fc.array(stepArbitrary, { minLength: 1, maxLength: 4 }),
  delaysSeconds: fc.array(
    fc.constantFrom(0, 0, 0, -200, 45, 250, 400, 2000, 9000),
    {
      minLength: 1,
      maxLength: 2,
    }
  ),
});

function createTimeline(reports) {
  const positions = [];
  const deliveries = [];
  let timestampMs = clock.nowMs;
  let northM = 0;
  for (const { steps, delaysSeconds } of reports) {
    for (const { gapSeconds, speedKmh } of steps) {
      timestampMs += gapSeconds * SECOND_MS;
      northM += (speedKmh / 3.6) * gapSeconds;
      positions.push(
        createPosition(new Date(timestampMs).toISOString(), {
          northM,
          speedKmh,
        })
      );
    }
    for (const delaySeconds of delaysSeconds) {
      deliveries.push({
        arrivalMs: timestampMs + delaySeconds * SECOND_MS,
        positions: positions.slice(-steps.length),
      });
    }
  }
  deliveries.sort((first, second) => first.arrivalMs - second.arrivalMs);
  return { positions, deliveries };
}

/** Runs the job before and after each delivery, and returns the final rides, oldest first. */
async function recordDeliveries(deliveries) {
  const { owner, tracker } = await createTestBike(server);
  for (const { arrivalMs, positions } of deliveries) {
    clock.advanceTime(Math.max(0, arrivalMs - clock.nowMs));
    await updateRides(server);
    await tracker.sendPositions(...positions);
    await updateRides(server);
  }
  clock.advanceTime(HOUR_MS);
  await updateRides(server);
  return (await fetchRides(owner, { limit: 100 })).toReversed();
}

function calculateExpectedRides(positions) {
  const fixes = positions.map(position => ({
    ...position,
    timestampMs: Date.parse(position.ts),
  }));
  return detectRides(fixes).map(ride => ({
    start: new Date(ride.startMs).toISOString(),
    end: new Date(ride.endMs).toISOString(),
    distanceKm: ride.distanceKm,
    movingDurationSeconds: ride.movingDurationSeconds,
    maxKmh: ride.maxKmh,
  }));
}

it(
  'records the same rides however reports are split, shuffled and repeated',
  { timeout: TEST_TIMEOUT_MS },
  async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(reportArbitrary, { minLength: 4, maxLength: 12 }),
        async reports => {
          const { positions, deliveries } = createTimeline(reports);

          expect(await recordDeliveries(deliveries)).toMatchObject(
            calculateExpectedRides(positions)
          );
        }
      ),
      PROPERTY_OPTIONS
    );
  }
);
