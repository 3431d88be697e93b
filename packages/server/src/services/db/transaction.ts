import pg from 'pg';
import { isDatabaseUnavailableError } from './databaseErrors';

function formatBeginStatement(settings: Record<string, string>): string {
  const setStatements = Object.entries(settings).map(
    ([name, value]) =>
      `SET LOCAL ${pg.escapeIdentifier(name)} = ${pg.escapeLiteral(value)}`
  );
  return ['BEGIN', ...setStatements].join('; ');
}

/**
 * Runs `callback` in a transaction that has the PostgreSQL parameters in `settings`.
 * Resolves after the commit, and rolls back if `callback` throws.
 */
export async function runInTransaction<Result>(
  pool: pg.Pool,
  callback: (client: pg.PoolClient) => Promise<Result>,
  settings: Record<string, string> = {}
): Promise<Result> {
  const client = await pool.connect();
  let isConnectionBroken = false;
  try {
    await client.query(formatBeginStatement(settings));
    const result = await callback(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    // A ROLLBACK would wait behind a query that timed out. Closing the connection rolls back too.
    isConnectionBroken = isDatabaseUnavailableError(error);
    if (!isConnectionBroken) {
      await client.query('ROLLBACK').catch(() => {
        isConnectionBroken = true;
      });
    }
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}
