import type { ThreadKey } from '../../../domain/message/message';

export type MessageRoutes = {
  Threads: undefined;
  /** The heading is a parameter, because a thread has no document before its first message. */
  Thread: ThreadKey & { title: string; subtitle?: string };
  Announcements: undefined;
  /** Without `sessionId`, the announcement goes to everyone. */
  AnnouncementForm: { sessionId?: string };
  MessageReports: undefined;
};
