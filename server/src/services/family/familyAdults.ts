import type { WriteBatch } from 'firebase-admin/firestore';
import { formatPhone } from '../../../../domain/auth/phone';
import { isFamilyOwner, type User } from '../../../../domain/auth/user';
import {
  getFamilyAdultId,
  type AdultAccess,
  type FamilyAdult,
} from '../../../../domain/family/familyAdult';
import type { Instant } from '../../../../domain/time';
import type { Context } from '../../context';
import { encodeFields } from '../../database/converter';
import { readQuery } from '../../database/reads';

export function buildFamilyAdult(
  owner: User,
  phone: string,
  access: AdultAccess,
  expiresAt: Instant | null,
): FamilyAdult {
  const inviterLabel = owner.name || formatPhone(owner.phone);
  return {
    id: getFamilyAdultId(owner.id, phone),
    parentId: owner.id,
    inviterLabel,
    phone,
    access,
    expiresAt,
  };
}

/** A user sees one family, so joining another must not hide children of their own. */
export async function canJoinFamily(context: Context, user: User): Promise<boolean> {
  if (!isFamilyOwner(user)) return false;
  const children = await readQuery(
    context.db.collection('children').where('parentId', '==', user.id),
  );
  return children.every(child => child.isArchived);
}

export function grantAccess(
  { db }: Context,
  batch: WriteBatch,
  userId: string,
  { parentId, access }: FamilyAdult,
): void {
  batch.update(
    db.collection('users').doc(userId),
    encodeFields({ familyId: parentId, isCarer: access === 'carer' }),
  );
}

/** Takes `user` out of the family `parentId`, or withdraws their invitation to it. */
export function revokeAccess(
  { db }: Context,
  batch: WriteBatch,
  user: User,
  parentId: string,
): void {
  batch.delete(db.collection('familyAdults').doc(getFamilyAdultId(parentId, user.phone)));
  if (user.familyId !== parentId) return;
  batch.update(
    db.collection('users').doc(user.id),
    encodeFields({ familyId: user.id, isCarer: false }),
  );
}
