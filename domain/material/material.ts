import type { Instant } from '../time';

export interface Material {
  id: string;
  sessionId: string;
  authorId: string;
  title: string;
  /** An https link. Empty for a file, whose signed link comes from `getMaterialLink`. */
  url: string;
  createdAt: Instant;
  deletedAt: Instant | null;
  deletedBy: string | null;
}

export type MaterialRefusalReason = never;
