import { HOUR_MS, SECOND_MS } from '@spokewatch/shared';
import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';
import {
  fetchAlertPage,
  raiseSpeedAlerts,
} from '../../../../test/alertFactories';
import { createTestBike, createTestOwner } from '../../../../test/factories';
import {
  acknowledgeAlert,
  connectPhone,
  openPushSocket,
} from '../../../../test/pushClient';
import { startTestServer } from '../../../../test/testServer';

// Trackers and API calls use `apiServer`, and phones connect to `pushServer`.
const apiServer = await startTestServer();
const { clock, pool } = apiServer;
const pushServer = await startAdditionalServer();
afterAll(() => Promise.all([apiServer.stop(), pushServer.stop()]));
afterEach(() => vi.useRealTimers());

function startAdditionalServer() {
  return startTestServer(
    { DATABASE_URL: apiServer.config.DATABASE_URL },
    { clock }
  );
}

async function terminateListenConnections() {
  const { rowCount } = await pool.query(
    `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = 'spokewatch-listener'`
  );
  return rowCount;
}

describe('registration', () => {
  it('closes with 4401 for an unknown token', async () => {
    const phone = await openPushSocket(pushServer.url);

    phone.sendMessage({ type: 'register', token: 'unknown' });

    expect(await phone.closeCode).toBe(4401);
  });

  it('closes with 4401 after 10 s without a register message', async () => {
    vi.useFakeTimers({ toFake: ['setTimeout'] });
    const phone = await openPushSocket(pushServer.url);

    vi.advanceTimersByTime(10 * SECOND_MS);

    expect(await phone.closeCode).toBe(4401);
  });

  it('ignores a malformed message', async () => {
    const owner = await createTestOwner(apiServer);
    const phone = await openPushSocket(pushServer.url);

    phone.socket.send('{');
    phone.sendMessage({ type: 'register', token: owner.token });

    expect(await phone.receiveMessage()).toEqual({ type: 'registered' });
  });

  it('closes with 1009 for an oversized message', async () => {
    const phone = await openPushSocket(pushServer.url);

    phone.socket.send('x'.repeat(5000));

    expect(await phone.closeCode).toBe(1009);
  });
});

describe('a new alert', () => {
  it("reaches each of the owner's phones, on any process", async () => {
    const { owner, tracker } = await createTestBike(apiServer);
    const firstPhone = await connectPhone(apiServer.url, owner);
    const secondPhone = await connectPhone(
      pushServer.url,
      await createTestOwner(apiServer, owner.email)
    );

    await raiseSpeedAlerts(clock, tracker, 52);

    const [expectedAlert] = (await fetchAlertPage(owner)).items;
    expect(await firstPhone.receiveAlert()).toEqual(expectedAlert);
    expect(await secondPhone.receiveAlert()).toEqual(expectedAlert);
  });

  it("does not reach another owner's phone", async () => {
    const { owner, tracker } = await createTestBike(apiServer);
    const { tracker: otherTracker } = await createTestBike(apiServer);
    const phone = await connectPhone(pushServer.url, owner);

    await raiseSpeedAlerts(clock, otherTracker, 99);
    await raiseSpeedAlerts(clock, tracker, 52);

    expect((await phone.receiveAlert()).event.speedKmh).toBe(52);
  });
});

describe('catch-up', () => {
  async function receiveCatchUpSpeeds(owner) {
    const phone = await connectPhone(pushServer.url, owner);
    const alerts = await phone.receiveQueuedAlerts();
    return alerts.map(alert => alert.event.speedKmh);
  }

  it('sends the missed alerts, oldest first', async () => {
    const { owner, tracker } = await createTestBike(apiServer);

    await raiseSpeedAlerts(clock, tracker, 51, 52, 53);

    expect(await receiveCatchUpSpeeds(owner)).toEqual([51, 52, 53]);
  });

  it('omits an acknowledged alert', async () => {
    const { owner, tracker } = await createTestBike(apiServer);
    const phone = await connectPhone(pushServer.url, owner);
    await raiseSpeedAlerts(clock, tracker, 51, 52);

    await acknowledgeAlert(pushServer, phone, await phone.receiveAlert());

    expect(await receiveCatchUpSpeeds(owner)).toEqual([52]);
  });

  it("ignores another owner's acknowledgement", async () => {
    const { owner, tracker } = await createTestBike(apiServer);
    const otherPhone = await connectPhone(
      pushServer.url,
      await createTestOwner(apiServer)
    );
    await raiseSpeedAlerts(clock, tracker, 52);
    const [alert] = (await fetchAlertPage(owner)).items;

    otherPhone.sendMessage({ type: 'ack', alertId: alert.id });
    await otherPhone.receiveQueuedAlerts();

    expect(await receiveCatchUpSpeeds(owner)).toEqual([52]);
  });

  it('omits a read alert', async () => {
    const { owner, tracker } = await createTestBike(apiServer);
    await raiseSpeedAlerts(clock, tracker, 51, 52);
    const [newestAlert] = (await fetchAlertPage(owner)).items;

    await owner.api.post('/alerts/read').send({ ids: [newestAlert.id] });

    expect(await receiveCatchUpSpeeds(owner)).toEqual([51]);
  });

  it('omits an alert that is over an hour old', async () => {
    const { owner, tracker } = await createTestBike(apiServer);
    await raiseSpeedAlerts(clock, tracker, 51);
    await raiseSpeedAlerts(clock, tracker, 52);

    clock.advanceTime(HOUR_MS);

    expect(await receiveCatchUpSpeeds(owner)).toEqual([52]);
  });
});

describe('a deleted session', () => {
  it('closes its socket with 4401 at sign-out', async () => {
    const owner = await createTestOwner(apiServer);
    const phone = await connectPhone(pushServer.url, owner);

    await owner.api.post('/auth/sign-out').expect(204);

    expect(await phone.closeCode).toBe(4401);
  });

  it('closes its socket with 4401 when the account is deleted', async () => {
    const { owner, tracker } = await createTestBike(apiServer);
    await raiseSpeedAlerts(clock, tracker, 52);
    const phone = await connectPhone(pushServer.url, owner);

    await pool.query('DELETE FROM users WHERE id = $1', [owner.id]);

    expect(await phone.closeCode).toBe(4401);
  });

  it("leaves the owner's other phone connected", async () => {
    const { owner, tracker } = await createTestBike(apiServer);
    const otherPhone = await connectPhone(
      pushServer.url,
      await createTestOwner(apiServer, owner.email)
    );

    await owner.api.post('/auth/sign-out').expect(204);
    await raiseSpeedAlerts(clock, tracker, 52);

    expect((await otherPhone.receiveAlert()).event.speedKmh).toBe(52);
  });
});

describe('a lost LISTEN connection', () => {
  it('delivers the alerts of the outage without repeating earlier ones', async () => {
    const { owner, tracker } = await createTestBike(apiServer);
    const phone = await connectPhone(pushServer.url, owner);
    await raiseSpeedAlerts(clock, tracker, 51);
    await phone.receiveAlert();

    await expect.poll(terminateListenConnections).toBeGreaterThan(0);
    await raiseSpeedAlerts(clock, tracker, 52);

    expect((await phone.receiveAlert()).event.speedKmh).toBe(52);
  });

  it('closes the socket of a session that was deleted during the outage', async () => {
    const owner = await createTestOwner(apiServer);
    const phone = await connectPhone(pushServer.url, owner);

    await expect.poll(terminateListenConnections).toBeGreaterThan(0);
    await owner.api.post('/auth/sign-out').expect(204);

    expect(await phone.closeCode).toBe(4401);
  });
});

describe('the server', () => {
  it('closes sockets with 1001 at shutdown', async () => {
    const server = await startAdditionalServer();
    const phone = await connectPhone(
      server.url,
      await createTestOwner(apiServer)
    );

    await server.stop();

    expect(await phone.closeCode).toBe(1001);
  });

  it('terminates a socket that has not answered the previous ping frame', async () => {
    vi.useFakeTimers({ toFake: ['setInterval'] });
    const server = await startAdditionalServer();
    const phone = await connectPhone(
      server.url,
      await createTestOwner(apiServer)
    );

    // Both intervals run before the event loop can deliver a pong frame.
    vi.advanceTimersByTime(90 * SECOND_MS);

    expect(await phone.closeCode).toBe(1006);
    await server.stop();
  });
});
