import type { WriteBatch } from 'firebase-admin/firestore';
import { getBookingId } from '../../../../domain/booking/booking';
import type { Context } from '../../context';
import { encodeFields } from '../../database/converter';
import { GatewayError } from '../../gateways/gatewayError';
import type { Delivery, Settlement } from '../crmQueue/delivery';
import { addNotice, buildClassNotice } from '../notice/notices';
import { toBookingStatus } from '../sync/crmRows';

interface ClassResult {
  classId: string;
  booked: number | null;
}

/** Pairs each requested item with its result. A response that omits one counts as no answer. */
function pairResults<
  Item extends { sessionId: string },
  Result extends ClassResult,
>(
  items: readonly Item[],
  results: readonly Result[],
): { item: Item; result: Result }[] {
  return items.map(item => {
    const result = results.find(({ classId }) => classId === item.sessionId);
    if (!result)
      throw new GatewayError(
        'crm batch',
        `no result for classId=${item.sessionId}`,
      );
    return { item, result };
  });
}

/** Stores the CRM's count of taken places. Returns the class and booking documents of `result`. */
function storeBookedCount(
  { db }: Context,
  batch: WriteBatch,
  childId: string,
  { classId, booked }: ClassResult,
) {
  const session = db.collection('sessions').doc(classId);
  if (booked !== null) batch.update(session, encodeFields({ booked }));
  return {
    session,
    booking: db.collection('bookings').doc(getBookingId(childId, classId)),
  };
}

export async function deliverBookings(
  context: Context,
  { write, childId, parentId, crmChildId, isDeferred }: Delivery<'book'>,
): Promise<Settlement> {
  const { results } = await context.crm.call('bookClasses', {
    reference: write.reference,
    childId: crmChildId,
    classIds: write.items.map(item => item.sessionId),
  });
  const pairs = pairResults(write.items, results);

  return {
    refusals: Object.fromEntries(
      results.map(result => [result.classId, result.refusal ?? undefined]),
    ),
    addWrites: batch =>
      pairs.flatMap(({ item, result }) => {
        const { session, booking } = storeBookedCount(
          context,
          batch,
          childId,
          result,
        );
        if (!result.refusal)
          batch.update(booking, encodeFields({ pendingAction: null }));
        else if (item.previous) batch.set(booking, item.previous);
        else batch.delete(booking);

        if (result.refusal && isDeferred) {
          const event = {
            kind: 'booking_refused',
            reason: result.refusal,
          } as const;
          addNotice(
            context,
            batch,
            buildClassNotice({ ...item, childId, parentId }, event),
          );
        }
        return [session, booking];
      }),
  };
}

export async function deliverCancellations(
  context: Context,
  { write, childId, crmChildId }: Delivery<'cancel'>,
): Promise<Settlement> {
  const { results } = await context.crm.call('cancelBookings', {
    reference: write.reference,
    childId: crmChildId,
    items: write.items.map(({ sessionId, isLate }) => ({
      classId: sessionId,
      isLate,
    })),
  });
  const pairs = pairResults(write.items, results);

  return {
    addWrites: batch =>
      pairs.flatMap(({ result }) => {
        const { session, booking } = storeBookedCount(
          context,
          batch,
          childId,
          result,
        );
        batch.update(
          booking,
          encodeFields({
            ...toBookingStatus(result.status),
            pendingAction: null,
          }),
        );
        return [session, booking];
      }),
  };
}
