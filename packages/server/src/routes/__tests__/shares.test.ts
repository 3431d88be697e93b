import {
  HOUR_MS,
  MAX_ACTIVE_SHARES_PER_BIKE,
  MINUTE_MS,
} from '@spokewatch/shared';
import { afterAll, describe, expect, it } from 'vitest';
import { findTablesContaining } from '../../../test/databaseSearch';
import {
  countResponses,
  createTestBike,
  createTestOwner,
  sendConcurrently,
} from '../../../test/factories';
import { createTestShare, requestShare } from '../../../test/shareFactories';
import { startTestServer } from '../../../test/testServer';

const server = await startTestServer();
const { clock } = server;
afterAll(server.stop);

async function listShareIds(owner, query = {}) {
  const { body } = await owner.api.get('/shares').query(query).expect(200);
  return body.items.map(share => share.id);
}

describe('POST /shares', () => {
  it.each([1, 24, 168])(
    'creates a share that expires after %i h',
    async durationHours => {
      const { owner, bike } = await createTestBike(server);

      const { body } = await requestShare(owner, bike, durationHours).expect(
        201
      );

      expect(body).toMatchObject({
        bikeId: bike.id,
        expiresAt: clock.getTimestamp(durationHours * HOUR_MS),
        revoked: false,
      });
    }
  );

  it('returns a URL under PUBLIC_BASE_URL', async () => {
    const { share } = await createTestShare(server);

    expect(share.url).toBe(`https://api.spokewatch.test/s/${share.token}`);
  });

  it('returns a token of 32 bytes', async () => {
    const { share } = await createTestShare(server);

    expect(Buffer.from(share.token, 'base64url')).toHaveLength(32);
  });

  it('does not store the token in plain text', async () => {
    const { share } = await createTestShare(server);

    expect(await findTablesContaining(server.pool, share.token)).toEqual([]);
  });

  it.each([0, 2, '24', null])(
    'returns 400 for durationHours %j',
    async durationHours => {
      const { owner, bike } = await createTestBike(server);

      const { body } = await requestShare(owner, bike, durationHours).expect(
        400
      );

      expect(body.error.message).toContain('durationHours');
    }
  );

  it('enforces the limit of active shares under concurrent requests', async () => {
    const { owner, bike } = await createTestBike(server);
    for (let count = 1; count < MAX_ACTIVE_SHARES_PER_BIKE; count++) {
      await requestShare(owner, bike).expect(201);
    }

    const responses = await sendConcurrently(5, () =>
      requestShare(owner, bike)
    );

    expect(countResponses(responses, 201)).toBe(1);
    expect(countResponses(responses, 409)).toBe(4);
  });

  it('deletes the ended shares of the bike', async () => {
    const { owner, bike, share } = await createTestShare(server);
    clock.advanceTime(HOUR_MS);

    await requestShare(owner, bike).expect(201);

    expect(await findTablesContaining(server.pool, share.id)).toEqual([]);
  });
});

describe('GET /shares', () => {
  it('lists the newest share first', async () => {
    const { owner, bike, share } = await createTestShare(server);
    clock.advanceTime(MINUTE_MS);
    const { body: newerShare } = await requestShare(owner, bike);

    expect(await listShareIds(owner)).toEqual([newerShare.id, share.id]);
  });

  it('omits the token and the URL', async () => {
    const { owner, share } = await createTestShare(server);
    const { token, url, ...expectedShare } = share;

    const { body } = await owner.api.get('/shares');

    expect(body.items).toEqual([expectedShare]);
  });

  it('filters by bikeId', async () => {
    const { owner, bike, share } = await createTestShare(server);
    const { bike: secondBike } = await createTestBike(server, owner);
    await requestShare(owner, secondBike).expect(201);

    expect(await listShareIds(owner, { bikeId: bike.id })).toEqual([share.id]);
  });

  it('omits an expired share', async () => {
    const { owner } = await createTestShare(server);

    clock.advanceTime(HOUR_MS);

    expect(await listShareIds(owner)).toEqual([]);
  });
});

describe('DELETE /shares/:id', () => {
  it('revokes only that share', async () => {
    const { owner, bike, share } = await createTestShare(server);
    const { body: otherShare } = await requestShare(owner, bike);

    await owner.api.delete(`/shares/${share.id}`).expect(204);

    expect(await listShareIds(owner)).toEqual([otherShare.id]);
  });

  it('accepts a repeated request', async () => {
    const { owner, share } = await createTestShare(server);
    await owner.api.delete(`/shares/${share.id}`);

    await owner.api.delete(`/shares/${share.id}`).expect(204);
  });

  it('does not revoke the share of another owner', async () => {
    const { owner, share } = await createTestShare(server);
    const otherOwner = await createTestOwner(server);

    await otherOwner.api.delete(`/shares/${share.id}`).expect(404);

    expect(await listShareIds(owner)).toEqual([share.id]);
  });
});
