// A simulated phone that runs the whole app against the real server.

import { EventEmitter } from 'node:events';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { App } from '../../App';
import { startAppProcess } from '../../src/services/appProcess';
import { createFakeDependencies } from '../fakes/fakeDependencies';
import { startNetwork } from './network';

const cleanups = [];
afterEach(() => cleanups.splice(0).forEach(runCleanup => runCleanup()));

let currentQueryClient;

/** Resolves when the most recently started app has no query in flight. */
export async function waitUntilQueriesSettled() {
  // Runs pending effects, which can start queries.
  await act(async () => {});
  await waitFor(() => expect(currentQueryClient.isFetching()).toBe(0));
}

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
  let appProcess;
  cleanups.push(() => appProcess?.stop(), network.stop);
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

  function renderApp() {
    render(<App dependencies={dependencies} services={appProcess.services} />);
  }

  return {
    ...dependencies,
    network,
    setAppState,
    /** A cold start, optionally from the link `initialUrl`. */
    startApp(initialUrl = null) {
      AppState.currentState = 'active';
      Linking.getInitialURL.mockResolvedValue(initialUrl);
      appProcess = startAppProcess(dependencies);
      currentQueryClient = appProcess.services.queryCache.queryClient;
      renderApp();
    },
    /** Ends the process. Only the phone's storage survives. */
    terminateApp() {
      screen.unmount();
      appProcess.stop();
    },
    /** Unmounts the React tree and leaves the process running, as Android does. */
    async destroyActivity() {
      await setAppState('background');
      screen.unmount();
    },
    async recreateActivity() {
      renderApp();
      await setAppState('active');
    },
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
