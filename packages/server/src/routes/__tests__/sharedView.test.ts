import { HOUR_MS } from '@spokewatch/shared';
import { afterAll, describe, expect, it } from 'vitest';
import { createPosition, ORIGIN } from '../../../test/factories';
import { createTestShare } from '../../../test/shareFactories';
import { startTestServer } from '../../../test/testServer';

const server = await startTestServer({
  MAP_TILE_URL: 'https://{s}.tiles.test/{z}/{x}/{y}.png?key=public',
  MAP_TILE_ATTRIBUTION: '</script> $& Test tiles',
});
const { clock } = server;
afterAll(server.stop);

const ENDED_BODY = { status: 'ended' };

function requestPosition({ token }) {
  return server.api.get(`/s/${token}/position`);
}

describe('GET /s/:token/position', () => {
  it('returns the coordinates and time of the latest fix, and nothing else', async () => {
    const { share, tracker } = await createTestShare(server);
    const ts = clock.getTimestamp();
    await tracker.sendPositions(
      createPosition(ts, { speedKmh: 20, batteryPct: 80 })
    );

    await requestPosition(share).expect(200, {
      status: 'active',
      position: { ...ORIGIN, ts },
    });
  });

  it('returns a null position before the first fix', async () => {
    const { share } = await createTestShare(server);

    await requestPosition(share).expect(200, {
      status: 'active',
      position: null,
    });
  });

  it('ends exactly at expiresAt', async () => {
    const { share } = await createTestShare(server);

    clock.advanceTime(HOUR_MS - 1);
    await requestPosition(share).expect(200);

    clock.advanceTime(1);
    await requestPosition(share).expect(410, ENDED_BODY);
  });

  it('returns ended for a revoked token', async () => {
    const { owner, share } = await createTestShare(server);

    await owner.api.delete(`/shares/${share.id}`);

    await requestPosition(share).expect(410, ENDED_BODY);
  });

  it.each(['unknown', '%00', 'truncated%2', 'assets'])(
    'returns ended for the unknown token %s',
    async token => {
      await requestPosition({ token }).expect(410, ENDED_BODY);
    }
  );
});

describe('GET /s/:token', () => {
  it.each(['unknown', 'truncated%2'])(
    'returns the same page for an active token and for %s',
    async unknownToken => {
      const { share } = await createTestShare(server);

      const { text } = await server.api.get(`/s/${share.token}`).expect(200);

      await server.api.get(`/s/${unknownToken}`).expect(200, text);
    }
  );

  it('redirects a URL with a trailing slash', async () => {
    await server.api
      .get('/s/token/')
      .expect(302)
      .expect('Location', '../token');
  });

  it('allows images from each tile subdomain', async () => {
    const { headers } = await server.api.get('/s/token');

    expect(headers['content-security-policy'].split(';')).toContain(
      "img-src 'self' data: https://a.tiles.test https://b.tiles.test https://c.tiles.test"
    );
  });

  it('does not upgrade plain HTTP requests', async () => {
    const { headers } = await server.api.get('/s/token');

    expect(headers['content-security-policy']).not.toContain(
      'upgrade-insecure-requests'
    );
  });

  it('embeds MAP_TILE_ATTRIBUTION without ending the script element', async () => {
    const { text } = await server.api.get('/s/token');

    const [, settingsJson] = /id="settings".*?>(.*?)<\/script>/s.exec(text);

    expect(JSON.parse(settingsJson).tileAttribution).toBe(
      server.config.MAP_TILE_ATTRIBUTION
    );
  });
});

describe.each(['/s/:token', '/s/:token/position'])(
  'the privacy of %s',
  route => {
    it.each([
      ['Cache-Control', 'no-store'],
      ['Referrer-Policy', 'no-referrer'],
      ['X-Robots-Tag', 'noindex, nofollow'],
    ])('sets %s to %s', async (name, expectedValue) => {
      const { share } = await createTestShare(server);

      await server.api
        .get(route.replace(':token', share.token))
        .expect(name, expectedValue);
    });

    it('keeps the token out of the access log', async () => {
      const { share } = await createTestShare(server);
      server.logLines.length = 0;

      await server.api.get(route.replace(':token', share.token));

      await expect.poll(() => server.logLines.join()).toContain(route);
      expect(server.logLines.join()).not.toContain(share.token);
    });
  }
);
