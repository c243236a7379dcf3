import { getBookingWindowStart } from '../../../../domain/booking/booking';
import { getMembershipWindowStart } from '../../../../domain/membership/membership';
import { getCenterDay, type Instant } from '../../../../domain/time';
import type { Context } from '../../context';
import type { CrmAccrual, CrmBooking, CrmFamily, CrmMembership } from '../../gateways/crm/schemas';
import { listUncoveredBookingTasks } from '../booking/uncoveredBookings';
import { listMembershipNoticeTasks } from '../notice/membershipNotices';
import { applyMembershipsAndBookings } from './activityMirrors';
import { deduplicateBookings, toBookingRows, toMemberships } from './crmRows';
import type { CenterPull } from './mirror';
import { runOneTimeTasks } from './oneTimeTasks';
import { getEarningsWindowStart, syncEarnings } from './syncEarnings';
import { syncFamilies } from './syncFamilies';
import { syncRosters } from './syncRosters';
import type { SyncedSchedule } from './syncSchedule';

export interface CrmActivity {
  families: CrmFamily[];
  memberships: CrmMembership[];
  bookings: CrmBooking[];
  accruals: CrmAccrual[];
}

export async function fetchActivity(
  { crm }: Context,
  { index }: CenterPull,
  now: Instant,
): Promise<CrmActivity> {
  // Memberships come before bookings. In the other order, a visit marked in between
  // would count twice, and a booking that is paid for could be released as uncovered.
  const memberships = await crm.listAll('listMemberships', { from: getMembershipWindowStart(now) });
  const bookings = await crm.listAll('listBookings', {
    from: getCenterDay(getBookingWindowStart(now)),
  });
  const families = await crm.listAll('listFamilies', {});
  const accruals = await crm.listAll('listAccruals', {
    from: index.isComplete ? `${getEarningsWindowStart(now)}-01` : undefined,
  });
  return { families, memberships, bookings: deduplicateBookings(bookings), accruals };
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

  const changedBookingIds = await applyMembershipsAndBookings(
    context,
    { memberships, bookings },
    pull,
    now,
  );
  await syncRosters(context, { ...activity, classes: schedule.classes, children }, pull, now);
  const earningsTasks = await syncEarnings(
    context,
    activity.accruals,
    schedule.employeeUids,
    pull,
    now,
  );
  await runOneTimeTasks(pull.index, [
    ...earningsTasks,
    ...listUncoveredBookingTasks(context, bookings, memberships, changedBookingIds),
    ...listMembershipNoticeTasks(context, memberships),
  ]);
}
