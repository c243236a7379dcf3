import { getBookingId } from '../../../../domain/booking/booking';
import { createPendingBooking, findBooking } from '../../../../domain/booking/eligibility';
import { checkMoveEligibility, isMovable } from '../../../../domain/booking/move';
import type { FunctionInput } from '../../../../domain/contract';
import { Refusal } from '../../../../domain/refusal';
import type { Context } from '../../context';
import { readDocument } from '../../database/reads';
import { requireFamilyDocument, type Caller } from '../auth/access';
import { runWithChildLock } from '../crmQueue/childLock';
import { flushQueue } from '../crmQueue/flushQueue';
import { processWaitlist } from '../waitlist/processWaitlist';
import { removeChildFromWaitlists } from '../waitlist/waitlistEntries';
import { requestMove } from './bookingRequests';

export async function moveBooking(
  context: Context,
  { bookingId, sessionId }: FunctionInput<'moveBooking'>,
  caller: Caller,
) {
  const [stored, session] = await Promise.all([
    readDocument(context.db.collection('bookings').doc(bookingId)),
    readDocument(context.db.collection('sessions').doc(sessionId)),
  ]);
  const { childId, sessionId: oldSessionId } = await requireFamilyDocument(
    context,
    caller,
    stored,
    'booking_not_found',
  );
  if (!session) throw new Refusal('class_not_found');

  const { result, queue } = await runWithChildLock(context, childId, async lock => {
    const { record, now } = lock;
    const booking = findBooking(record, oldSessionId);
    if (booking?.status !== 'booked') throw new Refusal('booking_not_found');
    if (booking.pendingAction) throw new Refusal('confirmation_pending');
    if (!isMovable(booking, now)) throw new Refusal('too_late_to_move');

    const eligibility = checkMoveEligibility(record, booking, session, now);
    if (eligibility.outcome === 'refused') throw new Refusal(eligibility.reason);
    if (eligibility.outcome === 'already_booked') throw new Refusal('already_booked');
    await removeChildFromWaitlists(context, lock, [oldSessionId]);
    const reference = requestMove(
      context,
      lock,
      booking,
      createPendingBooking(record, session, now),
    );
    return { reference, needsRenewal: eligibility.needsRenewal };
  });

  const { isConfirmed, refusals } = await flushQueue(context, queue, [result.reference]);
  const refusalReason = refusals[sessionId];
  if (refusalReason) throw new Refusal(refusalReason);
  if (isConfirmed) await processWaitlist(context, oldSessionId, { isPlaceFreed: true });
  return {
    bookingId: getBookingId(childId, sessionId),
    isConfirmed,
    needsRenewal: result.needsRenewal,
  };
}
