import { createSelector } from '@reduxjs/toolkit';
import { groupBy, mapValues, uniq } from 'es-toolkit';
import type { Booking } from '../../../domain/booking/booking';
import { computeCoverage, type Coverage } from '../../../domain/booking/coverage';
import type { ChildRecord } from '../../../domain/booking/eligibility';
import type { Membership } from '../../../domain/membership/membership';
import { getCenterDay } from '../../../domain/time';
import type { RootState } from '../rootState';
import { selectNow } from './device';
import { selectChildren, type FamilyChild } from './family';
import { selectIsCarer } from './role';

export interface FamilyRecord extends ChildRecord {
  child: FamilyChild;
  coverage: Coverage;
}

export interface FamilyBooking extends Booking {
  child: FamilyChild;
  needsRenewal: boolean;
}

const NO_MEMBERSHIPS: Membership[] = [];

/** A carer cannot read memberships. */
const selectMemberships = (state: RootState) =>
  selectIsCarer(state) ? NO_MEMBERSHIPS : state.activity.memberships;

/** One record per child. Null until children, memberships and bookings have loaded. */
export const selectChildRecords = createSelector(
  [selectChildren, selectMemberships, (state: RootState) => state.activity.bookings],
  (children, allMemberships, allBookings): FamilyRecord[] | null => {
    if (!children || !allMemberships || !allBookings) return null;
    return children.map(child => {
      const memberships = allMemberships.filter(({ childId }) => childId === child.id);
      const bookings = allBookings.filter(({ childId }) => childId === child.id);
      return { child, memberships, bookings, coverage: computeCoverage(bookings, memberships) };
    });
  },
);

export const selectChildRecord = (state: RootState, childId: string | undefined) =>
  selectChildRecords(state)?.find(record => record.child.id === childId);

/** Looks among the recent bookings, then in the loaded history. */
export function selectStoredBooking(
  { activity, booking }: RootState,
  bookingId: string,
): Booking | undefined {
  return [activity.bookings ?? [], ...Object.values(booking.bookingsByMonth)]
    .flat()
    .find(stored => stored?.id === bookingId);
}

/** Booked and attended classes of every child, by start. */
const selectHeldBookings = createSelector(
  [selectChildRecords, selectIsCarer],
  (records, isCarer): FamilyBooking[] =>
    (records ?? [])
      .flatMap(({ child, bookings, coverage }) =>
        bookings
          .filter(({ status }) => status === 'booked' || status === 'attended')
          .map(booking => ({
            ...booking,
            child,
            needsRenewal: !isCarer && coverage.uncoveredIds.has(booking.id),
          })),
      )
      .sort((a, b) => a.start - b.start),
);

/** Includes a class that is in progress, so that a family running late still sees it. */
export const selectUpcomingBookings = createSelector(
  [selectHeldBookings, selectNow],
  (bookings, now) => bookings.filter(booking => booking.status === 'booked' && booking.end > now),
);

function groupChildren(
  bookings: FamilyBooking[],
  getKey: (booking: FamilyBooking) => string,
): Partial<Record<string, FamilyChild[]>> {
  return mapValues(groupBy(bookings, getKey), group => uniq(group.map(booking => booking.child)));
}

export const selectBookedChildrenBySession = createSelector([selectHeldBookings], bookings =>
  groupChildren(bookings, booking => booking.sessionId),
);

export const selectBookedChildrenByDay = createSelector([selectHeldBookings], bookings =>
  groupChildren(bookings, booking => getCenterDay(booking.start)),
);

/** The chosen child; until one is chosen, the child whose class comes next. */
export function selectCurrentChildRecord(state: RootState): FamilyRecord | undefined {
  const childId = state.family.selectedChildId ?? selectUpcomingBookings(state)[0]?.childId;
  return selectChildRecord(state, childId) ?? selectChildRecords(state)?.[0];
}
