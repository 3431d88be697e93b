// Every change locks the bike, so that ingest never evaluates a geofence while it is being changed.

import {
  type Bike,
  type Geofence,
  type GeofenceRequest,
  MAX_GEOFENCES_PER_OWNER,
} from '@spokewatch/shared';
import type pg from 'pg';
import type { ServerDependencies } from '../../dependencies';
import { getPairedBike, lockPairedBike } from '../bikes/bikes';
import { runInTransaction } from '../db/transaction';
import { correctDrift } from '../detection/driftRule';
import { isInsideGeofence } from '../detection/geofenceRule';
import { ApiError, createNotFoundError } from '../errors';
import { listTrackerContexts } from '../tracking/ingestQueries';
import { lockUser } from '../users/userQueries';
import { assertResourceId } from '../validation';
import {
  countOwnerGeofences,
  deleteGeofence,
  findOwnedGeofence,
  insertGeofence,
  listBikeGeofences,
  updateGeofence,
} from './geofenceQueries';

/** Corrects the latest fix for drift as ingest does, so that the next fix of a parked bike raises no alert. */
async function calculateLastInside(
  client: pg.PoolClient,
  bike: Bike,
  request: GeofenceRequest
): Promise<boolean | null> {
  const [context] = await listTrackerContexts(client, [bike.trackerId]);
  if (!context?.latestFix) {
    return null;
  }
  const { latestFix, detectionState } = context;
  return isInsideGeofence(
    request,
    detectionState ? correctDrift(latestFix, detectionState) : latestFix
  );
}

async function getOwnedGeofence(
  client: pg.PoolClient,
  userId: string,
  geofenceId: string
): Promise<Geofence> {
  assertResourceId('Geofence', geofenceId);
  const geofence = await findOwnedGeofence(client, userId, geofenceId);
  if (!geofence) {
    throw createNotFoundError('Geofence', geofenceId);
  }
  return geofence;
}

async function lockGeofenceBike(
  client: pg.PoolClient,
  userId: string,
  geofenceId: string
): Promise<Bike> {
  const { bikeId } = await getOwnedGeofence(client, userId, geofenceId);
  const bike = await lockPairedBike(client, userId, bikeId);
  // The previous lock holder may have deleted the geofence.
  await getOwnedGeofence(client, userId, geofenceId);
  return bike;
}

export async function listGeofences(
  { pool }: ServerDependencies,
  userId: string,
  bikeId: string
): Promise<Geofence[]> {
  const bike = await getPairedBike(pool, userId, bikeId);
  return listBikeGeofences(pool, bike.id);
}

export function createGeofence(
  { pool }: ServerDependencies,
  userId: string,
  bikeId: string,
  request: GeofenceRequest
): Promise<Geofence> {
  return runInTransaction(pool, async client => {
    await lockUser(client, userId);
    const bike = await lockPairedBike(client, userId, bikeId);
    const geofenceCount = await countOwnerGeofences(client, userId);
    if (geofenceCount >= MAX_GEOFENCES_PER_OWNER) {
      throw new ApiError(
        'geofence_limit_reached',
        `An owner can have at most ${MAX_GEOFENCES_PER_OWNER} geofences`
      );
    }
    const lastInside = await calculateLastInside(client, bike, request);
    return insertGeofence(client, bike.id, { ...request, lastInside });
  });
}

export function replaceGeofence(
  { pool }: ServerDependencies,
  userId: string,
  geofenceId: string,
  request: GeofenceRequest
): Promise<Geofence> {
  return runInTransaction(pool, async client => {
    const bike = await lockGeofenceBike(client, userId, geofenceId);
    const lastInside = await calculateLastInside(client, bike, request);
    return updateGeofence(client, geofenceId, { ...request, lastInside });
  });
}

export function removeGeofence(
  { pool }: ServerDependencies,
  userId: string,
  geofenceId: string
): Promise<void> {
  return runInTransaction(pool, async client => {
    await lockGeofenceBike(client, userId, geofenceId);
    await deleteGeofence(client, geofenceId);
  });
}
