import { union } from 'es-toolkit';
import type { Series, SeriesPlan } from '../../../../domain/booking/series';
import type { Context } from '../../context';
import type { ChildLock } from '../crmQueue/childLock';
import { updateActivityDocuments } from '../family/activityWrites';
import { requestBookings } from './bookingRequests';

/** Stores `series` and requests the bookings of `plan` for it. Returns the references to await. */
export function requestSeriesBookings(
  context: Context,
  lock: ChildLock,
  series: Series,
  plan: SeriesPlan,
): string[] {
  const bookedIds = plan.booked.map(({ sessionId }) => sessionId);
  const skippedIds = plan.skipped.map(({ sessionId }) => sessionId);
  lock.batch.set(context.db.collection('series').doc(series.id), {
    ...series,
    checkedSessionIds: union(series.checkedSessionIds, [...bookedIds, ...skippedIds]),
  });

  // A week that was booked on its own joins the series, so cancelling the series includes it.
  const updates = lock.record.bookings
    .filter(({ sessionId }) => bookedIds.includes(sessionId))
    .filter(({ status, seriesId }) => status === 'booked' && seriesId !== series.id)
    .map(({ id, childId }) => ({ id, childId, seriesId: series.id }));
  updateActivityDocuments(context, lock.batch, 'bookings', updates);

  const newBookings = plan.newBookings.map(booking => ({ ...booking, seriesId: series.id }));
  return requestBookings(context, lock, newBookings, bookedIds);
}
