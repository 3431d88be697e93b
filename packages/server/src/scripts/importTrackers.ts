import { readCsvFile } from '../services/csv/csvFile';
import { formatImportSummary } from '../services/csv/importSummary';
import { importTrackers } from '../services/trackers/trackerImport';
import {
  getSingleArgument,
  resolveArgumentPath,
  runDatabaseCommand,
} from './command';

await runDatabaseCommand(async pool => {
  const filePath = resolveArgumentPath(
    getSingleArgument('npm run trackers:import -- FILE')
  );
  const summary = await importTrackers(pool, await readCsvFile(filePath));
  console.log(`Trackers: ${formatImportSummary(summary)}`);
});
