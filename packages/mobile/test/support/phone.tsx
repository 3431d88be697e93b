// A simulated phone that runs the whole app against the real server.

import { EventEmitter } from 'node:events';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { App } from '../../App';
import { createFakeDependencies } from '../fakes/fakeDependencies';
import { startNetwork } from './network';

const networks = [];
afterEach(() => networks.splice(0).forEach(network => network.stop()));

/** Makes the mocked `addEventListener` of a React Native module subscribe to the returned emitter. */
function connectEventEmitter(nativeModule) {
  const emitter = new EventEmitter().setMaxListeners(0);
  nativeModule.addEventListener.mockImplementation((eventName, listener) => {
    emitter.on(eventName, listener);
    return { remove: () => emitter.off(eventName, listener) };
  });
  return emitter;
}

/** Returns a phone on which `owner`, if given, is signed in. The app is not running yet. */
export async function createPhone(owner?) {
  const network = await startNetwork();
  networks.push(network);
  const dependencies = createFakeDependencies(network);
  const appStateEmitter = connectEventEmitter(AppState);
  const linkEmitter = connectEventEmitter(Linking);
  if (owner) {
    await dependencies.tokenStorage.writeToken(owner.token);
  }

  async function setAppState(appState) {
    AppState.currentState = appState;
    await act(async () => appStateEmitter.emit('change', appState));
  }

  return {
    ...dependencies,
    network,
    setAppState,
    /** A cold start, optionally from the link `initialUrl`. */
    startApp(initialUrl = null) {
      AppState.currentState = 'active';
      Linking.getInitialURL.mockResolvedValue(initialUrl);
      render(<App dependencies={dependencies} />);
    },
    /** Unmounts the app. Only the phone's storage survives. */
    terminateApp: () => screen.unmount(),
    /** Sends the app to the background and back, which refetches the visible data. */
    async resumeApp() {
      await setAppState('background');
      await setAppState('active');
    },
    openLink: url => act(async () => linkEmitter.emit('url', { url })),
    waitUntilCached: text =>
      waitFor(() =>
        expect(dependencies.cacheStorage.getAllText()).toContain(text)
      ),
  };
}

export async function launchApp(owner?) {
  const phone = await createPhone(owner);
  phone.startApp();
  return phone;
}
