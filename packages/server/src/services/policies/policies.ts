// An owner's policies. Their status is derived from the Clock on each read, so no task has to lapse them.

import {
  type Bike,
  type CaseKind,
  isCaseKindCovered,
  type Policy,
  RENEWAL_WINDOW_DAYS,
} from '@spokewatch/shared';
import type pg from 'pg';
import type { Queryable } from '../db/pool';
import { createNotFoundError } from '../errors';
import { calculatePolicyPeriod, countDays, formatUtcDate } from './policyDates';
import {
  listPolicyRecords,
  markPolicyPaid,
  markTheftPoliciesUpgraded,
  type PolicyRecord,
} from './policyQueries';

function getPolicyStatus(
  record: PolicyRecord,
  today: string
): Policy['status'] {
  if (record.paidAt === null) {
    return 'pending';
  }
  return record.upgraded || record.validTo < today ? 'lapsed' : 'active';
}

function isInForce(record: PolicyRecord, today: string): boolean {
  return (
    getPolicyStatus(record, today) === 'active' && record.validFrom <= today
  );
}

function convertToPolicy(
  record: PolicyRecord,
  ownerRecords: PolicyRecord[],
  today: string
): Policy {
  const { trackerId, paidAt, upgraded, ...fields } = record;
  const status = getPolicyStatus(record, today);
  const hasSuccessor = ownerRecords.some(
    other =>
      other.trackerId === trackerId &&
      other.validFrom > record.validTo &&
      getPolicyStatus(other, today) === 'active'
  );
  return {
    ...fields,
    // A quote shows the period that a payment today would buy.
    ...(status === 'pending' && calculatePolicyPeriod(record.validFrom, today)),
    status,
    inForce: isInForce(record, today),
    renewable:
      status === 'active' &&
      !hasSuccessor &&
      countDays(today, record.validTo) <= RENEWAL_WINDOW_DAYS,
  };
}

function selectPolicyById<Item extends { id: string }>(
  policies: Item[],
  policyId: string
): Item {
  const policy = policies.find(({ id }) => id === policyId);
  if (!policy) {
    throw createNotFoundError('Policy', policyId);
  }
  return policy;
}

export async function listPolicies(
  database: Queryable,
  userId: string,
  now: Date
): Promise<Policy[]> {
  const records = await listPolicyRecords(database, userId);
  return records.map(record =>
    convertToPolicy(record, records, formatUtcDate(now))
  );
}

export async function listBikePolicies(
  database: Queryable,
  bike: Bike,
  now: Date
): Promise<Policy[]> {
  const policies = await listPolicies(database, bike.ownerId, now);
  return policies.filter(policy => policy.bikeId === bike.id);
}

/** Throws `not_found` unless `userId` owns the policy. */
export async function getPolicy(
  database: Queryable,
  userId: string,
  policyId: string,
  now: Date
): Promise<Policy> {
  return selectPolicyById(await listPolicies(database, userId, now), policyId);
}

/** Throws `not_found` unless `userId` owns the policy. */
export async function getPolicyRecord(
  database: Queryable,
  userId: string,
  policyId: string
): Promise<PolicyRecord> {
  return selectPolicyById(await listPolicyRecords(database, userId), policyId);
}

export async function findCoveringPolicy(
  database: Queryable,
  bike: Bike,
  kind: CaseKind,
  now: Date
): Promise<PolicyRecord | undefined> {
  const records = await listPolicyRecords(database, bike.ownerId);
  return records.find(
    record =>
      record.bikeId === bike.id &&
      isInForce(record, formatUtcDate(now)) &&
      isCaseKindCovered(kind, record.level)
  );
}

/** Starts a full year of cover, and lapses the policies that `policy` upgrades. The caller holds the user's lock. */
export async function activatePolicy(
  client: pg.PoolClient,
  policy: PolicyRecord,
  paidAt: Date
): Promise<void> {
  const period = calculatePolicyPeriod(policy.validFrom, formatUtcDate(paidAt));
  if (policy.level === 'comprehensive') {
    await markTheftPoliciesUpgraded(client, policy, period.validFrom);
  }
  await markPolicyPaid(client, policy.id, period, paidAt);
}
