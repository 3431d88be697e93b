import { Platform } from 'react-native';
import { createEventEmitter } from '../../src/helpers/eventEmitter';

/** `state` is the operating system's side, which a test reads and changes. */
export function createFakeNotifications() {
  const pressEmitter = createEventEmitter();
  const state = {
    hasPermission: false,
    isPromptAccepted: true,
    isServiceRunning: false,
    shownAlerts: [],
    initialAlert: null,
  };
  const foregroundService = {
    async start() {
      state.isServiceRunning = true;
    },
    async stop() {
      state.isServiceRunning = false;
    },
  };

  return {
    state,
    pressAlert: pressEmitter.emitEvent,
    hasPermission: async () => state.hasPermission,
    requestPermission: jest.fn(async () => {
      state.hasPermission ||= state.isPromptAccepted;
    }),
    showAlert: jest.fn(async alert => void state.shownAlerts.push(alert)),
    async removeAlerts() {
      state.shownAlerts = [];
    },
    getInitialAlert: async () => state.initialAlert,
    onAlertPress: pressEmitter.addListener,
    foregroundService: Platform.OS === 'android' ? foregroundService : null,
  };
}
