import type { Instant } from '../time';

export const MAX_MATERIALS_PER_CLASS = 50;

/** Long enough for the largest file on a weak mobile connection. */
export const FILE_TRANSFER_TIMEOUT_SECONDS = 300;

export interface MaterialFile {
  name: string;
  /** In bytes. */
  size: number;
  /** Hex digest of the content, and the key of its chunks. */
  sha256: string;
}

export interface Material {
  id: string;
  sessionId: string;
  authorId: string;
  title: string;
  /** An https link. Empty for a file, whose signed link comes from `getMaterialLink`. */
  url: string;
  file?: MaterialFile;
  createdAt: Instant;
  deletedAt: Instant | null;
  deletedBy: string | null;
}

/** The app chooses `id`, so that a repeated request cannot add a second material. */
export type MaterialDraft = Pick<Material, 'id' | 'sessionId' | 'title'>;

export type MaterialRefusalReason =
  'material_not_found' | 'too_many_materials' | 'file_too_large' | 'file_unreadable';
