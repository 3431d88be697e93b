// Runs each task when it is enqueued, and every minute, which also resumes the work of a crashed process.

import {
  Logger as JobQueueLogger,
  parseCronItems,
  run,
  type TaskList,
} from 'graphile-worker';
import pg from 'pg';
import type { Logger } from 'pino';
import type { ServerDependencies } from '../dependencies';
import { createPool } from '../services/db/pool';
import { TASKS } from './tasks';

const JOB_CONCURRENCY = 5;
const JOB_QUEUE_POOL_SIZE = 5;
const POLL_INTERVAL_MS = 1000;

export interface JobRunner {
  /** Resolves when the jobs in progress have finished. */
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

function createTaskList(dependencies: ServerDependencies): TaskList {
  const taskList: TaskList = {};
  for (const [taskName, runTask] of Object.entries(TASKS)) {
    // A failed job would stay in the queue's table. The next scheduled run is the retry.
    taskList[taskName] = () =>
      runTask(dependencies).catch(error =>
        dependencies.logger.error({ err: error, taskName }, 'Task failed')
      );
  }
  return taskList;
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
  const runner = await run({
    pgPool,
    concurrency: JOB_CONCURRENCY,
    pollInterval: POLL_INTERVAL_MS,
    noHandleSignals: true,
    logger: createJobQueueLogger(logger),
    taskList: createTaskList(dependencies),
    parsedCronItems: parseCronItems(
      Object.keys(TASKS).map(task => ({
        task,
        match: '* * * * *',
        options: { maxAttempts: 1 },
      }))
    ),
  });
  return {
    async stop() {
      await runner.stop();
      await pgPool.end();
    },
  };
}
