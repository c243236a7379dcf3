import type { Instant } from '../time';
import type { PurchaseContact } from './purchaseContact';

export const MAX_STAFF_NOTE_LENGTH = 500;

export interface PurchaseRequest extends PurchaseContact {
  id: string;
  parentId: string;
  childId: string;
  packageId: string;
  packageTitle: string;
  /** Whole so'm, when the parent asked. */
  price: number;
  status: 'open' | 'done';
  staffNote: string | null;
  createdAt: Instant;
}
