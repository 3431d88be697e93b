import {
  type AlertPref,
  type AlertPrefRequest,
  MOVED_ALERT_SUPPRESSION_MINUTES,
} from '@spokewatch/shared';
import { addMinutes } from 'date-fns/addMinutes';
import type { ServerDependencies } from '../../dependencies';
import { getPairedBike, lockPairedBike } from '../bikes/bikes';
import { runInTransaction } from '../db/transaction';
import {
  getBikeAlertPref,
  updateAlertToggles,
  updateMovedAlertSuppression,
} from './alertPrefQueries';

export async function getAlertPref(
  { pool, clock }: ServerDependencies,
  userId: string,
  bikeId: string
): Promise<AlertPref> {
  const bike = await getPairedBike(pool, userId, bikeId);
  return getBikeAlertPref(pool, bike.id, clock.getCurrentTime());
}

export async function saveAlertPref(
  { pool, clock }: ServerDependencies,
  userId: string,
  bikeId: string,
  toggles: AlertPrefRequest
): Promise<AlertPref> {
  const bike = await getPairedBike(pool, userId, bikeId);
  await updateAlertToggles(pool, bike.id, toggles);
  return getBikeAlertPref(pool, bike.id, clock.getCurrentTime());
}

/** Starts or ends "It's me". It cannot be started for a stolen bike. */
export function setMovedAlertSuppression(
  { pool, clock }: ServerDependencies,
  userId: string,
  bikeId: string,
  { isSuppressed }: { isSuppressed: boolean }
): Promise<AlertPref> {
  return runInTransaction(pool, async client => {
    const bike = await lockPairedBike(client, userId, bikeId);
    const now = clock.getCurrentTime();
    const suppressedUntil =
      isSuppressed && bike.state !== 'stolen'
        ? addMinutes(now, MOVED_ALERT_SUPPRESSION_MINUTES)
        : null;
    await updateMovedAlertSuppression(client, [bike.id], suppressedUntil);
    return getBikeAlertPref(client, bike.id, now);
  });
}
