import { FieldValue, type DocumentReference } from 'firebase-admin/firestore';
import { getBookingId } from '../../../../domain/booking/booking';
import type { Context } from '../../context';
import { encodeFields } from '../../database/converter';
import { readDocument } from '../../database/reads';
import type { Delivery, Settlement } from '../crmQueue/delivery';
import { toBookingStatus, toMemberships } from '../sync/crmRows';
import { mergeIntoRoster } from './rosterWrites';

export async function deliverAttendance(
  context: Context,
  { write, childId, parentId, crmChildId }: Delivery<'attendance'>,
): Promise<Settlement> {
  const { db, crm } = context;
  const { reference, sessionId, start } = write;
  const result = await crm.call('markAttendance', {
    reference,
    childId: crmChildId,
    classId: sessionId,
    status: write.status,
  });
  const bookingStatus = toBookingStatus(result.status);
  const bookingReference = db
    .collection('bookings')
    .doc(getBookingId(childId, sessionId));
  // A child whose family does not use the app has no booking or membership document.
  const isInApp = (await readDocument(bookingReference)) !== undefined;
  const memberships =
    isInApp && result.membership
      ? toMemberships(
          [result.membership],
          new Map([[crmChildId, { childId, parentId }]]),
        )
      : [];

  return {
    refusals:
      bookingStatus.status === 'cancelled'
        ? { [sessionId]: 'crm_refused' }
        : {},
    addWrites(batch) {
      const changed: DocumentReference<unknown>[] = [
        mergeIntoRoster(
          context,
          batch,
          { sessionId, start },
          {
            statuses: {
              [crmChildId]:
                bookingStatus.status === 'cancelled'
                  ? FieldValue.delete()
                  : bookingStatus.status,
            },
            pendingStatuses: { [crmChildId]: FieldValue.delete() },
          },
        ),
      ];
      if (isInApp) {
        batch.update(bookingReference, encodeFields(bookingStatus));
        changed.push(bookingReference);
      }
      for (const membership of memberships) {
        const membershipReference = db
          .collection('memberships')
          .doc(membership.id);
        batch.set(membershipReference, membership);
        changed.push(membershipReference);
      }
      return changed;
    },
  };
}
