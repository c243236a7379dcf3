import type { DocumentReference, WriteBatch } from 'firebase-admin/firestore';
import { getBookingId } from '../../../../domain/booking/booking';
import type { Context } from '../../context';
import { encodeFields } from '../../database/converter';
import { readByIds } from '../../database/reads';
import { GatewayError } from '../../gateways/gatewayError';
import type { Delivery, Settlement } from '../crmQueue/delivery';
import { addNotice, buildClassNotice } from '../notice/notices';
import { toBookingStatus } from '../sync/crmRows';
import { addToRoster, removeFromRoster } from '../teacher/rosterWrites';

interface ClassResult {
  classId: string;
  booked: number | null;
}

/** Pairs each requested item with its result. A response that omits one counts as no answer. */
function pairResults<Item extends { sessionId: string }, Result extends ClassResult>(
  items: readonly Item[],
  results: readonly Result[],
): { item: Item; result: Result }[] {
  return items.map(item => {
    const result = results.find(({ classId }) => classId === item.sessionId);
    if (!result) throw new GatewayError('crm batch', `no result for classId=${item.sessionId}`);
    return { item, result };
  });
}

function getBookingReference({ db }: Context, childId: string, sessionId: string) {
  return db.collection('bookings').doc(getBookingId(childId, sessionId));
}

function storeBookedCount(
  { db }: Context,
  batch: WriteBatch,
  { classId, booked }: ClassResult,
): DocumentReference<unknown> {
  const session = db.collection('sessions').doc(classId);
  if (booked !== null) batch.update(session, encodeFields({ booked }));
  return session;
}

export async function deliverBookings(
  context: Context,
  delivery: Delivery<'book'>,
): Promise<Settlement> {
  const { write, childId, parentId, crmChildId, isDeferred } = delivery;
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
        const session = storeBookedCount(context, batch, result);
        const booking = getBookingReference(context, childId, item.sessionId);
        if (!result.refusal) {
          // An earlier write of the queue may have settled with another status.
          batch.update(
            booking,
            encodeFields({ ...toBookingStatus('booked'), pendingAction: null }),
          );
          return [session, booking, addToRoster(context, batch, item, delivery, item.attendee)];
        }

        if (item.previous) batch.set(booking, item.previous);
        else batch.delete(booking);
        if (isDeferred && !write.isFromWaitlist) {
          const event = { kind: 'booking_refused', reason: result.refusal } as const;
          addNotice(context, batch, buildClassNotice({ ...item, childId, parentId }, event));
        }
        return [session, booking];
      }),
  };
}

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
    addWrites: batch =>
      pairs.flatMap(({ item, result }) => {
        const bookingStatus = toBookingStatus(result.status);
        const booking = getBookingReference(context, childId, item.sessionId);
        batch.update(booking, encodeFields({ ...bookingStatus, pendingAction: null }));
        const roster =
          bookingStatus.status === 'cancelled'
            ? [removeFromRoster(context, batch, item, delivery)]
            : [];
        const session = storedSessions.some(({ id }) => id === item.sessionId)
          ? [storeBookedCount(context, batch, result)]
          : [];
        return [...session, booking, ...roster];
      }),
  };
}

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
    const oldBooking = getBookingReference(context, delivery.childId, from.sessionId);
    batch.update(oldBooking, encodeFields({ pendingAction: null }));
    return [oldBooking];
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
