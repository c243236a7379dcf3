import { forEachAsync } from 'es-toolkit';
import type { SessionRefusals } from '../../../../domain/booking/series';
import { HOUR_MS } from '../../../../domain/time';
import type { Context } from '../../context';
import { ConflictError, retryOnConflict } from '../../database/optimisticWrites';
import type { CrmWrite } from '../../database/serverCollections';
import { GatewayError } from '../../gateways/gatewayError';
import { deliverBookings } from '../booking/deliverBookings';
import { deliverCancellations } from '../booking/deliverCancellations';
import { deliverMove } from '../booking/deliverMove';
import { ensureChildInCrm } from '../family/pushFamily';
import { deliverSale, deliverSaleVoid } from '../payment/deliveries';
import { addSyncMark } from '../sync/syncMarks';
import { deliverAttendance } from '../teacher/deliverAttendance';
import type { Settlement } from './delivery';
import { commitQueue, toQueueVersion, type QueueVersion } from './queueStore';

const FLUSH_CONCURRENCY = 3;
const OVERDUE_WRITE_AGE_MS = HOUR_MS;

export interface FlushResult {
  /** False if a write was not settled. The remaining writes stay queued for the next flush. */
  isConfirmed: boolean;
  /** The classes that the CRM refused in the awaited writes. */
  refusals: SessionRefusals;
}

async function deliverWrite(
  context: Context,
  queue: QueueVersion,
  write: CrmWrite,
  isDeferred: boolean,
): Promise<Settlement> {
  const crmChildId = queue.crmChildId ?? (await ensureChildInCrm(context, queue.id));
  const delivery = { childId: queue.id, parentId: queue.parentId, crmChildId, isDeferred };
  switch (write.kind) {
    case 'book':
      return deliverBookings(context, { ...delivery, write });
    case 'cancel':
      return deliverCancellations(context, { ...delivery, write });
    case 'move':
      return deliverMove(context, { ...delivery, write });
    case 'attendance':
      return deliverAttendance(context, { ...delivery, write });
    case 'sale':
      return deliverSale(context, { ...delivery, write });
    case 'voidSale':
      return deliverSaleVoid(context, { ...delivery, write });
  }
}

/** Stores `settlement` and dequeues `write` in one commit, unless a concurrent flush already has. */
function settleWrite(
  context: Context,
  initialQueue: QueueVersion,
  write: CrmWrite,
  settlement: Settlement,
): Promise<QueueVersion> {
  let queue = initialQueue;
  return retryOnConflict(async () => {
    const [head, ...remainingWrites] = queue.writes;
    if (head?.reference !== write.reference) return queue;

    const batch = context.db.batch();
    addSyncMark(context, batch, await settlement.addWrites(batch));
    try {
      return await commitQueue(context, batch, { ...queue, writes: remainingWrites });
    } catch (error) {
      if (error instanceof ConflictError) {
        const snapshot = await context.db.collection('crmQueues').doc(queue.id).get();
        queue = toQueueVersion(snapshot) ?? { ...queue, writes: [] };
      }
      throw error;
    }
  });
}

/** A short CRM outage is a warning. Anything else needs a person, because it blocks the child's later writes. */
function logUnconfirmedWrite(
  context: Context,
  childId: string,
  { kind, queuedAt }: CrmWrite,
  error: unknown,
): void {
  const ageMs = context.getNow() - queuedAt;
  const fields = { childId, kind, ageMs, error: String(error) };
  if (error instanceof GatewayError && ageMs < OVERDUE_WRITE_AGE_MS) {
    context.logger.warn('crmWrite.unconfirmed', fields);
  } else context.logger.error('crmWrite.blocked', fields);
}

/**
 * Sends a child's queued writes in order and settles each. Concurrent flushes are safe,
 * because the CRM answers a repeated reference with its first outcome.
 * Never rejects: the write is stored, so a failure only delays it, and must not stop a sync.
 * `awaitedReferences` names the writes whose outcome the caller reports to the user.
 */
export async function flushQueue(
  context: Context,
  initialQueue: QueueVersion,
  awaitedReferences: readonly string[] = [],
): Promise<FlushResult> {
  const refusals: SessionRefusals = {};
  let queue = initialQueue;

  for (const write of initialQueue.writes) {
    const isAwaited = awaitedReferences.includes(write.reference);
    try {
      const settlement = await deliverWrite(context, queue, write, !isAwaited);
      queue = await settleWrite(context, queue, write, settlement);
      if (isAwaited) Object.assign(refusals, settlement.refusals);
    } catch (error) {
      logUnconfirmedWrite(context, queue.id, write, error);
      return { isConfirmed: false, refusals };
    }
  }
  return { isConfirmed: true, refusals };
}

/** Flushes every queue that has writes, or only those of the family `parentId`. */
export async function flushPendingQueues(context: Context, parentId?: string): Promise<void> {
  const pending = context.db.collection('crmQueues').where('hasWrites', '==', true);
  const { docs } = await (parentId ? pending.where('parentId', '==', parentId) : pending).get();
  await forEachAsync(
    docs.flatMap(snapshot => toQueueVersion(snapshot) ?? []),
    async queue => {
      await flushQueue(context, queue);
    },
    { concurrency: FLUSH_CONCURRENCY },
  );
}
