import type { Timestamp } from 'firebase-admin/firestore';
import { getBookingWindowStart } from '../../../../domain/booking/booking';
import { getMembershipWindowStart } from '../../../../domain/membership/membership';
import { getCenterDay } from '../../../../domain/time';
import type { Context } from '../../context';
import { encodeFields } from '../../database/converter';
import type { CrmFamily } from '../../gateways/crm/schemas';
import { pushFamilyEdits } from '../family/pushFamily';
import { reconcileFamily, type LinkedFamily } from '../family/reconcileFamily';
import { getSharedNotes } from '../teacher/rosterWrites';
import { applyMembershipsAndBookings } from './activityMirrors';
import { deduplicateBookings, toBookingRows, toMemberships, type LinkedChildren } from './crmRows';
import { readDatabaseTime } from './databaseTime';
import { readEmployeeUids } from './syncEmployees';

export function getLinkedChildren({ children }: LinkedFamily): LinkedChildren {
  return new Map(
    children.flatMap(child =>
      child.crmId
        ? [
            [
              child.crmId,
              { childId: child.id, parentId: child.parentId, sharedNotes: getSharedNotes(child) },
            ],
          ]
        : [],
    ),
  );
}

/** Copies one family's bookings and memberships; the first time, its whole history. */
export async function pullFamilyActivity(context: Context, family: LinkedFamily): Promise<void> {
  const { crm, db } = context;
  const { id: familyId, hasHistory } = family.link;
  const now = context.getNow();
  const pull = { time: await readDatabaseTime(context) };
  const from = hasHistory ? getCenterDay(getBookingWindowStart(now)) : undefined;

  const [memberships, bookings, classes] = await Promise.all([
    crm.listAll('listMemberships', {
      familyId,
      from: hasHistory ? getMembershipWindowStart(now) : undefined,
    }),
    crm.listAll('listBookings', { familyId, from }),
    crm.listAll('listClasses', { familyId, from }),
  ]);
  const employeeUids = await readEmployeeUids(
    context,
    classes.map(({ teacher }) => teacher.id),
  );

  const children = getLinkedChildren(family);
  const rows = {
    memberships: toMemberships(memberships, children),
    bookings: toBookingRows(deduplicateBookings(bookings), classes, children, employeeUids),
  };
  await applyMembershipsAndBookings(context, rows, pull, now);
  if (!hasHistory) {
    await db
      .collection('familyLinks')
      .doc(familyId)
      .update(encodeFields({ hasHistory: true }));
  }
}

/** Brings one family up to date in both directions, for its signed-in member `userId`. */
export async function pullFamily(
  context: Context,
  crmFamily: CrmFamily,
  userId: string,
  pullTime: Timestamp,
): Promise<void> {
  const family = await reconcileFamily(context, crmFamily, [userId], pullTime);
  if (!family) return;
  await pullFamilyActivity(context, family);
  await pushFamilyEdits(context, family);
}
