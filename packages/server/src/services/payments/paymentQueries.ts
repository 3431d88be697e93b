import type { PaymentStatus, PolicyLevel } from '@spokewatch/shared';
import type pg from 'pg';
import { getFirstRow, type Queryable } from '../db/pool';

/** An unsettled payment, with the fields of its policy that the card processor receives. */
export interface PendingPayment {
  id: string;
  policyId: string;
  userId: string;
  level: PolicyLevel;
  amountCents: number;
  currency: string;
  gatewayPaymentId: string | null;
}

/** What the card processor reported. `gatewayPaymentId` is null if it rejected the request. */
export interface PaymentState {
  status: PaymentStatus;
  gatewayPaymentId: string | null;
  checkoutUrl: string | null;
}

const PENDING_PAYMENT_COLUMNS = `payments.id, policy_id AS "policyId", user_id AS "userId", level,
  price_cents AS "amountCents", currency, gateway_payment_id AS "gatewayPaymentId"`;

export async function findPendingPayment(
  database: Queryable,
  policyId: string
): Promise<PendingPayment | undefined> {
  const { rows } = await database.query<PendingPayment>(
    `SELECT ${PENDING_PAYMENT_COLUMNS}
     FROM payments JOIN policies ON policies.id = policy_id
     WHERE policy_id = $1 AND status = 'pending'`,
    [policyId]
  );
  return rows[0];
}

export async function insertPayment(
  client: pg.PoolClient,
  policyId: string,
  createdAt: Date
): Promise<PendingPayment> {
  const result = await client.query<PendingPayment>(
    `WITH new_payment AS (
       INSERT INTO payments (policy_id, created_at) VALUES ($1, $2) RETURNING *
     )
     SELECT ${PENDING_PAYMENT_COLUMNS}
     FROM new_payment AS payments JOIN policies ON policies.id = policy_id`,
    [policyId, createdAt]
  );
  return getFirstRow(result);
}

/** Returns false, and changes nothing, if the payment has already settled or was deleted. */
export async function updatePendingPayment(
  client: pg.PoolClient,
  paymentId: string,
  state: PaymentState
): Promise<boolean> {
  // The last condition keeps a late rejection from failing a payment that a concurrent call has created.
  const { rowCount } = await client.query(
    `UPDATE payments SET status = $2, gateway_payment_id = $3
     WHERE id = $1 AND status = 'pending'
       AND (gateway_payment_id IS NULL OR gateway_payment_id = $3)`,
    [paymentId, state.status, state.gatewayPaymentId]
  );
  return rowCount === 1;
}

/** Returns up to `limit` payments that have not been claimed since `polledAt`, least recently polled first. */
export async function claimPendingPayments(
  pool: pg.Pool,
  polledAt: Date,
  limit: number
): Promise<PendingPayment[]> {
  const { rows } = await pool.query<PendingPayment>(
    `WITH due_payments AS (
       SELECT id FROM payments
       WHERE status = 'pending' AND (polled_at IS NULL OR polled_at < $1)
       ORDER BY polled_at NULLS FIRST LIMIT $2 FOR UPDATE SKIP LOCKED
     )
     UPDATE payments SET polled_at = $1
     FROM due_payments, policies
     WHERE payments.id = due_payments.id AND policies.id = policy_id
     RETURNING ${PENDING_PAYMENT_COLUMNS}`,
    [polledAt, limit]
  );
  return rows;
}
