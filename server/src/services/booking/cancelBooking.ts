import type { Booking } from '../../../../domain/booking/booking';
import { isLateCancellation } from '../../../../domain/booking/cancellation';
import { findBooking } from '../../../../domain/booking/eligibility';
import { findSeriesBookingsFrom } from '../../../../domain/booking/series';
import type { FunctionInput } from '../../../../domain/contract';
import { Refusal } from '../../../../domain/refusal';
import { addDays } from '../../../../domain/time';
import type { Context } from '../../context';
import { encodeFields } from '../../database/converter';
import { readDocument } from '../../database/reads';
import { requireFamilyDocument, type Caller } from '../auth/access';
import { runWithChildLock, type ChildLock } from '../crmQueue/childLock';
import { flushQueue } from '../crmQueue/flushQueue';
import { processWaitlist } from '../waitlist/processWaitlist';
import { removeChildFromWaitlists } from '../waitlist/waitlistEntries';
import { requestCancellations } from './bookingRequests';

/** Cancels the bookings that `selectBookings` picks under the 3-hour rule, and passes their places on. */
export async function cancelForParent(
  context: Context,
  childId: string,
  selectBookings: (lock: ChildLock) => Booking[],
  isFreeExpected?: boolean | null,
): Promise<{ isConfirmed: boolean }> {
  const { result: cancelled, queue } = await runWithChildLock(context, childId, async lock => {
    const bookings = selectBookings(lock);
    if (bookings.some(booking => booking.pendingAction === 'book')) {
      throw new Refusal('confirmation_pending');
    }
    // A queued move keeps its old booking if the new one is refused, so it is no promise of a cancellation.
    if (
      lock.queuedWrites.some(
        write =>
          write.kind === 'move' &&
          bookings.some(({ sessionId }) => sessionId === write.from.sessionId),
      )
    ) {
      throw new Refusal('confirmation_pending');
    }

    const isLate = (booking: Booking) => isLateCancellation(booking.start, lock.now);
    const uncancelled = bookings.filter(booking => booking.pendingAction === null);
    if (isFreeExpected && uncancelled.some(isLate)) throw new Refusal('cancellation_became_late');
    requestCancellations(context, lock, uncancelled, isLate);
    // A booked child stays on the waitlist until it is next processed, and would get the place back.
    await removeChildFromWaitlists(
      context,
      lock,
      uncancelled.map(({ sessionId }) => sessionId),
    );
    return uncancelled;
  });

  const { isConfirmed } = await flushQueue(context, queue);
  if (isConfirmed) {
    await Promise.all(
      cancelled.map(({ sessionId }) => processWaitlist(context, sessionId, { isPlaceFreed: true })),
    );
  }
  return { isConfirmed };
}

export async function cancelBooking(
  context: Context,
  { bookingId, isFreeExpected }: FunctionInput<'cancelBooking'>,
  caller: Caller,
) {
  const stored = await readDocument(context.db.collection('bookings').doc(bookingId));
  const { childId, sessionId } = await requireFamilyDocument(
    context,
    caller,
    stored,
    'booking_not_found',
  );

  function selectBooking({ record, now }: ChildLock): Booking[] {
    const booking = findBooking(record, sessionId);
    if (booking?.status === 'cancelled') return [];
    if (booking?.status !== 'booked' || booking.start <= now) throw new Refusal('class_started');
    return [booking];
  }
  return cancelForParent(context, childId, selectBooking, isFreeExpected);
}

export async function cancelSeries(
  context: Context,
  { seriesId, from, isFreeExpected }: FunctionInput<'cancelSeries'>,
  caller: Caller,
) {
  const reference = context.db.collection('series').doc(seriesId);
  const series = await requireFamilyDocument(
    context,
    caller,
    await readDocument(reference),
    'series_not_found',
  );

  function endSeries({ record, now, batch }: ChildLock): Booking[] {
    const until = from > series.until ? series.until : addDays(from, -1);
    batch.update(reference, encodeFields({ until, status: 'ended' }));
    return findSeriesBookingsFrom(record.bookings, seriesId, from, now);
  }
  return cancelForParent(context, series.childId, endSeries, isFreeExpected);
}
