import type {
  DocumentSnapshot,
  Timestamp,
  WriteBatch,
} from 'firebase-admin/firestore';
import type { Context } from '../../context';
import {
  commitOrConflict,
  setIfUnchanged,
} from '../../database/optimisticWrites';
import type { CrmQueue } from '../../database/serverCollections';

/** A queue together with the `updateTime` that its next write must still find. */
export type QueueVersion = Omit<CrmQueue, 'hasWrites'> & {
  updateTime: Timestamp | undefined;
};

export function toQueueVersion(
  snapshot: DocumentSnapshot<CrmQueue>,
): QueueVersion | undefined {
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
