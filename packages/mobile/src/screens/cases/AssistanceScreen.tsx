export function AssistanceScreen(): null {
  return null;
}
