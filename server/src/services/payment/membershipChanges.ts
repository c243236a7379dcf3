import { partition } from 'es-toolkit';
import type { Invoice } from '../../../../domain/payment/invoice';
import { findDependentBookings } from '../../../../domain/payment/refund';
import type { Context } from '../../context';
import { readDocument } from '../../database/reads';
import { requestCancellations } from '../booking/bookingRequests';
import type { ChildLock } from '../crmQueue/childLock';
import { deleteActivityDocuments, setActivityDocuments } from '../family/activityWrites';
import { addNotice, type NoticeDraft } from '../notice/notices';
import { addSyncMark } from '../sync/syncMarks';
import {
  buildMembership,
  buildMembershipTombstone,
  getMembershipReference,
} from './paidMembership';

function buildPaymentNotice(
  { id, parentId, childId, packageTitle, amount }: Invoice,
  kind: 'payment_received' | 'payment_refunded',
): NoticeDraft {
  return { id: `${kind}_${id}`, kind, invoiceId: id, parentId, childId, packageTitle, amount };
}

/** Stores the membership of a paid `invoice`, and queues its sale for the CRM. */
export function grantMembership(context: Context, lock: ChildLock, invoice: Invoice): void {
  const reference = getMembershipReference(context, invoice.id);
  // The desk may have moved the child to another family since the invoice was made.
  const membership = { ...buildMembership(invoice), parentId: lock.record.child.parentId };
  setActivityDocuments(context, lock.batch, 'memberships', [membership]);
  addSyncMark(context, lock.batch, [reference]);
  lock.enqueueWrite({ kind: 'sale', invoiceId: invoice.id });
  addNotice(context, lock.batch, buildPaymentNotice(invoice, 'payment_received'));
}

/** Removes the membership of `invoice` and the bookings that only it covered, and queues both for the CRM. */
export async function withdrawMembership(
  context: Context,
  lock: ChildLock,
  invoice: Invoice,
): Promise<void> {
  const reference = getMembershipReference(context, invoice.id);
  // The desk may have passed the membership to another child.
  const stored = await readDocument(reference);
  if (stored) deleteActivityDocuments(context, lock.batch, 'memberships', [stored]);
  setActivityDocuments(context, lock.batch, 'memberships', [
    buildMembershipTombstone(invoice, null),
  ]);
  addSyncMark(context, lock.batch, [reference]);

  const [pendingBookings, confirmedBookings] = partition(
    findDependentBookings(lock.record, reference.id, lock.now),
    booking => booking.pendingAction === 'book',
  );
  requestCancellations(context, lock, confirmedBookings, () => false);
  lock.enqueueWrite({
    kind: 'voidSale',
    invoiceId: invoice.id,
    pendingBookingIds: pendingBookings.map(booking => booking.id),
  });
  addNotice(context, lock.batch, buildPaymentNotice(invoice, 'payment_refunded'));
}
