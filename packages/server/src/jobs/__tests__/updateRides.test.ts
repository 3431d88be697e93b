import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@spokewatch/shared';
import {
  afterAll,
  beforeEach,
  describe,
  expect,
  it,
  onTestFinished,
} from 'vitest';
import {
  createPosition,
  createTestBike,
  createTestOwner,
  createTestTracker,
  fetchLatestPosition,
  requestPairing,
} from '../../../test/factories';
import {
  createTripPositions,
  fetchRides,
  recordPositions,
} from '../../../test/rideFactories';
import { startTestServer } from '../../../test/testServer';
import { updateRides } from '../updateRides';

const server = await startTestServer();
const { clock } = server;
afterAll(server.stop);
// Each test starts on a whole hour, where a backlog's update is due without a delay.
beforeEach(() => clock.advanceTime(HOUR_MS - (clock.nowMs % HOUR_MS)));

/** By default, 3 km in 10 minutes, as 61 positions. */
function createPastTrip(startAgeMinutes, options?) {
  return createTripPositions(
    clock.getTimestamp(-startAgeMinutes * MINUTE_MS),
    options
  );
}

/** Sends each position at its own time, with a run of the job after each. */
async function sendInRealTime(tracker, positions) {
  for (const position of positions) {
    clock.advanceTime(Date.parse(position.ts) - clock.nowMs);
    await tracker.sendPositions(position);
    await updateRides(server);
  }
}

async function runJobAfter(durationMs) {
  clock.advanceTime(durationMs);
  await updateRides(server);
}

describe('recording a ride', () => {
  it('stores the figures of 3 km followed by 6 minutes parked', async () => {
    const testBike = await createTestBike(server);
    await testBike.owner.api.patch('/me').send({ weightKg: 90 });
    const trip = createPastTrip(16);

    const rides = await recordPositions(server, testBike, [
      ...trip,
      createPosition(clock.getTimestamp(), { northM: 3000 }),
    ]);

    expect(rides).toEqual([
      {
        id: expect.any(String),
        bikeId: testBike.bike.id,
        bikeNickname: 'Blue bike',
        start: trip.at(0).ts,
        end: trip.at(-1).ts,
        distanceKm: expect.closeTo(3, 4),
        movingDurationSeconds: 600,
        avgKmh: expect.closeTo(18),
        maxKmh: 18,
        kcal: 65,
        co2Kg: expect.closeTo(0.36, 4),
      },
    ]);
  });

  it('records 3 km and then no more reports as one ride', async () => {
    const { owner, tracker } = await createTestBike(server);
    await sendInRealTime(tracker, createPastTrip(0));

    await runJobAfter(5 * MINUTE_MS);

    expect(await fetchRides(owner)).toMatchObject([
      { distanceKm: expect.closeTo(3) },
    ]);
  });

  it('records nothing before 5 minutes without movement', async () => {
    const { owner, tracker } = await createTestBike(server);
    await sendInRealTime(tracker, createPastTrip(0));

    await runJobAfter(5 * MINUTE_MS - SECOND_MS);

    expect(await fetchRides(owner)).toEqual([]);
  });

  it('records two trips nine hours apart as two rides', async () => {
    const rides = await recordPositions(server, await createTestBike(server), [
      ...createPastTrip(10 * 60),
      ...createPastTrip(50, { startNorthM: 3000 }),
    ]);

    expect(rides).toHaveLength(2);
  });

  it('ends a ride by a fix that is dated ahead of the server clock', async () => {
    const rides = await recordPositions(server, await createTestBike(server), [
      ...createPastTrip(12),
      createPosition(clock.getTimestamp(4 * MINUTE_MS), { northM: 3000 }),
    ]);

    expect(rides).toHaveLength(1);
  });

  it('moves the marker but adds no distance for ten fixes at 100 km/h', async () => {
    const testBike = await createTestBike(server);
    const vanPositions = createPastTrip(20, {
      startNorthM: 3000,
      distanceM: 2778,
      durationMs: 100 * SECOND_MS,
    }).slice(1);

    const rides = await recordPositions(server, testBike, [
      ...createPastTrip(30),
      ...vanPositions,
    ]);

    const { position } = await fetchLatestPosition(
      testBike.owner,
      testBike.bike
    );
    expect(position).toMatchObject(vanPositions[9]);
    expect(rides).toMatchObject([
      { distanceKm: expect.closeTo(3), maxKmh: 18 },
    ]);
  });

  it('records a ride whose first fix was sent before pairing', async () => {
    const owner = await createTestOwner(server);
    const tracker = await createTestTracker(server);
    const [firstPosition, ...laterPositions] = createPastTrip(0, {
      distanceM: 600,
      durationMs: 2 * MINUTE_MS,
    });
    await tracker.sendPositions(firstPosition);
    await requestPairing(owner, tracker).expect(201);
    await sendInRealTime(tracker, laterPositions);

    await runJobAfter(5 * MINUTE_MS);

    expect(await fetchRides(owner)).toMatchObject([
      { start: firstPosition.ts },
    ]);
  });

  it('records a ride that was in progress when its bike was unpaired', async () => {
    const { owner, tracker, bike } = await createTestBike(server);
    await tracker.sendPositions(...createPastTrip(10));
    await owner.api.post(`/bikes/${bike.id}/unpair`).expect(204);

    await runJobAfter(5 * MINUTE_MS);

    expect(await fetchRides(owner, { bikeId: bike.id })).toHaveLength(1);
  });

  it('records a ride once when several jobs run concurrently', async () => {
    const { owner, tracker } = await createTestBike(server);
    await tracker.sendPositions(...createPastTrip(30));

    await Promise.all([
      updateRides(server),
      updateRides(server),
      updateRides(server),
    ]);

    expect(await fetchRides(owner)).toHaveLength(1);
  });

  it("records the other bikes' rides when one bike's update fails", async () => {
    const failingBike = await createTestBike(server);
    await server.pool.query(
      `ALTER TABLE rides ADD CONSTRAINT test_failure CHECK (bike_id <> '${failingBike.bike.id}')`
    );
    onTestFinished(() =>
      server.pool.query('ALTER TABLE rides DROP CONSTRAINT test_failure')
    );
    await failingBike.tracker.sendPositions(...createPastTrip(30));

    const rides = await recordPositions(
      server,
      await createTestBike(server),
      createPastTrip(30)
    );

    expect(rides).toHaveLength(1);
  });

  it('postpones the updates of a ride in progress to its idle deadline', async () => {
    const { tracker, bike } = await createTestBike(server);
    const trip = createPastTrip(0).filter(
      (_position, index) => index % 12 === 0
    );
    await sendInRealTime(tracker, trip.slice(0, 4));

    const { rows } = await server.pool.query(
      'SELECT started_at, due_at FROM pending_ride_updates WHERE bike_id = $1 ORDER BY id LIMIT 1',
      [bike.id]
    );

    expect(rows).toEqual([
      { started_at: trip[0].ts, due_at: clock.getTimestamp(5 * MINUTE_MS) },
    ]);
  });

  it('recomputes a past ride that arrives in several reports once in 2 seconds', async () => {
    const testBike = await createTestBike(server);
    const trip = createPastTrip(60);
    clock.advanceTime(SECOND_MS);
    await recordPositions(server, testBike, trip.slice(0, 21));

    const ridesBeforeInterval = await recordPositions(
      server,
      testBike,
      trip.slice(21)
    );
    await runJobAfter(SECOND_MS);

    expect(ridesBeforeInterval).toMatchObject([
      { distanceKm: expect.closeTo(1) },
    ]);
    expect(await fetchRides(testBike.owner)).toMatchObject([
      { distanceKm: expect.closeTo(3) },
    ]);
  });

  it('leaves no pending update after a ride is recorded', async () => {
    const { tracker, bike } = await createTestBike(server);
    await tracker.sendPositions(...createPastTrip(10));

    await runJobAfter(HOUR_MS);

    const { rowCount } = await server.pool.query(
      'SELECT FROM pending_ride_updates WHERE bike_id = $1',
      [bike.id]
    );
    expect(rowCount).toBe(0);
  });
});

describe('late positions', () => {
  it.each([
    ['start', [30, 61], [0, 30]],
    ['end', [0, 30], [30, 61]],
  ])(
    'extend a ride at its %s and keep its id',
    async (_side, firstRange, lateRange) => {
      const testBike = await createTestBike(server);
      const trip = createPastTrip(60);
      const [{ id }] = await recordPositions(
        server,
        testBike,
        trip.slice(...firstRange)
      );

      const rides = await recordPositions(
        server,
        testBike,
        trip.slice(...lateRange)
      );

      expect(rides).toMatchObject([{ id, distanceKm: expect.closeTo(3) }]);
    }
  );

  it('merge two rides into the earlier one', async () => {
    const testBike = await createTestBike(server);
    const trip = createPastTrip(60);
    const [, earlierRide] = await recordPositions(
      server,
      testBike,
      trip.toSpliced(12, 36)
    );

    const rides = await recordPositions(server, testBike, [trip[30]]);

    expect(rides).toMatchObject([
      { id: earlierRide.id, distanceKm: expect.closeTo(3) },
    ]);
  });

  it('remove a ride whose 60-second run they interrupt', async () => {
    const testBike = await createTestBike(server);
    await recordPositions(
      server,
      testBike,
      createPastTrip(60, { distanceM: 300, durationMs: MINUTE_MS })
    );

    const rides = await recordPositions(server, testBike, [
      createPosition(clock.getTimestamp(-HOUR_MS + 25 * SECOND_MS)),
    ]);

    expect(rides).toEqual([]);
  });

  it('keep the weight and CO2 factor of the first recording', async () => {
    const testBike = await createTestBike(server);
    const trip = createPastTrip(60);
    await recordPositions(server, testBike, trip.slice(0, 30));
    await testBike.owner.api.patch('/me').send({ weightKg: 150 });
    const reconfiguredServer = {
      ...server,
      config: { ...server.config, CO2_KG_PER_KM: 0.5 },
    };

    const rides = await recordPositions(
      reconfiguredServer,
      testBike,
      trip.slice(30)
    );

    expect(rides).toMatchObject([{ kcal: 54, co2Kg: expect.closeTo(0.36) }]);
  });

  it('keep the id of a recorded ride that turns out to be in progress', async () => {
    const testBike = await createTestBike(server);
    const trip = createPastTrip(9);
    const [{ id }] = await recordPositions(server, testBike, trip.slice(0, 12));
    await recordPositions(server, testBike, [trip[54]]);
    await recordPositions(server, testBike, trip.slice(12, 54));
    await sendInRealTime(testBike.tracker, trip.slice(55));

    await runJobAfter(5 * MINUTE_MS);

    expect(await fetchRides(testBike.owner)).toMatchObject([
      { id, distanceKm: expect.closeTo(3) },
    ]);
  });
});
