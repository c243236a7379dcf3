import { isUpcoming, type Booking } from '../booking/booking';
import { computeCoverage } from '../booking/coverage';
import type { ChildRecord } from '../booking/eligibility';
import type { Membership } from '../membership/membership';
import { getCenterDay, type Instant } from '../time';

function isValidFor({ validFrom, validTo }: Membership, booking: Booking): boolean {
  const day = getCenterDay(booking.start);
  return validFrom <= day && day <= validTo;
}

/** Whether a visit since `paidAt` can only have been charged to `membership`. A pull can report the visit before the charge. */
export function hasAttributedVisit(
  { bookings, memberships }: ChildRecord,
  membership: Membership,
  paidAt: Instant,
): boolean {
  const chargedMemberships = memberships.filter(({ remaining, total }) => remaining < total);
  return bookings
    .filter(({ status }) => status === 'attended' || status === 'missed')
    .filter(visit => visit.end > paidAt && isValidFor(membership, visit))
    .some(visit => !chargedMemberships.some(charged => isValidFor(charged, visit)));
}

/**
 * Whether `membership` covers a class that the CRM will charge but has not yet: one that has
 * started, was cancelled late, or is among `chargeableSessionIds`.
 */
export function hasUnsettledCharge(
  { bookings, memberships }: ChildRecord,
  membership: Membership,
  chargeableSessionIds: readonly string[],
  now: Instant,
): boolean {
  const chargeableBookings = bookings.filter(
    booking =>
      booking.start <= now ||
      booking.isCancelledLate ||
      chargeableSessionIds.includes(booking.sessionId),
  );
  return computeCoverage(chargeableBookings, memberships).bookedCounts.has(membership.id);
}

/** Returns the upcoming app bookings that are covered now, and would not be without `membershipId`. */
export function findDependentBookings(
  record: ChildRecord,
  membershipId: string,
  now: Instant,
): Booking[] {
  const bookings = record.bookings.filter(booking => booking.pendingAction !== 'cancel');
  const otherMemberships = record.memberships.filter(({ id }) => id !== membershipId);
  const before = computeCoverage(bookings, record.memberships);
  const after = computeCoverage(bookings, otherMemberships);
  return bookings
    .filter(booking => booking.source === 'app' && isUpcoming(booking, now))
    .filter(({ id }) => after.uncoveredIds.has(id) && !before.uncoveredIds.has(id));
}
