export type MessageRoutes = {
  Threads: undefined;
  Thread: { parentId: string; teacherId: string | null };
  Announcements: undefined;
  /** Without `sessionId`, the announcement goes to everyone. */
  AnnouncementForm: { sessionId?: string };
  MessageReports: undefined;
};
