import type { WriteBatch } from 'firebase-admin/firestore';
import type { Context } from '../../context';
import type { Delivery, Settlement } from '../crmQueue/delivery';
import { updateActivityDocuments } from '../family/activityWrites';
import { getBookingKey, getBookingReference } from './classResults';
import { deliverBookings } from './deliverBookings';
import { deliverCancellations } from './deliverCancellations';

/** Books first and cancels second. If the cancellation gets no answer, the whole write is repeated harmlessly. */
export async function deliverMove(
  context: Context,
  delivery: Delivery<'move'>,
): Promise<Settlement> {
  const { reference, from, to } = delivery.write;
  const booking = await deliverBookings(context, {
    ...delivery,
    write: { kind: 'book', reference, items: [to] },
  });

  function keepOldBooking(batch: WriteBatch) {
    const key = getBookingKey(delivery.childId, from.sessionId);
    updateActivityDocuments(context, batch, 'bookings', [{ ...key, pendingAction: null }]);
    return [getBookingReference(context, delivery.childId, from.sessionId)];
  }

  const cancellation = booking.refusals?.[to.sessionId]
    ? { addWrites: keepOldBooking }
    : await deliverCancellations(context, {
        ...delivery,
        write: { kind: 'cancel', reference: `${reference}-cancel`, items: [from] },
      });
  return {
    refusals: booking.refusals,
    addWrites: batch => [...booking.addWrites(batch), ...cancellation.addWrites(batch)],
  };
}
