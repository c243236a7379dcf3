import { FieldValue } from 'firebase-admin/firestore';
import { getBookingId } from '../../../../domain/booking/booking';
import type { Context } from '../../context';
import { readDocument } from '../../database/reads';
import type { CrmMembership } from '../../gateways/crm/schemas';
import type { Delivery, Settlement } from '../crmQueue/delivery';
import { updateActivityDocuments } from '../family/activityWrites';
import { getMembershipId, toBookingStatus } from '../sync/crmRows';
import { mergeIntoRoster } from './rosterWrites';

async function settleMembership(
  context: Context,
  { childId, isDeferred }: Delivery<'attendance'>,
  membership: CrmMembership,
): Promise<Settlement | undefined> {
  const reference = context.db.collection('memberships').doc(getMembershipId(membership));
  const stored = await readDocument(reference);
  if (stored?.childId !== childId) return undefined;

  // A repeated write gets its first outcome, which must not return classes that were used since.
  const remaining = isDeferred
    ? Math.min(membership.remaining, stored.remaining)
    : membership.remaining;
  return {
    addWrites(batch) {
      updateActivityDocuments(context, batch, 'memberships', [
        { id: stored.id, childId, remaining },
      ]);
      return [reference];
    },
  };
}

export async function deliverAttendance(
  context: Context,
  delivery: Delivery<'attendance'>,
): Promise<Settlement> {
  const { write, childId, crmChildId } = delivery;
  const { reference, sessionId } = write;
  const result = await context.crm.call('markAttendance', {
    reference,
    childId: crmChildId,
    classId: sessionId,
    status: write.status,
  });
  const bookingStatus = toBookingStatus(result.status);
  const { status } = bookingStatus;
  const booking = context.db.collection('bookings').doc(getBookingId(childId, sessionId));
  // A child whose family does not use the app has no booking or membership document.
  const isInApp = (await readDocument(booking)) !== undefined;
  const membership =
    result.membership && (await settleMembership(context, delivery, result.membership));

  return {
    refusals: status === 'cancelled' ? { [sessionId]: 'crm_refused' } : {},
    addWrites(batch) {
      const roster = mergeIntoRoster(context, batch, write, {
        statuses: { [crmChildId]: status === 'cancelled' ? FieldValue.delete() : status },
        pendingStatuses: { [crmChildId]: FieldValue.delete() },
      });
      if (!isInApp) return [roster];

      updateActivityDocuments(context, batch, 'bookings', [
        { id: booking.id, childId, ...bookingStatus },
      ]);
      return [roster, booking, ...(membership?.addWrites(batch) ?? [])];
    },
  };
}
