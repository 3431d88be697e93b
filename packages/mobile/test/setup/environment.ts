import { format } from 'node:util';
import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { WebSocket } from 'ws';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);

configure({ asyncUtilTimeout: 20_000 });
globalThis.WebSocket = WebSocket;
// The preset's window has a fontScale of 2.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });

// Libraries leave timeouts running after unmount, which would fire after the test environment is torn down.
const timeoutIds = [];
const setRealTimeout = globalThis.setTimeout;
globalThis.setTimeout = (...parameters) => {
  const timeoutId = setRealTimeout(...parameters);
  timeoutIds.push(timeoutId);
  return timeoutId;
};
afterAll(() => timeoutIds.forEach(timeoutId => clearTimeout(timeoutId)));

// @gorhom/bottom-sheet causes both: it passes dependency arrays to Reanimated,
// and asks for a native view tag, which the test renderer does not have.
const KNOWN_LIBRARY_WARNING_PATTERN =
  /^\[Reanimated\] Dependencies should only be used on the web|^Couldn't find the scrollable node handle id/;

let consoleMessages = [];

beforeEach(() => {
  // A real server answers at any time, so state updates cannot all be inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  consoleMessages = [];
  for (const level of ['warn', 'error']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...parameters) =>
        consoleMessages.push(format(...parameters))
      );
  }
});

afterEach(() => {
  const unexpectedMessages = consoleMessages.filter(
    message => !KNOWN_LIBRARY_WARNING_PATTERN.test(message)
  );
  expect(unexpectedMessages).toEqual([]);
});
