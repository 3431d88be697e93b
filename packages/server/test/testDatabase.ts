import { randomBytes } from 'node:crypto';
import { inject } from 'vitest';
import { createDatabaseIfMissing, getDatabaseUrl } from '../dev/localPostgres';

/** Returns the URL of a new, migrated database. The global teardown drops it. */
export async function createTestDatabase() {
  const templateDatabaseName = inject('templateDatabaseName');
  const databaseName = `${templateDatabaseName}_${randomBytes(4).toString('hex')}`;
  await createDatabaseIfMissing(databaseName, templateDatabaseName);
  return getDatabaseUrl(databaseName);
}
