import { keyBy } from 'es-toolkit';
import { getBookingId, type Booking } from '../../../../domain/booking/booking';
import { getPaidMembershipId, type Membership } from '../../../../domain/membership/membership';
import type { ClassSession, ClassSummary } from '../../../../domain/schedule/session';
import { getCenterDay, getMinuteOfDay, getWeekday } from '../../../../domain/time';
import type {
  CrmBooking,
  CrmBookingStatus,
  CrmCatalog,
  CrmClass,
  CrmMembership,
} from '../../gateways/crm/schemas';
import { GatewayError } from '../../gateways/gatewayError';
import type { LinkedChild } from './syncIndex';

/** User ids by CRM employee id. */
export type EmployeeUids = ReadonlyMap<string, string>;

/** The children of signed-in families, by CRM child id. */
export type LinkedChildren = ReadonlyMap<string, LinkedChild>;

/** The booking fields that the CRM owns. */
export type BookingRow = ClassSummary &
  Pick<Booking, 'id' | 'childId' | 'parentId' | 'sessionId' | 'status' | 'isCancelledLate'> & {
    isClassCancelled: boolean;
  };

export function toBookingStatus(
  status: CrmBookingStatus,
): Pick<Booking, 'status' | 'isCancelledLate'> {
  return status === 'late_cancelled'
    ? { status: 'cancelled', isCancelledLate: true }
    : { status, isCancelledLate: false };
}

function toClassSummary(
  { title, program, roomId, teacher, start, end }: CrmClass,
  uids: EmployeeUids,
): ClassSummary {
  return {
    title,
    programId: program,
    roomId,
    teacherId: uids.get(teacher.id) ?? null,
    teacherName: teacher.name,
    start,
    end,
  };
}

/** Throws if the catalog lacks a class's room or age level, because the pull is then inconsistent. */
export function toSessions(
  classes: readonly CrmClass[],
  catalog: CrmCatalog,
  uids: EmployeeUids,
): ClassSession[] {
  const ageLevels = new Map(catalog.ageLevels.map(level => [level.id, level]));
  const roomIds = new Set(catalog.rooms.map(room => room.id));

  return classes.map(crmClass => {
    const { id, description, capacity, booked, ageLevelId, isCancelled, roomId, program, start } =
      crmClass;
    const ageLevel = ageLevels.get(ageLevelId);
    if (!ageLevel || !roomIds.has(roomId)) {
      throw new GatewayError(
        'crm.listClasses',
        `classId=${id}: the catalog lacks roomId=${roomId} or ageLevelId=${ageLevelId}`,
      );
    }
    const day = getCenterDay(start);
    return {
      ...toClassSummary(crmClass, uids),
      id,
      description,
      day,
      capacity,
      booked,
      ageLevelId,
      minMonths: ageLevel.minMonths,
      maxMonths: ageLevel.maxMonths,
      seriesId:
        crmClass.seriesId ?? [getWeekday(day), getMinuteOfDay(start), roomId, program].join('-'),
      isCancelled,
    };
  });
}

/** Keeps one row per child and class. A CRM may list a cancelled booking beside its replacement. */
export function deduplicateBookings(bookings: readonly CrmBooking[]): CrmBooking[] {
  const precedence: CrmBookingStatus[] = [
    'cancelled',
    'late_cancelled',
    'missed',
    'booked',
    'attended',
  ];
  const sorted = bookings.toSorted(
    (a, b) => precedence.indexOf(a.status) - precedence.indexOf(b.status),
  );
  return Object.values(keyBy(sorted, booking => getBookingId(booking.childId, booking.classId)));
}

export function toBookingRows(
  bookings: readonly CrmBooking[],
  classes: readonly CrmClass[],
  children: LinkedChildren,
  uids: EmployeeUids,
): BookingRow[] {
  const classesById = new Map(classes.map(crmClass => [crmClass.id, crmClass]));

  return bookings.flatMap(booking => {
    const child = children.get(booking.childId);
    const crmClass = classesById.get(booking.classId);
    if (!child || !crmClass) return [];
    const isWaived =
      crmClass.isCancelled && (booking.status === 'booked' || booking.status === 'late_cancelled');
    return {
      ...toClassSummary(crmClass, uids),
      ...toBookingStatus(isWaived ? 'cancelled' : booking.status),
      id: getBookingId(child.childId, crmClass.id),
      childId: child.childId,
      parentId: child.parentId,
      sessionId: crmClass.id,
      isClassCancelled: crmClass.isCancelled,
    };
  });
}

export function getMembershipId({ id, invoiceId }: CrmMembership): string {
  return invoiceId ? getPaidMembershipId(invoiceId) : `crm-${id}`;
}

export function toMemberships(
  memberships: readonly CrmMembership[],
  children: LinkedChildren,
): Membership[] {
  return memberships.flatMap(membership => {
    const child = children.get(membership.childId);
    if (!child) return [];
    return {
      ...membership,
      id: getMembershipId(membership),
      crmId: membership.id,
      childId: child.childId,
      parentId: child.parentId,
    };
  });
}
