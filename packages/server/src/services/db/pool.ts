import pg from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 5000;
const KEEP_ALIVE_DELAY_MS = 10_000;
export const LOCK_TIMEOUT_MS = 5000;
// Enforced by the client, so it also ends a query on a connection that has stopped answering.
const QUERY_TIMEOUT_MS = 10_000;
// Enforced by PostgreSQL, which thereby releases the locks of a client that it can no longer reach.
const IDLE_TRANSACTION_TIMEOUT_MS = 10_000;

/** For operator commands, whose statements take as long as their input requires. */
export const NO_QUERY_TIMEOUTS: pg.PoolConfig = {
  lock_timeout: 0,
  query_timeout: 0,
  idle_in_transaction_session_timeout: 0,
};

/** A pool, or a client inside a transaction. */
export type Queryable = pg.Pool | pg.PoolClient;

/** Rows carry the API's formats: `timestamptz` as an ISO 8601 string and `date` as YYYY-MM-DD. */
function createTypeParsers(): pg.CustomTypesConfig {
  const { DATE, TIMESTAMPTZ } = pg.types.builtins;
  const parseTimestamp: (text: string) => Date =
    pg.types.getTypeParser(TIMESTAMPTZ);
  const typeParsers = new pg.TypeOverrides();
  typeParsers.setTypeParser(TIMESTAMPTZ, text =>
    parseTimestamp(text).toISOString()
  );
  typeParsers.setTypeParser(DATE, text => text);
  return typeParsers;
}

export function createPool(
  databaseUrl: string,
  logger: Logger,
  overrides: pg.PoolConfig = {}
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    lock_timeout: LOCK_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    // Lets a client send a statement before the previous one has been answered.
    pipeline: true,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    types: createTypeParsers(),
    ...overrides,
  });
  // An `error` event with no listener terminates the process. The pool emits
  // it for idle clients only, so each client needs a listener of its own.
  pool.on('error', error =>
    logger.debug(
      { err: error },
      'Idle database client was removed from the pool'
    )
  );
  pool.on('connect', client => {
    client.on('error', error =>
      logger.warn({ err: error }, 'Database connection failed')
    );
  });
  return pool;
}

/** Returns the first row of a statement that always returns one, such as INSERT ... RETURNING. */
export function getFirstRow<Row extends pg.QueryResultRow>(
  result: pg.QueryResult<Row>
): Row {
  const [row] = result.rows;
  if (!row) {
    throw new Error(`${result.command} returned 0 rows, expected at least 1`);
  }
  return row;
}
