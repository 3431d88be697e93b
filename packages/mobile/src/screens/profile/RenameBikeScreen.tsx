export function RenameBikeScreen(): null {
  return null;
}
