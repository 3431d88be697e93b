import { DAY_MS, MINUTE_MS } from '@spokewatch/shared';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  countResponses,
  createTestBike,
  createTestOwner,
  ORIGIN,
  sendConcurrently,
} from '../../../test/factories';
import {
  completeCheckout,
  createInsuredBike,
  createTestCase,
  requestCase,
  requestStatusChange,
  startCheckout,
} from '../../../test/insuranceFactories';
import { startTestServer } from '../../../test/testServer';

const server = await startTestServer();
const { clock } = server;
afterAll(server.stop);

const ASSISTANCE_KINDS = ['breakdown', 'theft_assist', 'accident'];

async function fetchBikeState(owner) {
  return (await owner.api.get('/bikes')).body.items[0].state;
}

async function listCases(owner, query = {}) {
  return (await owner.api.get('/cases').query(query).expect(200)).body.items;
}

/** Returns a new session of `owner`, because the old one has expired too. */
function advancePastPolicyEnd(owner) {
  clock.advanceTime(366 * DAY_MS);
  return createTestOwner(server, owner.email);
}

describe('POST /cases with kind stolen', () => {
  it('creates a submitted case', async () => {
    const { owner, bike } = await createInsuredBike(server);

    const { body } = await requestCase(owner, bike, {
      notes: ' Lock was cut ',
      policeRef: 'PL0900-123',
    }).expect(201);

    expect(body).toEqual({
      id: expect.any(String),
      bikeId: bike.id,
      kind: 'stolen',
      status: 'submitted',
      outcome: null,
      ...ORIGIN,
      notes: 'Lock was cut',
      policeRef: 'PL0900-123',
      callbackPhone: null,
      createdAt: clock.getTimestamp(),
      statusHistory: [{ status: 'submitted', ts: clock.getTimestamp() }],
    });
  });

  it('makes the bike stolen', async () => {
    const { owner } = await createTestCase(server);

    expect(await fetchBikeState(owner)).toBe('stolen');
  });

  it("shortens the intervals in the tracker's next response", async () => {
    const { tracker } = await createTestCase(server);

    const { body } = await tracker.sendReport({});

    expect(body).toMatchObject({
      movingIntervalSeconds: 5,
      parkedIntervalSeconds: 60,
    });
  });

  it('makes one case for 10 concurrent reports', async () => {
    const { owner, bike } = await createInsuredBike(server);

    const responses = await sendConcurrently(10, () =>
      requestCase(owner, bike)
    );

    expect(countResponses(responses, 201)).toBe(1);
    expect(countResponses(responses, 200)).toBe(9);
    expect(await listCases(owner)).toHaveLength(1);
  });

  it('returns the open case after its policy has lapsed', async () => {
    const { owner, bike, bikeCase } = await createTestCase(server);
    const session = await advancePastPolicyEnd(owner);

    await requestCase(session, bike).expect(200, bikeCase);
  });

  it('returns a resolved case, which is still open', async () => {
    const { owner, bike, bikeCase } = await createTestCase(server);
    await requestStatusChange(server, bikeCase, 'resolved').expect(200);

    await requestCase(owner, bike).expect(200);
  });

  it('creates a new case once the earlier one is closed', async () => {
    const { owner, bike, bikeCase } = await createTestCase(server);
    await requestStatusChange(server, bikeCase, 'closed', 'recovered');

    await requestCase(owner, bike).expect(201);
  });

  it.each([
    ['lat', 91],
    ['lon', '5.12'],
    ['kind', 'lost'],
    ['notes', 'x'.repeat(2001)],
    ['policeRef', 'x'.repeat(101)],
    ['callbackPhone', 'call me'],
  ])('names an invalid %s', async (field, value) => {
    const { owner, bike } = await createInsuredBike(server);

    const { body } = await requestCase(owner, bike, { [field]: value }).expect(
      400
    );

    expect(body.error.message).toMatch(new RegExp(`^${field}:`));
  });
});

describe('the cover check', () => {
  it('returns 403 and changes nothing without a policy', async () => {
    const { owner, bike } = await createTestBike(server);

    const { body } = await requestCase(owner, bike).expect(403);

    expect(body.error.code).toBe('insurance_required');
    expect(await listCases(owner)).toEqual([]);
    expect(await fetchBikeState(owner)).toBe('active');
  });

  it('returns 403 with a pending policy', async () => {
    const { owner, bike } = await createTestBike(server);
    await startCheckout(owner, bike);

    await requestCase(owner, bike).expect(403);
  });

  it('accepts a policy whose payment has just succeeded at the card processor', async () => {
    const { owner, bike } = await createTestBike(server);
    completeCheckout(server, await startCheckout(owner, bike));

    await requestCase(owner, bike).expect(201);
  });

  it('does not call the card processor when a paid policy covers the case', async () => {
    const { owner, bike } = await createInsuredBike(server, 'theft');
    await startCheckout(owner, bike, 'comprehensive');
    const getPayment = vi.spyOn(server.paymentGateway, 'getPayment');
    onTestFinished(() => getPayment.mockRestore());

    await requestCase(owner, bike).expect(201);

    expect(getPayment).not.toHaveBeenCalled();
  });

  it('returns 403 with a lapsed policy', async () => {
    const { owner, bike } = await createInsuredBike(server);
    const session = await advancePastPolicyEnd(owner);

    await requestCase(session, bike).expect(403);
  });

  it("returns 403 when only the owner's other bike is insured", async () => {
    const { owner } = await createInsuredBike(server);
    const { bike } = await createTestBike(server, owner);

    await requestCase(owner, bike).expect(403);
  });

  it.each(ASSISTANCE_KINDS)(
    'returns 403 for %s with a theft policy',
    async kind => {
      const { owner, bike } = await createInsuredBike(server, 'theft');

      await requestCase(owner, bike, { kind }).expect(403);
    }
  );
});

describe('POST /cases with an assistance kind', () => {
  it.each(ASSISTANCE_KINDS)('leaves the bike active for %s', async kind => {
    const { owner } = await createTestCase(server, kind);

    expect(await fetchBikeState(owner)).toBe('active');
  });

  it('stores the callback number', async () => {
    const { owner, bike } = await createInsuredBike(server, 'comprehensive');

    const { body } = await requestCase(owner, bike, {
      kind: 'breakdown',
      callbackPhone: '+31 6 1234 5678',
    });

    expect(body.callbackPhone).toBe('+31 6 1234 5678');
  });

  it('creates a case beside an open one of another kind', async () => {
    const { owner, bike } = await createTestCase(server, 'stolen');

    await requestCase(owner, bike, { kind: 'theft_assist' }).expect(201);
  });
});

describe('GET /cases', () => {
  it('lists the newest case first', async () => {
    const { owner, bike } = await createTestCase(server, 'stolen');
    clock.advanceTime(MINUTE_MS);
    await requestCase(owner, bike, { kind: 'accident' });

    expect(await listCases(owner, { bikeId: bike.id })).toMatchObject([
      { kind: 'accident' },
      { kind: 'stolen' },
    ]);
  });

  it('leaves out the cases of other bikes than bikeId', async () => {
    const { owner } = await createTestCase(server);
    const { bike: otherBike } = await createTestBike(server, owner);

    expect(await listCases(owner, { bikeId: otherBike.id })).toEqual([]);
  });
});

describe('PATCH /cases/:id', () => {
  it('changes only the fields that are sent', async () => {
    const { owner, bikeCase } = await createTestCase(server);
    const path = `/cases/${bikeCase.id}`;
    await owner.api.patch(path).send({ notes: 'Red bell' });

    await owner.api.patch(path).send({ policeRef: 'PL-1' }).expect(200);

    await owner.api
      .get(path)
      .expect(200, { ...bikeCase, notes: 'Red bell', policeRef: 'PL-1' });
  });

  it.each([null, ''])('clears policeRef with %j', async policeRef => {
    const { owner, bikeCase } = await createTestCase(server);
    const path = `/cases/${bikeCase.id}`;
    await owner.api.patch(path).send({ policeRef: 'PL-1' });

    const { body } = await owner.api.patch(path).send({ policeRef });

    expect(body.policeRef).toBeNull();
  });

  it('returns 409 for a closed case', async () => {
    const { owner, bikeCase } = await createTestCase(server);
    await requestStatusChange(server, bikeCase, 'closed', 'recovered');

    const { body } = await owner.api
      .patch(`/cases/${bikeCase.id}`)
      .send({ notes: 'Red bell' })
      .expect(409);

    expect(body.error.code).toBe('case_closed');
  });
});

describe('POST /cases/:id/withdraw', () => {
  function requestWithdrawal(owner, bikeCase) {
    return owner.api.post(`/cases/${bikeCase.id}/withdraw`);
  }

  it('closes the case as withdrawn', async () => {
    const { owner, bikeCase } = await createTestCase(server);

    const { body } = await requestWithdrawal(owner, bikeCase).expect(200);

    expect(body).toMatchObject({ status: 'closed', outcome: 'withdrawn' });
  });

  it('makes the bike active at the normal reporting rate', async () => {
    const { owner, tracker, bikeCase } = await createTestCase(server);

    await requestWithdrawal(owner, bikeCase);

    expect(await fetchBikeState(owner)).toBe('active');
    expect((await tracker.sendReport({})).body).toMatchObject({
      movingIntervalSeconds: 10,
      parkedIntervalSeconds: 600,
    });
  });

  it('leaves the bike stolen when an assistance case is withdrawn', async () => {
    const { owner, bike, bikeCase } = await createTestCase(
      server,
      'theft_assist'
    );
    await requestCase(owner, bike).expect(201);

    await requestWithdrawal(owner, bikeCase).expect(200);

    expect(await fetchBikeState(owner)).toBe('stolen');
  });

  it('does not affect a newer theft when it is repeated', async () => {
    const { owner, bike, bikeCase } = await createTestCase(server);
    await requestWithdrawal(owner, bikeCase);
    await requestCase(owner, bike).expect(201);

    await requestWithdrawal(owner, bikeCase).expect(200);

    expect(await fetchBikeState(owner)).toBe('stolen');
  });

  it('returns 409 for a case that the partner has closed', async () => {
    const { owner, bikeCase } = await createTestCase(server);
    await requestStatusChange(server, bikeCase, 'closed', 'not_recovered');

    const { body } = await requestWithdrawal(owner, bikeCase).expect(409);

    expect(body.error.code).toBe('case_closed');
  });
});
