import { WeightKgSchema } from '@spokewatch/shared';
import * as v from 'valibot';

/** A weight as typed. The decimal keypad offers a comma or a point, depending on the locale. */
export const WeightFormSchema = v.object({
  weightKg: v.pipe(
    v.string(),
    v.trim(),
    v.transform(text => text.replace(',', '.')),
    v.decimal(),
    v.toNumber(),
    WeightKgSchema
  ),
});

export function formatWeightInput(weightKg: number): string {
  // WeightFormSchema reads Latin digits only.
  return weightKg.toLocaleString(undefined, { numberingSystem: 'latn' });
}
