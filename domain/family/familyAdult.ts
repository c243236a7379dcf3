import { DAY_MS, type Instant } from '../time';

export const INVITATION_LIFETIME_MS = 7 * DAY_MS;
export const MAX_FAMILY_ADULTS = 5;

export const ADULT_ACCESS_LEVELS = ['coparent', 'carer'] as const;

export type AdultAccess = (typeof ADULT_ACCESS_LEVELS)[number];

/** A second adult of a family, or the invitation to become one. Access itself follows `User.familyId`. */
export interface FamilyAdult {
  id: string;
  parentId: string;
  /** The owner's name, or their number if they have not entered one. */
  inviterLabel: string;
  phone: string;
  access: AdultAccess;
  /** Null once the invitation has been accepted. */
  expiresAt: Instant | null;
}

export function getFamilyAdultId(parentId: string, phone: string): string {
  return `${parentId}_${phone.slice(1)}`;
}

export function getAdultStatus(
  { expiresAt }: FamilyAdult,
  now: Instant,
): 'joined' | 'invited' | 'expired' {
  if (expiresAt === null) return 'joined';
  return now <= expiresAt ? 'invited' : 'expired';
}
