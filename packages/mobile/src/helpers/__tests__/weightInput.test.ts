import * as v from 'valibot';
import { WeightFormSchema } from '../weightInput';

describe('WeightFormSchema', () => {
  it.each(['82.5', '82,5', ' 82,50 '])('reads %j as 82.5', weightKg => {
    expect(v.parse(WeightFormSchema, { weightKg })).toEqual({ weightKg: 82.5 });
  });

  it.each(['', 'heavy', '1e2', '8,2,5', '19', '301'])(
    'rejects %j',
    weightKg => {
      expect(v.is(WeightFormSchema, { weightKg })).toBe(false);
    }
  );
});
