import type pg from 'pg';
import { readCsvFile } from '../services/csv/csvFile';
import {
  formatImportSummary,
  type ImportSummary,
} from '../services/csv/importSummary';
import {
  getSingleArgument,
  resolveArgumentPath,
  runDatabaseCommand,
} from './command';

interface ImportCommand {
  usage: string;
  summaryLabel: string;
  importCsv(pool: pg.Pool, csvText: string): Promise<ImportSummary>;
}

/** Imports the CSV file that the command's argument names, and prints the summary. */
export function runImportCommand({
  usage,
  summaryLabel,
  importCsv,
}: ImportCommand): Promise<void> {
  return runDatabaseCommand(async pool => {
    const filePath = resolveArgumentPath(getSingleArgument(usage));
    const summary = await importCsv(pool, await readCsvFile(filePath));
    console.log(`${summaryLabel}: ${formatImportSummary(summary)}`);
  });
}
