import { readCsvFile } from '../services/csv/csvFile';
import { formatImportSummary } from '../services/csv/importSummary';
import { importDealers } from '../services/dealers/dealerImport';
import {
  getSingleArgument,
  resolveArgumentPath,
  runDatabaseCommand,
} from './command';

await runDatabaseCommand(async pool => {
  const filePath = resolveArgumentPath(
    getSingleArgument('npm run dealers:import -- FILE')
  );
  const summary = await importDealers(pool, await readCsvFile(filePath));
  console.log(`Dealers: ${formatImportSummary(summary)}`);
});
