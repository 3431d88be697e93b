import { describe, expect, it } from 'vitest';
import { calculatePeriodBoundaries } from '../statisticsPeriod';

const NOW = new Date('2027-01-08T12:00:00Z');

describe('calculatePeriodBoundaries', () => {
  // prettier-ignore
  it.each([
    ['day', '2026-03-29', 'Europe/Amsterdam', '2026-03-28T23:00', '2026-03-29T22:00', 23],
    ['day', '2026-10-25', 'Europe/Amsterdam', '2026-10-24T22:00', '2026-10-25T23:00', 25],
    ['day', '2026-07-01', 'CET', '2026-06-30T22:00', '2026-07-01T22:00', 24],
    ['day', '2026-07-01', 'Asia/Kathmandu', '2026-06-30T18:15', '2026-07-01T18:15', 24],
    ['day', '2026-07-01', 'Pacific/Honolulu', '2026-07-01T10:00', '2026-07-02T10:00', 24],
    ['day', '2026-07-01', 'Pacific/Kiritimati', '2026-06-30T10:00', '2026-07-01T10:00', 24],
    ['day', '2026-09-06', 'America/Santiago', '2026-09-06T04:00', '2026-09-07T03:00', 23],
    ['week', '2026-03-29', 'Europe/Amsterdam', '2026-03-22T23:00', '2026-03-29T22:00', 7],
    ['week', '2027-01-01', 'UTC', '2026-12-28T00:00', '2027-01-04T00:00', 7],
    ['month', '2028-02-29', 'UTC', '2028-02-01T00:00', '2028-03-01T00:00', 29],
    ['month', '2026-09-30', 'America/Santiago', '2026-09-01T04:00', '2026-10-01T03:00', 30],
    ['year', '2026-12-31', 'America/New_York', '2026-01-01T05:00', '2027-01-01T05:00', 12],
  ])('returns the %s of %s in %s', (period, date, timeZone, expectedFrom, expectedTo, expectedBucketCount) => {
    const { from, to, bucketStarts } = calculatePeriodBoundaries({ period, date, timeZone }, NOW);

    expect([from, to]).toEqual([`${expectedFrom}:00.000Z`, `${expectedTo}:00.000Z`]);
    expect(bucketStarts).toHaveLength(expectedBucketCount);
  });

  it('starts the buckets after a summer-time change at local midnight', () => {
    const { bucketStarts } = calculatePeriodBoundaries(
      { period: 'month', date: '2026-03-01', timeZone: 'Europe/Amsterdam' },
      NOW
    );

    expect(bucketStarts.slice(28, 30)).toEqual([
      '2026-03-28T23:00:00.000Z',
      '2026-03-29T22:00:00.000Z',
    ]);
  });

  it('defaults to the current date in timeZone', () => {
    const { from } = calculatePeriodBoundaries(
      { period: 'day', timeZone: 'Pacific/Auckland' },
      NOW
    );

    expect(from).toBe('2027-01-08T11:00:00.000Z');
  });

  it('rejects a period whose boundaries do not advance', () => {
    const query = {
      period: 'day',
      date: '1971-06-01',
      timeZone: 'Africa/Monrovia',
    };

    expect(() => calculatePeriodBoundaries(query, new Date())).toThrow(
      'timeZone has an unsupported offset'
    );
  });
});
