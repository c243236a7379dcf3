import { pick } from 'es-toolkit';
import { getInvoiceState, isPayable, type Invoice } from '../../../../domain/payment/invoice';
import { HOUR_MS, type Instant } from '../../../../domain/time';
import type { Context } from '../../context';
import type { PaymentAttempt } from '../../database/paymentCollections';
import { buildFiscalDetail, toTiyin } from '../../gateways/payme/paymeAccount';
import { PaymeError } from '../../gateways/payme/paymeErrors';
import type { PaymeParams } from '../../gateways/payme/paymeRequests';
import { addFlag, removeFlag } from './invoiceFlags';
import { runWithAttemptLock, runWithInvoiceLock, type InvoiceLock } from './invoiceLock';
import { abortAttempt, beginAttempt, completeAttempt, refundAttempt } from './ledger';
import { findAttempt, findInvoice } from './paymentReads';
import { requirePaymeAttempt, toPaymeTransaction } from './paymeRecords';
import { findRefundRefusal } from './refundEligibility';

const TRANSACTION_TIMEOUT_MS = 12 * HOUR_MS;
const TIMEOUT_REASON = 4;

const UNPAYABLE_ERRORS = {
  paid: 'invoice_paid',
  refunded: 'invoice_closed',
  cancelled: 'invoice_closed',
  expired: 'invoice_closed',
  held: 'invoice_held',
} as const;

async function requireInvoice(
  context: Context,
  { account, amount }: PaymeParams<'CheckPerformTransaction'>,
): Promise<Invoice> {
  const invoiceId = String(account[context.settings.PAYME_ACCOUNT_FIELD] ?? '');
  const invoice = await findInvoice(context, invoiceId);
  if (!invoice) throw new PaymeError('unknown_invoice');
  if (amount !== toTiyin(invoice.amount)) throw new PaymeError('wrong_amount');
  return invoice;
}

function assertPayable(invoice: Invoice, now: Instant): void {
  const state = getInvoiceState(invoice, now);
  if (!isPayable(state)) throw new PaymeError(UNPAYABLE_ERRORS[state]);
}

function abortIfTimedOut(lock: InvoiceLock, attempt: PaymentAttempt): PaymentAttempt {
  const isTimedOut = attempt.state === 'open' && lock.now >= attempt.expiresAt;
  return isTimedOut ? abortAttempt(lock, attempt, TIMEOUT_REASON) : attempt;
}

export async function checkPerformTransaction(
  context: Context,
  params: PaymeParams<'CheckPerformTransaction'>,
) {
  const invoice = await requireInvoice(context, params);
  assertPayable(invoice, context.getNow());
  return { allow: true, detail: buildFiscalDetail(context.settings, invoice) };
}

export async function createTransaction(
  context: Context,
  params: PaymeParams<'CreateTransaction'>,
) {
  const stored = await findAttempt(context, 'payme', params.id);
  const invoiceId = stored?.invoiceId ?? (await requireInvoice(context, params)).id;
  const key = { invoiceId, provider: 'payme', transactionId: params.id } as const;

  const attempt = await runWithInvoiceLock(context, key, lock => {
    // A concurrent call used the same transaction id for another invoice.
    if (lock.attempt && lock.attempt.invoiceId !== invoiceId) throw new PaymeError('wrong_state');
    if (lock.attempt) return abortIfTimedOut(lock, lock.attempt);

    assertPayable(lock.invoice, lock.now);
    const expiresAt = params.time + TRANSACTION_TIMEOUT_MS;
    if (lock.now >= expiresAt) throw new PaymeError('wrong_state');
    return beginAttempt(lock, { ...key, paymeTime: params.time, expiresAt });
  });

  if (attempt.state !== 'open') throw new PaymeError('wrong_state');
  return pick(toPaymeTransaction(attempt), ['create_time', 'transaction', 'state']);
}

export async function performTransaction(
  context: Context,
  { id }: PaymeParams<'PerformTransaction'>,
) {
  const stored = await requirePaymeAttempt(context, id);
  const result = await runWithAttemptLock(context, stored, (lock, current) => {
    const attempt = abortIfTimedOut(lock, current);
    return attempt.state === 'open' ? completeAttempt(context, lock, attempt) : attempt;
  });

  if (result?.state !== 'paid') throw new PaymeError('wrong_state');
  return pick(toPaymeTransaction(result), ['transaction', 'perform_time', 'state']);
}

export async function cancelTransaction(
  context: Context,
  { id, reason }: PaymeParams<'CancelTransaction'>,
) {
  const stored = await requirePaymeAttempt(context, id);
  const result = await runWithAttemptLock(context, stored, async (lock, attempt) => {
    if (attempt.state === 'open') return abortAttempt(lock, attempt, reason);
    if (attempt.state !== 'paid') return attempt;
    if (await findRefundRefusal(context, lock)) {
      addFlag(lock, attempt, 'refund_refused');
      return attempt;
    }
    removeFlag(lock, attempt, 'refund_refused');
    return refundAttempt(context, lock, { ...attempt, cancelReason: reason });
  });

  if (result.state === 'paid') throw new PaymeError('not_refundable');
  return pick(toPaymeTransaction(result), ['transaction', 'cancel_time', 'state']);
}
