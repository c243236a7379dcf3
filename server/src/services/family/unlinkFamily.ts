import type { Context } from '../../context';
import { encodeFields } from '../../database/converter';
import { readByIds, readDocument, readQuery } from '../../database/reads';
import { detachChild } from './childOwnership';
import { revokeAccess } from './familyAdults';

/** For a family that the desk deleted or merged into another. Returns the uids of its adults, who can now join that one. */
export async function unlinkFamily(context: Context, familyId: string): Promise<string[]> {
  const { db } = context;
  const reference = db.collection('familyLinks').doc(familyId);
  const link = await readDocument(reference);
  if (!link) return [];

  const children = await readQuery(db.collection('children').where('parentId', '==', link.ownerId));
  for (const child of children.filter(({ crmId }) => crmId)) await detachChild(context, child);

  const batch = db.batch();
  for (const adult of await readByIds(db.collection('users'), link.joinedUserIds)) {
    revokeAccess(context, batch, adult, link.ownerId);
  }
  batch.update(db.collection('users').doc(link.ownerId), encodeFields({ crmId: null }));
  batch.delete(reference);
  await batch.commit();
  return [link.ownerId, ...link.joinedUserIds];
}
