import { describe, expect, it } from 'vitest';
import { parseTimestampMs } from '../timestamps';

describe('parseTimestampMs', () => {
  it.each([
    ['2027-01-31T12:00:00Z', '2027-01-31T12:00:00.000Z'],
    ['2028-02-29T12:00:00Z', '2028-02-29T12:00:00.000Z'],
    ['2027-04-30T23:30:00-05', '2027-05-01T04:30:00.000Z'],
  ])(
    'accepts the last day of a month in %s',
    (timestamp, expectedTimestamp) => {
      expect(parseTimestampMs(timestamp)).toBe(Date.parse(expectedTimestamp));
    }
  );

  it.each(['2027-02-29T12:00:00Z', '2027-04-31T12:00:00Z'])(
    'returns NaN for the nonexistent day in %s',
    timestamp => {
      expect(parseTimestampMs(timestamp)).toBeNaN();
    }
  );
});
