import * as v from 'valibot';
import {
  BikeFilterQuerySchema,
  createPageSchema,
  IdSchema,
  PageQuerySchema,
  TimestampSchema,
} from './common';

export const RideSchema = v.object({
  id: IdSchema,
  bikeId: IdSchema,
  /** Also present for an unpaired bike, which GET /bikes does not list. */
  bikeNickname: v.string(),
  start: TimestampSchema,
  end: TimestampSchema,
  distanceKm: v.number(),
  avgKmh: v.number(),
  maxKmh: v.number(),
  kcal: v.number(),
  co2Kg: v.number(),
  movingDurationSeconds: v.number(),
});
export type Ride = v.InferOutput<typeof RideSchema>;

export const RideDetailSchema = v.object({
  ...RideSchema.entries,
  /** The track as an encoded polyline with precision 5. */
  polyline: v.string(),
});
export type RideDetail = v.InferOutput<typeof RideDetailSchema>;

export const RidePageSchema = createPageSchema(RideSchema);

export const RideListQuerySchema = v.object({
  ...PageQuerySchema.entries,
  ...BikeFilterQuerySchema.entries,
});
export type RideListQuery = v.InferOutput<typeof RideListQuerySchema>;
