import * as v from 'valibot';
import { createListSchema, IdSchema, TextSchema } from './common';

export const MAX_TOWN_LENGTH = 100;

export const DealerSchema = v.object({
  id: IdSchema,
  name: v.string(),
  lat: v.number(),
  lon: v.number(),
  city: v.string(),
  /** Free text, such as `09:00` or `Tue-Sat 09:00-18:00`. */
  opensAt: v.string(),
  address: v.nullable(v.string()),
  phone: v.nullable(v.string()),
});
export type Dealer = v.InferOutput<typeof DealerSchema>;

export const DealerListSchema = createListSchema(DealerSchema);

export const DealerQuerySchema = v.object({
  town: v.optional(v.pipe(TextSchema, v.maxCodePoints(MAX_TOWN_LENGTH))),
});
