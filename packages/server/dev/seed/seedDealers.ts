import { fileURLToPath } from 'node:url';
import type { ServerDependencies } from '../../src/dependencies';
import { readCsvFile } from '../../src/services/csv/csvFile';
import { importDealers } from '../../src/services/dealers/dealerImport';

// Fictional dealers in real towns.
const DEALER_FILE_PATH = fileURLToPath(new URL('dealers.csv', import.meta.url));

export async function seedDealers({ pool }: ServerDependencies): Promise<void> {
  await importDealers(pool, await readCsvFile(DEALER_FILE_PATH));
}
