import type { ClassSummary } from '../schedule/session';
import { addDays, getCenterDay, toInstant, type Instant } from '../time';

/** Per child, cancelled ones included. It keeps the child's activity under Firestore's 1 MiB. */
export const MAX_CURRENT_BOOKINGS = 500;

const RECENT_BOOKING_DAYS = 14;

export type BookingStatus = 'booked' | 'cancelled' | 'attended' | 'missed';

/** One document per child and class; booking again after a cancellation reuses it. */
export interface Booking extends ClassSummary {
  id: string;
  childId: string;
  parentId: string;
  sessionId: string;
  seriesId: string | null;
  status: BookingStatus;
  /** True from a late cancellation until the CRM charges or waives it. */
  isCancelledLate: boolean;
  source: 'app' | 'desk';
  /** A request that the CRM has not confirmed yet. */
  pendingAction: 'book' | 'cancel' | null;
  isReminded: boolean;
  isRunningLate?: boolean;
  createdAt: Instant;
}

export const MEMBERSHIP_REFUSAL_REASONS = [
  'no_membership',
  'no_classes_left',
  'membership_expired',
] as const;

/** Why a child cannot have a place in a class. */
export type IneligibilityReason =
  | (typeof MEMBERSHIP_REFUSAL_REASONS)[number]
  | 'membership_frozen'
  | 'membership_not_started'
  | 'class_not_found'
  | 'class_cancelled'
  | 'class_started'
  | 'class_full'
  | 'wrong_age'
  | 'time_clash'
  | 'too_many_bookings'
  | 'confirmation_pending'
  | 'crm_refused';

export type BookingRefusalReason =
  | IneligibilityReason
  | 'booking_not_found'
  | 'series_not_found'
  | 'invalid_end_date'
  | 'already_booked'
  | 'too_late_to_move'
  | 'class_has_places'
  | 'waitlist_full'
  | 'class_not_today'
  | 'register_closed'
  | 'cancellation_became_late';

export function getBookingId(childId: string, sessionId: string): string {
  return `${childId}_${sessionId}`;
}

/** Classes and bookings that start before the returned instant are history: sync leaves them alone. */
export function getBookingWindowStart(now: Instant): Instant {
  return toInstant(addDays(getCenterDay(now), -RECENT_BOOKING_DAYS));
}

/** Whether the booking holds a place in a class that has not started. */
export function isUpcoming(booking: Pick<Booking, 'status' | 'start'>, now: Instant): boolean {
  return booking.status === 'booked' && booking.start > now;
}

export function canReportRunningLate(booking: Booking, now: Instant): boolean {
  const isToday = getCenterDay(booking.start) === getCenterDay(now);
  return booking.status === 'booked' && !booking.pendingAction && isToday && now < booking.end;
}

/** Whether buying a package would remove the refusal. */
export function isSolvedByPurchase(reason: string): boolean {
  return MEMBERSHIP_REFUSAL_REASONS.some(candidate => candidate === reason);
}
