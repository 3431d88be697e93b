export function InsuranceScreen(): null {
  return null;
}
