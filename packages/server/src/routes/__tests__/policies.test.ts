import { DAY_MS } from '@spokewatch/shared';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import {
  createTestBike,
  createTestOwner,
  requestPairing,
  sendConcurrently,
} from '../../../test/factories';
import {
  buyPolicy,
  completeCheckout,
  createInsuredBike,
  fetchPolicy,
  listGatewayPayments,
  requestCase,
  requestPayment,
  requestQuote,
  startCheckout,
  unpairBike,
} from '../../../test/insuranceFactories';
import { startTestServer } from '../../../test/testServer';

const server = await startTestServer();
const { clock } = server;
afterAll(server.stop);
beforeEach(() => {
  clock.nowMs = Date.parse('2027-01-08T12:00:00Z');
});

/** Returns a new session of `owner`, because a session expires after 90 days. */
function signInAt(timestamp, owner) {
  clock.nowMs = Date.parse(timestamp);
  return createTestOwner(server, owner.email);
}

async function listPolicies(owner) {
  return (await owner.api.get('/policies').expect(200)).body.items;
}

describe('POST /policies/quote', () => {
  it('creates a pending policy for one year at the price of the plan', async () => {
    const { owner, bike } = await createTestBike(server);

    const { body } = await requestQuote(owner, bike).expect(201);

    expect(body).toEqual({
      id: expect.any(String),
      userId: owner.id,
      bikeId: bike.id,
      level: 'theft',
      status: 'pending',
      validFrom: '2027-01-08',
      validTo: '2028-01-07',
      priceCents: 7900,
      creditCents: 0,
      currency: 'EUR',
      paymentStatus: null,
      inForce: false,
      renewable: false,
    });
  });

  it('replaces the pending policy', async () => {
    const { owner, bike } = await createTestBike(server);
    await requestQuote(owner, bike, 'theft');

    await requestQuote(owner, bike, 'comprehensive').expect(201);

    expect(await listPolicies(owner)).toMatchObject([
      { level: 'comprehensive' },
    ]);
  });

  it('makes the replaced quote unpayable', async () => {
    const { owner, bike } = await createTestBike(server);
    const { body: replacedQuote } = await requestQuote(owner, bike);

    await requestQuote(owner, bike, 'comprehensive');

    await requestPayment(owner, replacedQuote).expect(404);
  });

  it('leaves one pending policy after 10 concurrent quotes', async () => {
    const { owner, bike } = await createTestBike(server);

    await sendConcurrently(10, () => requestQuote(owner, bike).expect(201));

    expect(await listPolicies(owner)).toHaveLength(1);
  });

  it('names level when it is unknown', async () => {
    const { owner, bike } = await createTestBike(server);

    const { body } = await requestQuote(owner, bike, 'gold').expect(400);

    expect(body.error.message).toMatch(/^level:/);
  });

  it.each([
    ['theft', 'theft'],
    ['theft', 'comprehensive'],
    ['comprehensive', 'comprehensive'],
  ])(
    'returns 409 for %s during a new %s policy',
    async (level, currentLevel) => {
      const { owner, bike } = await createInsuredBike(server, currentLevel);

      const { body } = await requestQuote(owner, bike, level).expect(409);

      expect(body.error.code).toBe('policy_already_active');
    }
  );
});

describe('the period of a policy', () => {
  it.each([
    ['2028-01-07T23:59:59.999Z', 'active'],
    ['2028-01-08T00:00:00.000Z', 'lapsed'],
  ])('makes its status at %s %s', async (timestamp, expectedStatus) => {
    const { owner, policy } = await createInsuredBike(server);

    const session = await signInAt(timestamp, owner);

    expect((await fetchPolicy(session, policy)).status).toBe(expectedStatus);
  });

  it('moves with the date while the policy is pending', async () => {
    const { owner, bike } = await createTestBike(server);
    const { body: quote } = await requestQuote(owner, bike);

    clock.advanceTime(5 * DAY_MS);

    expect(await fetchPolicy(owner, quote)).toMatchObject({
      validFrom: '2027-01-13',
      validTo: '2028-01-12',
    });
  });

  it('is a full year from the day on which the payment settles', async () => {
    const { owner, bike } = await createTestBike(server);
    const { body: quote } = await requestQuote(owner, bike);
    clock.advanceTime(5 * DAY_MS);
    await requestPayment(owner, quote).expect(200);

    clock.advanceTime(DAY_MS);
    completeCheckout(server, quote);

    expect(await fetchPolicy(owner, quote)).toMatchObject({
      status: 'active',
      validFrom: '2027-01-14',
      validTo: '2028-01-13',
    });
  });
});

describe('an upgrade', () => {
  it('credits the unused days of the theft policy', async () => {
    const { owner, bike } = await createInsuredBike(server);
    clock.advanceTime(73 * DAY_MS);

    const { body } = await requestQuote(owner, bike, 'comprehensive');

    // 292 of 365 days are unused, which is 80% of 7900.
    expect(body).toMatchObject({
      creditCents: 6320,
      priceCents: 6580,
      validFrom: '2027-03-22',
      validTo: '2028-03-21',
    });
  });

  it('lapses the theft policy once it is paid', async () => {
    const { owner, bike } = await createInsuredBike(server);

    await buyPolicy(server, owner, bike, 'comprehensive');

    expect(await listPolicies(owner)).toMatchObject([
      { level: 'comprehensive', status: 'active', inForce: true },
      { level: 'theft', status: 'lapsed', inForce: false },
    ]);
  });

  it("leaves the theft policy of the owner's other bike unchanged", async () => {
    const { owner, policy } = await createInsuredBike(server);
    const { bike: otherBike } = await createTestBike(server, owner);

    await buyPolicy(server, owner, otherBike, 'comprehensive');

    expect(await fetchPolicy(owner, policy)).toEqual(policy);
  });

  it('leaves the theft policy unchanged when its payment fails', async () => {
    const { owner, bike, policy } = await createInsuredBike(server);
    const upgrade = await startCheckout(owner, bike, 'comprehensive');

    completeCheckout(server, upgrade, 'failed');
    await fetchPolicy(owner, upgrade);

    expect(await fetchPolicy(owner, policy)).toEqual(policy);
  });

  it('cannot be paid once its credit is out of date', async () => {
    const { owner, bike } = await createInsuredBike(server);
    const { body: quote } = await requestQuote(owner, bike, 'comprehensive');
    clock.advanceTime(10 * DAY_MS);

    const { body } = await requestPayment(owner, quote).expect(409);

    expect(body.error.code).toBe('quote_expired');
    expect(listGatewayPayments(server, quote)).toEqual([]);
  });
});

describe('a renewal', () => {
  /** Renews a policy that is valid to 2028-01-07, with 10 days left. */
  async function createRenewedBike(level, renewalLevel) {
    const { bike, policy, ...insuredBike } = await createInsuredBike(
      server,
      level
    );
    const owner = await signInAt('2027-12-29T12:00:00Z', insuredBike.owner);
    const renewal = await buyPolicy(server, owner, bike, renewalLevel);
    return { owner, bike, policy, renewal };
  }

  it.each([
    [409, 31, '2027-12-08T23:59:59Z'],
    [201, 30, '2027-12-09T00:00:00Z'],
  ])(
    'is quoted with status %i when %i days are left',
    async (expectedStatus, _dayCount, timestamp) => {
      const { owner, bike } = await createInsuredBike(server);

      const session = await signInAt(timestamp, owner);

      await requestQuote(session, bike).expect(expectedStatus);
    }
  );

  it('starts on the day after the current policy ends', async () => {
    const { renewal } = await createRenewedBike('theft', 'theft');

    expect(renewal).toMatchObject({
      status: 'active',
      inForce: false,
      validFrom: '2028-01-08',
      validTo: '2029-01-07',
      priceCents: 7900,
    });
  });

  it('leaves the current policy in force', async () => {
    const { owner, policy } = await createRenewedBike('theft', 'theft');

    expect((await fetchPolicy(owner, policy)).inForce).toBe(true);
  });

  it('makes the current policy no longer renewable', async () => {
    const { owner, policy } = await createRenewedBike('theft', 'theft');

    expect((await fetchPolicy(owner, policy)).renewable).toBe(false);
  });

  it('cannot be bought twice', async () => {
    const { owner, bike } = await createRenewedBike('theft', 'theft');

    await requestQuote(owner, bike).expect(409);
  });

  it('comes into force without a gap', async () => {
    const { owner, renewal } = await createRenewedBike('theft', 'theft');

    const session = await signInAt('2028-01-08T00:00:00Z', owner);

    expect((await fetchPolicy(session, renewal)).inForce).toBe(true);
  });

  it('is credited and replaced by an upgrade, together with the current policy', async () => {
    const { owner, bike } = await createRenewedBike('theft', 'theft');

    await buyPolicy(server, owner, bike, 'comprehensive');

    // 216 is 10 of 365 days at 7900.
    expect(await listPolicies(owner)).toMatchObject([
      { level: 'comprehensive', inForce: true, creditCents: 7900 + 216 },
      { status: 'lapsed' },
      { status: 'lapsed' },
    ]);
  });

  it('at a lower level can be upgraded from its own first day', async () => {
    const { owner, bike } = await createRenewedBike('comprehensive', 'theft');

    await buyPolicy(server, owner, bike, 'comprehensive');

    expect(await listPolicies(owner)).toMatchObject([
      { level: 'comprehensive', validFrom: '2028-01-08', creditCents: 7900 },
      { level: 'theft', status: 'lapsed' },
      { level: 'comprehensive', inForce: true },
    ]);
  });
});

describe('a policy after unpairing', () => {
  it('covers the bike again when the same owner pairs it', async () => {
    const { owner, tracker, bike, policy } = await createInsuredBike(server);
    await unpairBike(owner, bike);

    const { body: newBike } = await requestPairing(owner, tracker);

    expect((await fetchPolicy(owner, policy)).bikeId).toBe(newBike.id);
    await requestCase(owner, newBike).expect(201);
  });

  it('does not pass to a buyer', async () => {
    const { owner, tracker, bike } = await createInsuredBike(server);
    await unpairBike(owner, bike);
    const buyer = await createTestOwner(server);

    const { body: buyerBike } = await requestPairing(buyer, tracker);

    expect(await listPolicies(buyer)).toEqual([]);
    await requestCase(buyer, buyerBike).expect(403);
  });

  it("does not reveal the buyer's bike id to the seller", async () => {
    const { owner, tracker, bike, policy } = await createInsuredBike(server);
    await unpairBike(owner, bike);

    await requestPairing(await createTestOwner(server), tracker).expect(201);

    expect((await fetchPolicy(owner, policy)).bikeId).toBe(bike.id);
  });

  it('is activated by a payment that had already started', async () => {
    const { owner, bike } = await createTestBike(server);
    const policy = await startCheckout(owner, bike);
    await unpairBike(owner, bike);

    completeCheckout(server, policy);

    expect((await fetchPolicy(owner, policy)).status).toBe('active');
  });

  it('cannot start a payment', async () => {
    const { owner, bike } = await createTestBike(server);
    const { body: quote } = await requestQuote(owner, bike);

    await unpairBike(owner, bike);

    await requestPayment(owner, quote).expect(404);
  });
});

describe('configured plans', async () => {
  const repricedServer = await startTestServer(
    {
      DATABASE_URL: server.config.DATABASE_URL,
      PLAN_THEFT_PRICE_CENTS: '60000',
      PLAN_COMPREHENSIVE_PRICE_CENTS: '50000',
      PLAN_CURRENCY: 'DKK',
    },
    { clock }
  );
  afterAll(repricedServer.stop);

  it('are listed by GET /plans', async () => {
    const owner = await createTestOwner(repricedServer);

    const { body } = await owner.api.get('/plans').expect(200);

    expect(body.items).toEqual([
      { level: 'theft', priceCents: 60000, currency: 'DKK' },
      { level: 'comprehensive', priceCents: 50000, currency: 'DKK' },
    ]);
  });

  it('activate an upgrade without a checkout when its credit covers the price', async () => {
    const insuredBike = await createInsuredBike(server);
    const owner = await createTestOwner(
      repricedServer,
      insuredBike.owner.email
    );
    const { body: quote } = await requestQuote(
      owner,
      insuredBike.bike,
      'comprehensive'
    );

    const { body } = await requestPayment(owner, quote).expect(200);

    expect(body).toMatchObject({
      policy: { status: 'active', priceCents: 0, creditCents: 50000 },
      checkoutUrl: null,
    });
  });
});
