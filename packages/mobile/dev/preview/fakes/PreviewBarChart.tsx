export function PreviewBarChart(): null {
  return null;
}
