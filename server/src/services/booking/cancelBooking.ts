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
import { requestCancellations } from './bookingRequests';

function requestParentCancellations(
  context: Context,
  lock: ChildLock,
  bookings: readonly Booking[],
  isFreeExpected: boolean | null | undefined,
): void {
  const isLate = (booking: Booking) =>
    isLateCancellation(booking.start, lock.now);
  if (bookings.some(booking => booking.pendingAction === 'book'))
    throw new Refusal('confirmation_pending');
  const uncancelled = bookings.filter(
    booking => booking.pendingAction === null,
  );
  if (isFreeExpected && uncancelled.some(isLate))
    throw new Refusal('cancellation_became_late');
  requestCancellations(context, lock, uncancelled, isLate);
}

export async function cancelBooking(
  context: Context,
  { bookingId, isFreeExpected }: FunctionInput<'cancelBooking'>,
  caller: Caller,
) {
  const stored = await readDocument(
    context.db.collection('bookings').doc(bookingId),
  );
  const { childId, sessionId } = await requireFamilyDocument(
    context,
    caller,
    stored,
    'booking_not_found',
  );

  const { queue } = await runWithChildLock(context, childId, lock => {
    const booking = findBooking(lock.record, sessionId);
    if (booking?.status === 'cancelled') return;
    if (booking?.status !== 'booked' || booking.start <= lock.now)
      throw new Refusal('class_started');
    requestParentCancellations(context, lock, [booking], isFreeExpected);
  });
  const { isConfirmed } = await flushQueue(context, queue);
  return { isConfirmed };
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

  const { queue } = await runWithChildLock(context, series.childId, lock => {
    const bookings = findSeriesBookingsFrom(
      lock.record.bookings,
      seriesId,
      from,
      lock.now,
    );
    requestParentCancellations(context, lock, bookings, isFreeExpected);
    const until = from > series.until ? series.until : addDays(from, -1);
    lock.batch.update(reference, encodeFields({ until, status: 'ended' }));
  });
  const { isConfirmed } = await flushQueue(context, queue);
  return { isConfirmed };
}
