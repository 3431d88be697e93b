import type { Bike, Coordinates, Position } from '@spokewatch/shared';
import { formatDistance } from './numberFormat';

/** Uses a decimal point in every locale, so that the result can be pasted into a map's search field. */
function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

/** Names the time zone, because the reader can be in another one. */
function formatZonedTime(timestamp: string): string {
  return new Date(timestamp).toLocaleString(undefined, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
  });
}

function listPositionLines(position: Position | null): string[] {
  if (!position) {
    return ['Last GPS position: not available'];
  }
  const lines = [
    `Last GPS position: ${formatCoordinates(position)}`,
    `Recorded: ${formatZonedTime(position.ts)}`,
  ];
  return position.accuracyM
    ? [...lines, `Accuracy: about ${formatDistance(position.accuracyM)}`]
    : lines;
}

export function formatPoliceSummary(
  bike: Bike,
  position: Position | null
): string {
  return [
    'Stolen e-bike with a GPS tracker',
    `Frame number: ${bike.frameNumber}`,
    ...listPositionLines(position),
  ].join('\n');
}
