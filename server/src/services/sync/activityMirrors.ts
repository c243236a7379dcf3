import { allKeyed, compact } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { isUpcoming, type Booking } from '../../../../domain/booking/booking';
import {
  getMembershipWindowStart,
  type Membership,
} from '../../../../domain/membership/membership';
import type { ClassNoticeEvent } from '../../../../domain/notice/notice';
import type { Instant } from '../../../../domain/time';
import type { Context } from '../../context';
import type { Collections } from '../../database/database';
import {
  deleteActivityDocuments,
  setActivityDocuments,
  type ActivityCollection,
} from '../family/activityWrites';
import { isDetached } from '../family/childOwnership';
import { buildClassNotice } from '../notice/notices';
import { isTombstone } from '../payment/paidMembership';
import type { BookingRow } from './crmRows';
import {
  applyMirror,
  readMirroredDocuments,
  type DocumentChange,
  type Mirror,
  type Pull,
} from './mirror';
import { createStartWindow } from './mirrors';
import { rebuildActivities } from './rebuildActivities';

function createChangeWriter<Name extends ActivityCollection>(context: Context, name: Name) {
  return (transaction: Transaction, changes: readonly DocumentChange<Collections[Name]>[]) => {
    // The desk can pass a membership to another child, whose previous child must lose its copy.
    const removed = changes.filter(({ stored, next }) => stored?.childId !== next?.childId);
    deleteActivityDocuments(
      context,
      transaction,
      name,
      compact(removed.map(({ stored }) => stored)),
    );
    setActivityDocuments(context, transaction, name, compact(changes.map(({ next }) => next)));
  };
}

function createMembershipMirror(context: Context, now: Instant): Mirror<Membership, Membership> {
  const collection = context.db.collection('memberships');
  const windowStart = getMembershipWindowStart(now);
  return {
    collection,
    writeChanges: createChangeWriter(context, 'memberships'),
    // A tombstone stays for as long as the CRM lists the sale.
    mergeRow: (row, stored) => (stored && isTombstone(stored) ? stored : row),
    window: {
      query: collection.where('validTo', '>=', windowStart),
      includes: stored => stored.validTo >= windowStart,
    },
    // The CRM charges a sale from the moment it lists it, even if its confirmation was lost.
    isAwaitingCrm: (stored, row) => stored.crmId === null && !row,
  };
}

function mergeBooking(
  { isClassCancelled: _, ...row }: BookingRow,
  stored: Booking | undefined,
  now: Instant,
): Booking {
  const isMadeAtDesk = !stored || (stored.status === 'cancelled' && row.status === 'booked');
  if (isMadeAtDesk) {
    return {
      ...row,
      seriesId: null,
      source: 'desk',
      pendingAction: null,
      isReminded: false,
      createdAt: now,
    };
  }
  return { ...stored, ...row, isReminded: stored.isReminded && stored.start === row.start };
}

function findBookingEvent(
  stored: Booking,
  next: Booking,
  row: BookingRow | undefined,
): ClassNoticeEvent | undefined {
  if (next.status === 'cancelled') {
    return { kind: row?.isClassCancelled ? 'class_cancelled' : 'booking_cancelled' };
  }
  if (next.status !== 'booked') return undefined;
  if (next.start !== stored.start || next.roomId !== stored.roomId) return { kind: 'class_moved' };
  return next.teacherId === stored.teacherId
    ? undefined
    : { kind: 'teacher_changed', teacherName: next.teacherName };
}

function createBookingMirror(context: Context, now: Instant): Mirror<BookingRow, Booking> {
  const collection = context.db.collection('bookings');
  return {
    collection,
    writeChanges: createChangeWriter(context, 'bookings'),
    window: createStartWindow(collection, now),
    mergeRow: (row, stored) => mergeBooking(row, stored, now),
    // A detached child has no rows, although the CRM still holds its bookings.
    retireDocument: stored =>
      isDetached(stored) ? stored : { ...stored, status: 'cancelled', isCancelledLate: false },
    isAwaitingCrm: stored => stored.pendingAction !== null,
    buildNotices(stored, next, row) {
      const isRelevant = isUpcoming(
        { status: stored.status, start: Math.max(stored.start, next.start) },
        now,
      );
      const event = isRelevant && findBookingEvent(stored, next, row);
      return event ? [buildClassNotice(next, event)] : [];
    },
  };
}

/**
 * Stores memberships first. In the other order, a visit would for a while count neither as booked
 * nor as charged, and its class could be booked again. Returns the booking ids that it compared.
 */
export async function applyMembershipsAndBookings(
  context: Context,
  rows: { memberships: readonly Membership[]; bookings: readonly BookingRow[] },
  pull: Pull,
  now: Instant,
): Promise<Set<string>> {
  const membershipMirror = createMembershipMirror(context, now);
  const bookingMirror = createBookingMirror(context, now);
  const readActivity = () =>
    allKeyed({
      memberships: readMirroredDocuments(membershipMirror),
      bookings: readMirroredDocuments(bookingMirror),
    });
  const audited = pull.isAudit ? await rebuildActivities(context, readActivity) : undefined;

  await applyMirror(context, membershipMirror, rows.memberships, pull, audited?.memberships);
  return applyMirror(context, bookingMirror, rows.bookings, pull, audited?.bookings);
}
