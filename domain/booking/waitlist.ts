import type { ClassSession } from '../schedule/session';
import type { Instant } from '../time';
import { checkEligibility, type ChildRecord, type Eligibility } from './eligibility';

export const MAX_WAITLIST_LENGTH = 20;

/** Has the id of the booking that it may become. */
export interface WaitlistEntry {
  id: string;
  childId: string;
  parentId: string;
  sessionId: string;
  /** Its place in the class's `waitlistTickets`, which every user can read, is its position. */
  ticket: string;
  /** Whether the family has been told of a place that is open to all. */
  isAnnounced: boolean;
}

/** Applies every booking rule except capacity. */
export function checkWaitlistEligibility(
  record: ChildRecord,
  session: ClassSession,
  now: Instant,
): Eligibility {
  return checkEligibility(record, { ...session, capacity: 1, booked: 0, waitlistTickets: [] }, now);
}

/** Returns the 1-based position. A ticket that `session` does not show yet counts as the last. */
export function getWaitlistPosition(
  { waitlistTickets = [] }: ClassSession,
  { ticket }: WaitlistEntry,
): number {
  const index = waitlistTickets.indexOf(ticket);
  return (index === -1 ? waitlistTickets.length : index) + 1;
}
