import { z } from 'zod';
import type { Context } from '../../context';
import { encodeFields } from '../../database/converter';
import type { PaymeAttempt, PaymentAttempt } from '../../database/paymentCollections';
import { readQuery } from '../../database/reads';
import { toTiyin } from '../../gateways/payme/paymeAccount';
import { PaymeError } from '../../gateways/payme/paymeErrors';
import type { PaymeParams } from '../../gateways/payme/paymeRequests';
import { findAttempt } from './paymentReads';

const MAX_STATEMENT_ROWS = 20_000;

const receiptUrlSchema = z.url({ protocol: /^https$/ }).max(2000);

function getPaymeState({ paidAt, cancelledAt }: PaymentAttempt): number {
  const state = paidAt === null ? 1 : 2;
  return cancelledAt === null ? state : -state;
}

/** Returns `attempt` in the Merchant API's terms. */
export function toPaymeTransaction(attempt: PaymentAttempt) {
  return {
    transaction: attempt.id,
    state: getPaymeState(attempt),
    create_time: attempt.createdAt,
    perform_time: attempt.paidAt ?? 0,
    cancel_time: attempt.cancelledAt ?? 0,
    reason: attempt.cancelReason,
  };
}

export async function requirePaymeAttempt(
  context: Context,
  transactionId: string,
): Promise<PaymeAttempt> {
  const attempt = await findAttempt(context, 'payme', transactionId);
  if (!attempt) throw new PaymeError('unknown_transaction');
  return attempt;
}

export async function checkTransaction(context: Context, { id }: PaymeParams<'CheckTransaction'>) {
  return toPaymeTransaction(await requirePaymeAttempt(context, id));
}

export async function getStatement(
  { db, settings }: Context,
  { from, to }: PaymeParams<'GetStatement'>,
) {
  const attempts = await readQuery(
    db
      .collection('paymentAttempts')
      .where('paymeTime', '>=', from)
      .where('paymeTime', '<=', to)
      .orderBy('paymeTime')
      .limit(MAX_STATEMENT_ROWS + 1),
  );
  // A truncated statement would look like missing payments.
  if (attempts.length > MAX_STATEMENT_ROWS) throw new PaymeError('invalid_request');

  const transactions = attempts
    .filter(attempt => attempt.provider === 'payme')
    .map(attempt => ({
      id: attempt.transactionId,
      time: attempt.paymeTime,
      amount: toTiyin(attempt.amount),
      account: { [settings.PAYME_ACCOUNT_FIELD]: attempt.invoiceId },
      ...toPaymeTransaction(attempt),
    }));
  return { transactions };
}

/** Stores the link to the tax receipt. A failed fiscalization has none, and is acknowledged all the same. */
export async function setFiscalData(
  context: Context,
  { id, type, fiscal_data }: PaymeParams<'SetFiscalData'>,
) {
  const attempt = await findAttempt(context, 'payme', id);
  if (!attempt) throw new PaymeError('unknown_receipt');

  const url = receiptUrlSchema.safeParse(fiscal_data.qr_code_url).data;
  if (url && attempt.paidAt !== null) {
    const fields = type === 'PERFORM' ? { receiptUrl: url } : { refundReceiptUrl: url };
    await context.db.collection('invoices').doc(attempt.invoiceId).update(encodeFields(fields));
  }
  return { success: true };
}
