import { hasAttributedVisit, hasUnsettledCharge } from '../../../../domain/payment/refund';
import type { Context } from '../../context';
import { readDocument } from '../../database/reads';
import type { CrmWrite } from '../../database/serverCollections';
import type { InvoiceLock } from './invoiceLock';
import { getMembershipReference } from './paidMembership';

/** Returns the classes that the CRM will charge once it gets `write`. */
function listChargeableSessionIds(write: CrmWrite): string[] {
  if (write.kind === 'attendance' && write.status !== 'booked') return [write.sessionId];
  if (write.kind === 'cancel') {
    return write.items.filter(item => item.isLate).map(item => item.sessionId);
  }
  return [];
}

/** Returns why the paid invoice cannot be refunded, judging by Firestore alone. */
export async function findRefundRefusal(
  context: Context,
  { invoice, childLock, now }: InvoiceLock,
): Promise<'not_refundable' | 'class_used' | undefined> {
  // After account deletion, no record shows whether a class was used.
  if (!childLock || invoice.paidAt === null) return 'not_refundable';

  // The desk moved the child, so the membership belongs to another family than the payment.
  if (childLock.record.child.parentId !== invoice.parentId) return 'not_refundable';

  // The lock's record omits memberships that ended long ago.
  const membership = await readDocument(getMembershipReference(context, invoice.id));
  // Staff deleted it in the CRM, so only the money is left to return.
  if (!membership) return undefined;
  if (membership.childId !== invoice.childId) return 'not_refundable';

  const { record, queuedWrites } = childLock;
  const isUsed =
    membership.remaining < membership.total ||
    hasAttributedVisit(record, membership, invoice.paidAt) ||
    hasUnsettledCharge(record, membership, queuedWrites.flatMap(listChargeableSessionIds), now);
  return isUsed ? 'class_used' : undefined;
}
