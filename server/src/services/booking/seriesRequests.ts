import { union } from 'es-toolkit';
import { findBooking } from '../../../../domain/booking/eligibility';
import type { Series, SeriesPlan } from '../../../../domain/booking/series';
import type { Context } from '../../context';
import { encodeFields } from '../../database/converter';
import type { ChildLock } from '../crmQueue/childLock';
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
  for (const sessionId of bookedIds) {
    const existing = findBooking(lock.record, sessionId);
    if (existing?.status === 'booked' && existing.seriesId !== series.id) {
      lock.batch.update(
        context.db.collection('bookings').doc(existing.id),
        encodeFields({ seriesId: series.id }),
      );
    }
  }

  const newBookings = plan.newBookings.map(booking => ({ ...booking, seriesId: series.id }));
  return requestBookings(context, lock, newBookings, bookedIds);
}
