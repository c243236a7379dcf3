import type { Booking } from '../../../../domain/booking/booking';
import { findBooking } from '../../../../domain/booking/eligibility';
import type { Context } from '../../context';
import { encodeFields } from '../../database/converter';
import type { ChildLock } from '../crmQueue/childLock';

/**
 * Stores `newBookings` as pending and queues one CRM write for them. Returns the references
 * to await: the new write, and any earlier one that is still booking one of `sessionIds`.
 */
export function requestBookings(
  context: Context,
  lock: ChildLock,
  newBookings: readonly Booking[],
  sessionIds: readonly string[] = [],
): string[] {
  const earlierReferences = lock.queuedWrites
    .filter(
      write =>
        write.kind === 'book' &&
        write.items.some(item => sessionIds.includes(item.sessionId)),
    )
    .map(write => write.reference);
  if (newBookings.length === 0) return earlierReferences;

  for (const booking of newBookings) {
    lock.batch.set(context.db.collection('bookings').doc(booking.id), booking);
  }
  const items = newBookings.map(({ sessionId, title, start }) => ({
    sessionId,
    title,
    start,
    previous: findBooking(lock.record, sessionId) ?? null,
  }));
  return [...earlierReferences, lock.enqueueWrite({ kind: 'book', items })];
}

/** Marks `bookings` as being cancelled and queues one CRM write. Each must have no pending action. */
export function requestCancellations(
  context: Context,
  lock: ChildLock,
  bookings: readonly Booking[],
  isLate: (booking: Booking) => boolean,
): void {
  if (bookings.length === 0) return;
  for (const { id } of bookings) {
    lock.batch.update(
      context.db.collection('bookings').doc(id),
      encodeFields({ pendingAction: 'cancel' }),
    );
  }
  lock.enqueueWrite({
    kind: 'cancel',
    items: bookings.map(booking => ({
      sessionId: booking.sessionId,
      isLate: isLate(booking),
    })),
  });
}
