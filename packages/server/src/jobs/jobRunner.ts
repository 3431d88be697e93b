// Runs each task when it is enqueued, at start-up and every minute, which also resumes the work of a crashed process.
// A job only requests a run and completes at once, so a slow task delays no other task and jobs do not accumulate.

import { Logger as JobQueueLogger, parseCronItems, run } from 'graphile-worker';
import pg from 'pg';
import type { Logger } from 'pino';
import type { ServerDependencies } from '../dependencies';
import { createPool } from '../services/db/pool';
import { createSerialExecutor, type SerialExecutor } from './serialExecutor';
import { TASKS } from './tasks';

const JOB_CONCURRENCY = 2;
// One more connection listens for new jobs.
const JOB_QUEUE_POOL_SIZE = JOB_CONCURRENCY + 1;
const POLL_INTERVAL_MS = 1000;

export interface JobRunner {
  /** Resolves when the tasks in progress have finished. */
  stop(): Promise<void>;
}

function createJobQueueLogger(logger: Logger): JobQueueLogger {
  return new JobQueueLogger(() => (level, message) => {
    if (level === 'error' || level === 'warning') {
      logger.warn(message);
    } else {
      logger.debug(message);
    }
  });
}

function createTaskExecutors(
  dependencies: ServerDependencies,
  signal: AbortSignal
): (SerialExecutor & { taskName: string })[] {
  return Object.entries(TASKS).map(([taskName, runTask]) => {
    // The next scheduled run is the retry.
    const runAndLogFailure = (): Promise<void> =>
      runTask(dependencies, signal).catch(error =>
        dependencies.logger.error({ err: error, taskName }, 'Task failed')
      );
    return { taskName, ...createSerialExecutor(runAndLogFailure, signal) };
  });
}

export async function startJobRunner(
  dependencies: ServerDependencies
): Promise<JobRunner> {
  const { config, logger } = dependencies;
  // graphile-worker needs pg's default type parsers, so it has its own pool.
  const pgPool = createPool(config.DATABASE_URL, logger, {
    types: pg.types,
    max: JOB_QUEUE_POOL_SIZE,
  });
  const shutdown = new AbortController();
  const tasks = createTaskExecutors(dependencies, shutdown.signal);
  const runner = await run({
    pgPool,
    concurrency: JOB_CONCURRENCY,
    pollInterval: POLL_INTERVAL_MS,
    noHandleSignals: true,
    logger: createJobQueueLogger(logger),
    taskList: Object.fromEntries(
      tasks.map(task => [task.taskName, task.requestRun])
    ),
    parsedCronItems: parseCronItems(
      Object.keys(TASKS).map(task => ({
        task,
        match: '* * * * *',
        options: { maxAttempts: 1 },
      }))
    ),
  });
  tasks.forEach(task => task.requestRun());
  return {
    async stop() {
      await runner.stop();
      shutdown.abort();
      await Promise.all(tasks.map(task => task.waitUntilIdle()));
      await pgPool.end();
    },
  };
}
