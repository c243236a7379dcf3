import { groupBy } from 'es-toolkit';
import { isUpcoming } from '../../../../domain/booking/booking';
import {
  computeCoverage,
  RELEASE_LEAD_MS,
  RELEASE_WARNING_LEAD_MS,
} from '../../../../domain/booking/coverage';
import { findBooking } from '../../../../domain/booking/eligibility';
import type { Membership } from '../../../../domain/membership/membership';
import type { Context } from '../../context';
import { runWithChildLock } from '../crmQueue/childLock';
import { flushQueue } from '../crmQueue/flushQueue';
import { addNotice, buildClassNotice } from '../notice/notices';
import type { BookingRow } from '../sync/crmRows';
import type { OneTimeTask } from '../sync/oneTimeTasks';
import { requestCancellations } from './bookingRequests';

/** Warns about or releases the booking, if Firestore agrees with the pull. Returns false to be asked again. */
async function handleUncoveredBooking(
  context: Context,
  { childId, sessionId }: BookingRow,
  kind: 'renewal_needed' | 'booking_released',
): Promise<boolean> {
  const { result, queue } = await runWithChildLock(context, childId, lock => {
    const booking = findBooking(lock.record, sessionId);
    if (booking?.source === 'desk') return true;
    // A queued cancellation or move may be about to free a class.
    if (lock.queuedWrites.length > 0) return false;
    const { uncoveredIds } = computeCoverage(lock.record.bookings, lock.record.memberships);
    if (booking?.status !== 'booked' || !uncoveredIds.has(booking.id)) return false;

    if (kind === 'booking_released') requestCancellations(context, lock, [booking], () => false);
    addNotice(context, lock.batch, buildClassNotice(booking, { kind }));
    return true;
  });
  await flushQueue(context, queue);
  return result;
}

/** Finds uncovered bookings in the pulled rows, which costs no Firestore reads. */
export function listUncoveredBookingTasks(
  context: Context,
  bookings: readonly BookingRow[],
  memberships: readonly Membership[],
  changedBookingIds: ReadonlySet<string>,
): OneTimeTask[] {
  const now = context.getNow();
  const membershipsByChild = groupBy(memberships, membership => membership.childId);

  return Object.entries(groupBy(bookings, booking => booking.childId)).flatMap(
    ([childId, childBookings]) => {
      const { uncoveredIds } = computeCoverage(childBookings, membershipsByChild[childId] ?? []);
      return childBookings
        .filter(booking => uncoveredIds.has(booking.id) && isUpcoming(booking, now))
        .filter(booking => booking.start - now <= RELEASE_WARNING_LEAD_MS)
        .map(booking => {
          const kind =
            booking.start - now <= RELEASE_LEAD_MS ? 'booking_released' : 'renewal_needed';
          return {
            key: `${kind}_${booking.id}`,
            // Booking a class again reuses the id.
            isInvalidated: kind === 'booking_released' && changedBookingIds.has(booking.id),
            run: () => handleUncoveredBooking(context, booking, kind),
          };
        });
    },
  );
}
