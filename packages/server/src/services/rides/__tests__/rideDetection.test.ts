import polyline from '@mapbox/polyline';
import { offsetCoordinates } from '@spokewatch/shared';
import { describe, expect, it } from 'vitest';
import { ORIGIN } from '../../../../test/factories';
import { detectRides } from '../rideDetection';
import { MAX_TRACK_POINT_COUNT } from '../rideTrack';

function createFix(seconds, northM, speedKmh = 18) {
  return {
    timestampMs: seconds * 1000,
    ...offsetCoordinates(ORIGIN, { northM }),
    speedKmh,
    moving: speedKmh > 0,
  };
}

/** Returns one fix a second at 18 km/h, which is 5 m/s. */
function createSteadyFixes(durationSeconds) {
  return Array.from({ length: durationSeconds + 1 }, (_, seconds) =>
    createFix(seconds, seconds * 5)
  );
}

describe('detectRides', () => {
  it.each([
    [199, 0],
    [201, 1],
  ])('for a run of %i m, returns %i rides', (distanceM, expectedCount) => {
    expect(
      detectRides([createFix(0, 0), createFix(60, distanceM)])
    ).toHaveLength(expectedCount);
  });

  it('excludes the stationary fixes before and after a ride', () => {
    const [ride] = detectRides([
      createFix(0, -50, 0),
      createFix(10, 0),
      createFix(110, 500),
      createFix(120, 550, 0),
    ]);

    expect(ride).toMatchObject({
      startMs: 10_000,
      endMs: 110_000,
      distanceKm: expect.closeTo(0.5),
    });
  });

  it('excludes a stop from the moving time and the average speed', () => {
    const [ride] = detectRides([
      createFix(0, 0),
      createFix(100, 500),
      createFix(200, 500, 0),
      createFix(300, 1000),
    ]);

    expect(ride).toMatchObject({
      movingDurationSeconds: 200,
      avgKmh: expect.closeTo(18),
    });
  });

  it('returns avgKmh 0 when no segment reaches 3 km/h', () => {
    const [ride] = detectRides([createFix(0, 0), createFix(290, 210)]);

    expect(ride.avgKmh).toBe(0);
  });

  it('drops both segments of a GPS jump from the distance', () => {
    const [ride] = detectRides(
      createSteadyFixes(100).with(50, createFix(50, 9000))
    );

    expect(ride.distanceKm).toBeCloseTo(0.49, 4);
  });

  it('takes maxKmh from the highest reported speed up to 80', () => {
    const [ride] = detectRides([createFix(0, 0, 80), createFix(60, 300, 81)]);

    expect(ride.maxKmh).toBe(80);
  });

  it('joins no run across a deleted ride', () => {
    expect(
      detectRides(createSteadyFixes(120), [{ startMs: 10_000, endMs: 110_000 }])
    ).toEqual([]);
  });
});

describe('the track of a ride', () => {
  function decodeLatitudes(fixes) {
    return polyline.decode(detectRides(fixes)[0].polyline).map(([lat]) => lat);
  }

  it.each([0, 50, 100])('omits an outlier at index %i', index => {
    const latitudes = decodeLatitudes(
      createSteadyFixes(100).with(index, createFix(index, 9000))
    );

    expect(latitudes).toHaveLength(100);
    expect(Math.max(...latitudes)).toBeLessThan(createFix(0, 510).lat);
  });

  it('keeps consecutive fixes above 80 km/h', () => {
    const latitudes = decodeLatitudes([
      createFix(0, 0),
      createFix(60, 300),
      createFix(70, 600, 108),
      createFix(80, 900, 108),
      createFix(90, 950),
    ]);

    expect(latitudes).toHaveLength(5);
  });

  it('downsamples five hours of fixes and keeps both ends', () => {
    const fixes = createSteadyFixes(18_001);

    const latitudes = decodeLatitudes(fixes);

    expect(latitudes.length).toBeLessThanOrEqual(MAX_TRACK_POINT_COUNT);
    expect(latitudes.at(0)).toBeCloseTo(fixes.at(0).lat, 5);
    expect(latitudes.at(-1)).toBeCloseTo(fixes.at(-1).lat, 5);
  });
});
