export function EditWeightScreen(): null {
  return null;
}
