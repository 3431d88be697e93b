export function GeofencesScreen(): null {
  return null;
}
