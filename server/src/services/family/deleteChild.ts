import { isUpcoming } from '../../../../domain/booking/booking';
import type { FunctionInput } from '../../../../domain/contract';
import { Refusal } from '../../../../domain/refusal';
import type { Context } from '../../context';
import { encodeFields } from '../../database/converter';
import type { Caller } from '../auth/access';
import { runWithChildLock } from '../crmQueue/childLock';
import { cancelChildPurchases } from '../payment/cancelInvoice';
import { removeChildFromWaitlists } from '../waitlist/waitlistEntries';

/** Archives the child. The document keeps its `crmId`, which stops sync from importing it again. */
export async function deleteChild(
  context: Context,
  { childId }: FunctionInput<'deleteChild'>,
  caller: Caller,
) {
  await runWithChildLock(context, childId, async lock => {
    const { record, now, batch } = lock;
    if (record.child.parentId !== caller.uid) throw new Refusal('child_not_found');
    if (record.bookings.some(booking => isUpcoming(booking, now))) {
      throw new Refusal('child_has_bookings');
    }
    // An archived child is never saved to the CRM, so a queued sale could not be delivered afterwards.
    if (lock.queuedWrites.length > 0) throw new Refusal('confirmation_pending');

    await cancelChildPurchases(context, lock);
    await removeChildFromWaitlists(context, lock);
    batch.update(
      context.db.collection('children').doc(childId),
      encodeFields({ isArchived: true, areNotesShared: false }),
    );
    batch.delete(context.db.collection('passes').doc(childId));
  });
}
