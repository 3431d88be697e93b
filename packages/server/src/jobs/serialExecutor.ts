export interface SerialExecutor {
  /** Starts a run. Any number of requests during a run cause one more run after it. */
  requestRun(): void;
  waitUntilIdle(): Promise<void>;
}

/** `callback` must not reject. No run starts after `signal` is aborted. */
export function createSerialExecutor(
  callback: () => Promise<void>,
  signal: AbortSignal
): SerialExecutor {
  let isRunRequested = false;
  let isRunning = false;
  let completion = Promise.resolve();

  async function runWhileRequested(): Promise<void> {
    isRunning = true;
    while (isRunRequested && !signal.aborted) {
      isRunRequested = false;
      await callback();
    }
    isRunning = false;
  }

  return {
    requestRun() {
      isRunRequested = true;
      if (!isRunning) {
        completion = runWhileRequested();
      }
    },
    waitUntilIdle: () => completion,
  };
}
