import { getValidTo, type Package } from '../membership/membership';
import { DAY_MS, getCenterDay, type Day, type Instant } from '../time';
import type { PurchaseContact } from './purchaseContact';

export const INVOICE_LIFETIME_MS = DAY_MS;
export const APP_LINK_PREFIX = 'doira://';

export const PAYMENT_PROVIDERS = ['payme', 'click'] as const;

export type PaymentProvider = (typeof PAYMENT_PROVIDERS)[number];

export const PROVIDER_NAMES: Record<PaymentProvider, string> = { payme: 'Payme', click: 'Click' };

/** Null for a provider that the center has not connected. */
export type CheckoutUrls = Record<`${PaymentProvider}Url`, string | null>;

/** A provider's transaction that staff must look at. */
export interface InvoiceFlag {
  reason: 'failure_after_payment' | 'refund_refused' | 'reversal_failed';
  provider: PaymentProvider;
  transactionId: string;
}

export interface Invoice extends PurchaseContact, CheckoutUrls {
  /** The order number that the providers know. */
  id: string;
  /** Empty after account deletion. */
  parentId: string;
  childId: string;
  /** The next five fields are the package as sold; later catalog changes do not reach them. */
  membershipPackageId: string;
  packageTitle: string;
  classes: number;
  validDays: number;
  /** Whole so'm. */
  amount: number;
  /** `failed` means that the last attempt failed. A refunded invoice stays `paid`. */
  status: 'pending' | 'paid' | 'failed' | 'cancelled';
  payLink: string;
  payToken: string;
  /** The next three fields describe the attempt that paid the invoice or, until then, the latest one. */
  attemptId: string | null;
  provider: PaymentProvider | null;
  transactionId: string | null;
  /** No other attempt can begin before this instant. */
  holdExpiresAt: Instant | null;
  receiptUrl: string | null;
  refundReceiptUrl: string | null;
  /** How many of the sale and its void the CRM has not confirmed. */
  pendingCrmWriteCount: number;
  /** Click debits that arrived when the invoice could no longer be paid. Each is reversed. */
  surplusPaymentCount: number;
  flags: InvoiceFlag[];
  /** Whether `flags` has entries, for queries. */
  isFlagged: boolean;
  createdAt: Instant;
  /** No attempt can begin after this instant. One that began earlier can still complete. */
  expiresAt: Instant;
  paidAt: Instant | null;
  refundedAt: Instant | null;
}

/** The stored status, refined by the clock and by a refund. */
export type InvoiceState = Invoice['status'] | 'held' | 'expired' | 'refunded';

export type PaymentRefusalReason =
  | 'package_not_found'
  | 'invoice_not_found'
  | 'invoice_paid'
  | 'payment_in_progress'
  | 'provider_unavailable'
  | 'not_refundable'
  | 'class_used'
  | 'reversal_refused'
  | 'reversal_unconfirmed'
  | 'request_closed';

export function getInvoiceState(invoice: Invoice, now: Instant): InvoiceState {
  const { status, refundedAt, holdExpiresAt, expiresAt } = invoice;
  if (refundedAt !== null) return 'refunded';
  if (status === 'paid' || status === 'cancelled') return status;
  if (holdExpiresAt !== null && now < holdExpiresAt) return 'held';
  return now > expiresAt ? 'expired' : status;
}

/** Whether a new attempt can begin. */
export function isPayable(state: InvoiceState): state is 'pending' | 'failed' {
  return state === 'pending' || state === 'failed';
}

export function isAwaitingPayment(invoice: Invoice, now: Instant): boolean {
  const state = getInvoiceState(invoice, now);
  return state === 'held' || isPayable(state);
}

/** A membership starts on the day it is paid. */
export function getMembershipDates(
  paidAt: Instant,
  validDays: number,
): { validFrom: Day; validTo: Day } {
  const validFrom = getCenterDay(paidAt);
  return { validFrom, validTo: getValidTo(validFrom, validDays) };
}

export function getPricePerClass({ price, classes }: Package): number {
  return Math.round(price / classes);
}

export function getInvoiceAppLink(invoiceId: string): string {
  return `${APP_LINK_PREFIX}invoice/${invoiceId}`;
}
