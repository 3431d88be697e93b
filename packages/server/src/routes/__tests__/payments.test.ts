import { MINUTE_MS } from '@spokewatch/shared';
import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';
import { createTestBike, sendConcurrently } from '../../../test/factories';
import {
  completeCheckout,
  fetchPolicy,
  listGatewayPayments,
  requestPayment,
  requestQuote,
} from '../../../test/insuranceFactories';
import { startTestServer } from '../../../test/testServer';
import { settlePayments } from '../../jobs/settlePayments';
import { PaymentRejectedError } from '../../services/payments/paymentGateway';

const server = await startTestServer();
const { clock, paymentGateway, pool } = server;
afterAll(server.stop);
afterEach(() => {
  paymentGateway.failureMode = null;
  vi.restoreAllMocks();
});

async function createQuote() {
  const { owner, bike } = await createTestBike(server);
  const { body: policy } = await requestQuote(owner, bike).expect(201);
  return { owner, bike, policy };
}

/** Starts a payment, which has `status` at the card processor and is still pending on the server. */
async function createPayment(status = 'pending') {
  const quote = await createQuote();
  await requestPayment(quote.owner, quote.policy).expect(200);
  completeCheckout(server, quote.policy, status);
  return quote;
}

/** The card processor creates the payment, and the server never receives the response. */
async function createTimedOutPayment() {
  const quote = await createQuote();
  paymentGateway.failureMode = 'timeout';
  await requestPayment(quote.owner, quote.policy).expect(503);
  paymentGateway.failureMode = null;
  return quote;
}

describe('POST /policies/:id/pay', () => {
  it('sends the quoted price and the return URL to the card processor', async () => {
    const { policy } = await createPayment();

    expect(listGatewayPayments(server, policy)[0].request).toEqual({
      amountCents: 7900,
      currency: 'EUR',
      description: 'Spokewatch theft insurance, 1 year',
      returnUrl: `https://api.spokewatch.test/payments/return?policyId=${policy.id}`,
    });
  });

  it('returns the checkout URL and leaves the policy pending', async () => {
    const { owner, policy } = await createQuote();

    const { body } = await requestPayment(owner, policy).expect(200);

    expect(body).toMatchObject({
      policy: { status: 'pending', paymentStatus: 'pending' },
      checkoutUrl: listGatewayPayments(server, policy)[0].checkoutUrl,
    });
  });

  it('makes one payment for 10 concurrent requests', async () => {
    const { owner, policy } = await createQuote();

    const responses = await sendConcurrently(10, () =>
      requestPayment(owner, policy).expect(200)
    );

    const payments = listGatewayPayments(server, policy);
    expect(payments).toHaveLength(1);
    expect(responses.map(response => response.body.checkoutUrl)).toEqual(
      Array(10).fill(payments[0].checkoutUrl)
    );
  });

  it('makes one payment for a retry after a timeout', async () => {
    const { owner, policy } = await createTimedOutPayment();

    const { body } = await requestPayment(owner, policy).expect(200);

    expect(listGatewayPayments(server, policy)).toMatchObject([
      { checkoutUrl: body.checkoutUrl },
    ]);
  });

  it('makes no second payment after a success that the server has not seen', async () => {
    const { owner, policy } = await createPayment('succeeded');

    const { body } = await requestPayment(owner, policy).expect(200);

    expect(body).toMatchObject({
      policy: { status: 'active' },
      checkoutUrl: null,
    });
    expect(listGatewayPayments(server, policy)).toHaveLength(1);
  });

  it('makes one new payment for 10 concurrent retries after a decline', async () => {
    const { owner, policy } = await createPayment('failed');

    await sendConcurrently(10, () => requestPayment(owner, policy).expect(200));

    expect(listGatewayPayments(server, policy)).toMatchObject([
      { status: 'failed' },
      { status: 'pending' },
    ]);
  });

  it('returns 503 with Retry-After when the card processor is unreachable', async () => {
    const { owner, policy } = await createQuote();
    paymentGateway.failureMode = 'unreachable';

    const { body } = await requestPayment(owner, policy)
      .expect(503)
      .expect('Retry-After', '5');

    expect(body.error.code).toBe('payment_gateway_unavailable');
  });

  it('fails a payment that the card processor rejects', async () => {
    const { owner, policy } = await createQuote();
    vi.spyOn(paymentGateway, 'createPayment').mockRejectedValue(
      new PaymentRejectedError()
    );

    const { body } = await requestPayment(owner, policy).expect(200);

    expect(body).toMatchObject({
      policy: { status: 'pending', paymentStatus: 'failed' },
      checkoutUrl: null,
    });
  });

  it('holds no database connection while it waits for the card processor', async () => {
    const { owner, policy } = await createQuote();
    let busyConnectionCount;
    vi.spyOn(paymentGateway, 'createPayment').mockImplementation(async id => {
      busyConnectionCount = pool.totalCount - pool.idleCount;
      return { id, status: 'failed', checkoutUrl: null };
    });
    const expectedCount = pool.totalCount - pool.idleCount;

    await requestPayment(owner, policy).expect(200);

    expect(busyConnectionCount).toBe(expectedCount);
  });
});

describe('a second quote', () => {
  it('is 409 while the payment is unsettled', async () => {
    const { owner, bike } = await createPayment();

    const { body } = await requestQuote(owner, bike).expect(409);

    expect(body.error.code).toBe('payment_pending');
  });

  it('is 409 after a Pay request that timed out', async () => {
    const { owner, bike, policy } = await createTimedOutPayment();

    await requestQuote(owner, bike).expect(409);

    expect(listGatewayPayments(server, policy)).toHaveLength(1);
  });

  it('is 409 after a success that the server has not seen', async () => {
    const { owner, bike } = await createPayment('succeeded');

    const { body } = await requestQuote(owner, bike).expect(409);

    expect(body.error.code).toBe('policy_already_active');
  });

  it('is 201 after a decline that the server has not seen', async () => {
    const { owner, bike } = await createPayment('failed');

    await requestQuote(owner, bike).expect(201);
  });
});

describe('GET /policies/:id', () => {
  it.each([
    ['active', 'succeeded'],
    ['pending', 'failed'],
    ['pending', 'pending'],
  ])('has status %s when the payment is %s', async (status, paymentStatus) => {
    const { owner, policy } = await createPayment(paymentStatus);

    expect(await fetchPolicy(owner, policy)).toMatchObject({
      status,
      paymentStatus,
    });
  });

  it('has the status of the retry after a decline', async () => {
    const { owner, policy } = await createPayment('failed');

    await requestPayment(owner, policy);
    completeCheckout(server, policy);

    expect((await fetchPolicy(owner, policy)).paymentStatus).toBe('succeeded');
  });

  it('stays pending while the card processor is unreachable', async () => {
    const { owner, policy } = await createPayment('succeeded');

    paymentGateway.failureMode = 'unreachable';

    expect((await fetchPolicy(owner, policy)).paymentStatus).toBe('pending');
  });
});

describe('settlePayments', () => {
  function runNextMinute() {
    clock.advanceTime(MINUTE_MS);
    return settlePayments(server);
  }

  /** The list never calls the card processor, so it shows what the task has stored. */
  async function fetchStoredStatus(owner) {
    return (await owner.api.get('/policies')).body.items[0].status;
  }

  it('activates a paid policy although the app never returns', async () => {
    const { owner } = await createPayment('succeeded');

    await runNextMinute();

    expect(await fetchStoredStatus(owner)).toBe('active');
  });

  it('finds a payment whose response was lost', async () => {
    const { owner, policy } = await createTimedOutPayment();
    completeCheckout(server, policy);

    await runNextMinute();

    expect(await fetchStoredStatus(owner)).toBe('active');
  });

  it('never retries a failed payment', async () => {
    const { policy } = await createPayment('failed');

    await runNextMinute();
    await runNextMinute();

    expect(listGatewayPayments(server, policy)).toHaveLength(1);
  });

  it('settles a payment after an outage of the card processor', async () => {
    const { owner } = await createPayment('succeeded');
    paymentGateway.failureMode = 'unreachable';
    await runNextMinute();

    paymentGateway.failureMode = null;
    await runNextMinute();

    expect(await fetchStoredStatus(owner)).toBe('active');
  });
});

describe('GET /payments/return', () => {
  it("opens the policy's checkout in the app", async () => {
    const { policy } = await createQuote();

    const { text } = await server.api
      .get('/payments/return')
      .query({ policyId: policy.id })
      .expect(200);

    expect(text).toContain(
      `content="0; url=spokewatch://checkout/${policy.id}"`
    );
  });

  it('opens Insurance in place of a policyId that is not a UUID', async () => {
    const { text } = await server.api
      .get('/payments/return')
      .query({ policyId: '"><b>text' })
      .expect(200);

    expect(text).toContain('href="spokewatch://insurance"');
    expect(text).not.toContain('<b>');
  });
});
