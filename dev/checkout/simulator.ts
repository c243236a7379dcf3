import type { PaymentProvider } from '../../domain/payment/invoice';
import type { Instant } from '../../domain/time';

/** An invoice as a provider knows it. `amount` is in so'm. */
export interface Order {
  id: string;
  amount: number;
}

export interface SimulatorOptions {
  getFunctionsUrl(): string;
  getNow(): Instant;
}

/** What a payer can do at a checkout. Each method rejects with `CheckoutError` if the server refuses a call. */
export interface CheckoutSimulator<Transaction = unknown> {
  payInvoice(order: Order): Promise<Transaction>;
  declinePayment(order: Order): Promise<Transaction>;
  /** Leaves the invoice held, as a payer does who abandons the checkout. */
  beginPayment(order: Order): Promise<Transaction>;
}

export class CheckoutError extends Error {
  constructor(
    readonly code: number,
    description: string,
  ) {
    super(`${description} (${code})`);
  }
}

export function getCallbackUrl(functionsUrl: string, provider: PaymentProvider): string {
  return `${functionsUrl}/paymentCallback/${provider}`;
}
