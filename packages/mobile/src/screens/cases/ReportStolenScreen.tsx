export function ReportStolenScreen(): null {
  return null;
}
