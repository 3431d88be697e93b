// Notifies the partner of each change to a case.

import { createHmac } from 'node:crypto';
import type pg from 'pg';
import { listOwnerCases } from './caseQueries';
import { enqueueMessage, type Outbox } from './outbox';

const WEBHOOK_TIMEOUT_MS = 10_000;

type WebhookType = 'case.created' | 'case.updated' | 'case.deleted';

export const WEBHOOK_OUTBOX: Outbox<{ type: WebhookType }> = {
  table: 'case_webhooks',
  taskName: 'deliverWebhooks',

  async sendMessage({ config, clock }, { caseId, payload }) {
    const { PARTNER_WEBHOOK_URL: url, PARTNER_WEBHOOK_SECRET: secret } = config;
    // Without a webhook the partner polls, and the message is discarded.
    if (url === undefined || secret === undefined) {
      return;
    }
    const body = JSON.stringify({
      type: payload.type,
      caseId,
      sentAt: clock.getCurrentTime().toISOString(),
    });
    const response = await fetch(url, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        'X-Spokewatch-Signature': createHmac('sha256', secret)
          .update(body)
          .digest('hex'),
      },
      body,
      // A followed redirect can become a GET without the body, whose 200 would count as a delivery.
      redirect: 'manual',
      signal: AbortSignal.timeout(WEBHOOK_TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (!response.ok) {
      throw new Error(
        `PARTNER_WEBHOOK_URL responded with status ${response.status}`
      );
    }
  },
};

export function enqueueCaseWebhook(
  client: pg.PoolClient,
  type: WebhookType,
  caseId: string,
  now: Date
): Promise<void> {
  return enqueueMessage(
    client,
    WEBHOOK_OUTBOX,
    { caseId, payload: { type } },
    now
  );
}

/** Call it in the transaction that deletes the account, before the DELETE. The messages hold only case ids. */
export async function enqueueCaseDeletedWebhooks(
  client: pg.PoolClient,
  userId: string,
  now: Date
): Promise<void> {
  for (const { id } of await listOwnerCases(client, userId)) {
    await enqueueCaseWebhook(client, 'case.deleted', id, now);
  }
}
