import { addDays, getCenterDay, type Day, type Instant } from '../time';

export const LOW_REMAINING_COUNT = 2;
export const EXPIRY_WARNING_DAYS = 7;

const RECENT_MEMBERSHIP_DAYS = 60;

export interface Package {
  id: string;
  title: string;
  classes: number;
  validDays: number;
  /** Whole so'm. */
  price: number;
}

export type MembershipStatus = 'active' | 'expired' | 'used_up' | 'frozen' | 'not_started';

export interface Membership {
  id: string;
  childId: string;
  parentId: string;
  packageId: string;
  packageTitle: string;
  total: number;
  /** Copied from the CRM, never computed here. */
  remaining: number;
  validFrom: Day;
  /** Inclusive. */
  validTo: Day;
  /** A suspension that the CRM reports. The status is derived by `getMembershipStatus`. */
  suspension: 'frozen' | 'not_started' | null;
  /** Set if the membership was paid in the app. */
  invoiceId: string | null;
  /** Null until the CRM has recorded the sale. */
  crmId: string | null;
}

export function getMembershipStatus(membership: Membership, day: Day): MembershipStatus {
  if (membership.remaining <= 0) return 'used_up';
  if (day > membership.validTo) return 'expired';
  if (membership.suspension) return membership.suspension;
  return day < membership.validFrom ? 'not_started' : 'active';
}

/** Whether the membership has classes that can be used on `today` or later. */
export function hasUsableClasses(membership: Membership, today: Day): boolean {
  return membership.remaining > 0 && membership.validTo >= today;
}

/** Returns the last valid day of a membership; `validFrom` counts as its first day. */
export function getValidTo(validFrom: Day, validDays: number): Day {
  return addDays(validFrom, validDays - 1);
}

/** The payment and the CRM's later copy of the sale share this id, so they are one document. */
export function getPaidMembershipId(invoiceId: string): string {
  return `invoice-${invoiceId}`;
}

/** Memberships whose `validTo` is before the returned day are neither loaded nor synced. */
export function getMembershipWindowStart(now: Instant): Day {
  return addDays(getCenterDay(now), -RECENT_MEMBERSHIP_DAYS);
}
