import type { Instant } from '../../../domain/time';

export type PaymentCrmRequest =
  | { kind: 'sale'; invoiceId: string }
  | {
      kind: 'voidSale';
      invoiceId: string;
      /** Bookings to cancel with the sale that the CRM had not confirmed at the time of the refund. */
      pendingBookingIds: string[];
    };

/** One transaction of a provider on one invoice. */
interface AttemptFields {
  id: string;
  /** The provider's id. */
  transactionId: string;
  invoiceId: string;
  /** Whole so'm. */
  amount: number;
  /** `surplus`: the card was debited when the invoice could no longer be paid. */
  state: 'open' | 'paid' | 'aborted' | 'refunded' | 'surplus';
  createdAt: Instant;
  /** When its hold on the invoice ends. */
  expiresAt: Instant;
  paidAt: Instant | null;
  /** When it was aborted, or its money returned. */
  cancelledAt: Instant | null;
  /** Payme's reason or Click's error code. */
  cancelReason: number | null;
}

export interface PaymeDetails {
  provider: 'payme';
  /** Payme's own creation time, which orders its statement. */
  paymeTime: number;
}

export interface ClickDetails {
  provider: 'click';
  prepareId: number;
  paydocId: string;
  /** True from the decision to return the money until Click answers. */
  isReversalDue: boolean;
}

export type PaymeAttempt = AttemptFields & PaymeDetails;
export type ClickAttempt = AttemptFields & ClickDetails;
export type PaymentAttempt = PaymeAttempt | ClickAttempt;

export interface PaymentCollections {
  paymentAttempts: PaymentAttempt;
}
