import type { ServerDependencies } from '../../dependencies';
import { deletePasscode } from '../auth/passcodeQueries';
import { listPairedBikes } from '../bikes/bikeQueries';
import { endPairing } from '../bikes/unpairing';
import { enqueueCaseDeletedWebhooks } from '../cases/caseWebhooks';
import { runInTransaction } from '../db/transaction';
import { lockTrackers } from '../trackers/trackerQueries';
import { deleteUser, lockUser } from './userQueries';

/** Erases every row about the owner, also during a theft case. */
export function deleteAccount(
  { pool, clock }: ServerDependencies,
  userId: string
): Promise<void> {
  return runInTransaction(pool, async client => {
    const { email } = await lockUser(client, userId);
    const trackerIds = (await listPairedBikes(client, userId)).map(
      bike => bike.trackerId
    );
    await lockTrackers(client, trackerIds);

    const now = clock.getCurrentTime();
    // Listed again, because a bike's state can change until its tracker is locked.
    for (const bike of await listPairedBikes(client, userId)) {
      await endPairing(client, bike, now);
    }
    await enqueueCaseDeletedWebhooks(client, userId, now);
    await deletePasscode(client, email);
    await deleteUser(client, userId);
  });
}
