export function RidesScreen(): null {
  return null;
}
