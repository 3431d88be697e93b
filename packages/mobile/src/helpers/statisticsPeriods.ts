// Steps through calendar periods and names them. The server computes their boundaries.

import { DAY_MS, type StatisticsPeriod } from '@spokewatch/shared';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { addYears } from 'date-fns/addYears';
import { formatISO } from 'date-fns/formatISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';

const RELATIVE_TITLES: Record<StatisticsPeriod, Record<number, string>> = {
  day: { 0: 'Today', [-1]: 'Yesterday' },
  week: { 0: 'This week', [-1]: 'Last week' },
  month: {},
  year: {},
};

/** Hermes's Date keeps the zone in which the app started, so the calendar date comes from Intl. */
function getCalendarDate(nowMs: number, timeZone: string): Date {
  const [month, day, year] = new Date(nowMs)
    .toLocaleDateString('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
    })
    .split('/');
  return new Date(Number(year), Number(month) - 1, Number(day));
}

function getPeriodStart(
  period: StatisticsPeriod,
  periodOffset: number,
  today: Date
): Date {
  switch (period) {
    case 'day':
      return addDays(today, periodOffset);
    case 'week':
      return addWeeks(startOfISOWeek(today), periodOffset);
    case 'month':
      return addMonths(startOfMonth(today), periodOffset);
    case 'year':
      return addYears(startOfYear(today), periodOffset);
  }
}

/** Returns the period's first day as YYYY-MM-DD. `periodOffset` is 0 for the current period and -1 for the previous one. */
export function getPeriodStartDate(
  period: StatisticsPeriod,
  periodOffset: number,
  nowMs: number,
  timeZone: string
): string {
  const start = getPeriodStart(
    period,
    periodOffset,
    getCalendarDate(nowMs, timeZone)
  );
  return formatISO(start, { representation: 'date' });
}

function formatUtcDate(
  timestampMs: number,
  options: Intl.DateTimeFormatOptions
): string {
  return new Intl.DateTimeFormat(undefined, {
    ...options,
    timeZone: 'UTC',
  }).format(timestampMs);
}

function formatDateRange(period: StatisticsPeriod, startDate: string): string {
  const startMs = Date.parse(`${startDate}T00:00:00Z`);
  const dayOptions = { day: 'numeric', month: 'short' } as const;
  switch (period) {
    case 'day':
      return formatUtcDate(startMs, {
        ...dayOptions,
        weekday: 'short',
        year: 'numeric',
      });
    case 'week':
      return [
        formatUtcDate(startMs, dayOptions),
        formatUtcDate(startMs + 6 * DAY_MS, { ...dayOptions, year: 'numeric' }),
      ].join(' – ');
    case 'month':
      return formatUtcDate(startMs, { month: 'long', year: 'numeric' });
    case 'year':
      return formatUtcDate(startMs, { year: 'numeric' });
  }
}

/** Returns `This week`, `21 Dec – 27 Dec 2026` or `January 2027`. */
export function formatPeriodTitle(
  period: StatisticsPeriod,
  periodOffset: number,
  startDate: string
): string {
  return (
    RELATIVE_TITLES[period][periodOffset] ?? formatDateRange(period, startDate)
  );
}
