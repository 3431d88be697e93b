import { describe, expect, it } from 'vitest';
import { isRideActive, reduceRideActivity } from '../rideActivity';

/** Reduces fixes given as [seconds, speedKmh], all with `moving` set, and returns the last result. */
function reduceFixes(...fixes) {
  return fixes.reduce(
    ({ state }, [seconds, speedKmh]) =>
      reduceRideActivity(state, {
        timestampMs: seconds * 1000,
        speedKmh,
        moving: true,
      }),
    { state: null }
  );
}

describe('reduceRideActivity', () => {
  it.each([
    [59, false],
    [60, true],
  ])(
    'after %i seconds of riding, returns hasRideStarted %s',
    (seconds, expectedStarted) => {
      expect(reduceFixes([0, 20], [seconds, 20]).hasRideStarted).toBe(
        expectedStarted
      );
    }
  );

  it('starts no ride below 3 km/h', () => {
    expect(reduceFixes([0, 2.9], [90, 2.9]).state).toBeNull();
  });

  it('restarts a run that a stop interrupts before 60 seconds', () => {
    expect(isRideActive(reduceFixes([0, 20], [30, 0], [60, 20]).state)).toBe(
      false
    );
  });

  it('starts no ride from two fixes that are 5 minutes apart', () => {
    expect(isRideActive(reduceFixes([0, 20], [300, 20]).state)).toBe(false);
  });

  it('continues a ride through a stop of under 5 minutes', () => {
    expect(reduceFixes([0, 20], [60, 20], [70, 0], [359, 20]).state).toEqual({
      startMs: 0,
      endMs: 359_000,
    });
  });

  it('ends a ride at its last riding fix, 5 minutes after that fix', () => {
    expect(reduceFixes([0, 20], [60, 20], [360, 0]).endedRide).toEqual({
      startMs: 0,
      endMs: 60_000,
    });
  });
});
