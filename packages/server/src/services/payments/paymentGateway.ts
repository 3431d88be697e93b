import type { PaymentStatus } from '@spokewatch/shared';

export interface GatewayPaymentRequest {
  amountCents: number;
  currency: string;
  description: string;
  /** Where the checkout page sends the browser afterwards. */
  returnUrl: string;
}

export interface GatewayPayment {
  id: string;
  /** `succeeded` and `failed` are final. An expired checkout is `failed`. */
  status: PaymentStatus;
  /** Can be null once the status is final. */
  checkoutUrl: string | null;
}

/** The card processor refused the request's values, so a retry with the same values cannot succeed. */
export class PaymentRejectedError extends Error {
  override name = 'PaymentRejectedError';
}

/** A card processor with a hosted checkout page. Any error but PaymentRejectedError means that the result is unknown. */
export interface PaymentGateway {
  /** A repeated `idempotencyKey` returns the payment that it created. */
  createPayment(
    idempotencyKey: string,
    request: GatewayPaymentRequest
  ): Promise<GatewayPayment>;
  getPayment(paymentId: string): Promise<GatewayPayment>;
}
