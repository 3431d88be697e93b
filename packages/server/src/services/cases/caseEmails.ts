// Tells the owner about each change of a case's status.

import {
  type Case,
  type CaseProgress,
  describeCaseProgress,
} from '@spokewatch/shared';
import type pg from 'pg';
import { findCaseRecipient } from './caseQueries';
import { enqueueMessage, type Outbox } from './outbox';

export const EMAIL_OUTBOX: Outbox<CaseProgress> = {
  table: 'case_emails',
  taskName: 'sendCaseEmails',

  async sendMessage({ pool, mailer }, { caseId, payload }) {
    const recipient = await findCaseRecipient(pool, caseId);
    // The account was deleted after the message was claimed.
    if (!recipient) {
      return;
    }
    const { title, description } = describeCaseProgress(payload);
    const caseName =
      payload.kind === 'stolen' ? 'theft report' : 'assistance request';
    await mailer.sendMail({
      to: recipient.email,
      subject: `Your ${caseName} for ${recipient.nickname} is ${title.toLowerCase()}`,
      text: `${description}\n\nOpen Spokewatch to see the case.\n`,
    });
  },
};

export function enqueueCaseEmail(
  client: pg.PoolClient,
  { id, kind, status, outcome }: Case,
  now: Date
): Promise<void> {
  return enqueueMessage(
    client,
    EMAIL_OUTBOX,
    { caseId: id, payload: { kind, status, outcome } },
    now
  );
}
