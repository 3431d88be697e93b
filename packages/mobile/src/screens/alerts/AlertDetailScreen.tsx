export function AlertDetailScreen(): null {
  return null;
}
