import { isEqual, isSubset } from 'es-toolkit';
import type { Timestamp } from 'firebase-admin/firestore';
import { isFamilyOwner } from '../../../../domain/auth/user';
import type { Context } from '../../context';
import {
  commitOrConflict,
  ConflictError,
  retryOnConflict,
  setIfUnchanged,
} from '../../database/optimisticWrites';
import { readByIds } from '../../database/reads';
import type { FamilyLink } from '../../database/serverCollections';
import type { CrmFamily } from '../../gateways/crm/schemas';
import { addSyncMark } from '../sync/syncMarks';
import { claimChildren, detachRemovedChildren, findTakenChildIds } from './childTransfers';
import { updateJoinedAdults } from './joinedAdults';
import { mergeFamily, type Family } from './mergeFamily';

export interface LinkedFamily extends Family {
  link: FamilyLink;
}

/** Returns the first of `userIds` to have signed in, among those who can own a CRM family. */
async function chooseOwnerId(
  context: Context,
  userIds: readonly string[],
): Promise<string | undefined> {
  const users = await readByIds(context.db.collection('users'), userIds);
  const candidates = users.filter(user => isFamilyOwner(user) && user.crmId === null);
  return candidates.sort((a, b) => (a.firstSignInAt ?? 0) - (b.firstSignInAt ?? 0))[0]?.id;
}

/** A child that joins the family can bring a history of its own. */
function isHistoryComplete(link: FamilyLink | undefined, remote: CrmFamily): boolean {
  const listIds = ({ children }: CrmFamily) => children.map(({ id }) => id);
  return link !== undefined && link.hasHistory && isSubset(listIds(link.base), listIds(remote));
}

async function attemptReconciliation(
  context: Context,
  pulledFamily: CrmFamily,
  userIds: readonly string[],
  pullTime: Timestamp,
): Promise<LinkedFamily | undefined> {
  const { db } = context;
  const linkSnapshot = await db.collection('familyLinks').doc(pulledFamily.id).get();
  const previousLink = linkSnapshot.data();
  const ownerId = previousLink?.ownerId ?? (await chooseOwnerId(context, userIds));
  if (!ownerId) return undefined;

  const [ownerSnapshot, childSnapshots] = await Promise.all([
    db.collection('users').doc(ownerId).get(),
    db.collection('children').where('parentId', '==', ownerId).get(),
  ]);
  const storedOwner = ownerSnapshot.data();
  if (!storedOwner) return undefined;

  // A link that was written after this pull began holds a newer family than the pull does.
  const isPullStale = linkSnapshot.updateTime !== undefined && linkSnapshot.updateTime > pullTime;
  const storedChildren = childSnapshots.docs.map(snapshot => snapshot.data());
  const latest = isPullStale && previousLink ? previousLink.base : pulledFamily;
  const newChildren = latest.children.filter(
    ({ id }) => !storedChildren.some(({ crmId }) => crmId === id),
  );
  const { claimedCount, retainedCrmIds } = await claimChildren(context, ownerId, newChildren);
  // The next attempt reads the family with the claimed children.
  if (claimedCount > 0) throw new ConflictError(`The children of uid=${ownerId} have changed`);

  const remote = {
    ...latest,
    children: latest.children.filter(({ id }) => !retainedCrmIds.includes(id)),
  };
  const family = mergeFamily(
    { owner: storedOwner, children: storedChildren },
    previousLink?.base,
    remote,
    await findTakenChildIds(context, newChildren),
  );

  const batch = db.batch();
  const link: FamilyLink = {
    id: remote.id,
    ownerId,
    joinedUserIds: previousLink?.joinedUserIds ?? [],
    hasHistory: isHistoryComplete(previousLink, remote),
    base: remote,
  };
  link.joinedUserIds = await updateJoinedAdults(context, batch, family.owner, link, userIds);

  const changedChildren = family.children.filter(
    (child, index) => !isEqual(child, storedChildren[index]),
  );
  const isOwnerChanged = !isEqual(family.owner, storedOwner);
  const isChanged = isOwnerChanged || changedChildren.length > 0 || !isEqual(link, previousLink);
  if (isOwnerChanged) setIfUnchanged(batch, ownerSnapshot, family.owner);
  for (const child of changedChildren) {
    const updateTime = childSnapshots.docs.find(({ id }) => id === child.id)?.updateTime;
    setIfUnchanged(batch, { ref: db.collection('children').doc(child.id), updateTime }, child);
  }
  if (isChanged) setIfUnchanged(batch, linkSnapshot, link);
  if (isChanged || isPullStale) {
    addSyncMark(context, batch, [ownerSnapshot.ref]);
    await commitOrConflict(batch);
  }
  const children = await detachRemovedChildren(context, family.children, remote.children);
  return { owner: family.owner, children, link };
}

/**
 * Links a CRM family to its owner and merges it into Firestore. `userIds` are signed-in users
 * whose numbers the family lists. `pullTime` is the database time before the CRM was asked.
 * Returns undefined if the family has no owner and none of those users can become one.
 */
export function reconcileFamily(
  context: Context,
  pulledFamily: CrmFamily,
  userIds: readonly string[],
  pullTime: Timestamp,
): Promise<LinkedFamily | undefined> {
  return retryOnConflict(() => attemptReconciliation(context, pulledFamily, userIds, pullTime));
}
