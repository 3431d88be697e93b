import { SECOND_MS } from '@spokewatch/shared';
import { createPosition, ORIGIN } from './factories';

export const HOME_GEOFENCE = {
  name: 'Home',
  ...ORIGIN,
  radiusM: 100,
  notifyEnter: true,
  notifyExit: true,
};
export const ALL_ALERTS_ENABLED = {
  speed: true,
  fall: true,
  moved: true,
  geofence: true,
};

export function requestGeofence(owner, bike, fields = {}) {
  return owner.api
    .post(`/bikes/${bike.id}/geofences`)
    .send({ ...HOME_GEOFENCE, ...fields });
}

export async function createTestGeofence(owner, bike, fields = {}) {
  return (await requestGeofence(owner, bike, fields).expect(201)).body;
}

/** Turns on every alert that `toggles` does not name. */
export function setAlertToggles(owner, bike, toggles) {
  return owner.api
    .put(`/bikes/${bike.id}/alert-prefs`)
    .send({ ...ALL_ALERTS_ENABLED, ...toggles })
    .expect(200);
}

export async function fetchAlertPage(owner, query = {}) {
  return (await owner.api.get('/alerts').query(query).expect(200)).body;
}

/** Oldest first. */
export async function fetchAlertTypes(owner) {
  const { items } = await fetchAlertPage(owner);
  return items.map(alert => alert.event.type).reverse();
}

/** Raises one speed alert for each of `speedsKmh` in one report. Advances `clock` by a second. */
export async function raiseSpeedAlerts(clock, tracker, ...speedsKmh) {
  clock.advanceTime(SECOND_MS);
  await tracker.sendPositions(
    ...speedsKmh
      .flatMap(speedKmh => [speedKmh, 0])
      .map((speedKmh, index) =>
        createPosition(clock.getTimestamp(index), { speedKmh })
      )
  );
}
