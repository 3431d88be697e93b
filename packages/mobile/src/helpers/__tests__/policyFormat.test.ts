import { formatPolicyDate } from '../policyFormat';

afterEach(() => jest.restoreAllMocks());

/** Jest cannot change the time zone of its process, so the formatter's default is replaced. */
function setDefaultTimeZone(timeZone) {
  jest
    .spyOn(Date.prototype, 'toLocaleDateString')
    .mockImplementation(function (_locale, options) {
      return new Intl.DateTimeFormat('en-GB', { timeZone, ...options }).format(
        this
      );
    });
}

describe('formatPolicyDate', () => {
  it.each(['Pacific/Honolulu', 'Pacific/Kiritimati'])(
    'keeps the date in %s',
    timeZone => {
      setDefaultTimeZone(timeZone);

      expect(formatPolicyDate('2027-01-01')).toBe('1 Jan 2027');
    }
  );
});
