import type { ClassSummary } from '../schedule/session';
import type { Instant } from '../time';
import type { MessageTextError } from './messageText';

/** `center` is the thread's teacher, or the front desk if it has none. */
export type ThreadSide = 'family' | 'center';

/** Identifies a thread. The rules grant access by these two fields, so every message repeats them. */
export interface ThreadKey {
  parentId: string;
  /** Null for the front desk. */
  teacherId: string | null;
}

export interface Message extends ThreadKey {
  id: string;
  side: ThreadSide;
  /** Null once the author's account is deleted; `authorName` and `text` are then empty. */
  authorId: string | null;
  authorName: string;
  text: string;
  /** Set if the message is an announcement to this class. */
  announcedClass: Pick<ClassSummary, 'title' | 'start'> | null;
  /** Strictly increasing within a thread. */
  createdAt: Instant;
}

/** One family's conversation with one teacher or with the front desk. Created by its first message. */
export interface Thread extends ThreadKey {
  id: string;
  /** The name of the family's owner. */
  parentName: string;
  /** In a teacher's thread, only the children who have booked that teacher's classes. */
  childNames: string[];
  /** Empty for the front desk, and once the teacher's account is deleted. */
  teacherName: string;
  /** `text` is shortened to a preview. */
  lastMessage: Pick<Message, 'authorId' | 'text'>;
  lastMessageAt: Instant;
  /** Shared by everyone on a side: by both parents, and by all staff. */
  unreadCounts: Record<ThreadSide, number>;
}

/** An announcement to everyone. One to a class is a `Message` in each family's thread. */
export interface Announcement {
  id: string;
  authorId: string;
  text: string;
  createdAt: Instant;
}

export type MessageReportStatus = 'open' | 'resolved';

/** Keyed by message id. It copies the message, because staff cannot read a teacher's threads. */
export interface MessageReport extends Pick<
  Message,
  'parentId' | 'side' | 'authorId' | 'authorName' | 'text'
> {
  id: string;
  parentName: string;
  sentAt: Instant;
  /** Null once the reporter's account is deleted. */
  reporterId: string | null;
  reporterName: string;
  status: MessageReportStatus;
  createdAt: Instant;
}

export type MessageRefusalReason =
  | MessageTextError
  | 'thread_not_found'
  | 'message_not_found'
  | 'teacher_not_booked'
  | 'teacher_unavailable'
  | 'no_recipients';

export function getThreadId({ parentId, teacherId }: ThreadKey): string {
  return teacherId === null ? `desk_${parentId}` : `teacher_${teacherId}_${parentId}`;
}

export function getOppositeSide(side: ThreadSide): ThreadSide {
  return side === 'family' ? 'center' : 'family';
}
