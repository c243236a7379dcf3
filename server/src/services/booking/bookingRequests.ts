import { getBookingId, type Booking } from '../../../../domain/booking/booking';
import { findBooking, type ChildRecord } from '../../../../domain/booking/eligibility';
import { getAgeInMonths } from '../../../../domain/family/age';
import { Refusal } from '../../../../domain/refusal';
import { getCenterDay } from '../../../../domain/time';
import type { Context } from '../../context';
import type { BookingItem, CancellationItem } from '../../database/serverCollections';
import type { ChildLock } from '../crmQueue/childLock';
import { setActivityDocuments, updateActivityDocuments } from '../family/activityWrites';

function toBookingItem(record: ChildRecord, booking: Booking): BookingItem {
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

function toCancellationItem({ sessionId, start }: Booking, isLate: boolean): CancellationItem {
  return { sessionId, start, isLate };
}

/** Stores `bookings`, which must be pending, and returns their parts of a CRM write. */
export function stageBookings(
  context: Context,
  { batch, record }: ChildLock,
  bookings: readonly Booking[],
): BookingItem[] {
  setActivityDocuments(context, batch, 'bookings', bookings);
  return bookings.map(booking => toBookingItem(record, booking));
}

/** Marks `bookings`, which must have no pending action, as being cancelled. */
function stageCancellations(
  context: Context,
  { batch }: ChildLock,
  bookings: readonly Booking[],
): void {
  const updates = bookings.map(({ id, childId }) => ({
    id,
    childId,
    pendingAction: 'cancel' as const,
  }));
  updateActivityDocuments(context, batch, 'bookings', updates);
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
  const items = stageBookings(context, lock, newBookings);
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
  stageCancellations(context, lock, bookings);
  lock.enqueueWrite({
    kind: 'cancel',
    items: bookings.map(booking => toCancellationItem(booking, isLate(booking))),
  });
}

/** Queues one CRM write that books `newBooking` and then cancels `oldBooking`. Returns its reference. */
export function requestMove(
  context: Context,
  lock: ChildLock,
  oldBooking: Booking,
  newBooking: Booking,
): string {
  stageCancellations(context, lock, [oldBooking]);
  setActivityDocuments(context, lock.batch, 'bookings', [newBooking]);
  return lock.enqueueWrite({
    kind: 'move',
    from: toCancellationItem(oldBooking, false),
    to: toBookingItem(lock.record, newBooking),
  });
}
