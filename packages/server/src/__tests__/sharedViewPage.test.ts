// The Shared View in Chromium.

import { createServer } from 'node:http';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@spokewatch/shared';
import express from 'express';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { createTileRouter } from '../../dev/fakeServices/tiles';
import { launchChromium, PHONE_VIEWPORT } from '../../test/chromium';
import { createPosition } from '../../test/factories';
import { createTestShare } from '../../test/shareFactories';
import { startTestServer } from '../../test/testServer';
import { closeHttpServer, listenOnPort } from '../services/network';

const MAX_UPDATE_DELAY_MS = 15 * SECOND_MS;
const ACCENT_COLOR = 'rgb(11, 122, 91)';
const STALE_COLOR = 'rgb(107, 116, 112)';

const browser = await launchChromium();
const tileServer = createServer(express().use(createTileRouter()));
const tileOrigin = `http://127.0.0.1:${await listenOnPort(tileServer, 0, '127.0.0.1')}`;
const server = await startTestServer({
  MAP_TILE_URL: `${tileOrigin}/tiles/{z}/{x}/{y}.svg`,
});
const { clock } = server;

afterAll(async () => {
  await browser.close();
  await server.stop();
  await closeHttpServer(tileServer);
});

/** Opens a new share. The viewer's clock is days behind the server's. A null `fixAgeMs` means no fix. */
async function openSharedView({ fixAgeMs = 0 } = {}) {
  const { owner, tracker, share } = await createTestShare(server);
  if (fixAgeMs !== null) {
    await tracker.sendPositions(createPosition(clock.getTimestamp(-fixAgeMs)));
  }
  const page = await browser.newPage({ viewport: PHONE_VIEWPORT });
  onTestFinished(() => page.close());
  await page.clock.install({ time: clock.getTimestamp(-10 * DAY_MS) });
  await page.goto(`${server.url}/s/${share.token}`);
  await page.getByText('Finding the bike').waitFor({ state: 'hidden' });
  const marker = page.getByRole('img', { name: 'The bike on the map' });
  return { owner, tracker, share, page, marker };
}

function expectVisibleText(page, text) {
  return expect.poll(() => page.locator('main').innerText()).toContain(text);
}

async function moveBikeEast({ tracker, page }) {
  clock.advanceTime(SECOND_MS);
  await tracker.sendPositions(
    createPosition(clock.getTimestamp(), { eastM: 100 })
  );
  await page.clock.fastForward(MAX_UPDATE_DELAY_MS);
}

async function getOffsetFromCenterPx(marker) {
  const { x, width } = await marker.boundingBox();
  return Math.abs(x + width / 2 - PHONE_VIEWPORT.width / 2);
}

async function dragMapEast(page) {
  await page.mouse.move(100, 200);
  await page.mouse.down();
  await page.mouse.move(150, 200, { steps: 5 });
  // A pause before the release prevents Leaflet's inertia.
  await page.clock.runFor(SECOND_MS);
  await page.mouse.up();
}

describe('acceptance check 7: Share ending', () => {
  it('replaces the marker with the ended message after revocation, without a reload', async () => {
    const { owner, share, page, marker } = await openSharedView();
    await marker.waitFor();

    await owner.api.delete(`/shares/${share.id}`).expect(204);
    await page.clock.fastForward(MAX_UPDATE_DELAY_MS);

    await expectVisibleText(page, 'This share has ended');
    expect(await marker.count()).toBe(0);
  });

  it('shows the ended message when a revoked link is opened', async () => {
    const { owner, share, page } = await openSharedView();
    await owner.api.delete(`/shares/${share.id}`).expect(204);

    await page.reload();

    await expectVisibleText(page, 'This share has ended');
  });
});

describe('the Shared View', () => {
  it('shows the ended message after expiry', async () => {
    const { page } = await openSharedView();

    clock.advanceTime(HOUR_MS);
    await page.clock.fastForward(MAX_UPDATE_DELAY_MS);

    await expectVisibleText(page, 'This share has ended');
  });

  it.each([
    ['just now', 0],
    ['5 min ago', 5 * MINUTE_MS],
    ['3 hours ago', 3 * HOUR_MS],
    ['4 days ago', 4 * DAY_MS],
  ])(
    "shows the age %s by the server's clock",
    async (expectedAge, fixAgeMs) => {
      const { page } = await openSharedView({ fixAgeMs });

      await expectVisibleText(page, `Last seen ${expectedAge}`);
    }
  );

  it.each([
    [29, ACCENT_COLOR],
    [31, STALE_COLOR],
  ])(
    'draws a fix that is %i minutes old in %s',
    async (ageMinutes, expectedColor) => {
      const { marker } = await openSharedView({
        fixAgeMs: ageMinutes * MINUTE_MS,
      });

      const color = await marker.evaluate(
        element => getComputedStyle(element).backgroundColor
      );

      expect(color).toBe(expectedColor);
    }
  );

  it('says when the bike has no fix', async () => {
    const { page } = await openSharedView({ fixAgeMs: null });

    await expectVisibleText(page, 'No location yet');
  });

  it('centres the map on a first fix that arrives later', async () => {
    const view = await openSharedView({ fixAgeMs: null });

    await moveBikeEast(view);

    expect(await getOffsetFromCenterPx(view.marker)).toBeLessThan(2);
  });

  it('moves the marker, not the map, after the viewer pans', async () => {
    const view = await openSharedView();
    await dragMapEast(view.page);
    const offsetPx = await getOffsetFromCenterPx(view.marker);

    await moveBikeEast(view);

    await expect
      .poll(() => getOffsetFromCenterPx(view.marker))
      .toBeGreaterThan(offsetPx + 50);
  });

  it('returns to the bike with the centre button', async () => {
    const { page, marker } = await openSharedView();
    await dragMapEast(page);

    await page.getByRole('button', { name: 'Centre on bike' }).click();

    await expect.poll(() => getOffsetFromCenterPx(marker)).toBeLessThan(2);
  });

  it('shows a notice only while the connection is lost', async () => {
    const { page } = await openSharedView();

    await page.context().setOffline(true);
    await page.clock.fastForward(MAX_UPDATE_DELAY_MS);
    await expectVisibleText(page, 'Connection lost');

    await page.context().setOffline(false);
    await page.clock.fastForward(MAX_UPDATE_DELAY_MS);
    await expect
      .poll(() => page.getByText('Connection lost').isVisible())
      .toBe(false);
  });

  it('keeps the age current without a connection', async () => {
    const { page } = await openSharedView();

    await page.context().setOffline(true);
    await page.clock.fastForward(40 * MINUTE_MS);

    await expectVisibleText(page, 'Last seen 40 min ago');
  });

  it('loads tiles without sending a referrer', async () => {
    const referrers = new Set();
    tileServer.on('request', request => referrers.add(request.headers.referer));

    const { page } = await openSharedView();
    await page.locator('.leaflet-tile-loaded').first().waitFor();

    expect([...referrers]).toEqual([undefined]);
  });

  it('loads without a console message, such as a policy violation', async () => {
    const { page } = await openSharedView();
    await page.locator('.leaflet-tile-loaded').first().waitFor();

    const messages = await page.consoleMessages();

    expect(messages.map(message => message.text())).toEqual([]);
  });
});
