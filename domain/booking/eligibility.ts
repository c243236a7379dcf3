import { once } from 'es-toolkit';
import { getAgeInMonths, isInAgeRange } from '../family/age';
import type { Child } from '../family/child';
import { getMembershipStatus, type Membership } from '../membership/membership';
import { countFreePlaces, getClassSummary, type ClassSession } from '../schedule/session';
import type { Day, Instant } from '../time';
import {
  getBookingId,
  MAX_CURRENT_BOOKINGS,
  type Booking,
  type IneligibilityReason,
} from './booking';
import { computeCoverage, RELEASE_LEAD_MS } from './coverage';

/** Everything that the booking rules need to know about one child. */
export interface ChildRecord {
  child: Child;
  memberships: readonly Membership[];
  bookings: readonly Booking[];
}

export type Eligibility =
  | { outcome: 'eligible' | 'already_booked'; needsRenewal: boolean }
  | { outcome: 'refused'; reason: IneligibilityReason };

function isHoldingPlace({ status }: Booking): boolean {
  return status === 'booked' || status === 'attended';
}

export function findBooking(record: ChildRecord, sessionId: string): Booking | undefined {
  return record.bookings.find(booking => booking.sessionId === sessionId);
}

/** Builds the booking that stands from the request until the CRM answers. */
export function createPendingBooking(
  record: ChildRecord,
  session: ClassSession,
  now: Instant,
): Booking {
  const { child } = record;
  return {
    ...getClassSummary(session),
    id: getBookingId(child.id, session.id),
    childId: child.id,
    parentId: child.parentId,
    sessionId: session.id,
    seriesId: null,
    status: 'booked',
    isCancelledLate: false,
    source: 'app',
    pendingAction: 'book',
    isReminded: findBooking(record, session.id)?.isReminded ?? false,
    createdAt: now,
  };
}

/** Returns a copy of `record` in which `booking` replaces any booking with the same id. */
export function addBooking(record: ChildRecord, booking: Booking): ChildRecord {
  const otherBookings = record.bookings.filter(({ id }) => id !== booking.id);
  return { ...record, bookings: [...otherBookings, booking] };
}

function findClassRefusal(
  record: ChildRecord,
  session: ClassSession,
  now: Instant,
): IneligibilityReason | undefined {
  if (session.isCancelled) return 'class_cancelled';
  if (session.start <= now) return 'class_started';
  if (!isInAgeRange(getAgeInMonths(record.child.birthDate, session.day), session)) {
    return 'wrong_age';
  }

  const hasClash = record.bookings.some(
    booking =>
      isHoldingPlace(booking) && booking.start < session.end && session.start < booking.end,
  );
  if (hasClash) return 'time_clash';

  const previous = findBooking(record, session.id);
  if (!previous && record.bookings.length >= MAX_CURRENT_BOOKINGS) return 'too_many_bookings';

  // A late cancellation does not return the place, so the same child can take it again.
  const hasOwnPlace = previous?.isCancelledLate;
  return countFreePlaces(session, now) > 0 || hasOwnPlace ? undefined : 'class_full';
}

function findMembershipRefusal(
  memberships: readonly Membership[],
  day: Day,
): IneligibilityReason | undefined {
  const latestFirst = [...memberships].sort((a, b) => b.validTo.localeCompare(a.validTo));
  const statuses = latestFirst.map(membership => getMembershipStatus(membership, day));
  if (statuses.length === 0) return 'no_membership';
  if (statuses.includes('active')) return undefined;
  if (statuses.includes('frozen')) return 'membership_frozen';
  if (statuses.includes('not_started')) return 'membership_not_started';
  return statuses[0] === 'used_up' ? 'no_classes_left' : 'membership_expired';
}

/** Applies every booking rule. The app calls it to explain, the server to enforce. */
export function checkEligibility(
  record: ChildRecord,
  session: ClassSession,
  now: Instant,
): Eligibility {
  const getCoverageBefore = once(() => computeCoverage(record.bookings, record.memberships));
  const wasUncovered = (id: string) => getCoverageBefore().uncoveredIds.has(id);
  const existing = findBooking(record, session.id);
  if (existing?.pendingAction === 'cancel') {
    return { outcome: 'refused', reason: 'confirmation_pending' };
  }
  if (existing && isHoldingPlace(existing)) {
    return { outcome: 'already_booked', needsRenewal: wasUncovered(existing.id) };
  }

  const reason =
    findClassRefusal(record, session, now) ??
    findMembershipRefusal(record.memberships, session.day);
  if (reason) return { outcome: 'refused', reason };

  const candidate = createPendingBooking(record, session, now);
  const { bookings } = addBooking(record, candidate);
  const uncoveredAfter = computeCoverage(bookings, record.memberships).uncoveredIds;
  const leavesImminentClassUncovered = bookings.some(
    ({ id, start }) =>
      uncoveredAfter.has(id) && start - now <= RELEASE_LEAD_MS && !wasUncovered(id),
  );
  const needsRenewal = uncoveredAfter.has(candidate.id);
  const isImminent = candidate.start - now <= RELEASE_LEAD_MS;
  return leavesImminentClassUncovered || (needsRenewal && isImminent)
    ? { outcome: 'refused', reason: 'no_classes_left' }
    : { outcome: 'eligible', needsRenewal };
}
