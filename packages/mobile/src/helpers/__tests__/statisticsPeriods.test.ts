import { formatPeriodTitle, getPeriodStartDate } from '../statisticsPeriods';

describe('getPeriodStartDate', () => {
  it.each([
    ['week', 0, '2027-01-03T23:30Z', 'UTC', '2026-12-28'],
    ['week', 0, '2027-01-03T23:30Z', 'Europe/Amsterdam', '2027-01-04'],
    ['day', -1, '2027-03-28T22:30Z', 'Europe/Amsterdam', '2027-03-28'],
    ['month', -1, '2027-03-31T12:00Z', 'UTC', '2027-02-01'],
    ['year', 0, '2027-01-01T02:00Z', 'America/New_York', '2026-01-01'],
  ])(
    'for the %s at offset %i from %s in %s, returns %s',
    (period, periodOffset, now, timeZone, expectedDate) => {
      expect(
        getPeriodStartDate(period, periodOffset, Date.parse(now), timeZone)
      ).toBe(expectedDate);
    }
  );
});

describe('formatPeriodTitle', () => {
  it.each([
    ['day', -1, '2027-01-07', 'Yesterday'],
    ['week', -2, '2026-12-28', 'Dec 28 – Jan 3, 2027'],
    ['month', 0, '2027-01-01', 'January 2027'],
    ['year', -1, '2026-01-01', '2026'],
  ])(
    'names the %s at offset %i that starts on %s',
    (period, periodOffset, startDate, expectedTitle) => {
      expect(formatPeriodTitle(period, periodOffset, startDate)).toBe(
        expectedTitle
      );
    }
  );
});
