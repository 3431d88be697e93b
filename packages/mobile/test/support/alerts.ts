// Arranges geofences and alerts on the real server.

import { screen, waitFor } from '@testing-library/react-native';
import { findBikeMarker } from './actions';
import { launchApp } from './phone';
import { createTestBike, ORIGIN, runQuery } from './server';

export function createTestGeofence(owner, bike, fields = {}) {
  return owner.sendRequest('POST', `/bikes/${bike.id}/geofences`, {
    name: 'Home',
    ...ORIGIN,
    radiusM: 100,
    notifyEnter: true,
    notifyExit: true,
    ...fields,
  });
}

export async function fetchGeofences(owner, bike) {
  return (await owner.sendRequest('GET', `/bikes/${bike.id}/geofences`)).items;
}

export async function fetchAlerts(owner) {
  return (await owner.sendRequest('GET', '/alerts')).items;
}

export function reportFall(tracker) {
  return tracker.sendReport({
    events: [{ type: 'fall', ts: new Date().toISOString() }],
  });
}

export async function countAcknowledgedAlerts(bike) {
  const rows = await runQuery(
    'SELECT id FROM alerts WHERE bike_id = $1 AND acknowledged',
    [bike.id]
  );
  return rows.length;
}

/** Opens the Map for a new owner whose bike is parked at ORIGIN. */
export async function launchAppWithBike() {
  const testBike = await createTestBike();
  const phone = await launchApp(testBike.owner);
  await findBikeMarker();
  return { ...testBike, phone };
}

export function waitForNotifications(phone, expectedTypes) {
  const { state } = phone.notifications;
  return waitFor(() =>
    expect(state.shownAlerts.map(alert => alert.event.type)).toEqual(
      expectedTypes
    )
  );
}

export function findSwitch(name, checked) {
  return screen.findByRole('switch', { name, checked, disabled: false });
}
