import { getAdultStatus } from '../../../domain/family/familyAdult';
import type { RootState } from '../rootState';
import { selectNow } from './device';

export const selectOpenInvitation = (state: RootState) =>
  state.family.ownInvitations?.find(
    invitation => getAdultStatus(invitation, selectNow(state)) === 'invited',
  );

/** The record that makes this user a second adult of their family. */
export const selectOwnAdultRecord = ({ family }: RootState) =>
  family.ownInvitations?.find(invitation => invitation.parentId === family.profile?.familyId);
