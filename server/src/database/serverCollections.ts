import type { Booking } from '../../../domain/booking/booking';
import type { Language } from '../../../domain/language';
import type { NoticeClass } from '../../../domain/notice/notice';
import type { AttendanceStatus, Attendee } from '../../../domain/teacher/roster';
import type { Instant } from '../../../domain/time';
import type { CrmFamily } from '../gateways/crm/schemas';
import type { MaterialCollections } from './materialCollections';
import type { PaymentCollections, PaymentCrmRequest } from './paymentCollections';

/** Keyed by a keyed hash of the phone number. */
export interface SignInCode {
  /** Null once the code has been used or locked out. */
  codeHash: string | null;
  expiresAt: Instant;
  failureCount: number;
  unlocksAt: Instant;
  sendTimes: Instant[];
  language: Language;
  /** Read by a Firestore TTL policy. */
  deleteAt: Instant;
}

export interface RateLimitState {
  events: Instant[];
  /** Read by a Firestore TTL policy. */
  deleteAt: Instant;
}

/** Links a CRM family to the app. Keyed by the CRM family id. */
export interface FamilyLink {
  id: string;
  ownerId: string;
  /** Users who became second adults because the CRM lists their number. */
  joinedUserIds: string[];
  hasHistory: boolean;
  /** The family as the CRM last reported it: the base of the three-way merge. */
  base: CrmFamily;
}

export interface BookingItem extends NoticeClass {
  attendee: Omit<Attendee, 'childId'>;
  /** Restored if the CRM refuses. */
  previous: Booking | null;
}

export interface CancellationItem {
  sessionId: string;
  start: Instant;
  isLate: boolean;
}

export type CrmRequest =
  | { kind: 'book'; items: BookingItem[]; isFromWaitlist?: boolean }
  | { kind: 'cancel'; items: CancellationItem[] }
  | { kind: 'move'; from: CancellationItem; to: BookingItem }
  | { kind: 'attendance'; sessionId: string; start: Instant; status: AttendanceStatus }
  | PaymentCrmRequest;

/** `reference` is the idempotency key. */
export type CrmWrite = CrmRequest & { reference: string; queuedAt: Instant };

/** One child's unconfirmed CRM writes, oldest first. Also that child's lock. Keyed by child id. */
export interface CrmQueue {
  id: string;
  /** Empty for an attendee whose family does not use the app. */
  parentId: string;
  crmChildId: string | null;
  writes: CrmWrite[];
  hasWrites: boolean;
  /** Firestore keeps `updateTime` when a write changes nothing, so each write changes this. */
  revision: number;
}

/** Tells the next sync that documents changed outside it, so their fingerprints are stale. */
export interface SyncMark {
  paths: string[];
}

export interface SyncLease {
  holderId: string;
  expiresAt: Instant;
}

export interface SyncIndexChunk {
  bytes: Buffer;
}

/** Collections that the rules close to every client. */
export interface ServerCollections extends PaymentCollections, MaterialCollections {
  signInCodes: SignInCode;
  rateLimits: RateLimitState;
  familyLinks: FamilyLink;
  crmQueues: CrmQueue;
  syncMarks: SyncMark;
  syncLeases: SyncLease;
  syncIndexChunks: SyncIndexChunk;
}
