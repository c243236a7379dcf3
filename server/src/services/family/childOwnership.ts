import { FieldValue } from 'firebase-admin/firestore';
import type { Child } from '../../../../domain/family/child';
import type { Context } from '../../context';
import { encodeFields } from '../../database/converter';
import { commitOrConflict, retryOnConflict } from '../../database/optimisticWrites';
import { addSyncMark } from '../sync/syncMarks';
import { updateActivityDocuments } from './activityWrites';

/** What the previous owner entered does not pass to another family. */
const RESET_CHILD_FIELDS = { notes: FieldValue.delete(), areNotesShared: false, isArchived: false };

const DETACHED_PREFIX = 'detached_';

/** The `parentId` of a child that the desk took out of the family of `ownerId`. No user has this uid. */
export function getDetachedParentId(ownerId: string): string {
  return DETACHED_PREFIX + ownerId;
}

export function isDetached({ parentId }: { parentId: string }): boolean {
  return parentId.startsWith(DETACHED_PREFIX);
}

function getChildChanges(child: Child, parentId: string) {
  const isSameOwner =
    parentId === getDetachedParentId(child.parentId) ||
    child.parentId === getDetachedParentId(parentId);
  return isSameOwner ? { parentId } : { parentId, ...RESET_CHILD_FIELDS };
}

async function attemptReassignment(
  context: Context,
  child: Child,
  parentId: string,
): Promise<void> {
  const { db } = context;
  const [childSnapshot, ...keyedSnapshots] = await db.getAll(
    db.collection('children').doc(child.id),
    db.collection('childActivities').doc(child.id),
    db.collection('crmQueues').doc(child.id),
    db.collection('passes').doc(child.id),
  );
  // The previous and the next family are reconciled concurrently, and the other one came first.
  if (childSnapshot?.get('parentId') !== child.parentId) return;

  // A concurrent change to the child's records also writes its activity or its queue, and fails a precondition.
  const batch = db.batch();
  batch.update(childSnapshot.ref, encodeFields(getChildChanges(child, parentId)), {
    lastUpdateTime: childSnapshot.updateTime,
  });
  for (const { ref, updateTime } of keyedSnapshots.filter(({ exists }) => exists)) {
    batch.update(ref, encodeFields({ parentId }), { lastUpdateTime: updateTime });
  }

  for (const name of ['bookings', 'memberships'] as const) {
    const { docs } = await db.collection(name).where('childId', '==', child.id).get();
    const updates = docs.map(({ id }) => ({ id, childId: child.id, parentId }));
    updateActivityDocuments(context, batch, name, updates);
  }
  for (const name of ['series', 'waitlistEntries'] as const) {
    const { docs } = await db.collection(name).where('childId', '==', child.id).get();
    for (const { ref } of docs) batch.update(ref, encodeFields({ parentId }));
  }
  addSyncMark(
    context,
    batch,
    [child.parentId, parentId].map(id => db.collection('users').doc(id)),
  );
  await commitOrConflict(batch);
}

/** Gives the child and its records to `parentId`. Invoices, requests and reviews stay with their author. */
export function reassignChild(context: Context, child: Child, parentId: string): Promise<void> {
  return retryOnConflict(() => attemptReassignment(context, child, parentId));
}

export function detachChild(context: Context, child: Child): Promise<void> {
  return reassignChild(context, child, getDetachedParentId(child.parentId));
}
