// Changes of a case's status, by the partner or by the owner's withdrawal.

import {
  type Case,
  CASE_STATUSES,
  type PartnerCaseUpdateRequest,
} from '@spokewatch/shared';
import type pg from 'pg';
import { ApiError, createNotFoundError } from '../errors';
import { scheduleRetainedPositionErasure } from '../rides/rideDeletion';
import { lockTrackers } from '../trackers/trackerQueries';
import { assertResourceId } from '../validation';
import { enqueueCaseEmail } from './caseEmails';
import { findCaseTrackerId, lockCaseRow, saveCase } from './caseQueries';
import { enqueueCaseWebhook } from './caseWebhooks';
import { hasLaterTheft, markBikeRecovered } from './stolenBikeQueries';
import { getTheftTrailStart } from './theftTrail';

type CaseTransition = PartnerCaseUpdateRequest;

/** Locks the tracker of the case's bike, and then the case. Throws `not_found`. */
export async function lockCase(
  client: pg.PoolClient,
  caseId: string
): Promise<Case> {
  assertResourceId('Case', caseId);
  const trackerId = await findCaseTrackerId(client, caseId);
  if (trackerId !== undefined) {
    await lockTrackers(client, [trackerId]);
  }
  const bikeCase = await lockCaseRow(client, caseId);
  if (!bikeCase) {
    throw createNotFoundError('Case', caseId);
  }
  return bikeCase;
}

function isRepeatedTransition(
  bikeCase: Case,
  { status, outcome }: CaseTransition
): boolean {
  return (
    status === bikeCase.status &&
    (outcome === undefined || outcome === bikeCase.outcome)
  );
}

function assertForwardTransition(
  bikeCase: Case,
  { status, outcome }: CaseTransition
): void {
  if (CASE_STATUSES.indexOf(status) < CASE_STATUSES.indexOf(bikeCase.status)) {
    throw new ApiError(
      'invalid_status_transition',
      `status cannot move backward from ${bikeCase.status} to ${status}`
    );
  }
  const isLateRecovery =
    bikeCase.outcome === 'not_recovered' && outcome === 'recovered';
  if (bikeCase.status === 'closed' && !isLateRecovery) {
    throw new ApiError(
      'invalid_status_transition',
      `outcome of a closed case cannot change from ${bikeCase.outcome} to ${outcome}`
    );
  }
}

function assertValidOutcome(
  { kind }: Case,
  { status, outcome }: CaseTransition
): void {
  if (status !== 'closed' && outcome !== undefined) {
    throw new ApiError(
      'invalid_input',
      `outcome is allowed only with status closed, received status ${status}`
    );
  }
  if (kind === 'stolen' && status === 'closed' && outcome === undefined) {
    throw new ApiError(
      'invalid_input',
      'outcome is required to close a stolen case'
    );
  }
  if (kind !== 'stolen' && outcome !== undefined && outcome !== 'withdrawn') {
    throw new ApiError(
      'invalid_input',
      `outcome ${outcome} is allowed only for kind stolen, and this case has kind ${kind}`
    );
  }
}

/** Applies `transition` to a case from lockCase, and notifies the owner and the partner. A repetition changes nothing. */
export async function transitionCase(
  client: pg.PoolClient,
  bikeCase: Case,
  transition: CaseTransition,
  now: Date
): Promise<Case> {
  if (isRepeatedTransition(bikeCase, transition)) {
    return bikeCase;
  }
  assertForwardTransition(bikeCase, transition);
  assertValidOutcome(bikeCase, transition);

  const { status, outcome = null } = transition;
  const statusHistory =
    status === bikeCase.status
      ? bikeCase.statusHistory
      : [...bikeCase.statusHistory, { status, ts: now.toISOString() }];
  const updatedCase = await saveCase(client, {
    ...bikeCase,
    status,
    outcome,
    statusHistory,
  });

  const isTheftOver =
    bikeCase.kind === 'stolen' &&
    (outcome === 'recovered' || outcome === 'withdrawn');
  if (isTheftOver && !(await hasLaterTheft(client, updatedCase))) {
    await markBikeRecovered(client, bikeCase.bikeId);
  }
  if (bikeCase.kind === 'stolen' && status === 'closed') {
    await scheduleRetainedPositionErasure(
      client,
      bikeCase.bikeId,
      getTheftTrailStart(bikeCase),
      now
    );
  }
  await enqueueCaseEmail(client, updatedCase, now);
  await enqueueCaseWebhook(client, 'case.updated', bikeCase.id, now);
  return updatedCase;
}
