import { SPEED_ALERT_THRESHOLD_KMH } from '@spokewatch/shared';
import type { Fix } from '../tracking/trackerReport';
import { createDetectedEvent, type RuleResult } from './detectedEvent';

const SPEED_REARM_KMH = 45;

/** Re-arms below SPEED_REARM_KMH, so a speed near the threshold raises one alert. */
export function reduceSpeed(isArmed: boolean, fix: Fix): RuleResult<boolean> {
  if (isArmed && fix.speedKmh > SPEED_ALERT_THRESHOLD_KMH) {
    const event = createDetectedEvent('speed', fix.timestampMs, fix);
    return { state: false, events: [{ ...event, speedKmh: fix.speedKmh }] };
  }
  return { state: isArmed || fix.speedKmh < SPEED_REARM_KMH, events: [] };
}
