import { importTrackers } from '../services/trackers/trackerImport';
import { runImportCommand } from './importCommand';

await runImportCommand({
  usage: 'npm run trackers:import -- FILE',
  summaryLabel: 'Trackers',
  importCsv: importTrackers,
});
