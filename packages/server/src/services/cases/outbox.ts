// A transactional outbox: a message is committed with its change, and delivered at least once.

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@spokewatch/shared';
import type pg from 'pg';
import type { ServerDependencies } from '../../dependencies';
import { processInBatches } from '../batchProcessing';
import { enqueueJob, type TaskName } from '../db/jobQueue';
import {
  claimOutboxMessages,
  deleteOutboxMessage,
  insertOutboxMessage,
  type OutboxMessage,
  type OutboxTable,
  rescheduleOutboxMessage,
} from './outboxQueries';

const LEASE_DURATION_MS = 2 * MINUTE_MS;
const FIRST_RETRY_DELAY_MS = 5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = HOUR_MS;
/** Every task runs at this interval, so a longer retry delay needs no job of its own. */
const TASK_INTERVAL_MS = MINUTE_MS;

export interface Outbox<Payload> {
  table: OutboxTable;
  /** The task that calls flushOutbox. */
  taskName: TaskName;
  /** Rejects unless the recipient accepted `message`. */
  sendMessage(
    dependencies: ServerDependencies,
    message: OutboxMessage<Payload>
  ): Promise<void>;
}

export async function enqueueMessage<Payload extends object>(
  client: pg.PoolClient,
  outbox: Outbox<Payload>,
  message: { caseId: string; payload: Payload },
  now: Date
): Promise<void> {
  await insertOutboxMessage(client, outbox.table, message, now);
  await enqueueJob(client, outbox.taskName);
}

function calculateRetryDelayMs(attemptCount: number): number {
  return Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1),
    MAX_RETRY_DELAY_MS
  );
}

/** Sends the messages that are due, and retries each failure with exponential backoff and no attempt limit. */
export async function flushOutbox<Payload>(
  dependencies: ServerDependencies,
  { table, taskName, sendMessage }: Outbox<Payload>
): Promise<void> {
  const { pool, clock, logger } = dependencies;
  const startedAt = clock.getCurrentTime();
  let shortestRetryDelayMs = Infinity;

  function getTimeAfter(delayMs: number): Date {
    return new Date(clock.getCurrentTime().getTime() + delayMs);
  }

  await processInBatches({
    claimItems: limit =>
      claimOutboxMessages<Payload>(pool, table, {
        dueAt: startedAt,
        leaseExpiresAt: getTimeAfter(LEASE_DURATION_MS),
        limit,
      }),
    async processItem(message) {
      await sendMessage(dependencies, message);
      await deleteOutboxMessage(pool, table, message.id);
    },
    async handleFailure({ id, caseId, attemptCount }, error) {
      logger.warn(
        { err: error, taskName, caseId, attemptCount },
        'Message was not delivered'
      );
      const retryDelayMs = calculateRetryDelayMs(attemptCount);
      shortestRetryDelayMs = Math.min(shortestRetryDelayMs, retryDelayMs);
      await rescheduleOutboxMessage(
        pool,
        table,
        id,
        getTimeAfter(retryDelayMs)
      );
    },
  });

  if (shortestRetryDelayMs < TASK_INTERVAL_MS) {
    await enqueueJob(pool, taskName, shortestRetryDelayMs);
  }
}
