import { HOUR_MS } from '@spokewatch/shared';
import { afterAll, describe, expect, it } from 'vitest';
import {
  createTestCase,
  requestStatusChange,
} from '../../../test/insuranceFactories';
import { startTestServer } from '../../../test/testServer';
import { sendCaseEmails } from '../sendCaseEmails';

const server = await startTestServer();
const { clock, smtpServer } = server;
afterAll(server.stop);

function listSubjects(owner) {
  return smtpServer.listMessages(owner.email).map(({ subject }) => subject);
}

describe('sendCaseEmails', () => {
  it.each([
    ['stolen', 'Your theft report for Blue bike is in progress'],
    ['breakdown', 'Your assistance request for Blue bike is in progress'],
  ])(
    'names the bike and the new status of a %s case',
    async (kind, expectedSubject) => {
      const { owner, bikeCase } = await createTestCase(server, kind);
      await requestStatusChange(server, bikeCase, 'in_progress');

      await sendCaseEmails(server);

      expect(listSubjects(owner)).toEqual([expectedSubject]);
    }
  );

  it('sends one email for a repeated request and a repeated run', async () => {
    const { owner, bikeCase } = await createTestCase(server);
    await requestStatusChange(server, bikeCase, 'accepted');
    await sendCaseEmails(server);

    await requestStatusChange(server, bikeCase, 'accepted');
    clock.advanceTime(HOUR_MS);
    await sendCaseEmails(server);

    expect(listSubjects(owner)).toHaveLength(1);
  });

  it('states each outcome, also a recovery after the case was closed', async () => {
    const { owner, bikeCase } = await createTestCase(server);
    await requestStatusChange(server, bikeCase, 'closed', 'not_recovered');
    await requestStatusChange(server, bikeCase, 'closed', 'recovered');

    await sendCaseEmails(server);

    expect(smtpServer.listMessages(owner.email)).toMatchObject([
      { text: expect.stringContaining("your bike wasn't recovered") },
      { text: expect.stringContaining('your bike has been recovered') },
    ]);
  });

  it('sends the emails of an outage afterwards, in order', async () => {
    const { owner, bikeCase } = await createTestCase(server);
    await requestStatusChange(server, bikeCase, 'accepted');
    smtpServer.setAvailable(false);
    await sendCaseEmails(server);
    await requestStatusChange(server, bikeCase, 'resolved');

    smtpServer.setAvailable(true);
    clock.advanceTime(HOUR_MS);
    await sendCaseEmails(server);

    expect(listSubjects(owner)).toEqual([
      'Your theft report for Blue bike is accepted',
      'Your theft report for Blue bike is resolved',
    ]);
  });

  it('ignores the setting that turns alert emails off', async () => {
    const { owner, bikeCase } = await createTestCase(server);
    await owner.api
      .patch('/me')
      .send({ emailAlertsEnabled: false })
      .expect(200);
    await requestStatusChange(server, bikeCase, 'accepted');

    await sendCaseEmails(server);

    expect(listSubjects(owner)).toHaveLength(1);
  });
});
