import { computeCoverage } from '../../../../domain/booking/coverage';
import type { ChildRecord } from '../../../../domain/booking/eligibility';
import type { FunctionInput } from '../../../../domain/contract';
import { pickAppearance } from '../../../../domain/family/child';
import type { PassCheck, TodayVisit } from '../../../../domain/pass/passCheck';
import { getClassSummary } from '../../../../domain/schedule/session';
import { getCenterDay, type Instant } from '../../../../domain/time';
import type { Context } from '../../context';
import { catchGatewayError } from '../../gateways/gatewayError';
import { readChildRecord } from '../crmQueue/childLock';
import { refreshFamily } from '../sync/refreshForCaller';
import { parsePassToken } from './passToken';

function describeChildToday(
  { child, bookings, memberships }: ChildRecord,
  now: Instant,
): PassCheck {
  const { uncoveredIds } = computeCoverage(bookings, memberships);
  const visits = bookings
    .filter(
      ({ status, start }) => status !== 'cancelled' && getCenterDay(start) === getCenterDay(now),
    )
    .map((booking): TodayVisit => ({
      ...getClassSummary(booking),
      bookingId: booking.id,
      isCheckedIn: booking.status === 'attended',
      isCovered: !uncoveredIds.has(booking.id),
    }));

  const { name, avatar, color } = { ...pickAppearance([]), ...child };
  const details = { child: { name, avatar, color }, memberships, visits };
  if (visits.length === 0) return { verdict: 'nothing_booked', ...details };
  return {
    verdict: visits.every(visit => visit.isCheckedIn) ? 'already_checked_in' : 'ready',
    ...details,
  };
}

export async function checkPass(
  context: Context,
  { token }: FunctionInput<'checkPass'>,
): Promise<PassCheck> {
  const claims = parsePassToken(context.settings, token.trim());
  const now = context.getNow();
  if (!claims) return { verdict: 'forged' };
  if (claims.expiresAt <= now) return { verdict: 'expired' };

  const record = await readChildRecord(context, claims.childId);
  const check = describeChildToday(record, now);
  const isPending = record.bookings.some(({ pendingAction }) => pendingAction);
  if (check.verdict !== 'nothing_booked' && !isPending) return check;

  // The desk may have booked the child in the CRM a moment ago, and check-in refuses a pending
  // booking. If the CRM is down, the stored answer stands.
  await catchGatewayError(refreshFamily(context, record.child.parentId));
  return describeChildToday(await readChildRecord(context, claims.childId), now);
}
