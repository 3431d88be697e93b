import type { AlertPage, PageQuery } from '@spokewatch/shared';
import type pg from 'pg';
import type { ServerDependencies } from '../../dependencies';
import { createPage, decodeCursor } from '../db/pagination';
import { runInTransaction } from '../db/transaction';
import { lockTrackers } from '../trackers/trackerQueries';
import { isUuid } from '../validation';
import {
  countUnreadAlerts,
  listAlerts,
  listInboxTrackerIds,
  setAlertsRead,
  setAlertsReadThrough,
} from './inboxQueries';

export async function getAlertPage(
  { pool }: ServerDependencies,
  userId: string,
  { cursor, limit }: PageQuery
): Promise<AlertPage> {
  const [alerts, unreadCount] = await Promise.all([
    listAlerts(pool, userId, decodeCursor(cursor), limit + 1),
    countUnreadAlerts(pool, userId),
  ]);
  return {
    ...createPage(alerts, limit, ({ sentAt, id }) => ({
      timestamp: sentAt,
      id,
    })),
    unreadCount,
  };
}

/** Ingest also updates the unread counts of several bikes. Taking its locks first prevents a deadlock. */
async function lockInbox(client: pg.PoolClient, userId: string): Promise<void> {
  await lockTrackers(client, await listInboxTrackerIds(client, userId));
}

/** Ids that are unknown or belong to another owner are ignored. */
export function markAlertsRead(
  { pool }: ServerDependencies,
  userId: string,
  alertIds: string[]
): Promise<void> {
  return runInTransaction(pool, async client => {
    await lockInbox(client, userId);
    await setAlertsRead(client, userId, alertIds.filter(isUuid));
  });
}

/** Marks `newestAlertId` and every older alert. An id that is unknown or belongs to another owner marks none. */
export async function markAllAlertsRead(
  { pool }: ServerDependencies,
  userId: string,
  newestAlertId: string
): Promise<void> {
  if (!isUuid(newestAlertId)) {
    return;
  }
  await runInTransaction(pool, async client => {
    await lockInbox(client, userId);
    await setAlertsReadThrough(client, userId, newestAlertId);
  });
}
