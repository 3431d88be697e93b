import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { runMigrations as runJobQueueMigrations } from 'graphile-worker';
import { runner as runSqlMigrations } from 'node-pg-migrate';
import pg from 'pg';
import { MIGRATIONS_DIRECTORY } from '../../paths';

const UNDEFINED_TABLE_SQLSTATE = '42P01';

/** Applies the pending migrations in one transaction and returns their names. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  await runJobQueueMigrations({ connectionString: databaseUrl });
  const migrations = await runSqlMigrations({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'schema_migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    // Failures are thrown, and the caller reports the applied migrations.
    log: () => {},
  });
  return migrations.map(migration => migration.name);
}

async function listAppliedMigrations(pool: pg.Pool): Promise<string[]> {
  try {
    const { rows } = await pool.query<{ name: string }>(
      'SELECT name FROM schema_migrations'
    );
    return rows.map(row => row.name);
  } catch (error) {
    if (
      error instanceof pg.DatabaseError &&
      error.code === UNDEFINED_TABLE_SQLSTATE
    ) {
      return [];
    }
    throw error;
  }
}

export async function assertDatabaseMigrated(pool: pg.Pool): Promise<void> {
  const appliedNames = await listAppliedMigrations(pool);
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  const pendingNames = fileNames
    .filter(fileName => fileName.endsWith('.sql'))
    .map(fileName => path.basename(fileName, '.sql'))
    .filter(name => !appliedNames.includes(name));
  if (pendingNames.length > 0) {
    throw new Error(
      `The database at DATABASE_URL lacks the migrations ${pendingNames.join(', ')}. Run npm run db:migrate`
    );
  }
}
