import { getBookingId, type Booking } from '../../../../domain/booking/booking';
import { findBooking } from '../../../../domain/booking/eligibility';
import { getAgeInMonths } from '../../../../domain/family/age';
import { Refusal } from '../../../../domain/refusal';
import { getCenterDay } from '../../../../domain/time';
import type { Context } from '../../context';
import { encodeFields } from '../../database/converter';
import type { BookingItem, CancellationItem } from '../../database/serverCollections';
import type { ChildLock } from '../crmQueue/childLock';

/** Stores `booking`, which must be pending, and returns its part of a CRM write. */
export function stageBooking(
  context: Context,
  { batch, record }: ChildLock,
  booking: Booking,
): BookingItem {
  batch.set(context.db.collection('bookings').doc(booking.id), booking);
  const { sessionId, title, start } = booking;
  const { name, birthDate } = record.child;
  return {
    sessionId,
    title,
    start,
    // Only the CRM knows whether it is a first visit; the next sync fills that in.
    attendee: {
      name,
      ageInMonths: getAgeInMonths(birthDate, getCenterDay(start)),
      isFirstVisit: false,
    },
    previous: findBooking(record, sessionId) ?? null,
  };
}

/** Marks `booking`, which must have no pending action, as being cancelled, and returns its part of a CRM write. */
export function stageCancellation(
  context: Context,
  { batch }: ChildLock,
  { id, sessionId, start }: Booking,
  isLate: boolean,
): CancellationItem {
  batch.update(
    context.db.collection('bookings').doc(id),
    encodeFields({ pendingAction: 'cancel' }),
  );
  return { sessionId, start, isLate };
}

/** Refuses if a queued refund is about to cancel the booking of one of `sessionIds`, which still looks booked. */
export function assertNoRefundCancellation(
  { record, queuedWrites }: ChildLock,
  sessionIds: readonly string[],
): void {
  const bookingIds = sessionIds.map(id => getBookingId(record.child.id, id));
  const isCancelled = queuedWrites.some(
    write =>
      write.kind === 'voidSale' && write.pendingBookingIds.some(id => bookingIds.includes(id)),
  );
  if (isCancelled) throw new Refusal('confirmation_pending');
}

/** Returns the references of the queued writes that are still booking one of `sessionIds`. */
export function findBookingReferences(
  { queuedWrites }: ChildLock,
  sessionIds: readonly string[],
): string[] {
  const isRequested = (item: BookingItem) => sessionIds.includes(item.sessionId);
  return queuedWrites
    .filter(
      write =>
        (write.kind === 'book' && write.items.some(isRequested)) ||
        (write.kind === 'move' && isRequested(write.to)),
    )
    .map(write => write.reference);
}

/**
 * Stores `newBookings` as pending and queues one CRM write for them. Returns the references
 * to await: the new write, and any earlier one that is still booking one of `sessionIds`.
 */
export function requestBookings(
  context: Context,
  lock: ChildLock,
  newBookings: readonly Booking[],
  sessionIds: readonly string[],
): string[] {
  const earlierReferences = findBookingReferences(lock, sessionIds);
  if (newBookings.length === 0) return earlierReferences;
  const items = newBookings.map(booking => stageBooking(context, lock, booking));
  return [...earlierReferences, lock.enqueueWrite({ kind: 'book', items })];
}

/** Marks `bookings` as being cancelled and queues one CRM write for them. */
export function requestCancellations(
  context: Context,
  lock: ChildLock,
  bookings: readonly Booking[],
  isLate: (booking: Booking) => boolean,
): void {
  if (bookings.length === 0) return;
  lock.enqueueWrite({
    kind: 'cancel',
    items: bookings.map(booking => stageCancellation(context, lock, booking, isLate(booking))),
  });
}
