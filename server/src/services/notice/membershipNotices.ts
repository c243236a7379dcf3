import { groupBy, maxBy, sumBy } from 'es-toolkit';
import {
  EXPIRY_WARNING_DAYS,
  hasUsableClasses,
  LOW_REMAINING_COUNT,
  type Membership,
} from '../../../../domain/membership/membership';
import type { MembershipNoticeEvent } from '../../../../domain/notice/notice';
import { countDaysBetween, getCenterDay, type Day } from '../../../../domain/time';
import type { Context } from '../../context';
import type { OneTimeTask } from '../sync/oneTimeTasks';
import { addNotice, type NoticeDraft } from './notices';

/** Looks at all of a child's usable memberships together, so a family that has renewed is left alone. */
function buildChildNotices(usableMemberships: readonly Membership[], today: Day): NoticeDraft[] {
  const latest = maxBy(usableMemberships, membership =>
    countDaysBetween(today, membership.validTo),
  );
  // A single class is low from the moment it is bought.
  if (!latest || latest.total <= LOW_REMAINING_COUNT) return [];

  const events: MembershipNoticeEvent[] = [];
  const remaining = sumBy(usableMemberships, membership => membership.remaining);
  if (remaining <= LOW_REMAINING_COUNT) events.push({ kind: 'membership_low', remaining });
  if (countDaysBetween(today, latest.validTo) <= EXPIRY_WARNING_DAYS) {
    events.push({ kind: 'membership_ending', validTo: latest.validTo });
  }
  const { id, parentId, childId } = latest;
  return events.map(event => ({ id: `${event.kind}_${id}`, parentId, childId, ...event }));
}

export function listMembershipNoticeTasks(
  context: Context,
  memberships: readonly Membership[],
): OneTimeTask[] {
  const today = getCenterDay(context.getNow());
  const usable = memberships.filter(membership => hasUsableClasses(membership, today));

  return Object.values(groupBy(usable, membership => membership.childId))
    .flatMap(childMemberships => buildChildNotices(childMemberships, today))
    .map(notice => ({
      key: notice.id,
      async run() {
        const batch = context.db.batch();
        addNotice(context, batch, notice);
        await batch.commit();
        return true;
      },
    }));
}
