import type { WriteBatch } from 'firebase-admin/firestore';
import { appendEvent, getRetryAfterSeconds, type RateLimit } from '../../../domain/rateLimit';
import { Refusal } from '../../../domain/refusal';
import type { Context } from '../context';
import { commitOrConflict, retryOnConflict, setIfUnchanged } from '../database/optimisticWrites';

/** Counts one event under `key` as part of `batch`, or throws `too_many_requests` with the time to wait. */
export async function addRateLimitEvent(
  context: Context,
  batch: WriteBatch,
  key: string,
  limits: readonly RateLimit[],
): Promise<void> {
  const snapshot = await context.db.collection('rateLimits').doc(key).get();
  const events = snapshot.data()?.events ?? [];
  const now = context.getNow();
  const retryAfterSeconds = getRetryAfterSeconds(events, limits, now);
  if (retryAfterSeconds > 0) throw new Refusal('too_many_requests', retryAfterSeconds);

  setIfUnchanged(batch, snapshot, {
    events: appendEvent(events, limits, now),
    deleteAt: now + Math.max(...limits.map(limit => limit.windowMs)),
  });
}

/** Like `addRateLimitEvent`, in a commit of its own. */
export function consumeRateLimit(
  context: Context,
  key: string,
  limits: readonly RateLimit[],
): Promise<void> {
  return retryOnConflict(async () => {
    const batch = context.db.batch();
    await addRateLimitEvent(context, batch, key, limits);
    await commitOrConflict(batch);
  });
}
