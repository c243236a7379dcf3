import type { Context } from '../../context';
import { readByIds } from '../../database/reads';
import type { CrmBookingStatus } from '../../gateways/crm/schemas';
import type { Delivery, Settlement } from '../crmQueue/delivery';
import { updateActivityDocuments } from '../family/activityWrites';
import { toBookingStatus } from '../sync/crmRows';
import { removeFromRoster } from '../teacher/rosterWrites';
import { getBookingKey, getBookingReference, pairResults, storeBookedCount } from './classResults';

/**
 * The response has no `remaining`, so a class that the CRM has charged must go on counting against
 * its membership. The next sync stores the charge and the final status together.
 */
const STATUSES_BEFORE_CHARGE: Partial<Record<CrmBookingStatus, CrmBookingStatus>> = {
  attended: 'booked',
  missed: 'late_cancelled',
};

export async function deliverCancellations(
  context: Context,
  delivery: Delivery<'cancel'>,
): Promise<Settlement> {
  const { write, childId, crmChildId } = delivery;
  const { results } = await context.crm.call('cancelBookings', {
    reference: write.reference,
    childId: crmChildId,
    items: write.items.map(({ sessionId, isLate }) => ({ classId: sessionId, isLate })),
  });
  const pairs = pairResults(write.items, results);
  // A family's pull can import a desk booking before any sync has stored its class.
  const storedSessions = await readByIds(
    context.db.collection('sessions'),
    write.items.map(({ sessionId }) => sessionId),
  );

  return {
    addWrites(batch) {
      const updates = pairs.map(({ item, result }) => ({
        ...getBookingKey(childId, item.sessionId),
        ...toBookingStatus(STATUSES_BEFORE_CHARGE[result.status] ?? result.status),
        pendingAction: null,
      }));
      updateActivityDocuments(context, batch, 'bookings', updates);

      return pairs.flatMap(({ item, result }) => {
        const roster =
          toBookingStatus(result.status).status === 'cancelled'
            ? [removeFromRoster(context, batch, item, delivery)]
            : [];
        const session = storedSessions.some(({ id }) => id === item.sessionId)
          ? [storeBookedCount(context, batch, result)]
          : [];
        return [...session, getBookingReference(context, childId, item.sessionId), ...roster];
      });
    },
  };
}
