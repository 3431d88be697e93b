export function GeofenceEditorScreen(): null {
  return null;
}
