import { randomInt } from 'node:crypto';
import { getInvoiceState, isPayable } from '../../../../domain/payment/invoice';
import { MINUTE_MS } from '../../../../domain/time';
import type { Context } from '../../context';
import type { ClickAttempt } from '../../database/paymentCollections';
import { ClickError } from '../../gateways/click/clickErrors';
import { hasAmount, type ClickRequest } from '../../gateways/click/clickRequests';
import { addFlag } from './invoiceFlags';
import { runWithInvoiceLock, type InvoiceLock } from './invoiceLock';
import {
  abortAttempt,
  beginAttempt,
  completeAttempt,
  isHeldByAttempt,
  recordSurplusPayment,
} from './ledger';
import { findInvoice } from './paymentReads';

const HOLD_TIMEOUT_MS = 30 * MINUTE_MS;

/** Click stores `merchant_prepare_id` as a signed 32-bit integer. */
const PREPARE_ID_LIMIT = 2 ** 31;

async function runClickAction<T>(
  context: Context,
  request: ClickRequest,
  plan: (lock: InvoiceLock<ClickAttempt>) => T,
): Promise<T> {
  const invoice = await findInvoice(context, request.merchant_trans_id);
  if (!invoice) throw new ClickError('unknown_invoice');
  return runWithInvoiceLock(
    context,
    { invoiceId: invoice.id, provider: 'click', transactionId: request.click_trans_id },
    plan,
  );
}

export function preparePayment(context: Context, request: ClickRequest) {
  return runClickAction(context, request, lock => {
    const { invoice, attempt, now } = lock;
    const state = getInvoiceState(invoice, now);
    if (request.error < 0) throw new ClickError('cancelled');
    if (state === 'paid') throw new ClickError('already_paid');
    if (!hasAmount(request, invoice.amount)) throw new ClickError('wrong_amount');
    if (attempt && isHeldByAttempt(lock)) return { merchant_prepare_id: attempt.prepareId };

    const isReusable = !attempt || (attempt.state === 'open' && attempt.invoiceId === invoice.id);
    if (!isReusable || !isPayable(state)) throw new ClickError('cancelled');

    const prepareId = attempt?.prepareId ?? randomInt(1, PREPARE_ID_LIMIT);
    beginAttempt(lock, {
      provider: 'click',
      transactionId: request.click_trans_id,
      paydocId: request.click_paydoc_id,
      prepareId,
      isReversalDue: false,
      expiresAt: now + HOLD_TIMEOUT_MS,
    });
    return { merchant_prepare_id: prepareId };
  });
}

function requirePreparedAttempt(
  { invoice, attempt }: InvoiceLock<ClickAttempt>,
  request: ClickRequest,
): ClickAttempt {
  if (
    attempt?.invoiceId !== invoice.id ||
    String(attempt.prepareId) !== request.merchant_prepare_id
  ) {
    throw new ClickError('unknown_transaction');
  }
  return attempt;
}

/** The signature does not cover `error`, so a failure never revokes a payment. */
function recordFailure(lock: InvoiceLock<ClickAttempt>, request: ClickRequest): void {
  const attempt = requirePreparedAttempt(lock, request);
  if (attempt.state === 'open') abortAttempt(lock, attempt, request.error);
  if (attempt.state === 'paid') addFlag(lock, attempt, 'failure_after_payment');
}

export async function completePayment(context: Context, request: ClickRequest) {
  if (request.error < 0) {
    await runClickAction(context, request, lock => recordFailure(lock, request));
    throw new ClickError('cancelled');
  }

  return runClickAction(context, request, lock => {
    const attempt = requirePreparedAttempt(lock, request);
    if (attempt.state === 'aborted' || attempt.state === 'refunded') {
      throw new ClickError('cancelled');
    }
    if (attempt.state !== 'open') throw new ClickError('already_paid');
    if (!hasAmount(request, attempt.amount)) throw new ClickError('wrong_amount');

    // Click has debited the card by now, so a payment that the invoice cannot use is accepted and reversed.
    if (!completeAttempt(context, lock, attempt)) recordSurplusPayment(lock, attempt);
    return { merchant_confirm_id: attempt.prepareId };
  });
}
