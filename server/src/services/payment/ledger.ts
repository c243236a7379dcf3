import { getInvoiceState } from '../../../../domain/payment/invoice';
import type { Instant } from '../../../../domain/time';
import type { Context } from '../../context';
import type {
  ClickAttempt,
  ClickDetails,
  PaymeDetails,
  PaymentAttempt,
} from '../../database/paymentCollections';
import type { InvoiceLock } from './invoiceLock';
import { grantMembership, withdrawMembership } from './membershipChanges';
import { getAttemptId } from './paymentReads';

type AttemptDraft = (PaymeDetails | ClickDetails) & { transactionId: string; expiresAt: Instant };

function toInvoiceFields({ id, provider, transactionId }: PaymentAttempt) {
  return { attemptId: id, provider, transactionId };
}

export function isHeldByAttempt({ invoice, attempt, now }: InvoiceLock): boolean {
  return getInvoiceState(invoice, now) === 'held' && invoice.attemptId === attempt?.id;
}

/** Stores an open attempt and gives it the hold on the invoice, which must be payable. */
export function beginAttempt(lock: InvoiceLock, draft: AttemptDraft): PaymentAttempt {
  const attempt: PaymentAttempt = {
    ...draft,
    id: getAttemptId(draft.provider, draft.transactionId),
    invoiceId: lock.invoice.id,
    amount: lock.invoice.amount,
    state: 'open',
    createdAt: lock.now,
    paidAt: null,
    cancelledAt: null,
    cancelReason: null,
  };
  lock.saveAttempt(attempt);
  lock.updateInvoice({
    ...toInvoiceFields(attempt),
    status: 'pending',
    holdExpiresAt: attempt.expiresAt,
  });
  return attempt;
}

/**
 * Pays the invoice with an open `attempt`, whatever the invoice's age. Returns undefined and
 * changes nothing if the invoice is paid, cancelled or held by another attempt.
 */
export function completeAttempt(
  context: Context,
  lock: InvoiceLock,
  attempt: PaymentAttempt,
): PaymentAttempt | undefined {
  const { invoice, childLock, now } = lock;
  const isFree = ['pending', 'failed', 'expired'].includes(getInvoiceState(invoice, now));
  if (!childLock || !(isFree || isHeldByAttempt(lock))) return undefined;

  const paidAttempt: PaymentAttempt = { ...attempt, state: 'paid', paidAt: now };
  lock.saveAttempt(paidAttempt);
  lock.updateInvoice({
    ...toInvoiceFields(attempt),
    status: 'paid',
    paidAt: now,
    holdExpiresAt: null,
    pendingCrmWriteCount: 1,
  });
  grantMembership(context, childLock, { ...invoice, paidAt: now });
  return paidAttempt;
}

/** Closes an open `attempt`. The invoice fails only if it is pending and has had no later attempt. */
export function abortAttempt(
  lock: InvoiceLock,
  attempt: PaymentAttempt,
  cancelReason: number,
): PaymentAttempt {
  const { invoice, now } = lock;
  const abortedAttempt: PaymentAttempt = {
    ...attempt,
    state: 'aborted',
    cancelledAt: now,
    cancelReason,
  };
  lock.saveAttempt(abortedAttempt);
  if (invoice.status === 'pending' && invoice.attemptId === attempt.id) {
    lock.updateInvoice({ status: 'failed', holdExpiresAt: null });
  }
  return abortedAttempt;
}

/** Records that the money of a paid `attempt` went back, and withdraws what it bought. */
export async function refundAttempt(
  context: Context,
  lock: InvoiceLock,
  attempt: PaymentAttempt,
): Promise<PaymentAttempt> {
  const { invoice, childLock, now } = lock;
  const refundedAttempt: PaymentAttempt = { ...attempt, state: 'refunded', cancelledAt: now };
  lock.saveAttempt(refundedAttempt);
  lock.updateInvoice({ refundedAt: now });
  if (childLock) {
    lock.updateInvoice({ pendingCrmWriteCount: invoice.pendingCrmWriteCount + 1 });
    await withdrawMembership(context, childLock, invoice);
  }
  return refundedAttempt;
}

/** Records a debit that `completeAttempt` could not use, and queues its reversal. */
export function recordSurplusPayment(lock: InvoiceLock, attempt: ClickAttempt): void {
  lock.saveAttempt({ ...attempt, state: 'surplus', paidAt: lock.now, isReversalDue: true });
  lock.updateInvoice({ surplusPaymentCount: lock.invoice.surplusPaymentCount + 1 });
}
