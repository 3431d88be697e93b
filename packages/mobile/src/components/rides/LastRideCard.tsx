export function LastRideCard(): null {
  return null;
}
