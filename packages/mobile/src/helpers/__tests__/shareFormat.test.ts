import { DAY_MS, MINUTE_MS, SECOND_MS } from '@spokewatch/shared';
import { formatRemainingTime } from '../shareFormat';

describe('formatRemainingTime', () => {
  it.each([
    [7 * DAY_MS - MINUTE_MS, '7 days left'],
    [125 * MINUTE_MS, '2 h 5 min left'],
    [SECOND_MS, '1 min left'],
    [0, 'Expired'],
  ])('formats %i ms as %s', (remainingMs, expectedText) => {
    const share = { expiresAt: new Date(remainingMs).toISOString() };

    expect(formatRemainingTime(share, 0)).toBe(expectedText);
  });
});
