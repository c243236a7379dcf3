import { getBookingWindowStart, type Booking } from '../booking/booking';
import { getMembershipWindowStart, type Membership } from '../membership/membership';
import type { Instant } from '../time';

export interface Activity {
  bookings: Booking[];
  memberships: Membership[];
}

/**
 * Copies of one child's current bookings and memberships, by id, so that all of them cost one read.
 * Keyed by child id. A copy can outlive its window until the nightly audit.
 */
export interface ChildActivity {
  id: string;
  parentId: string;
  bookings?: Record<string, Booking>;
  memberships?: Record<string, Membership>;
}

/** Leaves out what is history at `now`. */
export function filterCurrentActivity(
  { bookings = [], memberships = [] }: Partial<Activity>,
  now: Instant,
): Activity {
  const bookingWindowStart = getBookingWindowStart(now);
  const membershipWindowStart = getMembershipWindowStart(now);
  return {
    bookings: bookings.filter(({ start }) => start >= bookingWindowStart),
    memberships: memberships.filter(({ validTo }) => validTo >= membershipWindowStart),
  };
}

/** Returns the current bookings by start, and the current memberships by their last day. */
export function listCurrentActivity(documents: readonly ChildActivity[], now: Instant): Activity {
  const { bookings, memberships } = filterCurrentActivity(
    {
      bookings: documents.flatMap(document => Object.values(document.bookings ?? {})),
      memberships: documents.flatMap(document => Object.values(document.memberships ?? {})),
    },
    now,
  );
  // Firestore returns a map's keys in no fixed order, so ties are broken by id.
  return {
    bookings: bookings.sort((a, b) => a.start - b.start || a.id.localeCompare(b.id)),
    memberships: memberships.sort(
      (a, b) => a.validTo.localeCompare(b.validTo) || a.id.localeCompare(b.id),
    ),
  };
}
