// The `setparam` command that sets a tracker's reporting intervals.

import type { ReportingIntervals } from '../tracking/reportingIntervals';
import {
  MOVING_PERIOD_PARAMETER_IDS,
  PARKED_PERIOD_PARAMETER_IDS,
} from './deviceConstants';

const CONFIRMATION_PREFIX = 'New value';
const PARAMETER_PATTERN = /\b(\d+):(\d+)/g;

function getPeriodsByParameterId(
  intervals: ReportingIntervals
): Map<number, number> {
  const periods = new Map<number, number>();
  for (const parameterId of PARKED_PERIOD_PARAMETER_IDS) {
    periods.set(parameterId, intervals.parkedIntervalSeconds);
  }
  for (const parameterId of MOVING_PERIOD_PARAMETER_IDS) {
    periods.set(parameterId, intervals.movingIntervalSeconds);
  }
  return periods;
}

/** Teltonika limits a command to 160 characters, which suffices for intervals of up to 5 digits. */
export function formatIntervalCommand(intervals: ReportingIntervals): string {
  const assignments = [...getPeriodsByParameterId(intervals)].map(
    ([parameterId, periodSeconds]) => `${parameterId}:${periodSeconds}`
  );
  return `setparam ${assignments.join(';')}`;
}

/**
 * A response has no request id, but it repeats the values that were set. One
 * with a value that differs from `intervals` answers an earlier command.
 */
export function isIntervalConfirmation(
  responseText: string,
  intervals: ReportingIntervals
): boolean {
  if (!responseText.startsWith(CONFIRMATION_PREFIX)) {
    return false;
  }
  const periods = getPeriodsByParameterId(intervals);
  return [...responseText.matchAll(PARAMETER_PATTERN)].every(
    ([, parameterId, periodSeconds]) =>
      periods.get(Number(parameterId)) === Number(periodSeconds)
  );
}
