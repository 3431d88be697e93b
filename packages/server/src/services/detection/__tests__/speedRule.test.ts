import { describe, expect, it } from 'vitest';
import {
  createMovingFix,
  runDetection,
} from '../../../../test/detectionFactories';

function detectSpeeds(...speedsKmh) {
  return runDetection(
    speedsKmh.map((speedKmh, index) => createMovingFix(index + 1, 0, speedKmh))
  );
}

describe('the speed rule', () => {
  it('fires once while the speed stays high', () => {
    expect(detectSpeeds(52, 53, 48, 55)).toEqual(['speed at 1']);
  });

  it('does not fire at exactly 50 km/h', () => {
    expect(detectSpeeds(50, 50.1)).toEqual(['speed at 2']);
  });

  it('does not re-arm at exactly 45 km/h', () => {
    expect(detectSpeeds(52, 45, 52)).toEqual(['speed at 1']);
  });

  it('re-arms below 45 km/h', () => {
    expect(detectSpeeds(52, 44.9, 52)).toEqual(['speed at 1', 'speed at 3']);
  });

  it('fires at the speed of a van', () => {
    expect(detectSpeeds(110)).toEqual(['speed at 1']);
  });

  it('ignores a late fix', () => {
    expect(
      runDetection([createMovingFix(20, 0, 10), createMovingFix(10, 0, 60)])
    ).toEqual([]);
  });
});
