export interface ImportSummary {
  createdCount: number;
  updatedCount: number;
  unchangedCount: number;
}

export function formatImportSummary({
  createdCount,
  updatedCount,
  unchangedCount,
}: ImportSummary): string {
  return `${createdCount} created, ${updatedCount} updated, ${unchangedCount} unchanged`;
}
