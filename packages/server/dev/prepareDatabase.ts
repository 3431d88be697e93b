// Creates, migrates and seeds the development database, as far as that is still needed.

import { runCommand } from '../src/scripts/command';
import { migrateDatabase } from '../src/services/db/migrations';
import { DEV_DATABASE_NAME } from './devConfig';
import { createDevDependencies } from './devDependencies';
import { createDatabaseIfMissing } from './localPostgres';
import { seedDatabase } from './seed/seedDatabase';

await runCommand(async () => {
  await createDatabaseIfMissing(DEV_DATABASE_NAME);
  const dependencies = createDevDependencies();
  await migrateDatabase(dependencies.config.DATABASE_URL);
  await seedDatabase(dependencies);
  await dependencies.pool.end();
});
