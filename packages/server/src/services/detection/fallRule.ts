import { MINUTE_MS } from '@spokewatch/shared';
import type { SensorEvent } from '../tracking/trackerReport';
import { createDetectedEvent, type RuleResult } from './detectedEvent';

export const SAME_FALL_WINDOW_MS = MINUTE_MS;

/** A fall within SAME_FALL_WINDOW_MS of one in `alertedFallsMs`, before or after it, is the same fall. */
export function reduceFall(
  alertedFallsMs: number[],
  { timestampMs, location }: SensorEvent
): RuleResult<number[]> {
  const isSameFall = alertedFallsMs.some(
    alertedMs => Math.abs(timestampMs - alertedMs) <= SAME_FALL_WINDOW_MS
  );
  if (isSameFall) {
    return { state: alertedFallsMs, events: [] };
  }
  return {
    state: [...alertedFallsMs, timestampMs],
    events: [createDetectedEvent('fall', timestampMs, location)],
  };
}
