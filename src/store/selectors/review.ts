import type { Booking } from '../../../domain/booking/booking';
import { isRatable } from '../../../domain/review/review';
import type { RootState } from '../rootState';
import { selectChildRecords } from './booking';
import { selectNow } from './device';
import { selectIsFamilyOwner } from './family';

export const selectReview = (state: RootState, bookingId: string) =>
  state.review.recentReviews?.find(({ id }) => id === bookingId);

/** Only the family's owner writes its reviews. */
export function selectNeedsRating(state: RootState, booking: Booking): boolean {
  return (
    selectIsFamilyOwner(state) &&
    state.review.recentReviews !== null &&
    isRatable(booking, selectNow(state)) &&
    !selectReview(state, booking.id)
  );
}

/** The latest visit that has ended and has no review. */
export function selectVisitToRate(state: RootState): Booking | undefined {
  const visits = (selectChildRecords(state) ?? []).flatMap(record => record.bookings);
  return visits
    .filter(visit => visit.end <= selectNow(state) && selectNeedsRating(state, visit))
    .sort((a, b) => b.start - a.start)[0];
}
