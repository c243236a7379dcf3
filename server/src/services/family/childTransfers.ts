// Follows the desk when it moves a child from one CRM family to another.
import type { Child } from '../../../../domain/family/child';
import type { Context } from '../../context';
import { readByIds, readDocument, readQuery } from '../../database/reads';
import type { CrmChild } from '../../gateways/crm/schemas';
import { detachChild, reassignChild } from './childOwnership';
import { getImportedChildId } from './mergeFamily';

/** Asks the CRM again, because the caller's pull can be older than the child's document. */
async function isListedInOwnFamily({ db, crm }: Context, child: Child): Promise<boolean> {
  const familyId = (await readDocument(db.collection('users').doc(child.parentId)))?.crmId;
  if (!familyId) return false;
  const families = await crm.listAll('listFamilies', { familyId });
  const listedChildren = families.find(({ id }) => id === familyId)?.children ?? [];
  return listedChildren.some(({ id }) => id === child.crmId);
}

/**
 * Reassigns to `ownerId` those of `crmChildren` that have left another family.
 * `retainedCrmIds` are those that another family still lists, and therefore keeps.
 */
export async function claimChildren(
  context: Context,
  ownerId: string,
  crmChildren: readonly CrmChild[],
): Promise<{ claimedCount: number; retainedCrmIds: string[] }> {
  const retainedCrmIds: string[] = [];
  let claimedCount = 0;
  for (const { id: crmId } of crmChildren) {
    const [child] = await readQuery(context.db.collection('children').where('crmId', '==', crmId));
    if (!child || child.parentId === ownerId) continue;

    if (await isListedInOwnFamily(context, child)) {
      context.logger.warn('sync.childInTwoFamilies', { childId: child.id, uid: ownerId });
      retainedCrmIds.push(crmId);
    } else {
      await reassignChild(context, child, ownerId);
      claimedCount++;
    }
  }
  return { claimedCount, retainedCrmIds };
}

/**
 * Detaches those of a family's `children` that the CRM no longer lists in it, and returns the others.
 * The CRM is not asked again about `listedChildren`.
 */
export async function detachRemovedChildren(
  context: Context,
  children: readonly Child[],
  listedChildren: readonly CrmChild[] = [],
): Promise<Child[]> {
  const remainingChildren: Child[] = [];
  for (const child of children) {
    const isMissing = child.crmId && !listedChildren.some(({ id }) => id === child.crmId);
    if (isMissing && !(await isListedInOwnFamily(context, child))) {
      await detachChild(context, child);
    } else remainingChildren.push(child);
  }
  return remainingChildren;
}

/** Returns the ids that importing `crmChildren` would use, but whose documents now stand for other CRM children. */
export async function findTakenChildIds(
  { db }: Context,
  crmChildren: readonly CrmChild[],
): Promise<string[]> {
  const ids = crmChildren.map(({ id }) => getImportedChildId(id));
  const isRelinked = ({ id, crmId }: Child) => !crmId || id !== getImportedChildId(crmId);
  const documents = await readByIds(db.collection('children'), ids);
  return documents.filter(isRelinked).map(({ id }) => id);
}
