import type { AgeLevel, AgeRange } from '../family/age';
import { HOUR_MS, type Day, type Instant } from '../time';

/** How far ahead the app lets a family browse. */
export const SCHEDULE_DAY_COUNT = 26 * 7;

const WAITLIST_AUTO_BOOKING_LEAD_MS = 12 * HOUR_MS;

/** A program's id is its kind. */
export const PROGRAM_KINDS = ['play', 'music', 'art'] as const;

export type ProgramKind = (typeof PROGRAM_KINDS)[number];

export interface Room {
  id: string;
  name: string;
  /** The column order in the schedule grid. */
  sortIndex: number;
}

export const CATALOG_ID = 'current';

/** Copies of all rooms and age levels, in display order, so that they cost one read. */
export interface Catalog {
  id: string;
  rooms: Room[];
  ageLevels: AgeLevel[];
}

/** The class fields that a booking copies, so that it can be shown on its own. */
export interface ClassSummary {
  title: string;
  programId: ProgramKind;
  roomId: string;
  /** A user id. Null if the CRM's staff list lacks the teacher. */
  teacherId: string | null;
  teacherName: string;
  start: Instant;
  end: Instant;
}

export interface ClassSession extends ClassSummary, AgeRange {
  id: string;
  description: string;
  day: Day;
  capacity: number;
  booked: number;
  ageLevelId: string;
  /** Shared by the weekly occurrences of one class. */
  seriesId: string;
  isCancelled: boolean;
  /** One random value per waiting child, first in line first. */
  waitlistTickets?: string[];
}

export const SYNC_STATUS_ID = 'current';

export interface SyncStatus {
  id: string;
  /** The start of the last successful pull of everything. */
  syncedAt?: Instant;
  /** The start of the last successful pull that included the schedule. */
  scheduleSyncedAt: Instant;
}

/** Whether a freed place is booked for the waitlist. Closer to the start it is open to all, so that nobody is charged by surprise. */
export function isReservedForWaitlist(
  { waitlistTickets = [], start }: ClassSession,
  now: Instant,
): boolean {
  return waitlistTickets.length > 0 && start - now >= WAITLIST_AUTO_BOOKING_LEAD_MS;
}

/** Returns the number of places that any family can book. */
export function countFreePlaces(session: ClassSession, now: Instant): number {
  if (isReservedForWaitlist(session, now)) return 0;
  return Math.max(0, session.capacity - session.booked);
}

export function getClassSummary(session: ClassSummary): ClassSummary {
  const { title, programId, roomId, teacherId, teacherName, start, end } = session;
  return { title, programId, roomId, teacherId, teacherName, start, end };
}
