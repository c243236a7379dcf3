import type { User } from '../../../domain/auth/user';
import type { Child } from '../../../domain/family/child';
import type { FamilyAdult } from '../../../domain/family/familyAdult';
import { defineSlice } from '../defineSlice';
import { defineListener } from '../listener';

interface FamilyState {
  profile: User | null;
  children: Child[] | null;
  /** The second adults of the family that this user owns. */
  adults: FamilyAdult[] | null;
  /** Invitations to this user's number, accepted or not. */
  ownInvitations: FamilyAdult[] | null;
  /** True once the server has said that the account no longer exists. */
  isAccountDeleted: boolean;
  /** The child whom the Pass and Membership tabs show. */
  selectedChildId: string | null;
  /** Whether a teacher or staff member has switched to their own family. */
  isFamilyViewChosen: boolean;
}

export const familySlice = defineSlice<FamilyState>({
  name: 'family',
  owner: 'user',
  initialState: {
    profile: null,
    children: null,
    adults: null,
    ownInvitations: null,
    isAccountDeleted: false,
    selectedChildId: null,
    isFamilyViewChosen: false,
  },
  savedFields: ['profile', 'children', 'isFamilyViewChosen'],
});

export const profileListener = defineListener(
  (backend, uid: string) => backend.watchProfile(uid),
  profile => familySlice.setFields({ profile, isAccountDeleted: profile === null }),
);

export const familyAdultsListener = defineListener(
  (backend, ownerId: string) => backend.watchFamilyAdults(ownerId),
  adults => familySlice.setFields({ adults }),
);

export const ownInvitationsListener = defineListener(
  (backend, phone: string) => backend.watchOwnInvitations(phone),
  ownInvitations => familySlice.setFields({ ownInvitations }),
);

export const childrenListener = defineListener(
  (backend, familyId: string) => backend.watchChildren(familyId),
  children => familySlice.setFields({ children: children.filter(child => !child.isArchived) }),
);
