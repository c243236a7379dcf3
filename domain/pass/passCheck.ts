import type { ChildIdentity } from '../family/child';
import type { Membership } from '../membership/membership';
import type { ClassSummary } from '../schedule/session';

export interface TodayVisit extends ClassSummary {
  bookingId: string;
  isCheckedIn: boolean;
  /** Whether a membership pays for the class. */
  isCovered: boolean;
}

/** What the front desk learns from scanning a pass. */
export type PassCheck =
  | { verdict: 'forged' | 'expired' }
  | {
      verdict: 'nothing_booked' | 'already_checked_in' | 'ready';
      child: ChildIdentity;
      memberships: readonly Membership[];
      visits: TodayVisit[];
    };
