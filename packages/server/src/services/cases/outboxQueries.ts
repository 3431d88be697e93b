import type pg from 'pg';
import type { Queryable } from '../db/pool';

/** Both tables have the same columns. */
export type OutboxTable = 'case_emails' | 'case_webhooks';

export interface OutboxMessage<Payload> {
  id: string;
  caseId: string;
  payload: Payload;
  /** Includes the attempt in progress. */
  attemptCount: number;
}

interface ClaimOptions {
  dueAt: Date;
  /** When the messages become due again if this process never finishes them. */
  leaseExpiresAt: Date;
  limit: number;
}

export async function insertOutboxMessage(
  client: pg.PoolClient,
  table: OutboxTable,
  { caseId, payload }: { caseId: string; payload: object },
  dueAt: Date
): Promise<void> {
  await client.query(
    `INSERT INTO ${table} (case_id, payload, next_attempt_at) VALUES ($1, $2, $3)`,
    [caseId, payload, dueAt]
  );
}

/** Claims only the oldest message of each case, so that a case's messages are delivered in order. */
export async function claimOutboxMessages<Payload>(
  pool: pg.Pool,
  table: OutboxTable,
  { dueAt, leaseExpiresAt, limit }: ClaimOptions
): Promise<OutboxMessage<Payload>[]> {
  const { rows } = await pool.query<OutboxMessage<Payload>>(
    `WITH due_messages AS (
       SELECT id FROM ${table} AS message
       WHERE next_attempt_at <= $1
         AND NOT EXISTS (SELECT FROM ${table} WHERE case_id = message.case_id AND id < message.id)
       ORDER BY next_attempt_at LIMIT $3 FOR UPDATE SKIP LOCKED
     )
     UPDATE ${table} SET next_attempt_at = $2, attempt_count = attempt_count + 1
     WHERE id IN (SELECT id FROM due_messages)
     RETURNING id, case_id AS "caseId", payload, attempt_count AS "attemptCount"`,
    [dueAt, leaseExpiresAt, limit]
  );
  return rows;
}

export async function rescheduleOutboxMessage(
  database: Queryable,
  table: OutboxTable,
  messageId: string,
  dueAt: Date
): Promise<void> {
  await database.query(
    `UPDATE ${table} SET next_attempt_at = $2 WHERE id = $1`,
    [messageId, dueAt]
  );
}

export async function deleteOutboxMessage(
  database: Queryable,
  table: OutboxTable,
  messageId: string
): Promise<void> {
  await database.query(`DELETE FROM ${table} WHERE id = $1`, [messageId]);
}
