// The PostgreSQL server on which development, tests and benchmarks create databases of their own.

import pg from 'pg';
import { getErrorMessage } from '../src/services/errors';

const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@127.0.0.1:5432/postgres';
const CONNECTION_TIMEOUT_MS = 5000;

function getMaintenanceDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(getMaintenanceDatabaseUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function runMaintenanceQuery(
  text: string,
  values?: unknown[]
): Promise<pg.QueryResult> {
  let client: pg.Client | undefined;
  try {
    client = new pg.Client({
      connectionString: getMaintenanceDatabaseUrl(),
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    await client.connect();
    return await client.query(text, values);
  } catch (error) {
    throw new Error(
      `Cannot use PostgreSQL (${getErrorMessage(error)}). Start it, or set DATABASE_URL to a server on which you can create databases.`,
      { cause: error }
    );
  } finally {
    await client?.end();
  }
}

export async function createDatabaseIfMissing(
  databaseName: string,
  templateName = 'template0'
): Promise<void> {
  const { rowCount } = await runMaintenanceQuery(
    'SELECT FROM pg_database WHERE datname = $1',
    [databaseName]
  );
  if (rowCount === 0) {
    await runMaintenanceQuery(
      `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`
    );
  }
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runMaintenanceQuery(
    `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`
  );
}
