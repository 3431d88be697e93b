import { DAY_MS } from '@spokewatch/shared';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { createTestOwner } from '../../../test/factories';
import { startTestServer } from '../../../test/testServer';
import { enqueueJob } from '../../services/db/jobQueue';
import { startJobRunner } from '../jobRunner';

const server = await startTestServer();
afterAll(server.stop);

async function listSessionUserIds() {
  const { rows } = await server.pool.query('SELECT user_id FROM sessions');
  return rows.map(row => row.user_id);
}

describe('startJobRunner', () => {
  it('runs an enqueued task', async () => {
    await createTestOwner(server);
    server.clock.advanceTime(90 * DAY_MS);
    const recentOwner = await createTestOwner(server);
    const jobRunner = await startJobRunner(server);
    onTestFinished(jobRunner.stop);

    await enqueueJob(server.pool, 'deleteExpiredCredentials');

    await expect.poll(listSessionUserIds).toEqual([recentOwner.id]);
  });
});
