import { describe, expect, it } from 'vitest';
import {
  createFix,
  createMovingFix,
  runDetection,
} from '../../../../test/detectionFactories';

function createGeofence(northM, lastInside) {
  const { lat, lon } = createFix(0, northM);
  return { id: 'home', lat, lon, radiusM: 50, lastInside };
}

const AROUND_BIKE = [createGeofence(0, true)];
// Its edge is 10 m north of the bike.
const EDGE_NEAR_BIKE = [createGeofence(-40, true)];
const DRIFTING_FIXES = Array.from({ length: 26 }, (_, index) =>
  createFix(10 + index * 10, index % 2 === 0 ? 60 + index * 10 : 10)
);

describe('the geofence rule', () => {
  it('fires on each crossing', () => {
    const fixes = [
      createMovingFix(10, 51),
      createMovingFix(20, 90),
      createMovingFix(30, 49),
    ];

    expect(runDetection(fixes, AROUND_BIKE)).toEqual([
      'geofence_exit at 10',
      'geofence_enter at 30',
    ]);
  });

  it('sets an unknown lastInside without an event', () => {
    const fixes = [createMovingFix(10, 0), createMovingFix(20, 90)];

    expect(runDetection(fixes, [createGeofence(0, null)])).toEqual([
      'geofence_exit at 20',
    ]);
  });
});

describe('drift correction', () => {
  it('ignores a stationary fix within 30 m of the parked fix', () => {
    expect(runDetection([createFix(10, 29)], EDGE_NEAR_BIKE)).toEqual([]);
  });

  it('ignores a stationary fix within its accuracy of the parked fix', () => {
    expect(
      runDetection([createFix(10, 90, { accuracyM: 100 })], AROUND_BIKE)
    ).toEqual([]);
  });

  it('does not apply to a moving fix', () => {
    expect(runDetection([createMovingFix(10, 20)], EDGE_NEAR_BIKE)).toEqual([
      'geofence_exit at 10',
    ]);
  });

  it('does not apply during a ride', () => {
    const fixes = [
      createMovingFix(10, 0, 5),
      createMovingFix(70, 0, 5),
      createFix(80, 20),
    ];

    expect(runDetection(fixes, EDGE_NEAR_BIKE)).toEqual([
      'geofence_exit at 80',
    ]);
  });

  it('stops alerts once stationary fixes have crossed and crossed back', () => {
    expect(runDetection(DRIFTING_FIXES, AROUND_BIKE)).toEqual([
      'geofence_exit at 10',
      'geofence_enter at 20',
    ]);
  });

  it('still detects a departure after drift', () => {
    const fixes = [...DRIFTING_FIXES, createMovingFix(1000, 70, 15)];

    expect(runDetection(fixes, AROUND_BIKE).at(-1)).toBe(
      'geofence_exit at 1000'
    );
  });

  it('still detects a stationary fix over 500 m away after drift', () => {
    const fixes = [...DRIFTING_FIXES, createFix(1000, 501)];

    expect(runDetection(fixes, AROUND_BIKE).at(-1)).toBe(
      'geofence_exit at 1000'
    );
  });
});
