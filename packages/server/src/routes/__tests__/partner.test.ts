import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@spokewatch/shared';
import { afterAll, describe, expect, it } from 'vitest';
import {
  createPosition,
  createTestOwner,
  requestPairing,
  sendConcurrently,
} from '../../../test/factories';
import {
  buyPolicy,
  createInsuredBike,
  createPartnerClient,
  createTestCase,
  requestCase,
  requestStatusChange,
  unpairBike,
} from '../../../test/insuranceFactories';
import { startTestServer } from '../../../test/testServer';

const server = await startTestServer();
const { clock } = server;
const partner = createPartnerClient(server);
afterAll(server.stop);

async function listBikeStates(owner) {
  return (await owner.api.get('/bikes')).body.items.map(bike => bike.state);
}

/** Follows nextCursor with two items a page. */
async function listAllItems(path, query = {}) {
  const items = [];
  let cursor;
  while (cursor !== null) {
    const { body } = await partner
      .get(path)
      .query({ ...query, cursor, limit: 2 })
      .expect(200);
    items.push(...body.items);
    cursor = body.nextCursor;
  }
  return items;
}

async function createClosedCase(outcome) {
  const testCase = await createTestCase(server);
  await requestStatusChange(
    server,
    testCase.bikeCase,
    'closed',
    outcome
  ).expect(200);
  return testCase;
}

describe('partner authentication', () => {
  it('returns 401 without a key', async () => {
    await server.api.get('/partner/cases').expect(401);
  });

  it("returns 401 for an owner's session token", async () => {
    const owner = await createTestOwner(server);

    await owner.api.get('/partner/cases').expect(401);
  });

  it("does not accept the partner key on an owner's route", async () => {
    await partner.get('/cases').expect(401);
  });
});

describe('GET /partner/cases', () => {
  it('lists the newest case first', async () => {
    await createTestCase(server);
    clock.advanceTime(MINUTE_MS);
    const { bikeCase } = await createTestCase(server);

    const { body } = await partner.get('/partner/cases').expect(200);

    expect(body.items[0].id).toBe(bikeCase.id);
  });

  it('pages through cases of the same instant without a gap or a repeat', async () => {
    const testCases = await sendConcurrently(5, () => createTestCase(server));
    const expectedIds = testCases.map(({ bikeCase }) => bikeCase.id).sort();

    const ids = (await listAllItems('/partner/cases')).map(({ id }) => id);

    expect(ids.filter(id => expectedIds.includes(id)).sort()).toEqual(
      expectedIds
    );
  });

  it('filters by status', async () => {
    await createTestCase(server);
    await createClosedCase('recovered');

    const items = await listAllItems('/partner/cases', { status: 'closed' });

    expect(new Set(items.map(({ status }) => status))).toEqual(
      new Set(['closed'])
    );
  });

  it.each(['status', 'cursor', 'limit'])('names an invalid %s', async field => {
    const { body } = await partner
      .get('/partner/cases')
      .query({ [field]: 'invalid' })
      .expect(400);

    expect(body.error.message).toMatch(new RegExp(`^${field}`));
  });
});

describe('GET /partner/cases/:id', () => {
  it('adds the frame number, the owner and the policy', async () => {
    const { owner, tracker, bikeCase } = await createTestCase(server);

    await partner.get(`/partner/cases/${bikeCase.id}`).expect(200, {
      ...bikeCase,
      frameNumber: tracker.frameNumber,
      ownerEmail: owner.email,
      policyLevel: 'comprehensive',
      policyPaidAt: clock.getTimestamp(),
    });
  });

  it('keeps the policy of the submission after an upgrade', async () => {
    const { owner, bike } = await createInsuredBike(server, 'theft');
    const policyPaidAt = clock.getTimestamp();
    clock.advanceTime(DAY_MS);
    const { body: bikeCase } = await requestCase(owner, bike);
    await buyPolicy(server, owner, bike, 'comprehensive');

    const { body } = await partner.get(`/partner/cases/${bikeCase.id}`);

    expect(body).toMatchObject({ policyLevel: 'theft', policyPaidAt });
  });

  it('returns 404 for an id that is not a UUID', async () => {
    await partner.get('/partner/cases/unknown').expect(404);
  });
});

describe('PATCH /partner/cases/:id', () => {
  it('allows skipping a status', async () => {
    const { bikeCase } = await createTestCase(server);

    await requestStatusChange(server, bikeCase, 'resolved').expect(200);
  });

  it("appends to the owner's status history", async () => {
    const { owner, bikeCase } = await createTestCase(server);
    clock.advanceTime(MINUTE_MS);

    await requestStatusChange(server, bikeCase, 'in_progress').expect(200);

    const { body } = await owner.api.get(`/cases/${bikeCase.id}`);
    expect(body.statusHistory).toEqual([
      { status: 'submitted', ts: bikeCase.createdAt },
      { status: 'in_progress', ts: clock.getTimestamp() },
    ]);
  });

  it('records one change for 10 concurrent identical requests', async () => {
    const { bikeCase } = await createTestCase(server);

    await sendConcurrently(10, () =>
      requestStatusChange(server, bikeCase, 'accepted').expect(200)
    );

    const { body } = await partner.get(`/partner/cases/${bikeCase.id}`);
    expect(body.statusHistory).toHaveLength(2);
  });

  it('returns 409 for a step backward', async () => {
    const { bikeCase } = await createTestCase(server);
    await requestStatusChange(server, bikeCase, 'in_progress');

    const { body } = await requestStatusChange(
      server,
      bikeCase,
      'accepted'
    ).expect(409);

    expect(body.error.code).toBe('invalid_status_transition');
  });

  it('returns 404 for an unknown id', async () => {
    await requestStatusChange(server, { id: randomUUID() }, 'accepted').expect(
      404
    );
  });

  it.each([
    ['stolen', 'closed', undefined],
    ['stolen', 'resolved', 'recovered'],
    ['breakdown', 'closed', 'recovered'],
  ])(
    'returns 400 for kind %s, status %s and outcome %s',
    async (kind, status, outcome) => {
      const { bikeCase } = await createTestCase(server, kind);

      const { body } = await requestStatusChange(
        server,
        bikeCase,
        status,
        outcome
      ).expect(400);

      expect(body.error.message).toMatch(/^outcome/);
    }
  );

  it('closes an assistance case without an outcome', async () => {
    const { bikeCase } = await createTestCase(server, 'breakdown');

    const { body } = await requestStatusChange(server, bikeCase, 'closed');

    expect(body).toMatchObject({ status: 'closed', outcome: null });
  });
});

describe('the outcome of a stolen case', () => {
  it.each([
    ['recovered', 'active'],
    ['withdrawn', 'active'],
    ['not_recovered', 'stolen'],
  ])('%s leaves the bike %s', async (outcome, expectedState) => {
    const { owner } = await createClosedCase(outcome);

    expect(await listBikeStates(owner)).toEqual([expectedState]);
  });

  it.each([
    ['recovered', 'not_recovered'],
    ['withdrawn', 'recovered'],
    ['not_recovered', 'withdrawn'],
  ])('cannot change from %s to %s', async (outcome, newOutcome) => {
    const { bikeCase } = await createClosedCase(outcome);

    await requestStatusChange(server, bikeCase, 'closed', newOutcome).expect(
      409
    );
  });
});

describe('changing not_recovered to recovered', () => {
  function recoverBike(bikeCase) {
    return requestStatusChange(server, bikeCase, 'closed', 'recovered').expect(
      200
    );
  }

  it('makes a paired bike active', async () => {
    const { owner, bikeCase } = await createClosedCase('not_recovered');

    await recoverBike(bikeCase);

    expect(await listBikeStates(owner)).toEqual(['active']);
  });

  it('leaves an unpaired bike unpaired', async () => {
    const { owner, bike, bikeCase } = await createClosedCase('not_recovered');
    await unpairBike(owner, bike);

    await recoverBike(bikeCase);

    expect(await listBikeStates(owner)).toEqual([]);
  });

  it('unlocks the tracker of an unpaired bike', async () => {
    const { owner, tracker, bike, bikeCase } =
      await createClosedCase('not_recovered');
    await unpairBike(owner, bike);
    await requestPairing(owner, tracker).expect(409);

    await recoverBike(bikeCase);

    await requestPairing(owner, tracker).expect(201);
  });

  it('leaves the bike stolen while a later case is open', async () => {
    const { owner, bike, bikeCase } = await createClosedCase('not_recovered');
    await requestCase(owner, bike).expect(201);

    await recoverBike(bikeCase);

    expect(await listBikeStates(owner)).toEqual(['stolen']);
  });

  it('leaves the bike stolen when a later case ended as not_recovered', async () => {
    const { owner, bike, bikeCase } = await createClosedCase('not_recovered');
    clock.advanceTime(DAY_MS);
    const { body: laterCase } = await requestCase(owner, bike).expect(201);
    await requestStatusChange(
      server,
      laterCase,
      'closed',
      'not_recovered'
    ).expect(200);

    await recoverBike(bikeCase);

    expect(await listBikeStates(owner)).toEqual(['stolen']);
  });
});

describe('GET /partner/cases/:id/positions', () => {
  it('pages newest first, back to 24 hours before the report', async () => {
    const { tracker, bikeCase } = await createTestCase(server);
    const expectedTimestamps = [MINUTE_MS, 1, 0, -1, -DAY_MS].map(offsetMs =>
      clock.getTimestamp(offsetMs)
    );
    const earlierTimestamp = clock.getTimestamp(-DAY_MS - 1);
    clock.advanceTime(2 * DAY_MS);
    await tracker.sendPositions(
      ...[earlierTimestamp, ...expectedTimestamps].map(ts => createPosition(ts))
    );

    const positions = await listAllItems(
      `/partner/cases/${bikeCase.id}/positions`
    );

    expect(positions.map(({ ts }) => ts)).toEqual(expectedTimestamps);
  });

  it('returns 404 once the case is closed, although the bike is still stolen', async () => {
    const { bikeCase } = await createClosedCase('not_recovered');

    await partner.get(`/partner/cases/${bikeCase.id}/positions`).expect(404);
  });

  it('returns 404 for an assistance case of a stolen bike', async () => {
    const { owner, bike, bikeCase } = await createTestCase(
      server,
      'theft_assist'
    );
    await requestCase(owner, bike).expect(201);

    await partner.get(`/partner/cases/${bikeCase.id}/positions`).expect(404);
  });
});
