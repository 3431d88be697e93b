import { randomUUID } from 'node:crypto';
import type { PaymentStatus } from '@spokewatch/shared';
import type {
  GatewayPayment,
  GatewayPaymentRequest,
  PaymentGateway,
} from '../src/services/payments/paymentGateway';

export interface FakePayment extends GatewayPayment {
  request: GatewayPaymentRequest;
}

/** An in-memory card processor, for the tests and the development entry. */
export class FakePaymentGateway implements PaymentGateway {
  /** `unreachable` fails before a request arrives. `timeout` fails after it has taken effect. */
  failureMode: 'unreachable' | 'timeout' | null = null;

  private readonly checkoutBaseUrl: string;
  private readonly paymentByIdempotencyKey = new Map<string, FakePayment>();

  constructor(checkoutBaseUrl: string) {
    this.checkoutBaseUrl = checkoutBaseUrl;
  }

  async createPayment(
    idempotencyKey: string,
    request: GatewayPaymentRequest
  ): Promise<GatewayPayment> {
    if (this.failureMode === 'unreachable') {
      throw new Error('failureMode is unreachable');
    }
    const id = randomUUID();
    const payment = this.paymentByIdempotencyKey.get(idempotencyKey) ?? {
      id,
      status: 'pending',
      checkoutUrl: `${this.checkoutBaseUrl}/checkout/${id}`,
      request,
    };
    this.paymentByIdempotencyKey.set(idempotencyKey, payment);
    return this.getPayment(payment.id);
  }

  async getPayment(id: string): Promise<GatewayPayment> {
    if (this.failureMode !== null) {
      throw new Error(`failureMode is ${this.failureMode}`);
    }
    const payment = this.findPayment(id);
    // A payment from before a restart of the development server counts as expired.
    return {
      id,
      status: payment?.status ?? 'failed',
      checkoutUrl: payment?.checkoutUrl ?? null,
    };
  }

  /** Oldest first. */
  listPayments(): FakePayment[] {
    return [...this.paymentByIdempotencyKey.values()];
  }

  findPayment(id: string): FakePayment | undefined {
    return this.listPayments().find(payment => payment.id === id);
  }

  /** Does what the cardholder does on the checkout page. A settled payment keeps its status. */
  completeCheckout(
    payment: FakePayment,
    status: Exclude<PaymentStatus, 'pending'>
  ): void {
    if (payment.status === 'pending') {
      payment.status = status;
    }
  }
}
