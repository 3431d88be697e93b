import { describe, expect, it } from 'vitest';
import { calculateDistanceM, offsetCoordinates } from '../geo';

describe('calculateDistanceM', () => {
  it('returns 111.2 km for one degree of latitude', () => {
    expect(
      calculateDistanceM({ lat: 52, lon: 5 }, { lat: 53, lon: 5 })
    ).toBeCloseTo(111_195, 0);
  });

  it('takes the shorter arc across the antimeridian', () => {
    expect(
      calculateDistanceM({ lat: 0, lon: 179.999 }, { lat: 0, lon: -179.999 })
    ).toBeCloseTo(222.4, 1);
  });
});

describe('offsetCoordinates', () => {
  it('moves 500 m for 300 m north and 400 m east', () => {
    const origin = { lat: 52.09, lon: 5.12 };

    const destination = offsetCoordinates(origin, { northM: 300, eastM: 400 });

    expect(calculateDistanceM(origin, destination)).toBeCloseTo(500, 1);
  });
});
