import { importDealers } from '../services/dealers/dealerImport';
import { runImportCommand } from './importCommand';

await runImportCommand({
  usage: 'npm run dealers:import -- FILE',
  summaryLabel: 'Dealers',
  importCsv: importDealers,
});
