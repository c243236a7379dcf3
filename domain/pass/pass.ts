import type { ChildIdentity } from '../family/child';
import { DAY_MS, type Instant } from '../time';

export const PASS_LIFETIME_MS = DAY_MS;

export interface Pass {
  /** Equals `childId`. */
  id: string;
  childId: string;
  parentId: string;
  /** Copied for carers, who cannot read the child's document. */
  holder: ChildIdentity;
  token: string;
  issuedAt: Instant;
  expiresAt: Instant;
}
