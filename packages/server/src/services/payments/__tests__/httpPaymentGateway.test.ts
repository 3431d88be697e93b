import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { startRecordingServer } from '../../../../test/recordingServer';
import { createHttpPaymentGateway } from '../httpPaymentGateway';
import { PaymentRejectedError } from '../paymentGateway';

const REQUEST = {
  amountCents: 7900,
  currency: 'EUR',
  description: 'Insurance',
  returnUrl: 'https://api.spokewatch.test/payments/return',
};
const PAYMENT = {
  id: 'pay/1',
  status: 'pending',
  checkoutUrl: 'https://payments.spokewatch.test/checkout/1',
};

const processor = await startRecordingServer();
const gateway = createHttpPaymentGateway(`${processor.url}/v1/`, 'test-key');
afterAll(processor.stop);
beforeEach(() => {
  processor.requests = [];
  processor.setResponse(200, PAYMENT);
});

describe('createPayment', () => {
  it('posts the request with the API key and the idempotency key', async () => {
    await gateway.createPayment('key-1', REQUEST);

    expect(processor.requests).toMatchObject([
      {
        method: 'POST',
        url: '/v1/payments',
        headers: {
          authorization: 'Bearer test-key',
          'content-type': 'application/json',
          'idempotency-key': 'key-1',
        },
        body: JSON.stringify(REQUEST),
      },
    ]);
  });

  it('returns the payment', async () => {
    expect(await gateway.createPayment('key-1', REQUEST)).toEqual(PAYMENT);
  });

  it.each([400, 402, 422])(
    'throws PaymentRejectedError for status %i',
    async status => {
      processor.setResponse(status);

      await expect(gateway.createPayment('key-1', REQUEST)).rejects.toThrow(
        PaymentRejectedError
      );
    }
  );

  it.each([401, 409, 429, 500])(
    'throws a retryable error for status %i',
    async status => {
      processor.setResponse(status, PAYMENT);

      await expect(
        gateway.createPayment('key-1', REQUEST)
      ).rejects.toMatchObject({
        name: 'Error',
        message: `The card processor responded with status ${status}`,
      });
    }
  );

  it('rejects a checkoutUrl that is not a web page', async () => {
    processor.setResponse(200, { ...PAYMENT, checkoutUrl: 'tel:12345' });

    await expect(gateway.createPayment('key-1', REQUEST)).rejects.toThrow(
      'must be a URL'
    );
  });

  it('times out when the card processor does not answer', async () => {
    processor.sendResponse = () => {};
    const shortTimeoutGateway = createHttpPaymentGateway(
      processor.url,
      'test-key',
      50
    );

    await expect(
      shortTimeoutGateway.createPayment('key-1', REQUEST)
    ).rejects.toMatchObject({ name: 'TimeoutError' });
  });
});

describe('getPayment', () => {
  it('gets the payment by its URL-encoded id, with the API key', async () => {
    await gateway.getPayment('pay/1');

    expect(
      processor.requests.find(({ method }) => method === 'GET')
    ).toMatchObject({
      url: '/v1/payments/pay%2F1',
      headers: { authorization: 'Bearer test-key' },
    });
  });

  it('accepts a settled payment without a checkoutUrl', async () => {
    processor.setResponse(200, { id: 'pay/1', status: 'succeeded' });

    expect(await gateway.getPayment('pay/1')).toEqual({
      id: 'pay/1',
      status: 'succeeded',
      checkoutUrl: null,
    });
  });

  it('rejects an unknown status', async () => {
    processor.setResponse(200, { ...PAYMENT, status: 'paid' });

    await expect(gateway.getPayment('pay/1')).rejects.toThrow('"paid"');
  });
});
