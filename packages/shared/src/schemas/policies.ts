import * as v from 'valibot';
import { createListSchema, DateSchema, IdSchema } from './common';

export const RENEWAL_WINDOW_DAYS = 30;

export const PolicyLevelSchema = v.picklist(['theft', 'comprehensive']);
export type PolicyLevel = v.InferOutput<typeof PolicyLevelSchema>;

export const PaymentStatusSchema = v.picklist([
  'pending',
  'succeeded',
  'failed',
]);
export type PaymentStatus = v.InferOutput<typeof PaymentStatusSchema>;

export const PlanSchema = v.object({
  level: PolicyLevelSchema,
  priceCents: v.number(),
  currency: v.string(),
});
export type Plan = v.InferOutput<typeof PlanSchema>;

export const PlanListSchema = createListSchema(PlanSchema);

export const PolicySchema = v.object({
  id: IdSchema,
  userId: IdSchema,
  bikeId: IdSchema,
  level: PolicyLevelSchema,
  status: v.picklist(['pending', 'active', 'lapsed']),
  validFrom: DateSchema,
  /** Inclusive. */
  validTo: DateSchema,
  /** The amount to pay: the plan's price less `creditCents`. */
  priceCents: v.number(),
  /** The value of the unused days of the policy that this one upgrades, else 0. */
  creditCents: v.number(),
  currency: v.string(),
  paymentStatus: v.nullable(PaymentStatusSchema),
  /** Whether the policy gives cover today. A paid renewal is `active` before it is in force. */
  inForce: v.boolean(),
  /** Whether the policy is in its last RENEWAL_WINDOW_DAYS and has no paid successor. */
  renewable: v.boolean(),
});
export type Policy = v.InferOutput<typeof PolicySchema>;

export const PolicyListSchema = createListSchema(PolicySchema);

export const QuoteRequestSchema = v.object({
  bikeId: IdSchema,
  level: PolicyLevelSchema,
});
export type QuoteRequest = v.InferOutput<typeof QuoteRequestSchema>;

export const PaymentResponseSchema = v.object({
  policy: PolicySchema,
  /** Null unless the payment is pending. */
  checkoutUrl: v.nullable(v.string()),
});
export type PaymentResponse = v.InferOutput<typeof PaymentResponseSchema>;
