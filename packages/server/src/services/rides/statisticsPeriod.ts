// The boundaries of a calendar period in a time zone. PostgreSQL is given only
// instants, because AT TIME ZONE reads some IANA names as fixed offsets.

import { tz } from '@date-fns/tz';
import type { StatisticsPeriod, StatisticsQuery } from '@spokewatch/shared';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { addYears } from 'date-fns/addYears';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { ApiError } from '../errors';

type CalendarUnit = StatisticsPeriod | 'hour';

interface UnitOperations {
  getStart(date: Date): Date;
  addUnits(date: Date, unitCount: number): Date;
}

const OPERATIONS_BY_UNIT: Record<CalendarUnit, UnitOperations> = {
  // Hours are counted from the day's start. startOfHour is ambiguous in the hour that repeats when summer time ends.
  hour: { getStart: date => date, addUnits: addHours },
  day: { getStart: startOfDay, addUnits: addDays },
  week: { getStart: startOfISOWeek, addUnits: addWeeks },
  month: { getStart: startOfMonth, addUnits: addMonths },
  year: { getStart: startOfYear, addUnits: addYears },
};

const BUCKET_UNIT_BY_PERIOD: Record<StatisticsPeriod, CalendarUnit> = {
  day: 'hour',
  week: 'day',
  month: 'day',
  year: 'month',
};

/** Instants as ISO 8601 in UTC. `to` is exclusive. */
export interface PeriodBoundaries {
  from: string;
  to: string;
  bucketStarts: string[];
}

/** @date-fns/tz accepts any text that contains an offset, and caches a formatter for each spelling of a name. */
function getCanonicalTimeZone(timeZone: string): string {
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions()
      .timeZone;
  } catch {
    throw new ApiError(
      'invalid_input',
      `timeZone must be an IANA time zone name, received ${timeZone}`
    );
  }
}

/** A day starts at 01:00 where summer time skips midnight, so each start is computed again. */
function getNextStart(start: Date, unit: CalendarUnit): Date {
  const { getStart, addUnits } = OPERATIONS_BY_UNIT[unit];
  const nextStart = getStart(addUnits(start, 1));
  // @date-fns/tz does not advance across some historical offsets, such as Africa/Monrovia's before 1972.
  if (nextStart <= start) {
    throw new ApiError(
      'invalid_input',
      `timeZone has an unsupported offset in the ${unit} that starts at ${formatUtcTimestamp(start)}`
    );
  }
  return nextStart;
}

/** TZDate's own toISOString prints the zone's offset. */
function formatUtcTimestamp(date: Date): string {
  return new Date(date.getTime()).toISOString();
}

/** Returns the period that contains `date`, or `now` without one. Throws `invalid_input` for an invalid `date` or `timeZone`. */
export function calculatePeriodBoundaries(
  { period, date, timeZone }: StatisticsQuery,
  now: Date
): PeriodBoundaries {
  const convertToZone = tz(getCanonicalTimeZone(timeZone));
  const zonedDate =
    date === undefined
      ? convertToZone(now)
      : parseISO(date, { in: convertToZone });
  if (!isValid(zonedDate)) {
    throw new ApiError(
      'invalid_input',
      `date must exist in the calendar, received ${date}`
    );
  }

  const from = OPERATIONS_BY_UNIT[period].getStart(zonedDate);
  const to = getNextStart(from, period);
  const bucketUnit = BUCKET_UNIT_BY_PERIOD[period];
  const bucketStarts: string[] = [];
  for (let start = from; start < to; start = getNextStart(start, bucketUnit)) {
    bucketStarts.push(formatUtcTimestamp(start));
  }
  return {
    from: formatUtcTimestamp(from),
    to: formatUtcTimestamp(to),
    bucketStarts,
  };
}
