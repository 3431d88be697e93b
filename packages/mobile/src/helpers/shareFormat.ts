import { DAY_MS, type LocationShare, MINUTE_MS } from '@spokewatch/shared';
import { formatDuration } from './timeFormat';

/** Returns `45 min left` or `7 days left`. It is rounded, so that a new share shows its whole duration. */
export function formatRemainingTime(
  { expiresAt }: LocationShare,
  nowMs: number
): string {
  const remainingMs = Date.parse(expiresAt) - nowMs;
  if (remainingMs <= 0) {
    return 'Expired';
  }
  const unitMs = remainingMs >= 2 * DAY_MS ? DAY_MS : MINUTE_MS;
  const unitCount = Math.max(1, Math.round(remainingMs / unitMs));
  return `${formatDuration(unitCount * unitMs)} left`;
}
