import { createSelector } from '@reduxjs/toolkit';
import { isFamilyOwner } from '../../../domain/auth/user';
import { pickAppearance, type Child, type ChildAppearance } from '../../../domain/family/child';
import type { RootState } from '../rootState';
import { selectIsCarer } from './role';

/** A child whose avatar and colour are filled in. */
export type FamilyChild = Child & ChildAppearance;

export const selectProfile = (state: RootState) => state.family.profile;

export const selectFamilyId = (state: RootState) => state.family.profile?.familyId ?? null;

export const selectIsFamilyOwner = ({ family }: RootState) =>
  family.profile !== null && isFamilyOwner(family.profile);

/** A family that the CRM does not know and that has added no child. */
export function selectIsNewFamily(state: RootState): boolean {
  const { profile, children } = state.family;
  return selectIsFamilyOwner(state) && profile?.crmId === null && !children?.length;
}

/** A carer cannot read the children, and knows of each only what its pass shows: no birth date. */
const selectPassHolders = createSelector(
  [(state: RootState) => state.pass.passes],
  (passes): Child[] | null =>
    passes &&
    passes.map(({ childId, parentId, holder }) => ({
      ...holder,
      id: childId,
      parentId,
      birthDate: '',
    })),
);

/** Oldest first. Null until loaded. */
export const selectChildren = createSelector(
  [(state: RootState) => (selectIsCarer(state) ? selectPassHolders(state) : state.family.children)],
  children => {
    if (!children) return null;
    const completed: FamilyChild[] = [];
    for (const child of [...children].sort((a, b) => a.birthDate.localeCompare(b.birthDate))) {
      completed.push({ ...pickAppearance([...children, ...completed]), ...child });
    }
    return completed;
  },
);

export const selectChild = (state: RootState, childId: string | undefined) =>
  selectChildren(state)?.find(child => child.id === childId);
