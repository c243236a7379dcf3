import type { WriteBatch } from 'firebase-admin/firestore';
import type { Child } from '../../../../domain/family/child';
import type { Context } from '../../context';
import { readDocument, readQuery } from '../../database/reads';
import type { CrmChild, CrmFamily } from '../../gateways/crm/schemas';
import { archiveChild } from './archiveChild';

export interface ChildTransfers {
  /** The ids of the documents that the children's previous families keep. */
  previousChildIds: string[];
  /** The CRM ids of children whom another signed-in family still lists, and keeps. */
  retainedCrmIds: string[];
}

async function isListedByOwnFamily({ db, crm }: Context, child: Child): Promise<boolean> {
  const familyId = (await readDocument(db.collection('users').doc(child.parentId)))?.crmId;
  if (!familyId) return false;
  const families = await crm.listAll('listFamilies', { familyId });
  const listedChildren = families.find(({ id }) => id === familyId)?.children ?? [];
  return listedChildren.some(({ id }) => id === child.crmId);
}

/** Archives, in every other family, those of `addedChildren` that the desk moved to the family of `ownerId`. */
export async function transferChildren(
  context: Context,
  batch: WriteBatch,
  ownerId: string,
  addedChildren: readonly CrmChild[],
): Promise<ChildTransfers> {
  const transfers: ChildTransfers = { previousChildIds: [], retainedCrmIds: [] };
  for (const { id: crmId } of addedChildren) {
    const documents = await readQuery(
      context.db.collection('children').where('crmId', '==', crmId),
    );
    for (const child of documents.filter(({ parentId }) => parentId !== ownerId)) {
      if (await isListedByOwnFamily(context, child)) {
        context.logger.warn('sync.childInTwoFamilies', { childId: child.id, uid: ownerId });
        transfers.retainedCrmIds.push(crmId);
      } else {
        archiveChild(context, batch, child.id);
        transfers.previousChildIds.push(child.id);
      }
    }
  }
  return transfers;
}

/** Archives those of a family's `children` that its `remote` version no longer lists. */
export function archiveRemovedChildren(
  context: Context,
  batch: WriteBatch,
  children: readonly Child[],
  remote: CrmFamily,
): void {
  for (const { id, crmId, isArchived } of children) {
    const isListed = remote.children.some(crmChild => crmChild.id === crmId);
    if (crmId && !isArchived && !isListed) archiveChild(context, batch, id);
  }
}
