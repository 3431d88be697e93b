import { DAY_MS, MINUTE_MS } from '@spokewatch/shared';
import { afterAll, describe, expect, it } from 'vitest';
import {
  countResponses,
  createPosition,
  createTestBike,
  createTestOwner,
  createTestTracker,
  fetchLatestPosition,
  requestPairing,
  sendConcurrently,
} from '../../../test/factories';
import { startTestServer } from '../../../test/testServer';

const server = await startTestServer();
const { clock } = server;
afterAll(server.stop);

async function createOwnerAndTracker() {
  return {
    owner: await createTestOwner(server),
    tracker: await createTestTracker(server),
  };
}

describe('POST /bikes/pair', () => {
  it('adds an active bike to the list of the owner', async () => {
    const { owner, tracker } = await createOwnerAndTracker();

    await requestPairing(owner, tracker, ' Blue bike ').expect(201);

    const { body } = await owner.api.get('/bikes');
    expect(body.items).toMatchObject([
      {
        ownerId: owner.id,
        frameNumber: tracker.frameNumber,
        nickname: 'Blue bike',
        state: 'active',
      },
    ]);
  });

  it('ignores letter case, spaces and hyphens in both codes', async () => {
    const { owner, tracker } = await createOwnerAndTracker();
    const retypeCode = code => ` ${code.toLowerCase().replace('-', ' ')}-`;

    await requestPairing(owner, {
      frameNumber: retypeCode(tracker.frameNumber),
      trackerCode: retypeCode(tracker.trackerCode),
    }).expect(201);
  });

  it.each(['frameNumber', 'trackerCode'])(
    'returns 404 for a wrong %s',
    async field => {
      const { owner, tracker } = await createOwnerAndTracker();

      const { body } = await requestPairing(owner, {
        ...tracker,
        [field]: 'WRONG',
      }).expect(404);

      expect(body.error.code).toBe('tracker_not_found');
    }
  );

  it('returns 409 for a tracker that is already paired', async () => {
    const { tracker } = await createTestBike(server);

    const { body } = await requestPairing(
      await createTestOwner(server),
      tracker
    ).expect(409);

    expect(body.error.code).toBe('tracker_already_paired');
  });

  it('pairs a tracker with exactly one of several concurrent owners', async () => {
    const tracker = await createTestTracker(server);
    const owners = await sendConcurrently(6, () => createTestOwner(server));

    const responses = await Promise.all(
      owners.map(owner => requestPairing(owner, tracker))
    );

    expect(responses.map(response => response.status).sort()).toEqual([
      201, 409, 409, 409, 409, 409,
    ]);
  });

  it('allows 10 bikes, also under concurrent requests', async () => {
    const owner = await createTestOwner(server);
    await sendConcurrently(8, () => createTestBike(server, owner));
    const trackers = await sendConcurrently(5, () => createTestTracker(server));

    const responses = await Promise.all(
      trackers.map(tracker => requestPairing(owner, tracker))
    );

    expect(countResponses(responses, 201)).toBe(2);
  });

  it('returns 429 after 10 failed attempts', async () => {
    const { owner, tracker } = await createOwnerAndTracker();
    await sendConcurrently(10, () =>
      requestPairing(owner, { ...tracker, trackerCode: 'WRONG' }).expect(404)
    );

    await requestPairing(owner, tracker).expect(429);
  });

  it.each(['', ' ', 'x'.repeat(41), 'a\0b'])(
    'returns 400 naming nickname for %j',
    async nickname => {
      const { owner, tracker } = await createOwnerAndTracker();

      const { body } = await requestPairing(owner, tracker, nickname).expect(
        400
      );

      expect(body.error.message).toMatch(/^nickname: /);
    }
  );

  it('accepts a nickname of 40 emoji', async () => {
    const { owner, tracker } = await createOwnerAndTracker();
    const nickname = '🚲'.repeat(40);

    const { body } = await requestPairing(owner, tracker, nickname);

    expect(body.nickname).toBe(nickname);
  });

  it('starts the bike with the latest fix of the unpaired tracker', async () => {
    const { owner, tracker } = await createOwnerAndTracker();
    const newestPosition = createPosition(clock.getTimestamp(-DAY_MS), {
      northM: 100,
    });
    await tracker.sendPositions(
      newestPosition,
      createPosition(clock.getTimestamp(-2 * DAY_MS))
    );

    const { body: bike } = await requestPairing(owner, tracker);

    expect((await fetchLatestPosition(owner, bike)).position).toMatchObject(
      newestPosition
    );
  });
});

describe('PATCH /bikes/:id', () => {
  it('renames the bike', async () => {
    const { owner, bike } = await createTestBike(server);

    await owner.api
      .patch(`/bikes/${bike.id}`)
      .send({ nickname: 'Red bike' })
      .expect(200);

    const { body } = await owner.api.get('/bikes');
    expect(body.items).toMatchObject([{ nickname: 'Red bike' }]);
  });
});

describe('GET /bikes/:id/positions/latest', () => {
  it('returns nulls before the first report', async () => {
    const { owner, bike } = await createTestBike(server);

    expect(await fetchLatestPosition(owner, bike)).toEqual({
      position: null,
      lastReportAt: null,
      trackerOnline: false,
    });
  });

  it.each([
    [29, true],
    [31, false],
  ])(
    '%i minutes after a report, returns trackerOnline %s',
    async (minutes, expectedOnline) => {
      const { owner, tracker, bike } = await createTestBike(server);
      await tracker.sendReport({});

      clock.advanceTime(minutes * MINUTE_MS);

      expect((await fetchLatestPosition(owner, bike)).trackerOnline).toBe(
        expectedOnline
      );
    }
  );

  it('keeps the last known batteryPct when a position has none', async () => {
    const { owner, tracker, bike } = await createTestBike(server);
    await tracker.sendPositions(
      createPosition(clock.getTimestamp(-MINUTE_MS), { batteryPct: 80 })
    );

    await tracker.sendPositions(createPosition(clock.getTimestamp()));

    expect((await fetchLatestPosition(owner, bike)).position.batteryPct).toBe(
      80
    );
  });
});
