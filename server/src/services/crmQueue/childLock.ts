import { randomUUID } from 'node:crypto';
import { compact } from 'es-toolkit';
import type { DocumentSnapshot, WriteBatch } from 'firebase-admin/firestore';
import type { ChildRecord } from '../../../../domain/booking/eligibility';
import { listCurrentActivity, type ChildActivity } from '../../../../domain/family/activity';
import type { Child } from '../../../../domain/family/child';
import { Refusal } from '../../../../domain/refusal';
import type { Instant } from '../../../../domain/time';
import type { Context } from '../../context';
import { retryOnConflict } from '../../database/optimisticWrites';
import type { CrmQueue, CrmRequest, CrmWrite } from '../../database/serverCollections';
import { commitQueue, type QueueVersion } from './queueStore';

/** One child's state, and the means to change it atomically. */
export interface ChildLock {
  record: ChildRecord;
  now: Instant;
  /** Writes that earlier requests queued and the CRM has not confirmed. */
  queuedWrites: readonly CrmWrite[];
  batch: WriteBatch;
  /** Queues a CRM write in the same commit as `batch`. Returns its reference. */
  enqueueWrite(request: CrmRequest): string;
}

async function readChildState({ db }: Context, childId: string, now: Instant) {
  // One batch read returns all its documents as of one time.
  const [childSnapshot, activitySnapshot, queueSnapshot] = (await db.getAll(
    db.collection('children').doc(childId),
    db.collection('childActivities').doc(childId),
    db.collection('crmQueues').doc(childId),
  )) as [DocumentSnapshot<Child>, DocumentSnapshot<ChildActivity>, DocumentSnapshot<CrmQueue>];
  const child = childSnapshot.data();
  if (!child) throw new Refusal('child_not_found');

  const activity = listCurrentActivity(compact([activitySnapshot.data()]), now);
  return { record: { child, ...activity }, queueSnapshot };
}

export async function readChildRecord(context: Context, childId: string): Promise<ChildRecord> {
  return (await readChildState(context, childId, context.getNow())).record;
}

/**
 * Runs `plan` on a consistent view of one child and commits what it adds to the lock's batch.
 * `plan` runs again if another request changed the child first, so it must have no other effects.
 * Pass the returned queue to `flushQueue` to send the queued writes.
 */
export function runWithChildLock<T>(
  context: Context,
  childId: string,
  plan: (lock: ChildLock) => T | Promise<T>,
): Promise<{ result: T; queue: QueueVersion }> {
  return retryOnConflict(async () => {
    const now = context.getNow();
    const { record, queueSnapshot } = await readChildState(context, childId, now);
    const { writes: queuedWrites = [], revision = 0 } = queueSnapshot.data() ?? {};
    const writes = [...queuedWrites];
    const batch = context.db.batch();

    const result = await plan({
      record,
      now,
      queuedWrites,
      batch,
      enqueueWrite(request) {
        const reference = randomUUID();
        writes.push({ ...request, reference, queuedAt: now });
        return reference;
      },
    });

    const { parentId, crmId = null } = record.child;
    const queue = await commitQueue(context, batch, {
      id: childId,
      parentId,
      crmChildId: crmId,
      writes,
      revision,
      updateTime: queueSnapshot.updateTime,
    });
    return { result, queue };
  });
}
