// Runs the server until the process receives a termination signal.

import { once } from 'node:events';
import type { ServerDependencies } from './dependencies';
import { startJobRunner } from './jobs/jobRunner';
import { startListeners } from './listeners';
import { isDatabaseUnavailableError } from './services/db/databaseErrors';
import { assertDatabaseMigrated } from './services/db/migrations';

const SHUTDOWN_TIMEOUT_MS = 20_000;

function exitAfterTimeout({ logger }: ServerDependencies): void {
  setTimeout(() => {
    logger.error(`Shutdown did not finish within ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
}

/** graphile-worker does not await the statement that deletes a completed job, so a lost connection would terminate the process. */
function handleDatabaseRejections({ logger }: ServerDependencies): void {
  process.on('unhandledRejection', error => {
    if (!isDatabaseUnavailableError(error)) {
      throw error;
    }
    logger.warn({ err: error }, 'Background statement failed');
  });
}

/** Calls `onListening` once the server accepts requests. Resolves after a graceful shutdown on SIGINT or SIGTERM. */
export async function runServer(
  dependencies: ServerDependencies,
  onListening?: () => void
): Promise<void> {
  const { config, logger, pool } = dependencies;
  // @date-fns/tz returns wrong period boundaries near the summer-time changes of the host's own zone.
  process.env.TZ = 'UTC';
  await assertDatabaseMigrated(pool);
  handleDatabaseRejections(dependencies);
  const jobRunner = await startJobRunner(dependencies);
  const listeners = await startListeners(dependencies);
  const terminationSignal = Promise.race([
    once(process, 'SIGINT'),
    once(process, 'SIGTERM'),
  ]);
  logger.info(
    { host: config.HOST, port: listeners.httpPort },
    'Server is listening'
  );
  onListening?.();

  await terminationSignal;
  logger.info('Server is shutting down');
  exitAfterTimeout(dependencies);
  await Promise.all([listeners.close(), jobRunner.stop()]);
  await pool.end();
}
