import type { Booking } from '../../../domain/booking/booking';
import { listCurrentActivity } from '../../../domain/family/activity';
import type { Membership } from '../../../domain/membership/membership';
import { toInstant } from '../../../domain/time';
import { defineSlice } from '../defineSlice';
import { defineListener } from '../listener';
import type { FamilyWindow } from './bookingSlice';

interface ActivityState {
  /** Upcoming and recent bookings, by start. */
  bookings: Booking[] | null;
  /** Stays null for a carer, who cannot read them. */
  memberships: Membership[] | null;
}

export const activitySlice = defineSlice<ActivityState>({
  name: 'activity',
  owner: 'user',
  initialState: { bookings: null, memberships: null },
  savedFields: ['bookings', 'memberships'],
});

export const activityListener = defineListener(
  (backend, { familyId }: FamilyWindow) => backend.watchChildActivities(familyId),
  (documents, { today }) =>
    activitySlice.setFields(listCurrentActivity(documents, toInstant(today))),
);

export const carerBookingsListener = defineListener(
  (backend, { familyId, today }: FamilyWindow) =>
    backend.watchBookingsFrom(familyId, toInstant(today)),
  bookings => activitySlice.setFields({ bookings }),
);
