import { getBookingId } from '../../../../domain/booking/booking';
import { checkEligibility, createPendingBooking } from '../../../../domain/booking/eligibility';
import type { FunctionInput } from '../../../../domain/contract';
import { Refusal } from '../../../../domain/refusal';
import type { Context } from '../../context';
import { readDocument } from '../../database/reads';
import type { Caller } from '../auth/access';
import { runWithChildLock } from '../crmQueue/childLock';
import { flushQueue } from '../crmQueue/flushQueue';
import { requireFamilyChild } from '../family/childAccess';
import { assertNoRefundCancellation, requestBookings } from './bookingRequests';

export async function bookClass(
  context: Context,
  { childId, sessionId }: FunctionInput<'bookClass'>,
  caller: Caller,
) {
  // Started here so that it runs in parallel with the lock's reads.
  const sessionRead = readDocument(context.db.collection('sessions').doc(sessionId));

  const recording = runWithChildLock(context, childId, async lock => {
    await requireFamilyChild(context, caller, lock.record.child);
    const session = await sessionRead;
    if (!session) throw new Refusal('class_not_found');

    const eligibility = checkEligibility(lock.record, session, lock.now);
    if (eligibility.outcome === 'refused') throw new Refusal(eligibility.reason);
    assertNoRefundCancellation(lock, [sessionId]);
    const newBookings =
      eligibility.outcome === 'eligible'
        ? [createPendingBooking(lock.record, session, lock.now)]
        : [];
    return {
      needsRenewal: eligibility.needsRenewal,
      references: requestBookings(context, lock, newBookings, [sessionId]),
    };
  });
  const [{ result, queue }] = await Promise.all([recording, sessionRead]);

  const { isConfirmed, refusals } = await flushQueue(context, queue, result.references);
  const refusalReason = refusals[sessionId];
  if (refusalReason) throw new Refusal(refusalReason);
  return {
    bookingId: getBookingId(childId, sessionId),
    isConfirmed,
    needsRenewal: result.needsRenewal,
  };
}
