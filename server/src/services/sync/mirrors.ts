import type { CollectionReference } from 'firebase-admin/firestore';
import {
  getBookingWindowStart,
  isUpcoming,
  type Booking,
} from '../../../../domain/booking/booking';
import {
  getMembershipWindowStart,
  type Membership,
} from '../../../../domain/membership/membership';
import type { ClassNoticeEvent } from '../../../../domain/notice/notice';
import type { ClassSession } from '../../../../domain/schedule/session';
import type { Instant } from '../../../../domain/time';
import type { Context } from '../../context';
import { toTimestamp } from '../../database/converter';
import { buildClassNotice } from '../notice/notices';
import type { BookingRow } from './crmRows';
import { applyMirror, type Mirror, type Pull } from './mirror';

/** For a collection whose documents are exactly the CRM's rows. */
export function createCopyMirror<Document extends { id: string }>(
  collection: CollectionReference<Document>,
): Mirror<Document, Document> {
  return { collection, mergeRow: row => row };
}

export function createStartWindow<Document extends { start: Instant }>(
  collection: CollectionReference<Document>,
  now: Instant,
) {
  const windowStart = getBookingWindowStart(now);
  return {
    query: collection.where('start', '>=', toTimestamp(windowStart)),
    includes: (stored: Document) => stored.start >= windowStart,
  };
}

export function createSessionMirror(
  { db }: Context,
  now: Instant,
): Mirror<ClassSession, ClassSession> {
  return {
    collection: db.collection('sessions'),
    // Keeps the waitlist, which the CRM knows nothing of.
    mergeRow: (row, stored) => ({ ...stored, ...row }),
    window: createStartWindow(db.collection('sessions'), now),
    retireDocument: stored => ({ ...stored, isCancelled: true }),
  };
}

function createMembershipMirror({ db }: Context, now: Instant): Mirror<Membership, Membership> {
  const windowStart = getMembershipWindowStart(now);
  return {
    collection: db.collection('memberships'),
    // The tombstone of a refund has no child. It stays for as long as the CRM lists the sale.
    mergeRow: (row, stored) => (stored?.childId === '' ? stored : row),
    window: {
      query: db.collection('memberships').where('validTo', '>=', windowStart),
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

function createBookingMirror({ db }: Context, now: Instant): Mirror<BookingRow, Booking> {
  return {
    collection: db.collection('bookings'),
    window: createStartWindow(db.collection('bookings'), now),
    mergeRow: (row, stored) => mergeBooking(row, stored, now),
    retireDocument: stored => ({ ...stored, status: 'cancelled', isCancelledLate: false }),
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
  await applyMirror(context, createMembershipMirror(context, now), rows.memberships, pull);
  return applyMirror(context, createBookingMirror(context, now), rows.bookings, pull);
}
