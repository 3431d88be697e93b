import { afterAll, describe, expect, it } from 'vitest';
import {
  createTestGeofence,
  fetchAlertPage,
  fetchAlertTypes,
  HOME_GEOFENCE,
  requestGeofence,
  setAlertToggles,
} from '../../../test/alertFactories';
import {
  countResponses,
  createPosition,
  createTestBike,
  fetchLatestPosition,
  sendConcurrently,
} from '../../../test/factories';
import { startTestServer } from '../../../test/testServer';

const server = await startTestServer();
const { clock } = server;
afterAll(server.stop);

function createRidingPosition(offsetMs, northM) {
  return createPosition(clock.getTimestamp(offsetMs), { northM, speedKmh: 20 });
}

async function fetchGeofences(owner, bike) {
  const response = await owner.api
    .get(`/bikes/${bike.id}/geofences`)
    .expect(200);
  return response.body.items;
}

async function createBikeAtHome(geofenceFields = {}) {
  const { owner, tracker, bike } = await createTestBike(server);
  await tracker.sendPositions(createPosition(clock.getTimestamp()));
  const geofence = await createTestGeofence(owner, bike, geofenceFields);
  return { owner, tracker, bike, geofence };
}

describe('POST /bikes/:id/geofences', () => {
  it('stores the geofence with lastInside from the latest fix', async () => {
    const { owner, bike, geofence } = await createBikeAtHome();

    expect(await fetchGeofences(owner, bike)).toEqual([
      { ...HOME_GEOFENCE, id: geofence.id, bikeId: bike.id, lastInside: true },
    ]);
  });

  it('leaves lastInside null while the bike has no fix', async () => {
    const { owner, bike } = await createTestBike(server);

    expect((await createTestGeofence(owner, bike)).lastInside).toBeNull();
  });

  it('accepts a name of 40 emoji', async () => {
    const name = '🏠'.repeat(40);

    const { geofence } = await createBikeAtHome({ name });

    expect(geofence.name).toBe(name);
  });

  it.each([
    ['radiusM', 49],
    ['radiusM', 5001],
    ['radiusM', 50.5],
    ['name', '  '],
    ['name', 'x'.repeat(41)],
    ['lat', 91],
    ['notifyExit', 'yes'],
  ])('returns 400 when %s is %j', async (fieldName, value) => {
    const { owner, bike } = await createTestBike(server);

    const { body } = await requestGeofence(owner, bike, {
      [fieldName]: value,
    }).expect(400);

    expect(body.error.message).toContain(fieldName);
  });

  it("holds the owner's limit of 20 across bikes and concurrent requests", async () => {
    const { owner, bike } = await createTestBike(server);
    const { bike: secondBike } = await createTestBike(server, owner);

    const responses = await sendConcurrently(24, index =>
      requestGeofence(owner, index % 2 === 0 ? bike : secondBike)
    );

    expect(countResponses(responses, 201)).toBe(20);
    expect(countResponses(responses, 409)).toBe(4);
  });
});

describe('PUT /geofences/:id', () => {
  it('updates lastInside without an alert', async () => {
    const { owner, tracker, geofence } = await createBikeAtHome();

    const { body } = await owner.api
      .put(`/geofences/${geofence.id}`)
      .send({ ...HOME_GEOFENCE, lat: 53 })
      .expect(200);
    await tracker.sendPositions(createPosition(clock.getTimestamp(1000)));

    expect(body).toEqual({ ...geofence, lat: 53, lastInside: false });
    expect(await fetchAlertTypes(owner)).toEqual([]);
  });
});

describe('DELETE /geofences/:id', () => {
  it('removes the geofence', async () => {
    const { owner, bike, geofence } = await createBikeAtHome();

    await owner.api.delete(`/geofences/${geofence.id}`).expect(204);

    expect(await fetchGeofences(owner, bike)).toEqual([]);
  });

  it("keeps the geofence's name in its alerts", async () => {
    const { owner, tracker, geofence } = await createBikeAtHome();
    await tracker.sendPositions(createRidingPosition(1000, 200));

    await owner.api.delete(`/geofences/${geofence.id}`).expect(204);

    expect((await fetchAlertPage(owner)).items[0].event.geofenceName).toBe(
      'Home'
    );
  });
});

describe('geofence alerts', () => {
  it('raises no enter alert for a geofence drawn around a parked bike', async () => {
    const { owner, tracker } = await createBikeAtHome();

    await tracker.sendPositions(createPosition(clock.getTimestamp(1000)));

    expect(await fetchAlertTypes(owner)).toEqual([]);
  });

  it('raises no alert for a geofence drawn while the fix has drifted', async () => {
    const { owner, tracker, bike } = await createTestBike(server);
    await tracker.sendPositions(
      createPosition(clock.getTimestamp()),
      createPosition(clock.getTimestamp(1000), { northM: 120, accuracyM: 150 })
    );
    await createTestGeofence(owner, bike);

    await tracker.sendPositions(createPosition(clock.getTimestamp(2000)));

    expect(await fetchAlertTypes(owner)).toEqual([]);
  });

  it('stays outside after a late inside position', async () => {
    const { owner, tracker, bike } = await createBikeAtHome();
    const outsidePosition = createRidingPosition(2000, 200);

    await tracker.sendPositions(outsidePosition);
    await tracker.sendPositions(createRidingPosition(1000, 0));

    expect(await fetchAlertTypes(owner)).toEqual(['geofence_exit']);
    expect((await fetchGeofences(owner, bike))[0].lastInside).toBe(false);
    expect((await fetchLatestPosition(owner, bike)).position).toMatchObject(
      outsidePosition
    );
  });

  it.each([
    ['notifyExit', 'geofence_enter'],
    ['notifyEnter', 'geofence_exit'],
  ])('with %s off raises only %s', async (toggleName, expectedType) => {
    const { owner, tracker } = await createBikeAtHome({ [toggleName]: false });

    await tracker.sendPositions(
      createRidingPosition(1000, 200),
      createRidingPosition(2000, 0)
    );

    expect(await fetchAlertTypes(owner)).toEqual([expectedType]);
  });

  it("keeps lastInside up to date while the bike's toggle is off", async () => {
    const { owner, tracker, bike } = await createBikeAtHome();
    await setAlertToggles(owner, bike, { geofence: false });
    await tracker.sendPositions(createRidingPosition(1000, 200));

    await setAlertToggles(owner, bike, { geofence: true });
    await tracker.sendPositions(
      createRidingPosition(2000, 210),
      createRidingPosition(3000, 0)
    );

    expect(await fetchAlertTypes(owner)).toEqual(['geofence_enter']);
  });
});
