import { getBookingWindowStart } from '../../../../domain/booking/booking';
import { getMembershipWindowStart } from '../../../../domain/membership/membership';
import { getCenterDay, type Instant } from '../../../../domain/time';
import type { Context } from '../../context';
import type {
  CrmBooking,
  CrmFamily,
  CrmMembership,
} from '../../gateways/crm/schemas';
import { listUncoveredBookingTasks } from '../booking/uncoveredBookings';
import { listMembershipNoticeTasks } from '../notice/membershipNotices';
import { toBookingRows, toMemberships } from './crmRows';
import { applyMirror, type CenterPull } from './mirror';
import { createBookingMirror, createMembershipMirror } from './mirrors';
import { runOneTimeTasks } from './oneTimeTasks';
import { syncFamilies } from './syncFamilies';
import type { SyncedSchedule } from './syncSchedule';

export interface CrmActivity {
  families: CrmFamily[];
  memberships: CrmMembership[];
  bookings: CrmBooking[];
}

export async function fetchActivity(
  { crm }: Context,
  now: Instant,
): Promise<CrmActivity> {
  // Memberships come before bookings. In the other order, a visit marked in between
  // would count twice, and a booking that is paid for could be released as uncovered.
  const memberships = await crm.listAll('listMemberships', {
    from: getMembershipWindowStart(now),
  });
  const bookings = await crm.listAll('listBookings', {
    from: getCenterDay(getBookingWindowStart(now)),
  });
  const families = await crm.listAll('listFamilies', {});
  return { families, memberships, bookings };
}

export async function applyActivity(
  context: Context,
  activity: CrmActivity,
  schedule: SyncedSchedule,
  pull: CenterPull,
  now: Instant,
): Promise<void> {
  const children = await syncFamilies(context, activity.families, pull);
  const bookings = toBookingRows(
    activity.bookings,
    schedule.classes,
    children,
    schedule.employeeUids,
  );
  const memberships = toMemberships(activity.memberships, children);

  await applyMirror(context, createBookingMirror(context, now), bookings, pull);
  await applyMirror(
    context,
    createMembershipMirror(context, now),
    memberships,
    pull,
  );
  await runOneTimeTasks(pull.index, [
    ...listUncoveredBookingTasks(context, bookings, memberships),
    ...listMembershipNoticeTasks(context, memberships),
  ]);
}
