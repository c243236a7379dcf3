export interface Thread {
  id: string;
  parentId: string;
  teacherId: string | null;
}
export interface Message {
  id: string;
  parentId: string;
  teacherId: string | null;
}
export interface Announcement {
  id: string;
}
export interface MessageReport {
  id: string;
}

export type MessageRefusalReason = never;
