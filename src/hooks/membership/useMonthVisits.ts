import { sortBy, unionBy } from 'es-toolkit';
import { getBookingWindowStart, type Booking } from '../../../domain/booking/booking';
import { getCenterDay, getMonth, toInstant, type Month } from '../../../domain/time';
import { readCache } from '../../store/defineSlice';
import type { FamilyRecord } from '../../store/selectors/booking';
import { selectNow } from '../../store/selectors/device';
import { monthBookingsListener } from '../../store/slices/bookingSlice';
import { useAppSelector } from '../useAppSelector';
import { useListener } from '../useListener';

function isVisit({ status, isCancelledLate }: Booking): boolean {
  return status === 'attended' || status === 'missed' || isCancelledLate;
}

/** Returns a child's visits in `month`, newest first. Visits before the recent window load on demand. */
export function useMonthVisits(
  { child, bookings }: FamilyRecord,
  month: Month,
): { visits: Booking[]; isComplete: boolean } {
  const needsHistory = useAppSelector(
    state => toInstant(`${month}-01`) < getBookingWindowStart(selectNow(state)),
  );
  const history = useAppSelector(state => readCache(state.booking.bookingsByMonth, month));
  useListener(monthBookingsListener, needsHistory ? { familyId: child.parentId, month } : null);

  const visits = unionBy(bookings, history ?? [], booking => booking.id).filter(
    booking =>
      booking.childId === child.id &&
      isVisit(booking) &&
      getMonth(getCenterDay(booking.start)) === month,
  );
  return {
    visits: sortBy(visits, ['start']).reverse(),
    isComplete: !needsHistory || history !== undefined,
  };
}
