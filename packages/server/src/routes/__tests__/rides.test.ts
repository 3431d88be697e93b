import polyline from '@mapbox/polyline';
import { DAY_MS, HOUR_MS } from '@spokewatch/shared';
import { afterAll, describe, expect, it } from 'vitest';
import {
  createPosition,
  createTestBike,
  createTestOwner,
} from '../../../test/factories';
import { buyPolicy, requestCase } from '../../../test/insuranceFactories';
import {
  createTripPositions,
  fetchRides,
  recordPositions,
} from '../../../test/rideFactories';
import { startTestServer } from '../../../test/testServer';
import { updateRides } from '../../jobs/updateRides';

const server = await startTestServer();
afterAll(server.stop);

function createPastTrip(startAgeHours) {
  return createTripPositions(
    server.clock.getTimestamp(-startAgeHours * HOUR_MS)
  );
}

async function createBikeWithRide(existingOwner?) {
  const testBike = await createTestBike(server, existingOwner);
  const trip = createPastTrip(2);
  const [ride] = await recordPositions(server, testBike, trip);
  return { ...testBike, trip, ride };
}

async function listPositionTimestamps(bike) {
  const { rows } = await server.pool.query(
    'SELECT ts FROM positions WHERE bike_id = $1 ORDER BY ts',
    [bike.id]
  );
  return rows.map(row => row.ts);
}

describe('GET /rides', () => {
  it('pages through the rides, newest first', async () => {
    const testBike = await createTestBike(server);
    const trips = [1, 2, 3].map(createPastTrip);
    await recordPositions(server, testBike, trips.flat());

    const { body: firstPage } = await testBike.owner.api.get('/rides?limit=2');
    const { body: secondPage } = await testBike.owner.api.get(
      `/rides?limit=2&cursor=${firstPage.nextCursor}`
    );

    expect(
      [...firstPage.items, ...secondPage.items].map(ride => ride.start)
    ).toEqual(trips.map(trip => trip[0].ts));
    expect(secondPage.nextCursor).toBeNull();
  });

  it("lists the rides of all the owner's bikes and of no other", async () => {
    const { owner } = await createBikeWithRide();
    await createBikeWithRide(owner);
    await createBikeWithRide();

    expect(await fetchRides(owner)).toHaveLength(2);
  });

  it('filters by bikeId', async () => {
    const { owner, bike, ride } = await createBikeWithRide();
    await createBikeWithRide(owner);

    expect(await fetchRides(owner, { bikeId: bike.id })).toEqual([ride]);
  });

  it.each([
    ['limit', '101'],
    ['cursor', 'invalid'],
  ])('returns 400 naming %s for %s', async (field, value) => {
    const owner = await createTestOwner(server);

    const { body } = await owner.api
      .get('/rides')
      .query({ [field]: value })
      .expect(400);

    expect(body.error.message).toContain(field);
  });
});

describe('GET /rides/:id', () => {
  it('returns the ride with its track as a polyline', async () => {
    const { owner, trip, ride } = await createBikeWithRide();

    const { body } = await owner.api.get(`/rides/${ride.id}`).expect(200);

    expect(body).toEqual({
      ...ride,
      polyline: polyline.encode(
        trip.map(({ lat, lon }) => [lat, lon]),
        5
      ),
    });
  });

  it('returns 404 for an id that is not a UUID', async () => {
    const owner = await createTestOwner(server);

    await owner.api.get('/rides/unknown').expect(404);
  });
});

describe('DELETE /rides/:id', () => {
  it('deletes only that ride', async () => {
    const { owner, ride, ...testBike } = await createBikeWithRide();
    const [laterRide] = await recordPositions(
      server,
      { owner, ...testBike },
      createPastTrip(1)
    );

    await owner.api.delete(`/rides/${ride.id}`).expect(204);

    expect(await fetchRides(owner)).toEqual([laterRide]);
  });

  it('returns 404 for a ride that is already deleted', async () => {
    const { owner, ride } = await createBikeWithRide();
    await owner.api.delete(`/rides/${ride.id}`).expect(204);

    await owner.api.delete(`/rides/${ride.id}`).expect(404);
  });

  it("erases the ride's positions except the latest fix", async () => {
    const { owner, bike, trip, ride } = await createBikeWithRide();

    await owner.api.delete(`/rides/${ride.id}`).expect(204);

    expect(await listPositionTimestamps(bike)).toEqual([trip.at(-1).ts]);
  });

  it("keeps the positions in an open theft case's trail", async () => {
    const { owner, bike, trip, ride } = await createBikeWithRide();
    await server.pool.query(
      `INSERT INTO cases (bike_id, kind, lat, lon, policy_level, policy_paid_at, created_at)
       VALUES ($1, 'stolen', 52, 5, 'theft', $2, $2)`,
      [bike.id, new Date(Date.parse(trip[40].ts) + DAY_MS)]
    );

    await owner.api.delete(`/rides/${ride.id}`).expect(204);

    expect(await listPositionTimestamps(bike)).toEqual(
      trip.slice(40).map(({ ts }) => ts)
    );
  });

  it('erases the positions that a theft case retained once it is closed', async () => {
    const { owner, bike, trip, ride } = await createBikeWithRide();
    await buyPolicy(server, owner, bike);
    const { body: bikeCase } = await requestCase(owner, bike).expect(201);
    await owner.api.delete(`/rides/${ride.id}`).expect(204);

    await owner.api.post(`/cases/${bikeCase.id}/withdraw`).expect(200);
    await updateRides(server);

    expect(await listPositionTimestamps(bike)).toEqual([trip.at(-1).ts]);
  });

  it('keeps the ride deleted when the tracker resends it', async () => {
    const { ride, trip, ...testBike } = await createBikeWithRide();
    await testBike.owner.api.delete(`/rides/${ride.id}`).expect(204);

    expect(await recordPositions(server, testBike, trip)).toEqual([]);
  });

  it('erases the positions again when the tracker resends them', async () => {
    const { ride, trip, ...testBike } = await createBikeWithRide();
    const parkedPosition = createPosition(server.clock.getTimestamp());
    await testBike.owner.api.delete(`/rides/${ride.id}`).expect(204);

    await recordPositions(server, testBike, [...trip, parkedPosition]);

    expect(await listPositionTimestamps(testBike.bike)).toEqual([
      parkedPosition.ts,
    ]);
  });
});
