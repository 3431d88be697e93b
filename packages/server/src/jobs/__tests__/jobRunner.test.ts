import { DAY_MS, HOUR_MS, MINUTE_MS } from '@spokewatch/shared';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { raiseSpeedAlerts } from '../../../test/alertFactories';
import {
  createTestBike,
  createTestOwner,
  sendConcurrently,
} from '../../../test/factories';
import { createTripPositions, fetchRides } from '../../../test/rideFactories';
import { startTestServer } from '../../../test/testServer';
import { enqueueJob } from '../../services/db/jobQueue';
import { startJobRunner } from '../jobRunner';

const server = await startTestServer();
afterAll(server.stop);

async function listSessionUserIds() {
  const { rows } = await server.pool.query('SELECT user_id FROM sessions');
  return rows.map(row => row.user_id);
}

async function countDueJobs() {
  const { rowCount } = await server.pool.query(
    'SELECT FROM graphile_worker.jobs WHERE run_at <= now()'
  );
  return rowCount;
}

/** Starts a runner with 30 due emails and as many jobs. Its mailer does not answer until the test finishes. */
async function startRunnerWithBlockedMailer() {
  const fleet = await sendConcurrently(30, () => createTestBike(server));
  for (const { tracker } of fleet) {
    await raiseSpeedAlerts(server.clock, tracker, 55);
    await enqueueJob(server.pool, 'sendAlertEmails');
  }
  server.clock.advanceTime(MINUTE_MS);

  let unblockMailer;
  const mailResult = new Promise(resolve => (unblockMailer = resolve));
  const sendMail = vi.fn(() => mailResult);
  const jobRunner = await startJobRunner({ ...server, mailer: { sendMail } });
  onTestFinished(() => {
    unblockMailer();
    return jobRunner.stop();
  });
  await expect.poll(() => sendMail).toHaveBeenCalled();
}

describe('startJobRunner', () => {
  it('runs an enqueued task', async () => {
    const jobRunner = await startJobRunner(server);
    onTestFinished(jobRunner.stop);
    await createTestOwner(server);
    server.clock.advanceTime(90 * DAY_MS);
    const recentOwner = await createTestOwner(server);

    await enqueueJob(server.pool, 'deleteExpiredCredentials');

    await expect.poll(listSessionUserIds).toEqual([recentOwner.id]);
  });

  it('records a ride while the mail server does not answer', async () => {
    await startRunnerWithBlockedMailer();
    const { owner, tracker } = await createTestBike(server);

    await tracker.sendPositions(
      ...createTripPositions(server.clock.getTimestamp(-HOUR_MS))
    );

    await expect.poll(() => fetchRides(owner)).toHaveLength(1);
  });

  it('accumulates no jobs while the mail server does not answer', async () => {
    await startRunnerWithBlockedMailer();

    await expect.poll(countDueJobs).toBe(0);
  });
});
