// What an owner does with cases.

import type {
  Case,
  CreateCaseRequest,
  UpdateCaseRequest,
} from '@spokewatch/shared';
import type pg from 'pg';
import type { ServerDependencies } from '../../dependencies';
import { getOwnedBike, getPairedBike, lockPairedBike } from '../bikes/bikes';
import type { Queryable } from '../db/pool';
import { runInTransaction } from '../db/transaction';
import { ApiError, createNotFoundError } from '../errors';
import { refreshBikePayment } from '../payments/settlement';
import { findCoveringPolicy } from '../policies/policies';
import { lockUser } from '../users/userQueries';
import { assertResourceId } from '../validation';
import {
  findOpenCase,
  findOwnerCase,
  insertCase,
  listOwnerCases,
  saveCase,
} from './caseQueries';
import { lockCase, transitionCase } from './caseTransitions';
import { enqueueCaseWebhook } from './caseWebhooks';
import { markBikeStolen } from './stolenBikeQueries';

interface CaseSubmission {
  bikeCase: Case;
  /** False if the bike already had an open case of that kind. */
  isCreated: boolean;
}

/** An owner who has just paid is covered, although the server may not have seen that payment yet. */
async function refreshPaymentIfUncovered(
  dependencies: ServerDependencies,
  userId: string,
  { bikeId, kind }: CreateCaseRequest
): Promise<void> {
  const { pool, clock } = dependencies;
  const bike = await getPairedBike(pool, userId, bikeId);
  if (!(await findCoveringPolicy(pool, bike, kind, clock.getCurrentTime()))) {
    await refreshBikePayment(dependencies, bike);
  }
}

export async function submitCase(
  dependencies: ServerDependencies,
  userId: string,
  request: CreateCaseRequest
): Promise<CaseSubmission> {
  const { pool, clock } = dependencies;
  await refreshPaymentIfUncovered(dependencies, userId, request);

  return runInTransaction(pool, async client => {
    await lockUser(client, userId);
    const bike = await lockPairedBike(client, userId, request.bikeId);
    // Checked before the cover, because an open case outlives its policy.
    const openCase = await findOpenCase(client, bike.id, request.kind);
    if (openCase) {
      return { bikeCase: openCase, isCreated: false };
    }

    const now = clock.getCurrentTime();
    const policy = await findCoveringPolicy(client, bike, request.kind, now);
    if (!policy) {
      throw new ApiError(
        'insurance_required',
        `Bike ${bike.id} has no policy in force that covers kind ${request.kind}`
      );
    }
    const bikeCase = await insertCase(client, request, policy, now);
    if (request.kind === 'stolen') {
      await markBikeStolen(client, bike.id);
    }
    await enqueueCaseWebhook(client, 'case.created', bikeCase.id, now);
    return { bikeCase, isCreated: true };
  });
}

export async function listCases(
  database: Queryable,
  userId: string,
  bikeId: string | undefined
): Promise<Case[]> {
  const bike =
    bikeId === undefined
      ? undefined
      : await getOwnedBike(database, userId, bikeId);
  return listOwnerCases(database, userId, bike?.id);
}

/** Throws `not_found` unless `userId` owns the case's bike. */
export async function getOwnerCase(
  database: Queryable,
  userId: string,
  caseId: string
): Promise<Case> {
  assertResourceId('Case', caseId);
  const bikeCase = await findOwnerCase(database, userId, caseId);
  if (!bikeCase) {
    throw createNotFoundError('Case', caseId);
  }
  return bikeCase;
}

async function lockOwnerCase(
  client: pg.PoolClient,
  userId: string,
  caseId: string
): Promise<Case> {
  await lockUser(client, userId);
  const { id } = await getOwnerCase(client, userId, caseId);
  return lockCase(client, id);
}

function assertCaseOpen(bikeCase: Case): void {
  if (bikeCase.status === 'closed') {
    throw new ApiError('case_closed', `Case ${bikeCase.id} is closed`);
  }
}

export function updateCaseDetails(
  { pool, clock }: ServerDependencies,
  userId: string,
  caseId: string,
  changes: UpdateCaseRequest
): Promise<Case> {
  return runInTransaction(pool, async client => {
    const bikeCase = await lockOwnerCase(client, userId, caseId);
    assertCaseOpen(bikeCase);
    const { notes = bikeCase.notes, policeRef = bikeCase.policeRef } = changes;
    const updatedCase = await saveCase(client, {
      ...bikeCase,
      notes,
      policeRef,
    });
    if (
      updatedCase.notes !== bikeCase.notes ||
      updatedCase.policeRef !== bikeCase.policeRef
    ) {
      await enqueueCaseWebhook(
        client,
        'case.updated',
        bikeCase.id,
        clock.getCurrentTime()
      );
    }
    return updatedCase;
  });
}

/** Repeating a withdrawal returns the withdrawn case. */
export function withdrawCase(
  { pool, clock }: ServerDependencies,
  userId: string,
  caseId: string
): Promise<Case> {
  return runInTransaction(pool, async client => {
    const bikeCase = await lockOwnerCase(client, userId, caseId);
    if (bikeCase.outcome === 'withdrawn') {
      return bikeCase;
    }
    assertCaseOpen(bikeCase);
    return transitionCase(
      client,
      bikeCase,
      { status: 'closed', outcome: 'withdrawn' },
      clock.getCurrentTime()
    );
  });
}
