import * as v from 'valibot';
import { LatitudeSchema, LongitudeSchema, TimestampSchema } from './common';

export const MAX_REPORT_ITEM_COUNT = 1000;
const MAX_REPORTED_SPEED_KMH = 1000;
const MAX_ACCURACY_M = 100_000;

export const ReportedPositionSchema = v.object({
  ts: TimestampSchema,
  lat: LatitudeSchema,
  lon: LongitudeSchema,
  speedKmh: v.pipe(
    v.number(),
    v.minValue(0),
    v.maxValue(MAX_REPORTED_SPEED_KMH)
  ),
  moving: v.boolean(),
  batteryPct: v.nullish(
    v.pipe(v.number(), v.minValue(0), v.maxValue(100)),
    null
  ),
  accuracyM: v.nullish(
    v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_ACCURACY_M)),
    null
  ),
});
export type ReportedPosition = v.InferInput<typeof ReportedPositionSchema>;

export const ReportedEventSchema = v.object({
  ts: TimestampSchema,
  type: v.picklist(['fall', 'moved']),
  // An unusable location does not invalidate the event, which then takes the last known position.
  lat: v.fallback(v.nullish(LatitudeSchema, null), null),
  lon: v.fallback(v.nullish(LongitudeSchema, null), null),
});
export type ReportedEvent = v.InferInput<typeof ReportedEventSchema>;

/** A well-formed report. The server validates its items one by one and skips the invalid ones. */
export const TrackerReportRequestSchema = v.object({
  positions: v.optional(v.array(ReportedPositionSchema)),
  events: v.optional(v.array(ReportedEventSchema)),
});
export type TrackerReportRequest = v.InferInput<
  typeof TrackerReportRequestSchema
>;

export const TrackerReportResponseSchema = v.object({
  acceptedCount: v.number(),
  skippedCount: v.number(),
  movingIntervalSeconds: v.number(),
  parkedIntervalSeconds: v.number(),
});
export type TrackerReportResponse = v.InferOutput<
  typeof TrackerReportResponseSchema
>;
