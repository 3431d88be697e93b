export function RideDetailScreen(): null {
  return null;
}
