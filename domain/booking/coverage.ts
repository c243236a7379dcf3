import { getMembershipStatus, type Membership } from '../membership/membership';
import { getCenterDay, HOUR_MS } from '../time';
import type { Booking } from './booking';

/** An app booking that is still uncovered this long before its start is released. */
export const RELEASE_LEAD_MS = 48 * HOUR_MS;
export const RELEASE_WARNING_LEAD_MS = RELEASE_LEAD_MS + 48 * HOUR_MS;

export type CoverageBooking = Pick<Booking, 'id' | 'start' | 'status' | 'isCancelledLate'>;

export interface Coverage {
  /** Unsettled bookings that no membership pays for. */
  uncoveredIds: Set<string>;
  /** The number of unsettled bookings that each membership pays for. */
  bookedCounts: Map<string, number>;
}

/** Whether the CRM has yet to deduct the booking from `remaining`. */
function isUnsettled(booking: CoverageBooking): boolean {
  return booking.status === 'booked' || booking.isCancelledLate;
}

/**
 * Assigns one child's unsettled bookings to that child's memberships. In date order,
 * each takes a class from the membership that ends first among those active on its day.
 */
export function computeCoverage(
  bookings: readonly CoverageBooking[],
  memberships: readonly Membership[],
): Coverage {
  const sortedMemberships = [...memberships].sort(
    (a, b) => a.validTo.localeCompare(b.validTo) || a.id.localeCompare(b.id),
  );
  const uncoveredIds = new Set<string>();
  const bookedCounts = new Map<string, number>();
  const getBookedCount = ({ id }: Membership) => bookedCounts.get(id) ?? 0;

  for (const booking of bookings.filter(isUnsettled).sort((a, b) => a.start - b.start)) {
    const day = getCenterDay(booking.start);
    const membership = sortedMemberships.find(
      candidate =>
        getMembershipStatus(candidate, day) === 'active' &&
        getBookedCount(candidate) < candidate.remaining,
    );
    if (membership) bookedCounts.set(membership.id, getBookedCount(membership) + 1);
    else uncoveredIds.add(booking.id);
  }
  return { uncoveredIds, bookedCounts };
}
