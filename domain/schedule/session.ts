import type { AgeRange } from '../family/age';
import type { Day, Instant } from '../time';

/** A program's id is its kind. */
export const PROGRAM_KINDS = ['play', 'music', 'art'] as const;

export type ProgramKind = (typeof PROGRAM_KINDS)[number];

export interface Room {
  id: string;
  name: string;
  /** The column order in the schedule grid. */
  sortIndex: number;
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
}

export const SYNC_STATUS_ID = 'current';

export interface SyncStatus {
  id: string;
  /** The start of the last successful pull of everything. */
  syncedAt?: Instant;
  /** The start of the last successful pull that included the schedule. */
  scheduleSyncedAt: Instant;
}

export function countFreePlaces(
  session: Pick<ClassSession, 'capacity' | 'booked'>,
): number {
  return Math.max(0, session.capacity - session.booked);
}

export function getClassSummary(session: ClassSummary): ClassSummary {
  const { title, programId, roomId, teacherId, teacherName, start, end } =
    session;
  return { title, programId, roomId, teacherId, teacherName, start, end };
}
