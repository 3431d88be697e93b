import { HOUR_MS } from '@spokewatch/shared';
import { afterAll, expect, it } from 'vitest';
import { createTestBike } from '../../../../test/factories';
import {
  createTripPositions,
  fetchRides,
  recordPositions,
} from '../../../../test/rideFactories';
import { createRecord } from '../../../../test/teltonikaFrames';
import { startTestListener } from '../../../../test/teltonikaTestListener';
import { startTestServer } from '../../../../test/testServer';
import { updateRides } from '../../../jobs/updateRides';

const RECORDS_PER_FRAME = 5;

const server = await startTestServer();
const listener = await startTestListener(server);
afterAll(async () => {
  await listener.close();
  await server.stop();
});

/** Rounds to the precision of a record, so that both protocols carry the same coordinates. */
function roundCoordinates(position) {
  return {
    ...position,
    lat: Number(position.lat.toFixed(7)),
    lon: Number(position.lon.toFixed(7)),
  };
}

/** Returns the figures and the track of the owner's only ride. */
async function fetchOnlyRide({ owner }) {
  const rides = await fetchRides(owner);
  expect(rides).toHaveLength(1);
  const response = await owner.api.get(`/rides/${rides[0].id}`).expect(200);
  const { id, bikeId, ...ride } = response.body;
  return ride;
}

it.each(['8', '8E'])(
  'records the same ride from Codec %s frames, newest first, as from HTTP',
  async codecName => {
    const positions = createTripPositions(
      server.clock.getTimestamp(-HOUR_MS)
    ).map(roundCoordinates);
    const httpBike = await createTestBike(server);
    await recordPositions(server, httpBike, positions);
    const teltonikaBike = await createTestBike(server);
    const device = await listener.connectTracker(teltonikaBike.tracker);
    const records = positions.map(position => createRecord(position)).reverse();

    for (let index = 0; index < records.length; index += RECORDS_PER_FRAME) {
      await device.sendRecords(
        records.slice(index, index + RECORDS_PER_FRAME),
        codecName
      );
      await updateRides(server);
    }

    expect(await fetchOnlyRide(teltonikaBike)).toEqual(
      await fetchOnlyRide(httpBike)
    );
  }
);
