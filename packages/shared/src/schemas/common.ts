// Field and envelope schemas that several resources use.

import * as v from 'valibot';

export const DEFAULT_PAGE_SIZE = 30;
export const MAX_PAGE_SIZE = 100;

export const IdSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(100));
export const TimestampSchema = v.pipe(v.string(), v.isoTimestamp());
export const DateSchema = v.pipe(v.string(), v.isoDate());
export const LatitudeSchema = v.pipe(
  v.number(),
  v.minValue(-90),
  v.maxValue(90)
);
export const LongitudeSchema = v.pipe(
  v.number(),
  v.minValue(-180),
  v.maxValue(180)
);

/** Trimmed text that a user typed. PostgreSQL's text type cannot store U+0000. */
export const TextSchema = v.pipe(
  v.string(),
  v.trim(),
  v.excludes('\0', 'Invalid content: U+0000 is not allowed')
);

export const PageQuerySchema = v.object({
  cursor: v.optional(v.pipe(v.string(), v.maxLength(200))),
  limit: v.optional(
    v.pipe(
      v.string(),
      v.digits(),
      v.toNumber(),
      v.minValue(1),
      v.maxValue(MAX_PAGE_SIZE)
    ),
    String(DEFAULT_PAGE_SIZE)
  ),
});
export type PageQuery = v.InferOutput<typeof PageQuerySchema>;

export const BikeFilterQuerySchema = v.object({ bikeId: v.optional(IdSchema) });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createListSchema<Item>(
  itemSchema: v.GenericSchema<unknown, Item>
): v.GenericSchema<unknown, { items: Item[] }> {
  return v.object({ items: v.array(itemSchema) });
}

export function createPageSchema<Item>(
  itemSchema: v.GenericSchema<unknown, Item>
): v.GenericSchema<unknown, Page<Item>> {
  return v.object({
    items: v.array(itemSchema),
    nextCursor: v.nullable(v.string()),
  });
}
