// Jest's fake timers would also stop the timers of the real HTTP client, so only intervals of one length are replaced.

import { act } from '@testing-library/react-native';
import { waitUntilQueriesSettled } from './phone';

const { setInterval: setRealInterval, clearInterval: clearRealInterval } =
  globalThis;

afterEach(() => {
  globalThis.setInterval = setRealInterval;
  globalThis.clearInterval = clearRealInterval;
});

/** Captures every interval of `intervalMs` that is set from now on. Returns a function that runs each active one once. */
export function captureIntervals(intervalMs) {
  const intervals = new Set();
  globalThis.setInterval = (callback, delayMs, ...parameters) => {
    if (delayMs !== intervalMs) {
      return setRealInterval(callback, delayMs, ...parameters);
    }
    const interval = { callback };
    intervals.add(interval);
    return interval;
  };
  globalThis.clearInterval = interval =>
    intervals.delete(interval) || clearRealInterval(interval);

  return async function runIntervals() {
    // A poll would otherwise share the response of an earlier request that is still in flight.
    await waitUntilQueriesSettled();
    await act(async () =>
      [...intervals].forEach(
        interval => intervals.has(interval) && interval.callback()
      )
    );
  };
}
