import { describe, expect, it } from 'vitest';
import {
  RIDING_TRACKER,
  TEST_OWNER_EMAIL,
} from '../../../dev/seed/testAccount';
import { startDatabaseProxy } from '../../../test/databaseProxy';
import {
  createDeployment,
  getTimestamp,
  sendReportTo,
  TELTONIKA_SETTINGS,
} from '../../../test/deployment';
import {
  createPosition,
  createTestBike,
  fetchLatestPosition,
} from '../../../test/factories';
import { FakeTeltonikaTracker } from '../../../test/FakeTeltonikaTracker';
import { createRecord } from '../../../test/teltonikaFrames';

describe('the production entry point', () => {
  it("computes statistics periods independently of the host's time zone", async () => {
    const deployment = await createDeployment();
    const { owner } = await createTestBike(
      await deployment.startServer({ TZ: 'Europe/Amsterdam' })
    );

    const { body } = await owner.api.get(
      '/stats?period=week&date=2026-10-21&timeZone=America/Nuuk'
    );

    expect(body).toMatchObject({
      from: '2026-10-19T01:00:00.000Z',
      to: '2026-10-26T02:00:00.000Z',
    });
  });

  it('exits with the name of a missing setting', async () => {
    const deployment = await createDeployment();

    const serverProcess = deployment.spawnServer({ MAIL_FROM: undefined });

    expect(await serverProcess.exitCode).toBe(1);
    expect(serverProcess.errorOutput).toContain('MAIL_FROM must be set');
  });

  it('exits when the database lacks migrations', async () => {
    const deployment = await createDeployment();
    await deployment.pool.query('DROP TABLE schema_migrations');

    const serverProcess = deployment.spawnServer();

    expect(await serverProcess.exitCode).toBe(1);
    expect(serverProcess.errorOutput).toContain('Run npm run db:migrate');
  });

  it('exits when the database is unreachable', async () => {
    const deployment = await createDeployment();
    const proxy = await startDatabaseProxy(deployment.databaseUrl);
    proxy.startOutage();

    const serverProcess = deployment.spawnServer({ DATABASE_URL: proxy.url });

    expect(await serverProcess.exitCode).toBe(1);
    expect(serverProcess.errorOutput).toContain(
      'PostgreSQL at DATABASE_URL is unavailable'
    );
  });

  it('stores a Teltonika record when TELTONIKA_PORT is set', async () => {
    const deployment = await createDeployment();
    const server = await deployment.startServer(TELTONIKA_SETTINGS);
    const { owner, tracker, bike } = await createTestBike(server);
    const device = new FakeTeltonikaTracker(
      await server.serverProcess.waitForTeltonikaPort()
    );
    const position = createPosition(getTimestamp());

    await device.sendImei(tracker.imei);
    await device.sendRecords([createRecord(position)]);

    expect((await fetchLatestPosition(owner, bike)).position).toMatchObject(
      position
    );
  });

  it('signs the development owner in only with the emailed passcode', async () => {
    const deployment = await createDeployment();
    const server = await deployment.startServer();
    const email = TEST_OWNER_EMAIL;
    const verifyCode = code =>
      server.api
        .post('/auth/verify')
        .send({ email, code, deviceId: 'test-device' });

    await server.api.post('/auth/request-code').send({ email }).expect(204);

    const [{ subject }] = deployment.smtpServer.listMessages(email);
    const [emailedCode] = /\d{8}/.exec(subject);
    await verifyCode('00000000').expect(400);
    await verifyCode('12345678').expect(400);
    await verifyCode(emailedCode).expect(200);
  });

  it('refuses the secret of a development tracker', async () => {
    const deployment = await createDeployment();
    const server = await deployment.startServer();

    await sendReportTo(server, RIDING_TRACKER, {}).expect(401);
  });
});
