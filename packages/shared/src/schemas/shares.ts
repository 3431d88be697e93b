import * as v from 'valibot';
import { createListSchema, IdSchema, TimestampSchema } from './common';

export const SHARE_DURATIONS_HOURS = [1, 24, 168] as const;
export type ShareDurationHours = (typeof SHARE_DURATIONS_HOURS)[number];

export const MAX_ACTIVE_SHARES_PER_BIKE = 100;

export const CreateShareRequestSchema = v.object({
  bikeId: IdSchema,
  durationHours: v.picklist(SHARE_DURATIONS_HOURS),
});
export type CreateShareRequest = v.InferOutput<typeof CreateShareRequestSchema>;

export const LocationShareSchema = v.object({
  id: IdSchema,
  bikeId: IdSchema,
  createdAt: TimestampSchema,
  expiresAt: TimestampSchema,
  revoked: v.boolean(),
});
export type LocationShare = v.InferOutput<typeof LocationShareSchema>;

export const LocationShareListSchema = createListSchema(LocationShareSchema);

/** The only response that contains the token, since the server stores only its hash. */
export const CreatedShareSchema = v.object({
  ...LocationShareSchema.entries,
  token: v.string(),
  url: v.string(),
});
export type CreatedShare = v.InferOutput<typeof CreatedShareSchema>;

export const SharedPositionSchema = v.object({
  status: v.literal('active'),
  position: v.nullable(
    v.object({ lat: v.number(), lon: v.number(), ts: TimestampSchema })
  ),
});
export type SharedPosition = v.InferOutput<typeof SharedPositionSchema>;

export const EndedShareSchema = v.object({ status: v.literal('ended') });
