import { isUpcoming } from '../../../../domain/booking/booking';
import type { FunctionInput } from '../../../../domain/contract';
import { Refusal } from '../../../../domain/refusal';
import type { Context } from '../../context';
import type { Caller } from '../auth/access';
import { runWithChildLock } from '../crmQueue/childLock';
import { cancelChildPurchases } from '../payment/cancelInvoice';
import { removeChildFromWaitlists } from '../waitlist/waitlistEntries';
import { archiveChild } from './archiveChild';

export async function deleteChild(
  context: Context,
  { childId }: FunctionInput<'deleteChild'>,
  caller: Caller,
) {
  await runWithChildLock(context, childId, async lock => {
    const { record, now, batch } = lock;
    if (record.child.parentId !== caller.uid) throw new Refusal('child_not_found');
    const hasBookings = record.bookings.some(booking => isUpcoming(booking, now));
    if (hasBookings && !record.child.isArchived) throw new Refusal('child_has_bookings');
    // An archived child is never saved to the CRM, so a queued sale could not be delivered afterwards.
    if (lock.queuedWrites.length > 0) throw new Refusal('confirmation_pending');

    await cancelChildPurchases(context, lock);
    await removeChildFromWaitlists(context, lock);
    archiveChild(context, batch, childId);
  });
}
