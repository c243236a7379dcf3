import { randomUUID } from 'node:crypto';
import type { Context } from '../../context';

/** Runs `task` unless another sync holds the lease. Returns whether it ran. */
export async function runWithSyncLease(
  context: Context,
  durationMs: number,
  task: () => Promise<void>,
): Promise<boolean> {
  const reference = context.db.collection('syncLeases').doc('current');
  const holderId = randomUUID();

  const isAcquired = await context.db.runTransaction(async transaction => {
    const lease = (await transaction.get(reference)).data();
    const now = context.getNow();
    if (lease && lease.expiresAt > now) return false;
    transaction.set(reference, { holderId, expiresAt: now + durationMs });
    return true;
  });
  if (!isAcquired) return false;

  try {
    await task();
    return true;
  } finally {
    await context.db.runTransaction(async transaction => {
      const lease = (await transaction.get(reference)).data();
      if (lease?.holderId === holderId) transaction.delete(reference);
    });
  }
}
