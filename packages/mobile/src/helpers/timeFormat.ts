// Formats times in the phone's locale and time zone.

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@spokewatch/shared';

/** Returns `45 min`, `2 h 5 min` or `3 days`, rounded down. */
export function formatDuration(durationMs: number): string {
  if (durationMs >= 2 * DAY_MS) {
    return `${Math.floor(durationMs / DAY_MS)} days`;
  }
  const hours = Math.floor(durationMs / HOUR_MS);
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Returns `just now` or `5 min ago`. A negative `ageMs`, from clock skew, is `just now`. */
export function formatAge(ageMs: number): string {
  return ageMs < MINUTE_MS ? 'just now' : `${formatDuration(ageMs)} ago`;
}

export function formatDate(timestamp: string): string {
  return new Date(timestamp).toLocaleDateString(undefined, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
}

export function formatTime(timestamp: string): string {
  return new Date(timestamp).toLocaleTimeString(undefined, {
    hour: 'numeric',
    minute: '2-digit',
  });
}

export function formatDateTime(timestamp: string): string {
  return `${formatDate(timestamp)}, ${formatTime(timestamp)}`;
}
