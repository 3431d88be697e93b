import { parseDatabaseUrl } from '../config/serverConfig';
import { migrateDatabase } from '../services/db/migrations';
import { runCommand } from './command';

await runCommand(async () => {
  const migrationNames = await migrateDatabase(parseDatabaseUrl(process.env));
  console.log(
    migrationNames.length > 0
      ? `Applied migrations: ${migrationNames.join(', ')}`
      : 'No pending migrations'
  );
});
