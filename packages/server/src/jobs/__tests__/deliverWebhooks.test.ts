import { createHmac } from 'node:crypto';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@spokewatch/shared';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { findTablesContaining } from '../../../test/databaseSearch';
import { sendConcurrently } from '../../../test/factories';
import {
  createTestCase,
  requestStatusChange,
} from '../../../test/insuranceFactories';
import { startRecordingServer } from '../../../test/recordingServer';
import { startTestServer } from '../../../test/testServer';
import { enqueueCaseDeletedWebhooks } from '../../services/cases/caseWebhooks';
import { claimOutboxMessages } from '../../services/cases/outboxQueries';
import { runInTransaction } from '../../services/db/transaction';
import { deliverWebhooks } from '../deliverWebhooks';

const WEBHOOK_SECRET = 'test-webhook-secret';

const receiver = await startRecordingServer();
const server = await startTestServer({
  PARTNER_WEBHOOK_URL: receiver.url,
  PARTNER_WEBHOOK_SECRET: WEBHOOK_SECRET,
});
const { clock, pool } = server;
afterAll(receiver.stop);
afterAll(server.stop);
beforeEach(async () => {
  await pool.query('DELETE FROM case_webhooks');
  receiver.requests = [];
  receiver.setResponse(200);
});

function listWebhooks() {
  return receiver.requests.map(request => JSON.parse(request.body));
}

function listWebhookTypes() {
  return listWebhooks().map(webhook => webhook.type);
}

/** Runs the task after `delayMs`, and returns the number of requests that it sent. */
async function countRequestsAfter(delayMs) {
  const initialCount = receiver.requests.length;
  clock.advanceTime(delayMs);
  await deliverWebhooks(server);
  return receiver.requests.length - initialCount;
}

function deleteAccount(owner) {
  return runInTransaction(pool, async client => {
    await enqueueCaseDeletedWebhooks(client, owner.id, clock.getCurrentTime());
    await client.query('DELETE FROM users WHERE id = $1', [owner.id]);
  });
}

describe('the webhook', () => {
  it('sends a webhook for a new case', async () => {
    const { bikeCase } = await createTestCase(server);

    await deliverWebhooks(server);

    expect(listWebhooks()).toEqual([
      {
        type: 'case.created',
        caseId: bikeCase.id,
        sentAt: clock.getTimestamp(),
      },
    ]);
  });

  it('is signed with the HMAC-SHA256 of its body', async () => {
    await createTestCase(server);

    await deliverWebhooks(server);

    const [{ headers, body }] = receiver.requests;
    expect(headers['x-spokewatch-signature']).toBe(
      createHmac('sha256', WEBHOOK_SECRET).update(body).digest('hex')
    );
  });

  it('sends a webhook for a status change, an edit and a withdrawal, in order', async () => {
    const { owner, bikeCase } = await createTestCase(server);
    await requestStatusChange(server, bikeCase, 'accepted');
    await owner.api.patch(`/cases/${bikeCase.id}`).send({ policeRef: 'PL-1' });
    await owner.api.post(`/cases/${bikeCase.id}/withdraw`);

    await deliverWebhooks(server);

    expect(listWebhookTypes()).toEqual([
      'case.created',
      'case.updated',
      'case.updated',
      'case.updated',
    ]);
  });

  it('does not announce a request that changes nothing', async () => {
    const { owner, bikeCase } = await createTestCase(server);
    await requestStatusChange(server, bikeCase, 'submitted').expect(200);
    await owner.api
      .patch(`/cases/${bikeCase.id}`)
      .send({ policeRef: '' })
      .expect(200);

    await deliverWebhooks(server);

    expect(listWebhookTypes()).toEqual(['case.created']);
  });

  it('sends a webhook for the cases of a deleted account', async () => {
    const { owner } = await createTestCase(server);
    await deleteAccount(owner);

    await deliverWebhooks(server);

    expect(listWebhookTypes()).toEqual(['case.created', 'case.deleted']);
  });

  it('leaves no trace of a deleted case once it is delivered', async () => {
    const { owner, bikeCase } = await createTestCase(server);
    await requestStatusChange(server, bikeCase, 'accepted');
    await deleteAccount(owner);

    await deliverWebhooks(server);

    expect(await findTablesContaining(pool, bikeCase.id)).toEqual([]);
  });

  it('is discarded when PARTNER_WEBHOOK_URL is unset', async () => {
    await createTestCase(server);

    await deliverWebhooks({
      ...server,
      config: { ...server.config, PARTNER_WEBHOOK_URL: undefined },
    });

    expect(await countRequestsAfter(HOUR_MS)).toBe(0);
  });
});

describe('webhook delivery', () => {
  it('doubles the delay after each failure', async () => {
    await createTestCase(server);
    receiver.setResponse(500);
    await deliverWebhooks(server);

    for (const delaySeconds of [5, 10, 20]) {
      expect(await countRequestsAfter(delaySeconds * SECOND_MS - 1)).toBe(0);
      expect(await countRequestsAfter(1)).toBe(1);
    }
  });

  it('still retries every hour after a day of failures', async () => {
    await createTestCase(server);
    receiver.setResponse(500);

    for (let hour = 0; hour <= 24; hour++) {
      expect(await countRequestsAfter(HOUR_MS)).toBe(1);
    }
  });

  it('stops after a 2xx', async () => {
    await createTestCase(server);
    receiver.setResponse(202);
    await deliverWebhooks(server);

    expect(await countRequestsAfter(HOUR_MS)).toBe(0);
  });

  it('retries after a redirect, and does not follow it', async () => {
    await createTestCase(server);
    receiver.setResponse(302, {}, { Location: '/login' });

    expect(await countRequestsAfter(0)).toBe(1);
    expect(await countRequestsAfter(HOUR_MS)).toBe(1);
  });

  it('holds back only the later messages of the case that fails', async () => {
    const { bikeCase: failingCase } = await createTestCase(server);
    const { bikeCase: otherCase } = await createTestCase(server);
    await requestStatusChange(server, failingCase, 'accepted');
    await requestStatusChange(server, otherCase, 'accepted');
    receiver.sendResponse = (response, { body }) =>
      response.writeHead(body.includes(failingCase.id) ? 500 : 200).end();

    await deliverWebhooks(server);

    expect(
      listWebhooks().filter(({ type }) => type === 'case.updated')
    ).toMatchObject([{ caseId: otherCase.id }]);
  });

  it('sends each message once when tasks run concurrently', async () => {
    await sendConcurrently(5, () => createTestCase(server));

    await sendConcurrently(4, () => deliverWebhooks(server));

    expect(listWebhooks()).toHaveLength(5);
  });

  it('resumes a message that a crashed process had claimed', async () => {
    await createTestCase(server);
    await claimOutboxMessages(pool, 'case_webhooks', {
      dueAt: clock.getCurrentTime(),
      leaseExpiresAt: new Date(clock.nowMs + MINUTE_MS),
      limit: 1,
    });

    expect(await countRequestsAfter(MINUTE_MS)).toBe(1);
  });
});
