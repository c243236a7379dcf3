import type { FunctionInput } from '../../../../domain/contract';
import { Refusal } from '../../../../domain/refusal';
import type { Context } from '../../context';
import { refreshFamily } from '../sync/refreshForCaller';
import { runWithAttemptLock } from './invoiceLock';
import { findInvoice } from './paymentReads';
import { findRefundRefusal } from './refundEligibility';
import { sendReversal } from './reversals';

/** Refunds a Click payment. A Payme refund starts in Payme's cabinet and arrives as CancelTransaction. */
export async function refundInvoice(
  context: Context,
  { invoiceId }: FunctionInput<'refundInvoice'>,
): Promise<void> {
  const invoice = await findInvoice(context, invoiceId);
  if (!invoice) throw new Refusal('invoice_not_found');
  const { status, provider, transactionId, parentId } = invoice;
  if (status !== 'paid' || provider !== 'click' || !transactionId || !parentId) {
    throw new Refusal('not_refundable');
  }

  // The desk may have marked a visit since the last sync.
  await refreshFamily(context, parentId);

  const dueAttempt = await runWithAttemptLock(
    context,
    { invoiceId, provider, transactionId },
    async (lock, attempt) => {
      if (attempt.state === 'refunded') return undefined;
      const reason = await findRefundRefusal(context, lock);
      if (reason) throw new Refusal(reason);
      lock.saveAttempt({ ...attempt, isReversalDue: true });
      return attempt;
    },
  );
  if (!dueAttempt) return;

  const outcome = await sendReversal(context, dueAttempt);
  if (outcome !== 'reversed') throw new Refusal(outcome);
}
