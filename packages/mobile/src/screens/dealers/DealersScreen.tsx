export function DealersScreen(): null {
  return null;
}
