// What the recovery and assistance partner does with cases.

import type {
  Page,
  PageQuery,
  PartnerCase,
  PartnerCaseListQuery,
  PartnerCaseUpdateRequest,
  Position,
} from '@spokewatch/shared';
import type { ServerDependencies } from '../../dependencies';
import { createPage, decodeCursor } from '../db/pagination';
import type { Queryable } from '../db/pool';
import { runInTransaction } from '../db/transaction';
import { createNotFoundError } from '../errors';
import { assertResourceId } from '../validation';
import { lockCase, transitionCase } from './caseTransitions';
import {
  findPartnerCase,
  listCasesBefore,
  listTrailPositions,
} from './partnerQueries';
import { getTheftTrailStart } from './theftTrail';

export async function listPartnerCases(
  database: Queryable,
  { status, cursor, limit }: PartnerCaseListQuery
): Promise<Page<PartnerCase>> {
  const rows = await listCasesBefore(
    database,
    decodeCursor(cursor),
    status,
    limit + 1
  );
  return createPage(rows, limit, ({ createdAt, id }) => ({
    timestamp: createdAt,
    id,
  }));
}

export async function getPartnerCase(
  database: Queryable,
  caseId: string
): Promise<PartnerCase> {
  assertResourceId('Case', caseId);
  const partnerCase = await findPartnerCase(database, caseId);
  if (!partnerCase) {
    throw createNotFoundError('Case', caseId);
  }
  return partnerCase;
}

export function updateCaseStatus(
  { pool, clock }: ServerDependencies,
  caseId: string,
  request: PartnerCaseUpdateRequest
): Promise<PartnerCase> {
  return runInTransaction(pool, async client => {
    const bikeCase = await lockCase(client, caseId);
    await transitionCase(client, bikeCase, request, clock.getCurrentTime());
    return getPartnerCase(client, caseId);
  });
}

/** Throws `not_found` unless the case is an open stolen case. */
export async function listCasePositions(
  database: Queryable,
  caseId: string,
  { cursor, limit }: PageQuery
): Promise<Page<Position>> {
  const bikeCase = await getPartnerCase(database, caseId);
  if (bikeCase.kind !== 'stolen' || bikeCase.status === 'closed') {
    throw createNotFoundError('Open stolen case', caseId);
  }
  const rows = await listTrailPositions(
    database,
    bikeCase.bikeId,
    { from: getTheftTrailStart(bikeCase), to: decodeCursor(cursor).timestamp },
    limit + 1
  );
  return createPage(rows, limit, ({ ts, bikeId }) => ({
    timestamp: ts,
    id: bikeId,
  }));
}
