export function GeofenceOutlines(): null {
  return null;
}
