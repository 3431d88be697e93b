import { MINUTE_MS } from '@spokewatch/shared';
import { afterAll, describe, expect, it } from 'vitest';
import { createTestBike, createTestOwner } from '../../../test/factories';
import {
  createTripPositions,
  recordPositions,
} from '../../../test/rideFactories';
import { startTestServer } from '../../../test/testServer';

const server = await startTestServer();
afterAll(server.stop);

async function createBikeWithTrips(trips, existingOwner?) {
  const testBike = await createTestBike(server, existingOwner);
  await recordPositions(server, testBike, trips.flat());
  return testBike;
}

async function fetchStatistics(owner, query) {
  const response = await owner.api.get('/stats').query(query).expect(200);
  return response.body;
}

function listBucketDistances({ buckets }) {
  return buckets.map(bucket => Math.round(bucket.distanceKm));
}

describe('GET /stats', () => {
  const WEEK_TRIPS = [
    '2027-01-04T00:00:00Z',
    '2027-01-04T17:00:00Z',
    '2027-01-06T08:00:00Z',
  ].map(start => createTripPositions(start));

  it('sums the rides of the current week', async () => {
    const { owner } = await createBikeWithTrips([
      createTripPositions('2027-01-03T12:00:00Z'),
      ...WEEK_TRIPS,
    ]);

    expect(await fetchStatistics(owner, { period: 'week' })).toMatchObject({
      from: '2027-01-04T00:00:00.000Z',
      to: '2027-01-11T00:00:00.000Z',
      totals: {
        distanceKm: expect.closeTo(9),
        kcal: 162,
        co2Kg: expect.closeTo(1.08),
        avgKmh: expect.closeTo(18),
        rideCount: 3,
      },
    });
  });

  it('returns the distance of each day of the week', async () => {
    const { owner } = await createBikeWithTrips(WEEK_TRIPS);

    const statistics = await fetchStatistics(owner, { period: 'week' });

    expect(listBucketDistances(statistics)).toEqual([6, 0, 3, 0, 0, 0, 0]);
  });

  it('averages 1 km in 6 minutes and 20 km in 48 minutes as 23.3 km/h', async () => {
    const { owner } = await createBikeWithTrips([
      createTripPositions('2027-01-08T07:00:00Z', {
        distanceM: 1000,
        durationMs: 6 * MINUTE_MS,
      }),
      createTripPositions('2027-01-08T09:00:00Z', {
        distanceM: 20_000,
        durationMs: 48 * MINUTE_MS,
      }),
    ]);

    const { totals } = await fetchStatistics(owner, { period: 'day' });

    expect(totals.avgKmh).toBeCloseTo(23.3, 1);
  });

  it("counts a ride on Sunday at 23:30 UTC for Monday's week in Amsterdam", async () => {
    const { owner } = await createBikeWithTrips([
      createTripPositions('2027-01-03T23:30:00Z'),
    ]);

    const statistics = await fetchStatistics(owner, {
      period: 'week',
      date: '2027-01-04',
      timeZone: 'Europe/Amsterdam',
    });

    expect(listBucketDistances(statistics)).toEqual([3, 0, 0, 0, 0, 0, 0]);
  });

  it("counts a ride across midnight at a month's end once", async () => {
    const { owner } = await createBikeWithTrips([
      createTripPositions('2026-11-30T23:55:00Z'),
    ]);

    const november = await fetchStatistics(owner, {
      period: 'month',
      date: '2026-11-30',
    });
    const december = await fetchStatistics(owner, {
      period: 'month',
      date: '2026-12-01',
    });

    expect(november.totals.distanceKm).toBeCloseTo(3);
    expect(december.totals.distanceKm).toBe(0);
  });

  it('filters by bikeId', async () => {
    const { owner, bike } = await createBikeWithTrips(WEEK_TRIPS.slice(0, 1));
    await createBikeWithTrips(WEEK_TRIPS, owner);

    const { totals } = await fetchStatistics(owner, {
      period: 'year',
      bikeId: bike.id,
    });

    expect(totals.rideCount).toBe(1);
  });

  it('returns zero totals for an owner with no bike', async () => {
    const { totals } = await fetchStatistics(await createTestOwner(server), {
      period: 'month',
    });

    expect(totals).toEqual({
      distanceKm: 0,
      kcal: 0,
      co2Kg: 0,
      avgKmh: 0,
      rideCount: 0,
    });
  });

  it.each([
    ['period', 'decade'],
    ['date', '2027-02-31'],
    ['date', '0000-01-01'],
    ['date', '9999-12-31'],
    ['date', 'today'],
    ['timeZone', 'Europe/Atlantis'],
    ['timeZone', 'Unknown+02'],
    ['timeZone', ''],
  ])('returns 400 naming %s for "%s"', async (field, value) => {
    const owner = await createTestOwner(server);

    const { body } = await owner.api
      .get('/stats')
      .query({ period: 'year', [field]: value })
      .expect(400);

    expect(body.error.message).toMatch(new RegExp(`^${field}`));
  });
});
