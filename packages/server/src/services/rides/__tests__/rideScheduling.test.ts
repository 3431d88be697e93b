import { describe, expect, it } from 'vitest';
import { scheduleRideUpdates } from '../rideScheduling';

const ACTIVE_RIDE = { startMs: 0, endMs: 600_000 };

/** Returns the names of the statements for one fix. The bike's previous fix is at 600 s. */
async function listStatementNames(previousRideActivity, fixSeconds, speedKmh) {
  const statementNames = [];
  const client = { query: async ({ name }) => statementNames.push(name) };
  const fix = {
    timestampMs: fixSeconds * 1000,
    speedKmh,
    moving: speedKmh > 0,
  };
  await scheduleRideUpdates(
    client,
    [
      {
        bikeId: 'bike',
        fixes: [fix],
        previousLatestFixMs: 600_000,
        previousRideActivity,
      },
    ],
    new Date(fix.timestampMs)
  );
  return statementNames;
}

describe('scheduleRideUpdates', () => {
  it('runs no statement for a parked bike', async () => {
    expect(await listStatementNames(null, 1200, 0)).toEqual([]);
  });

  it('runs no statement for a repeat of the latest fix', async () => {
    expect(await listStatementNames(null, 600, 0)).toEqual([]);
  });

  it.each([0, 20])(
    'runs no statement for a fix at %i km/h during a ride',
    async speedKmh => {
      expect(await listStatementNames(ACTIVE_RIDE, 610, speedKmh)).toEqual([]);
    }
  );

  it('enqueues no job when a run starts', async () => {
    expect(await listStatementNames(null, 610, 20)).toEqual([
      'insertPendingUpdates',
    ]);
  });

  it('enqueues the job for the fix that shows a ride to be over', async () => {
    expect(await listStatementNames(ACTIVE_RIDE, 900, 0)).toEqual([
      'insertPendingUpdates',
      'enqueueJob',
    ]);
  });
});
