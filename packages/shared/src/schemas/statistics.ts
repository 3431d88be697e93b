import * as v from 'valibot';
import { BikeFilterQuerySchema, DateSchema, TimestampSchema } from './common';

export const STATISTICS_PERIODS = ['day', 'week', 'month', 'year'] as const;
export type StatisticsPeriod = (typeof STATISTICS_PERIODS)[number];

export const StatisticsQuerySchema = v.object({
  period: v.picklist(STATISTICS_PERIODS),
  date: v.optional(
    v.pipe(DateSchema, v.minValue('1970-01-01'), v.maxValue('2999-12-31'))
  ),
  timeZone: v.optional(v.pipe(v.string(), v.maxLength(100)), 'UTC'),
  ...BikeFilterQuerySchema.entries,
});
export type StatisticsQuery = v.InferOutput<typeof StatisticsQuerySchema>;

export const StatisticsSchema = v.object({
  from: TimestampSchema,
  /** Exclusive. */
  to: TimestampSchema,
  totals: v.object({
    distanceKm: v.number(),
    kcal: v.number(),
    co2Kg: v.number(),
    avgKmh: v.number(),
    rideCount: v.number(),
  }),
  buckets: v.array(
    v.object({ start: TimestampSchema, distanceKm: v.number() })
  ),
});
export type Statistics = v.InferOutput<typeof StatisticsSchema>;
