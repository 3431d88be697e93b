import { HOUR_MS, MINUTE_MS } from '@spokewatch/shared';
import { updateRides } from '../src/jobs/updateRides';
import { createTestGeofence } from './alertFactories';
import { createPosition } from './factories';
import { createTestCase } from './insuranceFactories';
import { fetchRides } from './rideFactories';
import { requestShare } from './shareFactories';

/** Returns an owner with one record of every kind. The open case is of `caseKind`. */
export async function createOwnerWithAllRecords(
  server,
  caseKind = 'breakdown'
) {
  const { clock } = server;
  const { owner, tracker, bike, policy, bikeCase } = await createTestCase(
    server,
    caseKind
  );
  await tracker
    .sendReport({
      positions: [0, 1, 2].map(minutes =>
        createPosition(clock.getTimestamp(minutes * MINUTE_MS - HOUR_MS), {
          northM: minutes * 300,
          speedKmh: 18,
        })
      ),
      events: [{ ts: clock.getTimestamp(-MINUTE_MS), type: 'fall' }],
    })
    .expect(200);
  await updateRides(server);
  const [ride] = await fetchRides(owner);
  const geofence = await createTestGeofence(owner, bike);
  const { body: share } = await requestShare(owner, bike).expect(201);
  return { owner, tracker, bike, policy, bikeCase, ride, geofence, share };
}
