import { getBookingWindowStart } from '../booking/booking';
import { getCenterDay, type Instant } from '../time';

export const ATTENDANCE_STATUSES = ['booked', 'attended', 'missed'] as const;

export type AttendanceStatus = (typeof ATTENDANCE_STATUSES)[number];

export interface Attendee {
  name: string;
  /** On the day of the class. */
  ageInMonths: number;
  isFirstVisit: boolean;
  /** Null if the family does not use the app. */
  childId: string | null;
}

/**
 * Who is booked into one class; keyed by session id. Rules cannot hide a field, so teachers read
 * this and never a child's document. Each fact has a map of its own, so that independent writes
 * can merge into the roster, and create it, without reading it first.
 */
export interface Roster {
  id: string;
  start: Instant;
  /** By attendee id, which is the CRM's child id. */
  attendees?: Record<string, Attendee>;
  /** By attendee id. */
  statuses?: Record<string, AttendanceStatus>;
  /** Marks that the CRM has not confirmed, by attendee id. */
  pendingStatuses?: Record<string, AttendanceStatus>;
  /** By child id. The rules let these families read the class's materials. */
  parentIds?: Record<string, string>;
  /** By child id; only while the parent shares them, and until the day of the class ends. */
  notes?: Record<string, string>;
  lateChildIds?: string[];
}

export interface RosterEntry extends Attendee {
  id: string;
  status: AttendanceStatus;
  isPending: boolean;
  isRunningLate: boolean;
  notes: string | undefined;
}

export function listRosterEntries({
  attendees = {},
  statuses = {},
  pendingStatuses = {},
  notes = {},
  lateChildIds = [],
}: Roster): RosterEntry[] {
  return Object.entries(attendees)
    .flatMap(([id, attendee]) => {
      const status = pendingStatuses[id] ?? statuses[id];
      const childId = attendee.childId ?? '';
      if (!status) return [];
      return {
        ...attendee,
        id,
        status,
        isPending: id in pendingStatuses,
        isRunningLate: lateChildIds.includes(childId),
        notes: notes[childId],
      };
    })
    .sort((a, b) => a.name.localeCompare(b.name));
}

/** Attendance can be marked from the day of the class for as long as sync follows it. */
export function isRegisterOpen(start: Instant, now: Instant): boolean {
  return getCenterDay(start) <= getCenterDay(now) && start >= getBookingWindowStart(now);
}
