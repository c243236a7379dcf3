import type { Language } from '../language';
import type { Instant } from '../time';

export const ROLES = ['parent', 'teacher', 'staff'] as const;

export type Role = (typeof ROLES)[number];

export interface User {
  /** Equals `authUid`. */
  id: string;
  authUid: string;
  role: Role;
  /** E.164. */
  phone: string;
  /** Empty until the user or the CRM provides one. */
  name: string;
  email: string | null;
  /** The `parentId` of the family this user sees: their own id, or the owner's for a second adult. */
  familyId: string;
  /** A second adult who sees only the family's passes and upcoming classes. */
  isCarer: boolean;
  /** The CRM family that this user owns. */
  crmId: string | null;
  /** The CRM employee with this phone number. */
  staffCrmId: string | null;
  language: Language;
  hasSmsReminders: boolean;
  noticesSeenAt: Instant | null;
  announcementsSeenAt: Instant | null;
  /** Also the time of consent, without which the app sends no code. Null for an employee whom sync created and who has not opened the app. */
  firstSignInAt: Instant | null;
  createdAt: Instant;
}

/** The fields that a user can write in their own document. */
export type ProfileChanges = Partial<
  Pick<
    User,
    'name' | 'email' | 'language' | 'hasSmsReminders' | 'noticesSeenAt' | 'announcementsSeenAt'
  >
>;

export function isFamilyOwner(user: Pick<User, 'id' | 'familyId'>): boolean {
  return user.familyId === user.id;
}
