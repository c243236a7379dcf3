import { difference } from 'es-toolkit';
import type { CrmSnapshot } from './crmSnapshot';
import { reportIds, type Violation } from './violations';

function reportDanglingIds(
  fieldLabel: string,
  referencedIds: string[],
  targets: readonly { id: string }[],
): Violation[] {
  const targetIds = targets.map(({ id }) => id);
  return reportIds(`${fieldLabel} refers to unknown ids`, difference(referencedIds, targetIds));
}

/** A membership's package may be off sale and an accrual's class older than `from`, so neither is checked. */
export function checkReferences({ catalog, lists }: CrmSnapshot): Violation[] {
  const { listClasses: classes, listBookings: bookings, listEmployees: employees } = lists;
  const children = lists.listFamilies.flatMap(family => family.children);
  return [
    reportDanglingIds(
      'Class.roomId',
      classes.map(row => row.roomId),
      catalog.rooms,
    ),
    reportDanglingIds(
      'Class.ageLevelId',
      classes.map(row => row.ageLevelId),
      catalog.ageLevels,
    ),
    reportDanglingIds(
      'Class.teacher.id',
      classes.map(row => row.teacher.id),
      employees,
    ),
    reportDanglingIds(
      'Booking.classId',
      bookings.map(row => row.classId),
      classes,
    ),
    reportDanglingIds(
      'Booking.childId',
      bookings.map(row => row.childId),
      children,
    ),
    reportDanglingIds(
      'Membership.childId',
      lists.listMemberships.map(row => row.childId),
      children,
    ),
    reportDanglingIds(
      'Accrual.teacherId',
      lists.listAccruals.map(row => row.teacherId),
      employees,
    ),
  ].flat();
}
