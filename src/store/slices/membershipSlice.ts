import {
  getMembershipWindowStart,
  type Membership,
  type Package,
} from '../../../domain/membership/membership';
import { toInstant } from '../../../domain/time';
import { defineSlice } from '../defineSlice';
import { defineListener } from '../listener';
import type { FamilyWindow } from './bookingSlice';

interface MembershipState {
  memberships: Membership[] | null;
  packages: Package[] | null;
}

export const membershipSlice = defineSlice<MembershipState>({
  name: 'membership',
  owner: 'user',
  initialState: { memberships: null, packages: null },
  savedFields: ['memberships', 'packages'],
});

export const membershipsListener = defineListener(
  (backend, { familyId, today, includesUsedUp }: FamilyWindow & { includesUsedUp: boolean }) =>
    backend.watchMemberships(familyId, getMembershipWindowStart(toInstant(today)), includesUsedUp),
  memberships => membershipSlice.setFields({ memberships }),
);

export const packagesListener = defineListener(
  backend => backend.watchPackages(),
  packages => membershipSlice.setFields({ packages }),
);
