import type { FunctionInput } from '../../../../domain/contract';
import { getInvoiceState, type Invoice } from '../../../../domain/payment/invoice';
import { Refusal } from '../../../../domain/refusal';
import type { Context } from '../../context';
import { readDocument, readRequiredDocument } from '../../database/reads';
import { requireFamilyDocument, type Caller } from '../auth/access';
import { runWithChildLock, type ChildLock } from '../crmQueue/childLock';
import { addInvoiceUpdate } from './invoiceLock';
import { readOpenRequests, readUnpaidInvoices } from './paymentReads';

function stageInvoiceCancellation(
  context: Context,
  { batch, now }: ChildLock,
  invoice: Invoice,
): void {
  if (invoice.status === 'paid') throw new Refusal('invoice_paid');
  if (getInvoiceState(invoice, now) === 'held') throw new Refusal('payment_in_progress');
  addInvoiceUpdate(context, batch, invoice.id, { status: 'cancelled' });
}

export async function cancelInvoice(
  context: Context,
  { invoiceId }: FunctionInput<'cancelInvoice'>,
  caller: Caller,
): Promise<void> {
  const reference = context.db.collection('invoices').doc(invoiceId);
  const { childId } = await requireFamilyDocument(
    context,
    caller,
    await readDocument(reference),
    'invoice_not_found',
  );
  await runWithChildLock(context, childId, async lock =>
    stageInvoiceCancellation(context, lock, await readRequiredDocument(reference)),
  );
}

/** Cancels the child's unpaid invoices and deletes its open requests. Refuses while an attempt holds an invoice. */
export async function cancelChildPurchases(context: Context, lock: ChildLock): Promise<void> {
  const childId = lock.record.child.id;
  const [invoices, requests] = await Promise.all([
    readUnpaidInvoices(context, childId),
    readOpenRequests(context, childId),
  ]);
  for (const invoice of invoices) stageInvoiceCancellation(context, lock, invoice);
  for (const { id } of requests) {
    lock.batch.delete(context.db.collection('purchaseRequests').doc(id));
  }
}
