import { union } from 'es-toolkit';
import type { WriteBatch } from 'firebase-admin/firestore';
import { isFamilyOwner, type User } from '../../../../domain/auth/user';
import type { Context } from '../../context';
import { encodeFields } from '../../database/converter';
import { readByIds, readQuery } from '../../database/reads';
import type { FamilyLink } from '../../database/serverCollections';

/** A user sees one family, so joining another must not hide children of their own. */
export async function canJoinFamily(
  context: Context,
  user: User,
): Promise<boolean> {
  if (!isFamilyOwner(user)) return false;
  const children = await readQuery(
    context.db.collection('children').where('parentId', '==', user.id),
  );
  return children.every(child => child.isArchived);
}

/**
 * Makes the family's other numbers second adults, and removes those that the CRM no longer lists.
 * A user joins only once, so sync does not undo the owner's revocation. Returns the new `joinedUserIds`.
 */
export async function updateJoinedAdults(
  context: Context,
  batch: WriteBatch,
  link: FamilyLink,
  userIds: readonly string[],
): Promise<string[]> {
  const users = context.db.collection('users');
  const adultIds = union(link.joinedUserIds, userIds).filter(
    id => id !== link.ownerId,
  );
  const joinedUserIds: string[] = [];

  for (const adult of await readByIds(users, adultIds)) {
    const hasJoined = link.joinedUserIds.includes(adult.id);
    if (!link.base.phones.includes(adult.phone)) {
      if (hasJoined && adult.familyId === link.ownerId)
        batch.update(users.doc(adult.id), encodeFields({ familyId: adult.id }));
    } else if (hasJoined || adult.familyId === link.ownerId) {
      joinedUserIds.push(adult.id);
    } else if (await canJoinFamily(context, adult)) {
      batch.update(
        users.doc(adult.id),
        encodeFields({ familyId: link.ownerId }),
      );
      joinedUserIds.push(adult.id);
    }
  }
  return joinedUserIds;
}
