import { MINUTE_MS, type Position, STALE_FIX_AGE_MS } from '@spokewatch/shared';
import { formatNumber } from './numberFormat';
import { formatAge } from './timeFormat';

// A moving tracker reports every few seconds, so an older moving fix says nothing about the present.
const MAX_MOVING_FIX_AGE_MS = 2 * MINUTE_MS;

export function formatBikeStatus(
  position: Position | null,
  nowMs: number
): string {
  if (!position) {
    return 'No location yet. Take the bike outside so its tracker can find GPS.';
  }
  const ageMs = nowMs - Date.parse(position.ts);
  const lastSeenText = `Last seen ${formatAge(ageMs)}`;
  if (position.moving && ageMs <= MAX_MOVING_FIX_AGE_MS) {
    return `Moving at ${formatNumber(position.speedKmh)} km/h · ${lastSeenText}`;
  }
  return !position.moving && ageMs <= STALE_FIX_AGE_MS
    ? `Parked · ${lastSeenText}`
    : lastSeenText;
}
