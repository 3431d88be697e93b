import { MINUTE_MS, SECOND_MS } from '@spokewatch/shared';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { fetchAlertPage, raiseSpeedAlerts } from '../../../test/alertFactories';
import { createTestBike, sendConcurrently } from '../../../test/factories';
import { countQueuedJobs } from '../../../test/jobQueue';
import { acknowledgeAlert, connectPhone } from '../../../test/pushClient';
import { startTestServer } from '../../../test/testServer';
import { sendAlertEmails } from '../sendAlertEmails';

const server = await startTestServer();
const { clock, smtpServer } = server;
afterAll(server.stop);

async function createBikeWithAlert() {
  const testBike = await createTestBike(server);
  await raiseSpeedAlerts(clock, testBike.tracker, 52);
  return testBike;
}

function runTaskAfter(durationMs) {
  clock.advanceTime(durationMs);
  return sendAlertEmails(server);
}

function listSubjects(owner) {
  return smtpServer.listMessages(owner.email).map(message => message.subject);
}

describe('sendAlertEmails', () => {
  it('emails an alert that is unacknowledged after 30 s, once', async () => {
    const { owner } = await createBikeWithAlert();

    await runTaskAfter(30 * SECOND_MS);
    await runTaskAfter(2 * MINUTE_MS);

    expect(listSubjects(owner)).toEqual(['Blue bike reached 52 km/h']);
  });

  it('sends nothing before 30 s', async () => {
    const { owner } = await createBikeWithAlert();

    await runTaskAfter(30 * SECOND_MS - 1);

    expect(listSubjects(owner)).toEqual([]);
  });

  it('leaves an emailed alert to be pushed on reconnection', async () => {
    const { owner } = await createBikeWithAlert();
    await runTaskAfter(30 * SECOND_MS);

    const phone = await connectPhone(server.url, owner);

    expect(listSubjects(owner)).toHaveLength(1);
    expect(await phone.receiveQueuedAlerts()).toHaveLength(1);
  });

  it('skips an acknowledged alert', async () => {
    const { owner } = await createBikeWithAlert();
    const phone = await connectPhone(server.url, owner);
    await acknowledgeAlert(server, phone, await phone.receiveAlert());

    await runTaskAfter(MINUTE_MS);

    expect(listSubjects(owner)).toEqual([]);
  });

  it('skips an alert that the owner has read', async () => {
    const { owner } = await createBikeWithAlert();
    const [alert] = (await fetchAlertPage(owner)).items;
    await owner.api.post('/alerts/read').send({ ids: [alert.id] });

    await runTaskAfter(MINUTE_MS);

    expect(listSubjects(owner)).toEqual([]);
  });

  it('drops the alerts that became due while emails were off', async () => {
    const { owner } = await createBikeWithAlert();
    await owner.api.patch('/me').send({ emailAlertsEnabled: false });
    await runTaskAfter(MINUTE_MS);

    await owner.api.patch('/me').send({ emailAlertsEnabled: true });
    await runTaskAfter(MINUTE_MS);

    expect(listSubjects(owner)).toEqual([]);
  });

  it('sends at most one email a minute', async () => {
    const { owner, tracker } = await createBikeWithAlert();
    await runTaskAfter(30 * SECOND_MS);
    await raiseSpeedAlerts(clock, tracker, 60);

    await runTaskAfter(58 * SECOND_MS);
    expect(listSubjects(owner)).toHaveLength(1);

    await runTaskAfter(SECOND_MS);
    expect(listSubjects(owner)).toHaveLength(2);
  });

  it('lists every waiting alert in one email', async () => {
    const { owner, tracker } = await createBikeWithAlert();
    await raiseSpeedAlerts(clock, tracker, 60, 70);

    await runTaskAfter(29 * SECOND_MS);

    expect(smtpServer.listMessages(owner.email)).toMatchObject([
      {
        subject: 'Blue bike reached 52 km/h, and 2 more',
        text: expect.stringMatching(/52 km\/h.*60 km\/h.*70 km\/h/s),
      },
    ]);
  });

  it('names a moved alert in the subject', async () => {
    const { owner, tracker } = await createBikeWithAlert();
    await tracker.sendReport({
      events: [
        {
          type: 'moved',
          ts: clock.getTimestamp(SECOND_MS),
          lat: 52.1,
          lon: 5.12,
        },
      ],
    });

    await runTaskAfter(MINUTE_MS);

    expect(listSubjects(owner)).toEqual(['Blue bike was moved, and 1 more']);
  });

  it('sends the email once the mail server is back', async () => {
    const { owner } = await createBikeWithAlert();
    smtpServer.setAvailable(false);
    await runTaskAfter(MINUTE_MS);

    smtpServer.setAvailable(true);
    await runTaskAfter(15 * SECOND_MS);

    expect(listSubjects(owner)).toHaveLength(1);
  });

  it('does not retry a failed email within 15 s', async () => {
    const { owner } = await createBikeWithAlert();
    smtpServer.setAvailable(false);
    await runTaskAfter(MINUTE_MS);

    smtpServer.setAvailable(true);
    await runTaskAfter(15 * SECOND_MS - 1);

    expect(listSubjects(owner)).toEqual([]);
  });

  it('gets one job for each second in which alerts were raised', async () => {
    const fleet = await sendConcurrently(3, () => createTestBike(server));
    const initialJobCount = await countQueuedJobs(server);
    const reportFall = ({ tracker }) =>
      tracker.sendReport({
        events: [{ type: 'fall', ts: clock.getTimestamp() }],
      });

    clock.advanceTime(SECOND_MS);
    await reportFall(fleet[0]);
    await reportFall(fleet[1]);
    clock.advanceTime(SECOND_MS);
    await reportFall(fleet[2]);

    expect(await countQueuedJobs(server)).toBe(initialJobCount + 2);
  });

  it('enqueues no job while the mail server is unavailable', async () => {
    await createBikeWithAlert();
    const initialJobCount = await countQueuedJobs(server);
    smtpServer.setAvailable(false);
    onTestFinished(() => smtpServer.setAvailable(true));

    await runTaskAfter(MINUTE_MS);

    expect(await countQueuedJobs(server)).toBe(initialJobCount);
  });

  it("continues after one owner's email fails", async () => {
    const { owner: failingOwner } = await createBikeWithAlert();
    const { owner } = await createBikeWithAlert();
    const sendMail = message =>
      message.to === failingOwner.email
        ? Promise.reject(new Error('Recipient was rejected'))
        : server.mailer.sendMail(message);

    clock.advanceTime(MINUTE_MS);
    await sendAlertEmails({ ...server, mailer: { sendMail } });

    expect(listSubjects(owner)).toHaveLength(1);
  });

  it('sends one email when several runs overlap', async () => {
    const { owner } = await createBikeWithAlert();
    clock.advanceTime(MINUTE_MS);

    await Promise.all(Array.from({ length: 4 }, () => sendAlertEmails(server)));

    expect(listSubjects(owner)).toHaveLength(1);
  });
});
