// Migrates one template database, which each test server copies.

import { randomBytes } from 'node:crypto';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
  runMaintenanceQuery,
} from '../dev/localPostgres';
import { migrateDatabase } from '../src/services/db/migrations';

export default async function createTemplateDatabase(project) {
  const templateDatabaseName = `spokewatch_test_${randomBytes(4).toString('hex')}`;
  await createDatabaseIfMissing(templateDatabaseName);
  await migrateDatabase(getDatabaseUrl(templateDatabaseName));
  project.provide('templateDatabaseName', templateDatabaseName);

  return async function dropTestDatabases() {
    const { rows } = await runMaintenanceQuery(
      'SELECT datname FROM pg_database WHERE starts_with(datname, $1)',
      [templateDatabaseName]
    );
    for (const { datname } of rows) {
      await dropDatabase(datname);
    }
  };
}
