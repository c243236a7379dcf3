import type { User } from '../../../../domain/auth/user';
import { isUpcoming } from '../../../../domain/booking/booking';
import type { Child } from '../../../../domain/family/child';
import { Refusal } from '../../../../domain/refusal';
import { MINUTE_MS } from '../../../../domain/time';
import type { Context } from '../../context';
import { deleteDocuments } from '../../database/bulkWrites';
import { readQuery } from '../../database/reads';
import { cancelForParent } from '../booking/cancelBooking';
import { runWithChildLock } from '../crmQueue/childLock';
import { flushPendingQueues } from '../crmQueue/flushQueue';
import { getDetachedParentId } from '../family/childOwnership';
import { detachRemovedChildren } from '../family/childTransfers';
import { deleteChild } from '../family/deleteChild';
import { revokeAccess } from '../family/familyAdults';
import { deleteUserMessages } from '../message/deleteUserMessages';
import { readFamilyAdults } from '../notice/familySms';
import { anonymizePayments } from '../payment/anonymizePayments';
import { cancelChildPurchases } from '../payment/cancelInvoice';
import { runWithSyncLease } from '../sync/syncLease';
import { addSyncMark } from '../sync/syncMarks';
import { publishSharedNotes } from '../teacher/sharedNotes';
import { removeChildFromWaitlists } from '../waitlist/waitlistEntries';
import { readCallerUser, type Caller } from './access';
import { buildUser } from './users';

/** Children come last, so that an interrupted deletion can find them again. */
const FAMILY_COLLECTIONS = [
  'bookings',
  'series',
  'memberships',
  'childActivities',
  'notices',
  'reviews',
  'familyAdults',
  'passes',
  'crmQueues',
  'children',
] as const;

function readChildren({ db }: Context, parentId: string): Promise<Child[]> {
  return readQuery(db.collection('children').where('parentId', '==', parentId));
}

/** Their bookings belong to another family in the CRM, so none is cancelled. */
async function closeDetachedChildren(context: Context, ownerId: string): Promise<void> {
  const parentId = getDetachedParentId(ownerId);
  await flushPendingQueues(context, parentId);
  for (const { id } of await readChildren(context, parentId)) {
    await runWithChildLock(context, id, async lock => {
      if (lock.queuedWrites.length > 0) throw new Refusal('confirmation_pending');
      await cancelChildPurchases(context, lock);
      await removeChildFromWaitlists(context, lock);
    });
  }
}

/** Each step covers every child before the next begins, so a refusal comes before anything irreversible. */
async function closeChildren(context: Context, caller: Caller): Promise<void> {
  // The desk may have moved a child to another family since the last sync.
  const children = await detachRemovedChildren(context, await readChildren(context, caller.uid));
  await closeDetachedChildren(context, caller.uid);
  await flushPendingQueues(context, caller.uid);
  for (const { id } of children) {
    await runWithChildLock(context, id, lock => cancelChildPurchases(context, lock));
  }
  for (const { id } of children) {
    const { isConfirmed } = await cancelForParent(context, id, ({ record, now }) =>
      record.bookings.filter(booking => isUpcoming(booking, now)),
    );
    if (!isConfirmed) throw new Refusal('crm_unavailable');
  }
  for (const { id } of children) {
    await deleteChild(context, { childId: id }, caller);
    await publishSharedNotes(context, id);
  }
}

async function eraseUser(context: Context, user: User): Promise<void> {
  const { db, auth } = context;
  const reference = db.collection('users').doc(user.id);
  const unlinking = db.batch();
  for (const adult of await readFamilyAdults(context, user.id)) {
    revokeAccess(context, unlinking, adult, user.id);
  }
  if (user.crmId) unlinking.delete(db.collection('familyLinks').doc(user.crmId));
  unlinking.delete(db.collection('calendarLinks').doc(user.id));
  addSyncMark(context, unlinking, [reference]);
  await unlinking.commit();

  const parentIds = [user.id, getDetachedParentId(user.id)];
  for (const name of FAMILY_COLLECTIONS) {
    await deleteDocuments(db.collection(name).where('parentId', 'in', parentIds));
  }
  await deleteDocuments(db.collection('familyAdults').where('phone', '==', user.phone));
  await deleteUserMessages(context, user.id);
  await anonymizePayments(context, user.id);

  // While the CRM lists an employee, their classes and accruals refer to this uid, so a blank user stays.
  const { role, staffCrmId } = user;
  const removal = db.batch();
  if (staffCrmId) {
    removal.set(reference, {
      ...buildUser(user.id, user.phone, context.getNow()),
      role,
      staffCrmId,
    });
  } else removal.delete(reference);
  addSyncMark(context, removal, [reference]);
  await removal.commit();
  await (staffCrmId ? auth.revokeRefreshTokens(user.id) : auth.deleteUser(user.id));
}

/** Cancels future bookings and removes the caller's personal data. The CRM keeps the center's own records. */
export async function deleteAccount(
  context: Context,
  _input: unknown,
  caller: Caller,
): Promise<void> {
  const user = await readCallerUser(context, caller);
  // Holds the sync lease, because a pull in flight would copy the family back.
  const hasRun = await runWithSyncLease(context, MINUTE_MS, async () => {
    await closeChildren(context, caller);
    await eraseUser(context, user);
  });
  if (!hasRun) throw new Refusal('busy');
}
