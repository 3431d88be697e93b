export function MovementAlertControls(): null {
  return null;
}
