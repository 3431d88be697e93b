// Runs NetInfo's own JavaScript over a fake of its native module.

import { waitFor } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';

const CONNECTED = { type: 'wifi', isConnected: true };
const DISCONNECTED = { type: 'none', isConnected: false };
const UNKNOWN = { type: 'unknown', isConnected: null };

const getCurrentState = jest.fn();
NativeModules.RNCNetInfo = {
  getCurrentState,
  configure() {},
  addListener() {},
  removeListeners() {},
};
const { createNetworkStatus } = jest.requireActual('../networkStatus');
const fetchSpy = jest
  .spyOn(globalThis, 'fetch')
  .mockResolvedValue({ status: 204 });

async function subscribeToNetwork(initialState) {
  getCurrentState.mockResolvedValue(initialState);
  const listener = jest.fn();
  const unsubscribe = createNetworkStatus().onChange(listener);
  await waitFor(() => expect(listener).toHaveBeenCalled());
  return { listener, unsubscribe };
}

function emitNetworkState(state) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

it.each([
  [CONNECTED, true],
  [DISCONNECTED, false],
  [UNKNOWN, true],
])('reports the initial state %j as %s', async (state, expectedStatus) => {
  const { listener } = await subscribeToNetwork(state);

  expect(listener).toHaveBeenLastCalledWith(expectedStatus);
});

it('reports a lost connection', async () => {
  const { listener } = await subscribeToNetwork(CONNECTED);

  emitNetworkState(DISCONNECTED);

  expect(listener).toHaveBeenLastCalledWith(false);
});

it('rereads the state when the app returns to the foreground', async () => {
  const { listener } = await subscribeToNetwork(DISCONNECTED);
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
  getCurrentState.mockResolvedValue(CONNECTED);

  handleAppStateChange('active');

  await waitFor(() => expect(listener).toHaveBeenLastCalledWith(true));
});

it('reports nothing after unsubscribing', async () => {
  const { listener, unsubscribe } = await subscribeToNetwork(CONNECTED);

  unsubscribe();
  emitNetworkState(DISCONNECTED);

  expect(listener).not.toHaveBeenCalledWith(false);
});

it('sends no reachability request', async () => {
  await subscribeToNetwork(CONNECTED);

  expect(fetchSpy).not.toHaveBeenCalled();
});
