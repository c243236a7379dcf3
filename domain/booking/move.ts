import type { ClassSession } from '../schedule/session';
import type { Instant } from '../time';
import type { Booking } from './booking';
import { isLateCancellation } from './cancellation';
import { checkEligibility, type ChildRecord, type Eligibility } from './eligibility';

export function isMovable(booking: Booking, now: Instant): boolean {
  return booking.status === 'booked' && !isLateCancellation(booking.start, now);
}

/** Applies the booking rules as if `booking` were gone, so its class and its time are free for `session`. */
export function checkMoveEligibility(
  record: ChildRecord,
  booking: Booking,
  session: ClassSession,
  now: Instant,
): Eligibility {
  if (session.id === booking.sessionId) return checkEligibility(record, session, now);
  return checkEligibility(
    { ...record, bookings: record.bookings.filter(({ id }) => id !== booking.id) },
    session,
    now,
  );
}
