// Formats quantities in the phone's locale.

// Constructing an Intl.NumberFormat is slow in Hermes, and lists format many numbers.
const formatterByFractionDigitCount = new Map<number, Intl.NumberFormat>();

export function formatNumber(value: number, fractionDigitCount = 0): string {
  let formatter = formatterByFractionDigitCount.get(fractionDigitCount);
  if (!formatter) {
    formatter = new Intl.NumberFormat(undefined, {
      minimumFractionDigits: fractionDigitCount,
      maximumFractionDigits: fractionDigitCount,
    });
    formatterByFractionDigitCount.set(fractionDigitCount, formatter);
  }
  return formatter.format(value);
}

/** Returns `250 m` or `3.2 km`. */
export function formatDistance(distanceM: number): string {
  return Math.round(distanceM) < 1000
    ? `${formatNumber(distanceM)} m`
    : `${formatNumber(distanceM / 1000, 1)} km`;
}
