// Argument parsing, database access and error reporting for command-line entry points.

import path from 'node:path';
import type pg from 'pg';
import { parseDatabaseUrl } from '../config/serverConfig';
import { isDatabaseUnavailableError } from '../services/db/databaseErrors';
import { createPool, NO_QUERY_TIMEOUTS } from '../services/db/pool';
import { getErrorMessage } from '../services/errors';
import { createLogger } from '../services/logger';

/** Runs `command`. If it throws, prints the message without a stack trace and exits with code 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    const prefix = isDatabaseUnavailableError(error)
      ? 'PostgreSQL at DATABASE_URL is unavailable: '
      : '';
    console.error(prefix + getErrorMessage(error));
    process.exit(1);
  }
}

/** Runs `command` with a pool for DATABASE_URL. */
export function runDatabaseCommand(
  command: (pool: pg.Pool) => Promise<void>
): Promise<void> {
  return runCommand(async () => {
    const pool = createPool(
      parseDatabaseUrl(process.env),
      createLogger('error'),
      NO_QUERY_TIMEOUTS
    );
    await command(pool);
    await pool.end();
  });
}

/** Returns the command's only argument. Throws `usage` if there is not exactly one. */
export function getSingleArgument(usage: string): string {
  const [argument, ...extraArguments] = process.argv.slice(2);
  if (argument === undefined || extraArguments.length > 0) {
    throw new Error(`Usage: ${usage}`);
  }
  return argument;
}

/** npm runs scripts in the repository root, and sets INIT_CWD to the directory in which it was invoked. */
export function resolveArgumentPath(filePath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', filePath);
}
