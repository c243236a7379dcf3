import type { IneligibilityReason } from '../booking/booking';
import { HOUR_MS, type Day, type Instant } from '../time';

export const REMINDER_LEAD_MS = 2 * HOUR_MS;

export interface NoticeClass {
  sessionId: string;
  title: string;
  start: Instant;
}

export type ClassNoticeEvent =
  | {
      kind:
        | 'reminder'
        | 'class_cancelled'
        | 'booking_cancelled'
        | 'class_moved'
        | 'renewal_needed'
        | 'booking_released'
        | 'waitlist_booked'
        | 'place_open';
    }
  | { kind: 'teacher_changed'; teacherName: string }
  | { kind: 'booking_refused' | 'week_skipped' | 'waitlist_removed'; reason: IneligibilityReason };

export type MembershipNoticeEvent =
  { kind: 'membership_low'; remaining: number } | { kind: 'membership_ending'; validTo: Day };

export type PaymentNoticeEvent =
  | {
      kind: 'payment_received' | 'payment_refunded';
      invoiceId: string;
      packageTitle: string;
      amount: number;
    }
  | { kind: 'request_answered'; packageTitle: string; staffNote: string };

/** An inbox entry. It holds facts only; the app words it in the reader's language. */
export type Notice = {
  /** Derived from the event, so that reporting an event twice leaves one notice. */
  id: string;
  parentId: string;
  childId: string;
  createdAt: Instant;
} & ((NoticeClass & ClassNoticeEvent) | MembershipNoticeEvent | PaymentNoticeEvent);
