import { describe, expect, it } from 'vitest';
import { calculatePolicyPeriod } from '../policyDates';

describe('calculatePolicyPeriod', () => {
  it.each([
    ['2027-01-01', '2027-12-31'],
    ['2027-03-01', '2028-02-29'],
    ['2028-02-28', '2029-02-27'],
    ['2028-02-29', '2029-02-28'],
  ])('runs from %s to %s', (validFrom, validTo) => {
    expect(calculatePolicyPeriod(validFrom, validFrom)).toEqual({
      validFrom,
      validTo,
    });
  });
});
