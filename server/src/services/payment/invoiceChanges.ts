import type { DocumentData } from 'firebase-admin/firestore';
import type { Context } from '../../context';
import { flushPendingQueues } from '../crmQueue/flushQueue';
import { retryReversals } from './reversals';

/** Makes the outside calls that a provider's callback queued and must not wait for. Scheduled functions retry them. */
export async function handleInvoiceChange(
  context: Context,
  invoiceId: string,
  before: DocumentData | undefined,
  after: DocumentData | undefined,
): Promise<void> {
  if (!before || !after) return;
  if (after.pendingCrmWriteCount > before.pendingCrmWriteCount) {
    await flushPendingQueues(context, after.parentId);
  }
  if (after.surplusPaymentCount > before.surplusPaymentCount) {
    await retryReversals(context, invoiceId);
  }
}
