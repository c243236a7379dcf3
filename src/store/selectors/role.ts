import type { Role } from '../../../domain/auth/user';
import type { RootState } from '../rootState';

/** Selects the set of tabs that the user sees. */
export type AppView = Role | 'carer';

export const selectIsCarer = ({ family }: RootState) => family.profile?.isCarer ?? false;

/** Changes whenever the set of documents that the user may read changes. */
export function selectAccessKey({ family: { profile } }: RootState): string | null {
  return profile && [profile.role, profile.familyId, profile.isCarer].join('/');
}

/** Null until the profile has loaded. A teacher or staff member can switch to their family. */
export function selectAppView({ family }: RootState): AppView | null {
  if (!family.profile) return null;
  if (family.profile.role !== 'parent' && !family.isFamilyViewChosen) return family.profile.role;
  return family.profile.isCarer ? 'carer' : 'parent';
}
