import type { User } from '../../../domain/auth/user';
import type { Child } from '../../../domain/family/child';
import { defineSlice } from '../defineSlice';
import { defineListener } from '../listener';

interface FamilyState {
  profile: User | null;
  children: Child[] | null;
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
    selectedChildId: null,
    isFamilyViewChosen: false,
  },
  savedFields: ['profile', 'children', 'isFamilyViewChosen'],
});

export const profileListener = defineListener(
  (backend, uid: string) => backend.watchProfile(uid),
  profile => familySlice.setFields({ profile }),
);

export const childrenListener = defineListener(
  (backend, familyId: string) => backend.watchChildren(familyId),
  children =>
    familySlice.setFields({
      children: children.filter(child => !child.isArchived),
    }),
);
