import { delay } from 'es-toolkit';
import { SYNC_STATUS_ID } from '../../../../domain/schedule/session';
import { SECOND_MS } from '../../../../domain/time';
import type { Context } from '../../context';
import { flushPendingQueues } from '../crmQueue/flushQueue';
import { readDatabaseTime } from './databaseTime';
import type { CenterPull } from './mirror';
import { applyActivity, fetchActivity } from './syncActivity';
import { openSyncIndex, reindexAllUsers } from './syncIndex';
import { runWithSyncLease } from './syncLease';
import { applySchedule, fetchSchedule, fillChangedClasses } from './syncSchedule';

/**
 * `schedule`: the catalog, employees and classes.
 * `full`: also unsettled writes, families, bookings and memberships.
 * `audit`: like `full`, comparing every document instead of trusting the index.
 */
export type SyncScope = 'schedule' | 'full' | 'audit';

/** The timeout of the function that runs each scope, and so the length of its lease. */
export const SYNC_TIMEOUT_SECONDS = { schedule: 60, full: 540, audit: 540 } satisfies Record<
  SyncScope,
  number
>;

const LEASE_RETRY_SECONDS = 3;

async function pullCenter(context: Context, scope: SyncScope): Promise<void> {
  const includesActivity = scope !== 'schedule';
  if (includesActivity) await flushPendingQueues(context);

  const { index, absorbedMarks, saveIndex } = await openSyncIndex(context);
  const isAudit = scope === 'audit' || (includesActivity && !index.isComplete);
  if (isAudit) await reindexAllUsers(context, index);
  const pull: CenterPull = { index, absorbedMarks, isAudit, time: await readDatabaseTime(context) };
  const now = context.getNow();

  // Everything is fetched before anything is stored, so a failed pull changes nothing.
  const [schedule, activity] = await Promise.all([
    fetchSchedule(context, now),
    includesActivity ? fetchActivity(context, pull, now) : undefined,
  ]);
  const syncedSchedule = await applySchedule(context, schedule, pull, now);
  if (activity) await applyActivity(context, activity, syncedSchedule, pull, now);

  // After the activity, so that the booking rules see current memberships and desk bookings.
  await fillChangedClasses(context, syncedSchedule, pull);

  index.isComplete ||= isAudit;
  await saveIndex();
  const status = { scheduleSyncedAt: now, ...(includesActivity && { syncedAt: now }) };
  await context.db.collection('syncStatus').doc(SYNC_STATUS_ID).set(status, { merge: true });
}

/** Pulls the center from the CRM. Returns false, having done nothing, while another sync runs. */
export async function runSyncIfIdle(context: Context, scope: SyncScope): Promise<boolean> {
  const leaseMs = SYNC_TIMEOUT_SECONDS[scope] * SECOND_MS;
  const hasRun = await runWithSyncLease(context, leaseMs, () => pullCenter(context, scope));
  context.logger.info(hasRun ? 'sync.finished' : 'sync.skipped', { scope });
  return hasRun;
}

/** Like `runSyncIfIdle`, but waits as long as a pull-to-refresh can hold the lease, so that none displaces a scheduled run. */
export async function runSync(context: Context, scope: SyncScope): Promise<void> {
  const retryCount = SYNC_TIMEOUT_SECONDS.schedule / LEASE_RETRY_SECONDS;
  for (let attempt = 0; attempt <= retryCount; attempt++) {
    if (await runSyncIfIdle(context, scope)) return;
    await delay(LEASE_RETRY_SECONDS * SECOND_MS);
  }
}
