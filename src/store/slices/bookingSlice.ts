import type { Booking } from '../../../domain/booking/booking';
import type { Series } from '../../../domain/booking/series';
import type { WaitlistEntry } from '../../../domain/booking/waitlist';
import { addDays, addMonths, toInstant, type Day, type Month } from '../../../domain/time';
import { defineSlice, type Cache } from '../defineSlice';
import { defineListener } from '../listener';

/** A series that ended this recently can still be continued after a renewal. */
const RECENT_SERIES_DAYS = 21;

export interface FamilyWindow {
  familyId: string;
  today: Day;
}

interface BookingState {
  series: Series[] | null;
  waitlistEntries: WaitlistEntry[] | null;
  bookingsByMonth: Cache<Booking[]>;
}

export const bookingSlice = defineSlice<BookingState>({
  name: 'booking',
  owner: 'user',
  initialState: { series: null, waitlistEntries: null, bookingsByMonth: {} },
  savedFields: ['series', 'waitlistEntries', 'bookingsByMonth'],
  cacheLimits: { bookingsByMonth: 6 },
});

export const waitlistListener = defineListener(
  (backend, familyId: string) => backend.watchWaitlistEntries(familyId),
  waitlistEntries => bookingSlice.setFields({ waitlistEntries }),
);

export const seriesListener = defineListener(
  (backend, { familyId, today }: FamilyWindow) =>
    backend.watchSeries(familyId, addDays(today, -RECENT_SERIES_DAYS)),
  series => bookingSlice.setFields({ series }),
);

export const monthBookingsListener = defineListener(
  (backend, { familyId, month }: { familyId: string; month: Month }) =>
    backend.watchBookingsBetween(
      familyId,
      toInstant(`${month}-01`),
      toInstant(`${addMonths(month, 1)}-01`),
    ),
  (bookings, { month }) => bookingSlice.setCacheEntry('bookingsByMonth', month, bookings),
);
