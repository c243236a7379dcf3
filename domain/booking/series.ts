import { hasUsableClasses, type Membership } from '../membership/membership';
import type { ClassSession, ProgramKind } from '../schedule/session';
import { addDays, toInstant, type Day, type Instant } from '../time';
import { getBookingId, isUpcoming, type Booking, type IneligibilityReason } from './booking';
import { computeCoverage } from './coverage';
import {
  addBooking,
  checkEligibility,
  createPendingBooking,
  type ChildRecord,
} from './eligibility';

const MAX_SERIES_DAYS = 366;

/** A child's weekly booking. One document per child and weekly class. */
export interface Series {
  id: string;
  childId: string;
  parentId: string;
  /** The `seriesId` of the classes that this series books. */
  sessionSeriesId: string;
  title: string;
  /** 1 is Monday, 7 is Sunday. */
  weekday: number;
  /** `HH:mm`. */
  time: string;
  roomId: string;
  programId: ProgramKind;
  from: Day;
  until: Day;
  status: 'active' | 'ended';
  /** Classes already booked or skipped, which sync must not try again. */
  checkedSessionIds: string[];
}

export interface SeriesOccurrence {
  sessionId: string;
  start: Instant;
}

export interface SeriesResult {
  booked: (SeriesOccurrence & { needsRenewal: boolean })[];
  skipped: (SeriesOccurrence & { reason: IneligibilityReason })[];
}

export interface SeriesPlan extends SeriesResult {
  /** The part of `booked` that the child does not hold yet. */
  newBookings: Booking[];
}

export type SessionRefusals = Partial<Record<string, IneligibilityReason>>;

export function getSeriesId(childId: string, sessionSeriesId: string): string {
  return `${childId}_${sessionSeriesId}`;
}

export function getMaxSeriesEnd(from: Day): Day {
  return addDays(from, MAX_SERIES_DAYS);
}

/** Returns the first day that continuing `series` would add. */
export function getSeriesContinuationStart(series: Series, today: Day): Day {
  return series.until < today ? today : addDays(series.until, 1);
}

/** Returns the end of the child's last usable membership, kept within the allowed range. */
export function getDefaultSeriesEnd(memberships: readonly Membership[], from: Day): Day {
  const lastValidDay = memberships
    .filter(membership => hasUsableClasses(membership, from))
    .reduce((latest, { validTo }) => (validTo > latest ? validTo : latest), from);
  const maxEnd = getMaxSeriesEnd(from);
  return lastValidDay < maxEnd ? lastValidDay : maxEnd;
}

/**
 * Checks each of `sessions` on its own, in date order, counting the earlier ones as booked.
 * `crmRefusals` holds the classes that the CRM refused, by session id.
 */
export function planSeries(
  initialRecord: ChildRecord,
  sessions: readonly ClassSession[],
  now: Instant,
  crmRefusals: SessionRefusals = {},
): SeriesPlan {
  let record = initialRecord;
  const accepted: SeriesOccurrence[] = [];
  const skipped: SeriesPlan['skipped'] = [];
  const newBookings: Booking[] = [];

  for (const session of [...sessions].sort((a, b) => a.start - b.start)) {
    const occurrence = { sessionId: session.id, start: session.start };
    const eligibility = checkEligibility(record, session, now);
    const reason = eligibility.outcome === 'refused' ? eligibility.reason : crmRefusals[session.id];
    if (reason) {
      skipped.push({ ...occurrence, reason });
      continue;
    }
    accepted.push(occurrence);
    if (eligibility.outcome === 'eligible') {
      const booking = createPendingBooking(record, session, now);
      newBookings.push(booking);
      record = addBooking(record, booking);
    }
  }

  const { uncoveredIds } = computeCoverage(record.bookings, record.memberships);
  const booked = accepted.map(occurrence => ({
    ...occurrence,
    needsRenewal: uncoveredIds.has(getBookingId(record.child.id, occurrence.sessionId)),
  }));
  return { booked, skipped, newBookings };
}

/** Returns the bookings that cancelling the series from `from` onward would cancel. */
export function findSeriesBookingsFrom<B extends Booking>(
  bookings: readonly B[],
  seriesId: string,
  from: Day,
  now: Instant,
): B[] {
  return bookings.filter(
    booking =>
      booking.seriesId === seriesId && isUpcoming(booking, now) && booking.start >= toInstant(from),
  );
}
