// Wraps the real gateway and adds test alerts, which exist only on this phone.

import type { Alert, TrackerEvent } from '@spokewatch/shared';
import type { PushGateway, PushMessage } from '../src/dependencies/pushGateway';
import { createEventEmitter } from '../src/helpers/eventEmitter';
import { type ApiClient, createApiClient } from '../src/services/apiClient';
import { fetchBikes, fetchLatestPosition } from '../src/services/bikes';

const TEST_SPEED_KMH = 52;

export interface FakePushGateway extends PushGateway {
  /** Emits an alert of `type` at the position of the owner's first bike. */
  emitTestAlert(type: TrackerEvent['type']): Promise<void>;
}

async function createTestAlert(
  apiClient: ApiClient,
  type: TrackerEvent['type']
): Promise<Alert> {
  const [bike] = await fetchBikes(apiClient);
  if (!bike) {
    throw new Error('A test alert requires an owner with a paired bike');
  }
  const { position } = await fetchLatestPosition(apiClient, bike.id);
  const timestamp = new Date().toISOString();
  const id = `test-${timestamp}`;
  return {
    id,
    eventId: id,
    sentAt: timestamp,
    read: false,
    bikeNickname: bike.nickname,
    event: {
      id,
      bikeId: bike.id,
      ts: timestamp,
      type,
      lat: position?.lat ?? null,
      lon: position?.lon ?? null,
      geofenceId: null,
      geofenceName: type.startsWith('geofence') ? 'Home' : null,
      speedKmh: type === 'speed' ? TEST_SPEED_KMH : null,
    },
  };
}

export function createFakePushGateway(
  realGateway: PushGateway,
  apiBaseUrl: string
): FakePushGateway {
  const messageEmitter = createEventEmitter<PushMessage>();
  let sessionToken: string | null = null;
  const apiClient = createApiClient({
    baseUrl: apiBaseUrl,
    getToken: () => sessionToken,
    onUnauthorized() {},
    onReachabilityChange() {},
  });
  realGateway.onMessage(messageEmitter.emitEvent);

  return {
    ...realGateway,
    register(token) {
      sessionToken = token;
      realGateway.register(token);
    },
    unregister() {
      sessionToken = null;
      realGateway.unregister();
    },
    onMessage: messageEmitter.addListener,
    async emitTestAlert(type) {
      const alert = await createTestAlert(apiClient, type);
      messageEmitter.emitEvent({ type: 'alert', alert });
    },
  };
}
