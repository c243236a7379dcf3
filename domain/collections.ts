import type { User } from './auth/user';
import type { Booking } from './booking/booking';
import type { Series } from './booking/series';
import type { WaitlistEntry } from './booking/waitlist';
import type { CalendarLink } from './calendar/calendarLink';
import type { CenterInfo } from './center/centerInfo';
import type { Content, Program } from './center/content';
import type { ChildActivity } from './family/activity';
import type { AgeLevel } from './family/age';
import type { Child } from './family/child';
import type { FamilyAdult } from './family/familyAdult';
import type { Material } from './material/material';
import type { Membership, Package } from './membership/membership';
import type { Announcement, Message, MessageReport, Thread } from './message/message';
import type { Notice } from './notice/notice';
import type { Pass } from './pass/pass';
import type { Invoice } from './payment/invoice';
import type { PurchaseRequest } from './payment/purchaseRequest';
import type { Review } from './review/review';
import type { Catalog, ClassSession, Room, SyncStatus } from './schedule/session';
import type { Accrual, TeacherSummary } from './teacher/earnings';
import type { Roster } from './teacher/roster';

/** The Firestore collections that clients can read, and their document types. */
export interface ClientCollections {
  users: User;
  children: Child;
  ageLevels: AgeLevel;
  rooms: Room;
  catalog: Catalog;
  sessions: ClassSession;
  syncStatus: SyncStatus;
  packages: Package;
  memberships: Membership;
  bookings: Booking;
  childActivities: ChildActivity;
  series: Series;
  waitlistEntries: WaitlistEntry;
  familyAdults: FamilyAdult;
  passes: Pass;
  notices: Notice;
  invoices: Invoice;
  purchaseRequests: PurchaseRequest;
  rosters: Roster;
  reviews: Review;
  accruals: Accrual;
  teacherSummaries: TeacherSummary;
  materials: Material;
  programs: Program;
  content: Content;
  centerInfo: CenterInfo;
  calendarLinks: CalendarLink;
  threads: Thread;
  messages: Message;
  announcements: Announcement;
  messageReports: MessageReport;
}

/**
 * Top-level fields named `start`, `end` or `…At` are Timestamps in Firestore
 * and `Instant` numbers in code. The converters on both sides rely on this.
 */
export function isInstantField(fieldName: string): boolean {
  return fieldName === 'start' || fieldName === 'end' || fieldName.endsWith('At');
}
