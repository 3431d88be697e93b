// Policy dates are UTC days in the form YYYY-MM-DD, so comparing the strings compares the dates.

import { DAY_MS } from '@spokewatch/shared';

export interface PolicyPeriod {
  validFrom: string;
  /** Inclusive. */
  validTo: string;
}

export function formatUtcDate(time: Date): string {
  return time.toISOString().slice(0, 10);
}

export function addDaysToDate(date: string, dayCount: number): string {
  return formatUtcDate(new Date(Date.parse(date) + dayCount * DAY_MS));
}

/** Counts both `firstDate` and `lastDate`. */
export function countDays(firstDate: string, lastDate: string): number {
  return (Date.parse(lastDate) - Date.parse(firstDate)) / DAY_MS + 1;
}

export function getLaterDate(firstDate: string, secondDate: string): string {
  return firstDate > secondDate ? firstDate : secondDate;
}

/** Returns one year from `earliestDate`, or from `today` if that is later: cover is never backdated. */
export function calculatePolicyPeriod(
  earliestDate: string,
  today: string
): PolicyPeriod {
  const validFrom = getLaterDate(earliestDate, today);
  const anniversary = new Date(validFrom);
  // 29 February overflows to 1 March, so that such a period ends on 28 February.
  anniversary.setUTCFullYear(anniversary.getUTCFullYear() + 1);
  return { validFrom, validTo: addDaysToDate(formatUtcDate(anniversary), -1) };
}
