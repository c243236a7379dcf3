import type { User } from './auth/user';
import type { Booking } from './booking/booking';
import type { Series } from './booking/series';
import type { AgeLevel } from './family/age';
import type { Child } from './family/child';
import type { Membership, Package } from './membership/membership';
import type { Notice } from './notice/notice';
import type { Pass } from './pass/pass';
import type { ClassSession, Room, SyncStatus } from './schedule/session';

/** The Firestore collections that clients can read, and their document types. */
export interface ClientCollections {
  users: User;
  children: Child;
  ageLevels: AgeLevel;
  rooms: Room;
  sessions: ClassSession;
  syncStatus: SyncStatus;
  packages: Package;
  memberships: Membership;
  bookings: Booking;
  series: Series;
  passes: Pass;
  notices: Notice;
}

/**
 * Top-level fields named `start`, `end` or `…At` are Timestamps in Firestore
 * and `Instant` numbers in code. The converters on both sides rely on this.
 */
export function isInstantField(fieldName: string): boolean {
  return (
    fieldName === 'start' || fieldName === 'end' || fieldName.endsWith('At')
  );
}
