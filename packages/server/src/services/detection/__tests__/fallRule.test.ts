import { describe, expect, it } from 'vitest';
import { createEvent, runDetection } from '../../../../test/detectionFactories';

function detectFalls(...timesInSeconds) {
  return runDetection(
    timesInSeconds.map(seconds => createEvent('fall', seconds))
  );
}

describe('the fall rule', () => {
  it('treats a fall 60 s after an alert as the same fall', () => {
    expect(detectFalls(10, 70)).toEqual(['fall at 10']);
  });

  it('measures the 60 s from the fall that alerted', () => {
    expect(detectFalls(10, 50, 71)).toEqual(['fall at 10', 'fall at 71']);
  });

  it('treats a late fall just before an alert as the same fall', () => {
    expect(detectFalls(100, 90)).toEqual(['fall at 100']);
  });

  it('alerts a late fall with its own time', () => {
    expect(detectFalls(500, 10)).toEqual(['fall at 500', 'fall at 10']);
  });
});
