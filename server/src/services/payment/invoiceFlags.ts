import { isEqual, uniqWith } from 'es-toolkit';
import type { FunctionInput } from '../../../../domain/contract';
import type { InvoiceFlag } from '../../../../domain/payment/invoice';
import { Refusal } from '../../../../domain/refusal';
import type { Context } from '../../context';
import type { PaymentAttempt } from '../../database/paymentCollections';
import { runWithAttemptLock, type InvoiceLock } from './invoiceLock';
import { findInvoice } from './paymentReads';

function saveFlags(lock: InvoiceLock, flags: InvoiceFlag[]): void {
  lock.updateInvoice({ flags, isFlagged: flags.length > 0 });
}

export function addFlag(
  lock: InvoiceLock,
  { provider, transactionId }: PaymentAttempt,
  reason: InvoiceFlag['reason'],
): void {
  const flag = { reason, provider, transactionId };
  saveFlags(lock, uniqWith([...lock.invoice.flags, flag], isEqual));
}

export function removeFlag(
  lock: InvoiceLock,
  { provider, transactionId }: PaymentAttempt,
  reason: InvoiceFlag['reason'],
): void {
  const flag = { reason, provider, transactionId };
  saveFlags(
    lock,
    lock.invoice.flags.filter(stored => !isEqual(stored, flag)),
  );
}

/** Clears the invoice's flags. A failed reversal is no longer retried, because staff have settled it another way. */
export async function resolveInvoiceFlag(
  context: Context,
  { invoiceId }: FunctionInput<'resolveInvoiceFlag'>,
): Promise<void> {
  const invoice = await findInvoice(context, invoiceId);
  if (!invoice) throw new Refusal('invoice_not_found');

  for (const flag of invoice.flags) {
    await runWithAttemptLock(context, { ...flag, invoiceId }, (lock, attempt) => {
      removeFlag(lock, attempt, flag.reason);
      if (attempt.provider === 'click' && flag.reason === 'reversal_failed') {
        lock.saveAttempt({ ...attempt, isReversalDue: false });
      }
    });
  }
}
