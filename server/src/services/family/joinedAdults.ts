import { union } from 'es-toolkit';
import type { WriteBatch } from 'firebase-admin/firestore';
import type { User } from '../../../../domain/auth/user';
import { getFamilyAdultId } from '../../../../domain/family/familyAdult';
import type { Context } from '../../context';
import { readByIds, readDocument } from '../../database/reads';
import type { FamilyLink } from '../../database/serverCollections';
import { buildFamilyAdult, canJoinFamily, grantAccess, revokeAccess } from './familyAdults';

/**
 * Makes the CRM family's other numbers co-parents, and removes those that it no longer lists.
 * A user joins only once, so sync does not undo the owner's revocation. Returns the new `joinedUserIds`.
 */
export async function updateJoinedAdults(
  context: Context,
  batch: WriteBatch,
  owner: User,
  link: FamilyLink,
  userIds: readonly string[],
): Promise<string[]> {
  const adultIds = union(link.joinedUserIds, userIds).filter(id => id !== owner.id);
  const joinedUserIds: string[] = [];

  for (const user of await readByIds(context.db.collection('users'), adultIds)) {
    const hasJoined = link.joinedUserIds.includes(user.id);
    if (!link.base.phones.includes(user.phone)) {
      if (hasJoined) revokeAccess(context, batch, user, owner.id);
    } else if (hasJoined || user.familyId === owner.id) {
      joinedUserIds.push(user.id);
    } else if (await canJoinFamily(context, user)) {
      // An owner who has invited this number as a carer chose the narrower access.
      const reference = context.db
        .collection('familyAdults')
        .doc(getFamilyAdultId(owner.id, user.phone));
      const access = (await readDocument(reference))?.access ?? 'coparent';
      const adult = buildFamilyAdult(owner, user.phone, access, null);
      batch.set(reference, adult);
      grantAccess(context, batch, user.id, adult);
      joinedUserIds.push(user.id);
    }
  }
  return joinedUserIds;
}
