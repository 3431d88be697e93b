import { View } from 'react-native';
import { createWebSocketPushGateway } from '../../src/services/webSocketPushGateway';
import { ORIGIN } from '../support/server';
import { createFakeMap } from './fakeMap';
import { createFakeNotifications } from './fakeNotifications';

function createFakeCacheStorage() {
  const values = new Map();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async key => void values.delete(key),
    getAllText: () => [...values.values()].join(),
  };
}

function createFakeTokenStorage() {
  let storedToken = null;
  return {
    readToken: async () => storedToken,
    async writeToken(token) {
      storedToken = token;
    },
    async deleteToken() {
      storedToken = null;
    },
  };
}

export function createFakeDependencies(network) {
  return {
    apiBaseUrl: network.url,
    networkStatus: network.status,
    getDeviceId: async () => network.url,
    tokenStorage: createFakeTokenStorage(),
    cacheStorage: createFakeCacheStorage(),
    pushGateway: createWebSocketPushGateway(network.url),
    notifications: createFakeNotifications(),
    geolocation: {
      getCurrentLocation: jest.fn(async () => ({
        status: 'available',
        location: ORIGIN,
      })),
    },
    systemUi: {
      confirmAction: jest.fn(async () => true),
      shareText: jest.fn(async () => {}),
      openUrl: jest.fn(async () => {}),
      openSettings: jest.fn(async () => {}),
      setAppearance: jest.fn(),
    },
    map: createFakeMap(),
    BarChart: props => <View testID="barChart" {...props} />,
    Gradient: () => null,
    QrScanner: props => <View testID="qrScanner" {...props} />,
  };
}
