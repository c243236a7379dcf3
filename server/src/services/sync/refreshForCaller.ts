import type { RateLimit } from '../../../../domain/rateLimit';
import { SYNC_STATUS_ID } from '../../../../domain/schedule/session';
import { MINUTE_MS } from '../../../../domain/time';
import type { Context } from '../../context';
import { readDocument } from '../../database/reads';
import { readCallerUser, type Caller } from '../auth/access';
import { flushPendingQueues } from '../crmQueue/flushQueue';
import { fetchCrmFamily } from '../family/pushFamily';
import { consumeRateLimit } from '../rateLimit';
import { readDatabaseTime } from './databaseTime';
import { pullFamily } from './pullFamily';
import { runSyncIfIdle } from './runSync';

const REFRESH_LIMITS: readonly RateLimit[] = [{ maxCount: 12, windowMs: MINUTE_MS }];

async function refreshSchedule(context: Context): Promise<void> {
  const status = await readDocument(context.db.collection('syncStatus').doc(SYNC_STATUS_ID));
  const isRecent =
    status && context.getNow() - status.scheduleSyncedAt < context.settings.SCHEDULE_PULL_REUSE_MS;
  if (!isRecent) await runSyncIfIdle(context, 'schedule');
}

/** Settles one family's pending writes and pulls its records from the CRM. */
export async function refreshFamily(context: Context, ownerId: string): Promise<void> {
  await flushPendingQueues(context, ownerId);
  const [owner, pullTime] = await Promise.all([
    readDocument(context.db.collection('users').doc(ownerId)),
    readDatabaseTime(context),
  ]);
  // A detached child has no owner.
  const crmFamily = owner && (await fetchCrmFamily(context, owner));
  if (crmFamily) await pullFamily(context, crmFamily, ownerId, pullTime);
}

/** Pull-to-refresh: the schedule, shared between callers, and the caller's own family. */
export async function refreshForCaller(
  context: Context,
  _input: unknown,
  caller: Caller,
): Promise<void> {
  const user = await readCallerUser(context, caller);
  await consumeRateLimit(context, `refresh_${user.id}`, REFRESH_LIMITS);
  await refreshSchedule(context);
  await refreshFamily(context, user.familyId);
}
