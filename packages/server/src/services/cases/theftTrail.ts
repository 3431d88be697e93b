// The theft trail is the range of a bike's positions that belongs to its open stolen case.

import { DAY_MS } from '@spokewatch/shared';
import type { Queryable } from '../db/pool';
import { findOpenCase } from './caseQueries';

const TRAIL_LOOKBACK_MS = DAY_MS;

/** Returns the inclusive start of the trail, or null if the bike has no open stolen case. */
export async function findTheftTrailStart(
  database: Queryable,
  bikeId: string
): Promise<Date | null> {
  const stolenCase = await findOpenCase(database, bikeId, 'stolen');
  return stolenCase
    ? new Date(Date.parse(stolenCase.createdAt) - TRAIL_LOOKBACK_MS)
    : null;
}
