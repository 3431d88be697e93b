import * as v from 'valibot';
import { IdSchema, TimestampSchema } from './common';

export const MIN_WEIGHT_KG = 20;
export const MAX_WEIGHT_KG = 300;

export const WeightKgSchema = v.pipe(
  v.number(),
  v.minValue(MIN_WEIGHT_KG),
  v.maxValue(MAX_WEIGHT_KG)
);

export const UserSchema = v.object({
  id: IdSchema,
  email: v.string(),
  weightKg: v.number(),
  emailAlertsEnabled: v.boolean(),
  createdAt: TimestampSchema,
});
export type User = v.InferOutput<typeof UserSchema>;

export const UpdateUserRequestSchema = v.object({
  weightKg: v.optional(WeightKgSchema),
  emailAlertsEnabled: v.optional(v.boolean()),
});
export type UpdateUserRequest = v.InferOutput<typeof UpdateUserRequestSchema>;
