import type { Bike, Policy } from '@spokewatch/shared';
import type pg from 'pg';
import { getFirstRow, type Queryable } from '../db/pool';
import type { PolicyPeriod } from './policyDates';
import type { Quote } from './quote';

/** A stored policy, without the fields that depend on the date. */
export interface PolicyRecord extends Omit<
  Policy,
  'status' | 'inForce' | 'renewable'
> {
  trackerId: string;
  paidAt: string | null;
  upgraded: boolean;
}

/** Latest first. `bikeId` is the owner's current pairing of the tracker, or else their last one. */
export async function listPolicyRecords(
  database: Queryable,
  userId: string
): Promise<PolicyRecord[]> {
  // At most one payment of a policy has not failed, and that one is its latest.
  const { rows } = await database.query<PolicyRecord>({
    name: 'listPolicyRecords',
    text: `SELECT id, user_id AS "userId", tracker_id AS "trackerId", level,
                  valid_from AS "validFrom", valid_to AS "validTo", price_cents AS "priceCents",
                  credit_cents AS "creditCents", currency, paid_at AS "paidAt", upgraded,
                  (SELECT id FROM bikes
                   WHERE owner_id = policies.user_id AND bikes.tracker_id = policies.tracker_id
                   ORDER BY state = 'unpaired', paired_at DESC LIMIT 1) AS "bikeId",
                  (SELECT status FROM payments WHERE policy_id = policies.id
                   ORDER BY status = 'failed' LIMIT 1) AS "paymentStatus"
           FROM policies WHERE user_id = $1
           ORDER BY created_at DESC, paid_at DESC, upgraded, id`,
    values: [userId],
  });
  return rows;
}

/** Returns the new policy's id. The id changes, so that a device that shows the old quote cannot pay the new one. */
export async function replacePendingPolicy(
  client: pg.PoolClient,
  bike: Bike,
  quote: Quote,
  createdAt: Date
): Promise<string> {
  await client.query(
    'DELETE FROM policies WHERE user_id = $1 AND tracker_id = $2 AND paid_at IS NULL',
    [bike.ownerId, bike.trackerId]
  );
  const result = await client.query<{ id: string }>(
    `INSERT INTO policies (user_id, tracker_id, level, valid_from, valid_to,
                           price_cents, credit_cents, currency, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9) RETURNING id`,
    [
      bike.ownerId,
      bike.trackerId,
      quote.level,
      quote.validFrom,
      quote.validTo,
      quote.priceCents,
      quote.creditCents,
      quote.currency,
      createdAt,
    ]
  );
  return getFirstRow(result).id;
}

export async function markPolicyPaid(
  client: pg.PoolClient,
  policyId: string,
  period: PolicyPeriod,
  paidAt: Date
): Promise<void> {
  await client.query(
    'UPDATE policies SET valid_from = $2, valid_to = $3, paid_at = $4 WHERE id = $1',
    [policyId, period.validFrom, period.validTo, paidAt]
  );
}

/** Marks the paid theft policies, of the same owner and tracker as `upgrade`, that last until `upgradeDate` or later. */
export async function markTheftPoliciesUpgraded(
  client: pg.PoolClient,
  upgrade: PolicyRecord,
  upgradeDate: string
): Promise<void> {
  await client.query(
    `UPDATE policies SET upgraded = true
     WHERE user_id = $1 AND tracker_id = $2 AND level = 'theft'
       AND paid_at IS NOT NULL AND valid_to >= $3`,
    [upgrade.userId, upgrade.trackerId, upgradeDate]
  );
}
