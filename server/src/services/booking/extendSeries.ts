import { chunk, groupBy } from 'es-toolkit';
import { findBooking } from '../../../../domain/booking/eligibility';
import { planSeries, type Series } from '../../../../domain/booking/series';
import type { ClassSession } from '../../../../domain/schedule/session';
import { getCenterDay } from '../../../../domain/time';
import type { Context } from '../../context';
import { MAX_IN_FILTER_VALUES } from '../../database/database';
import { readDocument, readQuery } from '../../database/reads';
import { runWithChildLock } from '../crmQueue/childLock';
import { flushQueue } from '../crmQueue/flushQueue';
import { addNotice, buildClassNotice } from '../notice/notices';
import { requestSeriesBookings } from './seriesRequests';

function findUncheckedSessions(series: Series, sessions: readonly ClassSession[]): ClassSession[] {
  return sessions.filter(
    ({ id, day }) =>
      day >= series.from && day <= series.until && !series.checkedSessionIds.includes(id),
  );
}

async function bookNewWeeks(
  context: Context,
  { id, childId }: Series,
  sessions: readonly ClassSession[],
): Promise<void> {
  const { queue } = await runWithChildLock(context, childId, async lock => {
    // Read again under the lock: the parent may have cancelled the series meanwhile.
    const series = await readDocument(context.db.collection('series').doc(id));
    if (!series || lock.record.child.isArchived) return;

    const candidates = findUncheckedSessions(series, sessions).filter(
      session => findBooking(lock.record, session.id)?.status !== 'cancelled',
    );
    const plan = planSeries(lock.record, candidates, lock.now);
    requestSeriesBookings(context, lock, series, plan);
    for (const { reason, ...occurrence } of plan.skipped) {
      addNotice(
        context,
        lock.batch,
        buildClassNotice({ ...series, ...occurrence }, { kind: 'week_skipped', reason }),
      );
    }
  });
  await flushQueue(context, queue);
}

/** Books `publishedSessions` for every series whose dates include them. */
export async function extendSeries(
  context: Context,
  publishedSessions: readonly ClassSession[],
): Promise<void> {
  const now = context.getNow();
  const futureSessions = publishedSessions.filter(session => session.start > now);
  const sessionsBySeries = groupBy(futureSessions, session => session.seriesId);

  for (const sessionSeriesIds of chunk(Object.keys(sessionsBySeries), MAX_IN_FILTER_VALUES)) {
    const seriesList = await readQuery(
      context.db
        .collection('series')
        .where('sessionSeriesId', 'in', sessionSeriesIds)
        .where('until', '>=', getCenterDay(now)),
    );
    for (const series of seriesList) {
      const sessions = findUncheckedSessions(
        series,
        sessionsBySeries[series.sessionSeriesId] ?? [],
      );
      if (sessions.length > 0) await bookNewWeeks(context, series, sessions);
    }
  }
}
