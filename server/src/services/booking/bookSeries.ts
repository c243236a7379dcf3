import { union } from 'es-toolkit';
import type { ChildRecord } from '../../../../domain/booking/eligibility';
import {
  getDefaultSeriesEnd,
  getMaxSeriesEnd,
  getSeriesContinuationStart,
  getSeriesId,
  planSeries,
  type Series,
  type SessionRefusals,
} from '../../../../domain/booking/series';
import type { FunctionInput, FunctionOutput } from '../../../../domain/contract';
import { Refusal } from '../../../../domain/refusal';
import type { ClassSession } from '../../../../domain/schedule/session';
import { formatCenterTime, getCenterDay, getWeekday, type Day } from '../../../../domain/time';
import type { Context } from '../../context';
import { readDocument, readQuery } from '../../database/reads';
import { requireFamilyDocument, type Caller } from '../auth/access';
import { runWithChildLock, type ChildLock } from '../crmQueue/childLock';
import { flushQueue } from '../crmQueue/flushQueue';
import { requireFamilyChild } from '../family/childAccess';
import { assertNoRefundCancellation } from './bookingRequests';
import { requestSeriesBookings } from './seriesRequests';

type WeeklyClass = Pick<
  Series,
  'sessionSeriesId' | 'title' | 'weekday' | 'time' | 'roomId' | 'programId'
>;

interface SeriesRequest {
  weeklyClass: WeeklyClass;
  from: Day;
  until?: Day | null;
}

function getWeeklyClass({
  seriesId,
  title,
  day,
  start,
  roomId,
  programId,
}: ClassSession): WeeklyClass {
  return {
    sessionSeriesId: seriesId,
    title,
    weekday: getWeekday(day),
    time: formatCenterTime(start),
    roomId,
    programId,
  };
}

function resolveEndDate({ from, until }: SeriesRequest, record: ChildRecord): Day {
  const endDate = until ?? getDefaultSeriesEnd(record.memberships, from);
  if (endDate < from || endDate > getMaxSeriesEnd(from)) throw new Refusal('invalid_end_date');
  return endDate;
}

/** A request for a series that is still active widens it and never shortens it. */
function mergeSeries(requested: Series, existing: Series | undefined): Series {
  if (existing?.status !== 'active') return requested;
  return {
    ...requested,
    from: existing.from < requested.from ? existing.from : requested.from,
    until: existing.until > requested.until ? existing.until : requested.until,
    checkedSessionIds: union(existing.checkedSessionIds, requested.checkedSessionIds),
  };
}

async function recordSeries(context: Context, lock: ChildLock, request: SeriesRequest) {
  const { record, now } = lock;
  const { id: childId, parentId } = record.child;
  const { weeklyClass, from } = request;
  const seriesId = getSeriesId(childId, weeklyClass.sessionSeriesId);
  const until = resolveEndDate(request, record);
  const [existing, sessions] = await Promise.all([
    readDocument(context.db.collection('series').doc(seriesId)),
    readQuery(
      context.db
        .collection('sessions')
        .where('seriesId', '==', weeklyClass.sessionSeriesId)
        .where('day', '>=', from)
        .where('day', '<=', until),
    ),
  ]);

  const plan = planSeries(record, sessions, now);
  const [firstSkipped] = plan.skipped;
  if (plan.booked.length === 0 && firstSkipped) throw new Refusal(firstSkipped.reason);
  assertNoRefundCancellation(
    lock,
    plan.booked.map(({ sessionId }) => sessionId),
  );

  const series = mergeSeries(
    {
      ...weeklyClass,
      id: seriesId,
      childId,
      parentId,
      from,
      until,
      status: 'active',
      checkedSessionIds: [],
    },
    existing,
  );
  return {
    seriesId,
    references: requestSeriesBookings(context, lock, series, plan),
    revisePlan: (refusals: SessionRefusals) =>
      Object.values(refusals).some(Boolean) ? planSeries(record, sessions, now, refusals) : plan,
  };
}

/** `request` can be a promise, so that its reads run in parallel with the lock's. */
async function bookWeeks(
  context: Context,
  childId: string,
  request: SeriesRequest | Promise<SeriesRequest>,
  caller: Caller,
): Promise<FunctionOutput<'bookSeries'>> {
  const recording = runWithChildLock(context, childId, async lock => {
    await requireFamilyChild(context, caller, lock.record.child);
    return recordSeries(context, lock, await request);
  });
  const [{ result, queue }] = await Promise.all([recording, request]);

  const { isConfirmed, refusals } = await flushQueue(context, queue, result.references);
  const { booked, skipped } = result.revisePlan(refusals);
  return { seriesId: result.seriesId, isConfirmed, booked, skipped };
}

export function bookSeries(
  context: Context,
  { childId, sessionId, until }: FunctionInput<'bookSeries'>,
  caller: Caller,
) {
  async function readRequest(): Promise<SeriesRequest> {
    const session = await readDocument(context.db.collection('sessions').doc(sessionId));
    if (!session) throw new Refusal('class_not_found');
    return { weeklyClass: getWeeklyClass(session), from: session.day, until };
  }
  return bookWeeks(context, childId, readRequest(), caller);
}

/** Extends a series from its end date to the end of the child's latest membership. */
export async function continueSeries(
  context: Context,
  { seriesId }: FunctionInput<'continueSeries'>,
  caller: Caller,
) {
  const stored = await readDocument(context.db.collection('series').doc(seriesId));
  const series = await requireFamilyDocument(context, caller, stored, 'series_not_found');
  const from = getSeriesContinuationStart(series, getCenterDay(context.getNow()));
  return bookWeeks(context, series.childId, { weeklyClass: series, from }, caller);
}
