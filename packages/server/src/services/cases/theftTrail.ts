// The theft trail is the range of a bike's positions that belongs to its open stolen case.

import { type Case, DAY_MS } from '@spokewatch/shared';
import type { Queryable } from '../db/pool';
import { findOpenCase } from './caseQueries';

const TRAIL_LOOKBACK_MS = DAY_MS;

/** The start is inclusive. */
export function getTheftTrailStart(stolenCase: Case): Date {
  return new Date(Date.parse(stolenCase.createdAt) - TRAIL_LOOKBACK_MS);
}

/** Returns null if the bike has no open stolen case. */
export async function findTheftTrailStart(
  database: Queryable,
  bikeId: string
): Promise<Date | null> {
  const stolenCase = await findOpenCase(database, bikeId, 'stolen');
  return stolenCase ? getTheftTrailStart(stolenCase) : null;
}
