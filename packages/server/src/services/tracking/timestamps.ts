// date-fns's parseISO covers both cases below, but takes 10 times as long as Date.parse.

const MIN_DAYS_IN_MONTH = 28;
const HOUR_ONLY_OFFSET_PATTERN = /[+-]\d\d$/;

/** Date moves a day that its month does not have into the next month. */
function isCalendarDate(isoDate: string): boolean {
  const day = Number(isoDate.slice(-2));
  return day <= MIN_DAYS_IN_MONTH || new Date(isoDate).getUTCDate() === day;
}

/** `timestamp` must match TimestampSchema. Returns NaN for a date that does not exist, such as 30 February. */
export function parseTimestampMs(timestamp: string): number {
  if (!isCalendarDate(timestamp.slice(0, 'YYYY-MM-DD'.length))) {
    return NaN;
  }
  // Date.parse requires the minutes of an offset.
  return Date.parse(
    HOUR_ONLY_OFFSET_PATTERN.test(timestamp) ? `${timestamp}:00` : timestamp
  );
}
