// The production PaymentGateway. docs/insurance.md defines its HTTP contract.

import * as v from 'valibot';
import { HttpUrlSchema } from '../../config/settingSchemas';
import {
  type GatewayPayment,
  type PaymentGateway,
  PaymentRejectedError,
} from './paymentGateway';

// One Pay request makes up to two calls, which together must stay below the phone's 15 s timeout.
const DEFAULT_TIMEOUT_MS = 7000;
const REJECTION_HTTP_STATUSES = [400, 402, 422];

const PaymentIdSchema = v.pipe(v.string(), v.nonEmpty());
const GatewayPaymentSchema = v.variant('status', [
  v.object({
    id: PaymentIdSchema,
    status: v.literal('pending'),
    checkoutUrl: HttpUrlSchema,
  }),
  v.object({
    id: PaymentIdSchema,
    status: v.picklist(['succeeded', 'failed']),
    checkoutUrl: v.nullish(v.string(), null),
  }),
]);

async function parsePaymentResponse(
  response: Response
): Promise<GatewayPayment> {
  const body = await response.text();
  if (!response.ok) {
    throw new Error(
      `The card processor responded with status ${response.status}`
    );
  }
  return v.parse(GatewayPaymentSchema, JSON.parse(body));
}

export function createHttpPaymentGateway(
  baseUrl: string,
  apiKey: string,
  timeoutMs = DEFAULT_TIMEOUT_MS
): PaymentGateway {
  const paymentsUrl = `${baseUrl.replace(/\/+$/, '')}/payments`;
  const authorization = `Bearer ${apiKey}`;

  return {
    async createPayment(idempotencyKey, request) {
      const response = await fetch(paymentsUrl, {
        method: 'POST',
        headers: {
          Authorization: authorization,
          'Content-Type': 'application/json',
          'Idempotency-Key': idempotencyKey,
        },
        body: JSON.stringify(request),
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (REJECTION_HTTP_STATUSES.includes(response.status)) {
        await response.body?.cancel();
        throw new PaymentRejectedError(
          `The card processor rejected amountCents ${request.amountCents} in ${request.currency} with status ${response.status}`
        );
      }
      return parsePaymentResponse(response);
    },

    async getPayment(paymentId) {
      const response = await fetch(
        `${paymentsUrl}/${encodeURIComponent(paymentId)}`,
        {
          headers: { Authorization: authorization },
          signal: AbortSignal.timeout(timeoutMs),
        }
      );
      return parsePaymentResponse(response);
    },
  };
}
