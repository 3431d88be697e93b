import { MINUTE_MS } from '@spokewatch/shared';
import { afterAll, describe, expect, it } from 'vitest';
import {
  fetchAlertPage,
  fetchAlertTypes,
  raiseSpeedAlerts,
} from '../../../test/alertFactories';
import {
  createTestBike,
  createTestOwner,
  ORIGIN,
  sendConcurrently,
} from '../../../test/factories';
import { startTestServer } from '../../../test/testServer';

const server = await startTestServer();
const { clock } = server;
afterAll(server.stop);

async function createInbox(...speedsKmh) {
  const testBike = await createTestBike(server);
  await raiseSpeedAlerts(clock, testBike.tracker, ...speedsKmh);
  const { items: alerts } = await fetchAlertPage(testBike.owner);
  return { ...testBike, alerts };
}

function listSpeeds(page) {
  return page.items.map(alert => alert.event.speedKmh);
}

function markRead(owner, ids) {
  return owner.api.post('/alerts/read').send({ ids }).expect(204);
}

function markAllRead(owner, newestAlertId) {
  return owner.api.post('/alerts/read-all').send({ newestAlertId }).expect(204);
}

describe('GET /alerts', () => {
  it('returns each alert with its event', async () => {
    const { bike, alerts } = await createInbox(52);

    expect(alerts).toEqual([
      {
        id: expect.any(String),
        eventId: alerts[0].event.id,
        sentAt: clock.getTimestamp(),
        read: false,
        bikeNickname: 'Blue bike',
        event: {
          id: expect.any(String),
          bikeId: bike.id,
          ts: clock.getTimestamp(),
          type: 'speed',
          ...ORIGIN,
          speedKmh: 52,
          geofenceId: null,
          geofenceName: null,
        },
      },
    ]);
  });

  it("pages through all of the owner's bikes, newest first", async () => {
    const { owner, tracker } = await createInbox(51, 52, 53);
    const { tracker: secondTracker } = await createTestBike(server, owner);
    await raiseSpeedAlerts(clock, secondTracker, 54);
    await raiseSpeedAlerts(clock, tracker, 55);

    const firstPage = await fetchAlertPage(owner, { limit: 3 });
    const secondPage = await fetchAlertPage(owner, {
      limit: 3,
      cursor: firstPage.nextCursor,
    });

    expect(listSpeeds(firstPage)).toEqual([55, 54, 53]);
    expect(listSpeeds(secondPage)).toEqual([52, 51]);
    expect(secondPage.nextCursor).toBeNull();
  });

  it('lists a late event as the newest alert', async () => {
    const { owner, tracker } = await createInbox(52);

    await tracker.sendReport({
      events: [{ type: 'fall', ts: clock.getTimestamp(-10 * MINUTE_MS) }],
    });

    expect(await fetchAlertTypes(owner)).toEqual(['speed', 'fall']);
  });

  it('counts the unread alerts beyond the page', async () => {
    const { owner } = await createInbox(51, 52, 53);

    expect((await fetchAlertPage(owner, { limit: 1 })).unreadCount).toBe(3);
  });

  it('does not count deleted alerts', async () => {
    const { owner, alerts } = await createInbox(51, 52);

    await server.pool.query('DELETE FROM alerts WHERE id = $1', [alerts[0].id]);

    expect((await fetchAlertPage(owner)).unreadCount).toBe(1);
  });

  it("omits another owner's alerts", async () => {
    await createInbox(52);

    expect(await fetchAlertPage(await createTestOwner(server))).toEqual({
      items: [],
      nextCursor: null,
      unreadCount: 0,
    });
  });
});

describe('POST /alerts/read', () => {
  it('marks only the given alerts', async () => {
    const { owner, alerts } = await createInbox(51, 52);

    await markRead(owner, [alerts[0].id, 'unknown']);

    expect(await fetchAlertPage(owner)).toMatchObject({
      items: [{ read: true }, { read: false }],
      unreadCount: 1,
    });
  });

  it('counts an alert once under concurrent requests', async () => {
    const { owner, alerts } = await createInbox(51, 52);

    await sendConcurrently(5, () => markRead(owner, [alerts[0].id]));

    expect((await fetchAlertPage(owner)).unreadCount).toBe(1);
  });

  it("ignores another owner's alert", async () => {
    const { owner, alerts } = await createInbox(52);

    await markRead(await createTestOwner(server), [alerts[0].id]);

    expect((await fetchAlertPage(owner)).unreadCount).toBe(1);
  });
});

describe('POST /alerts/read-all', () => {
  it('leaves the alerts after newestAlertId unread', async () => {
    const { owner, alerts } = await createInbox(51, 52, 53);

    await markAllRead(owner, alerts[1].id);

    expect(await fetchAlertPage(owner)).toMatchObject({
      items: [{ read: false }, { read: true }, { read: true }],
      unreadCount: 1,
    });
  });

  it("ignores another owner's alert", async () => {
    const { owner, alerts } = await createInbox(52);

    await markAllRead(await createTestOwner(server), alerts[0].id);

    expect((await fetchAlertPage(owner)).unreadCount).toBe(1);
  });
});
