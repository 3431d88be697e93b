import { MINUTE_MS } from '@spokewatch/shared';
import { formatAge } from '../timeFormat';

describe('formatAge', () => {
  it.each([
    [-2, 'just now'],
    [0.9, 'just now'],
    [59.9, '59 min ago'],
    [60, '1 h ago'],
    [125, '2 h 5 min ago'],
    [3 * 24 * 60, '3 days ago'],
  ])('formats %d minutes as %s', (minutes, expectedText) => {
    expect(formatAge(minutes * MINUTE_MS)).toBe(expectedText);
  });
});
