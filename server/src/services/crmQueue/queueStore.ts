import { randomUUID } from 'node:crypto';
import type { DocumentSnapshot, Timestamp, WriteBatch } from 'firebase-admin/firestore';
import type { Context } from '../../context';
import { commitOrConflict, retryOnConflict, setIfUnchanged } from '../../database/optimisticWrites';
import type { CrmQueue, CrmRequest, CrmWrite } from '../../database/serverCollections';

/** A queue together with the `updateTime` that its next write must still find. */
export type QueueVersion = Omit<CrmQueue, 'hasWrites'> & { updateTime: Timestamp | undefined };

export function toQueueVersion(snapshot: DocumentSnapshot<CrmQueue>): QueueVersion | undefined {
  const queue = snapshot.data();
  return queue && { ...queue, updateTime: snapshot.updateTime };
}

/** Commits `batch` together with the queue. Throws `ConflictError` if the queue changed since it was read. */
export async function commitQueue(
  context: Context,
  batch: WriteBatch,
  { updateTime, ...queue }: QueueVersion,
): Promise<QueueVersion> {
  const nextQueue: CrmQueue = {
    ...queue,
    hasWrites: queue.writes.length > 0,
    revision: queue.revision + 1,
  };
  setIfUnchanged(
    batch,
    { ref: context.db.collection('crmQueues').doc(queue.id), updateTime },
    nextQueue,
  );
  const results = await commitOrConflict(batch);
  return { ...nextQueue, updateTime: results.at(-1)?.writeTime };
}

export type QueueOwner = Pick<CrmQueue, 'id' | 'parentId' | 'crmChildId'>;

/** Queues a `request` that depends on no booking rule, together with what `addWrites` adds to the batch. */
export function appendToQueue(
  context: Context,
  owner: QueueOwner,
  request: CrmRequest,
  addWrites: (batch: WriteBatch, queuedWrites: readonly CrmWrite[]) => void,
): Promise<{ queue: QueueVersion; reference: string }> {
  const reference = randomUUID();
  return retryOnConflict(async () => {
    const snapshot = await context.db.collection('crmQueues').doc(owner.id).get();
    const { writes = [], revision = 0, parentId } = snapshot.data() ?? {};
    const batch = context.db.batch();
    addWrites(batch, writes);
    const queue = await commitQueue(context, batch, {
      ...owner,
      // `owner` can come from a roster that predates the family's first sign-in.
      parentId: parentId || owner.parentId,
      writes: [...writes, { ...request, reference, queuedAt: context.getNow() }],
      revision,
      updateTime: snapshot.updateTime,
    });
    return { queue, reference };
  });
}
