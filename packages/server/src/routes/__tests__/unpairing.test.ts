import { MINUTE_MS } from '@spokewatch/shared';
import { afterAll, describe, expect, it } from 'vitest';
import { fetchAlertTypes } from '../../../test/alertFactories';
import {
  createPosition,
  createTestBike,
  createTestOwner,
  fetchLatestPosition,
  requestPairing,
} from '../../../test/factories';
import {
  createTestCase,
  requestCase,
  requestStatusChange,
} from '../../../test/insuranceFactories';
import { createOwnerWithAllRecords } from '../../../test/ownerFixture';
import { fetchRides } from '../../../test/rideFactories';
import { startTestServer } from '../../../test/testServer';
import { releaseTracker } from '../../services/bikes/unpairing';

const server = await startTestServer();
const { clock, pool } = server;
afterAll(server.stop);

function requestUnpairing({ owner, bike }) {
  return owner.api.post(`/bikes/${bike.id}/unpair`);
}

async function createUnpairedBike() {
  const records = await createOwnerWithAllRecords(server);
  await requestUnpairing(records).expect(204);
  clock.advanceTime(MINUTE_MS);
  return records;
}

async function pairWithBuyer(tracker) {
  const buyer = await createTestOwner(server);
  const { body: buyerBike } = await requestPairing(buyer, tracker).expect(201);
  return { buyer, buyerBike };
}

async function createLockedTracker() {
  const records = await createTestCase(server, 'stolen');
  await requestStatusChange(
    server,
    records.bikeCase,
    'closed',
    'not_recovered'
  ).expect(200);
  await requestUnpairing(records).expect(204);
  return records.tracker;
}

describe('POST /bikes/:id/unpair', () => {
  it('removes the bike from the list', async () => {
    const { owner } = await createUnpairedBike();

    await owner.api.get('/bikes').expect({ items: [] });
  });

  it.each(['geofences', 'shares'])(
    'deletes the %s of the bike',
    async table => {
      const { bike } = await createUnpairedBike();

      const { rowCount } = await pool.query(
        `SELECT FROM ${table} WHERE bike_id = $1`,
        [bike.id]
      );

      expect(rowCount).toBe(0);
    }
  );

  it('ends a share link', async () => {
    const { share } = await createUnpairedBike();

    await server.api
      .get(`/s/${share.token}/position`)
      .expect(410, { status: 'ended' });
  });

  it('returns 409 during an open stolen case', async () => {
    const { body } = await requestUnpairing(
      await createTestCase(server, 'stolen')
    ).expect(409);

    expect(body.error.code).toBe('theft_case_open');
  });

  it('keeps the tracker of an unrecovered bike locked', async () => {
    const tracker = await createLockedTracker();

    const { body } = await requestPairing(
      await createTestOwner(server),
      tracker
    ).expect(409);

    expect(body.error.code).toBe('tracker_locked');
  });

  it('restores the cover when the same owner pairs the bike again', async () => {
    const { owner, tracker } = await createUnpairedBike();

    const { body: bike } = await requestPairing(owner, tracker);

    await requestCase(owner, bike).expect(201);
  });
});

describe('after a buyer pairs the tracker', () => {
  it.each(['/rides', '/alerts', '/shares', '/policies', '/cases'])(
    'returns no items to the buyer from %s',
    async path => {
      const { buyer } = await pairWithBuyer(
        (await createUnpairedBike()).tracker
      );

      const { body } = await buyer.api.get(path);

      expect(body.items).toEqual([]);
    }
  );

  it("does not give the buyer the seller's last fix", async () => {
    const { buyer, buyerBike } = await pairWithBuyer(
      (await createUnpairedBike()).tracker
    );

    expect((await fetchLatestPosition(buyer, buyerBike)).position).toBeNull();
  });

  it.each([
    [14, true],
    [15, false],
  ])(
    'with an unpaired fix that is %i minutes old, has a first fix: %s',
    async (ageMinutes, expectedFix) => {
      const { tracker } = await createUnpairedBike();
      await tracker.sendPositions(createPosition(clock.getTimestamp()));
      clock.advanceTime(ageMinutes * MINUTE_MS);

      const { buyer, buyerBike } = await pairWithBuyer(tracker);

      expect(
        (await fetchLatestPosition(buyer, buyerBike)).position !== null
      ).toBe(expectedFix);
    }
  );

  it('has no first fix from a late upload that is dated before the unpairing', async () => {
    const { tracker } = await createUnpairedBike();
    await tracker.sendPositions(
      createPosition(clock.getTimestamp(-2 * MINUTE_MS))
    );

    const { buyer, buyerBike } = await pairWithBuyer(tracker);

    expect((await fetchLatestPosition(buyer, buyerBike)).position).toBeNull();
  });

  it('skips items that are dated before the pairing', async () => {
    const { tracker } = await createUnpairedBike();
    await pairWithBuyer(tracker);
    const ts = clock.getTimestamp(-1);

    const { body } = await tracker.sendReport({
      positions: [createPosition(ts)],
      events: [{ ts, type: 'fall' }],
    });

    expect(body).toMatchObject({ acceptedCount: 0, skippedCount: 2 });
  });

  it('returns 404 to the seller for the latest position', async () => {
    const { owner, tracker, bike } = await createUnpairedBike();
    await pairWithBuyer(tracker);

    await owner.api.get(`/bikes/${bike.id}/positions/latest`).expect(404);
  });

  it("sends the buyer's alerts to the buyer alone", async () => {
    const { owner, tracker } = await createUnpairedBike();
    const { buyer } = await pairWithBuyer(tracker);

    await tracker.sendPositions(
      createPosition(clock.getTimestamp(), { speedKmh: 52 })
    );

    expect(await fetchAlertTypes(buyer)).toEqual(['speed']);
    expect(await fetchAlertTypes(owner)).not.toContain('speed');
  });

  it("keeps the seller's rides", async () => {
    const { owner, tracker, ride } = await createUnpairedBike();
    await pairWithBuyer(tracker);

    expect(await fetchRides(owner)).toEqual([ride]);
  });
});

describe('releaseTracker', () => {
  it('lets a locked tracker be paired', async () => {
    const tracker = await createLockedTracker();

    await releaseTracker(
      pool,
      tracker.frameNumber.toLowerCase(),
      clock.getCurrentTime()
    );

    await requestPairing(await createTestOwner(server), tracker).expect(201);
  });

  it('unpairs a tracker that is still claimed', async () => {
    const { owner, tracker } = await createTestBike(server);

    await releaseTracker(pool, tracker.frameNumber, clock.getCurrentTime());

    await owner.api.get('/bikes').expect({ items: [] });
  });

  it('rejects during an open stolen case', async () => {
    const { tracker } = await createTestCase(server, 'stolen');

    await expect(
      releaseTracker(pool, tracker.frameNumber, clock.getCurrentTime())
    ).rejects.toThrow('has an open stolen case');
  });

  it('names an unknown frame number', async () => {
    await expect(
      releaseTracker(pool, 'SW-404', clock.getCurrentTime())
    ).rejects.toThrow('No tracker has frameNumber SW-404');
  });
});
