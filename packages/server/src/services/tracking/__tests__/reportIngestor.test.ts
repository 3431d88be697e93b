import { afterAll, describe, expect, it } from 'vitest';
import { fetchAlertTypes } from '../../../../test/alertFactories';
import { holdLock } from '../../../../test/databaseLocks';
import { createPosition, createTestBike } from '../../../../test/factories';
import { startTestServer } from '../../../../test/testServer';
import { lockBikeRides } from '../../rides/rideRecordingQueries';
import { lockTrackers } from '../../trackers/trackerQueries';
import { createReportIngestor } from '../reportIngestor';

const server = await startTestServer();
const ingestor = createReportIngestor(server);
afterAll(server.stop);

/** The reports of one event loop iteration share a transaction. */
function submitPosition(bike, fields = {}) {
  return ingestor.submitReport(bike.trackerId, {
    positions: [createPosition(server.clock.getTimestamp(), fields)],
  });
}

function holdTrackerLock(bike) {
  return holdLock(server, client => lockTrackers(client, [bike.trackerId]));
}

describe('submitReport', () => {
  it("stores a report although the database rejects another bike's in the same batch", async () => {
    const { bike: rejectedBike } = await createTestBike(server);
    const { bike } = await createTestBike(server);
    await server.pool.query(
      `ALTER TABLE positions ADD CHECK (bike_id <> '${rejectedBike.id}')`
    );

    const results = await Promise.allSettled([
      submitPosition(rejectedBike),
      submitPosition(bike),
    ]);

    expect(results).toMatchObject([
      { status: 'rejected' },
      { value: { acceptedCount: 1 } },
    ]);
  });

  it('delays only the report of a locked tracker', async () => {
    const { bike: lockedBike } = await createTestBike(server);
    const { bike } = await createTestBike(server);
    const releaseLock = await holdTrackerLock(lockedBike);

    const delayedResponse = submitPosition(lockedBike);
    const response = await submitPosition(bike);
    await releaseLock();

    expect(response.acceptedCount).toBe(1);
    expect((await delayedResponse).acceptedCount).toBe(1);
  });

  it('throws service_unavailable when the tracker stays locked', async () => {
    const { bike } = await createTestBike(server);
    await holdTrackerLock(bike);

    await expect(submitPosition(bike)).rejects.toMatchObject({
      code: 'service_unavailable',
    });
  });

  it("raises an alert while the bike's rides are locked", async () => {
    const { owner, bike } = await createTestBike(server);
    await holdLock(server, client => lockBikeRides(client, bike.id));

    await submitPosition(bike, { speedKmh: 55 });

    expect(await fetchAlertTypes(owner)).toEqual(['speed']);
  });
});
