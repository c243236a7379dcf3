import { partition } from 'es-toolkit';
import type { DocumentReference, WriteBatch } from 'firebase-admin/firestore';
import type { Context } from '../../context';
import type { BookingItem } from '../../database/serverCollections';
import type { CrmOutput } from '../../gateways/crm/operations';
import type { Delivery, Settlement } from '../crmQueue/delivery';
import {
  deleteActivityDocuments,
  setActivityDocuments,
  updateActivityDocuments,
} from '../family/activityWrites';
import { addNotice, buildClassNotice } from '../notice/notices';
import { toBookingStatus } from '../sync/crmRows';
import { addToRoster } from '../teacher/rosterWrites';
import { getBookingKey, getBookingReference, pairResults, storeBookedCount } from './classResults';

interface BookingPair {
  item: BookingItem;
  result: CrmOutput<'bookClasses'>['results'][number];
}

/** Returns the rosters that it changes. */
function confirmBookings(
  context: Context,
  batch: WriteBatch,
  delivery: Delivery<'book'>,
  pairs: readonly BookingPair[],
): DocumentReference<unknown>[] {
  const updates = pairs.map(({ item, result }) => ({
    ...getBookingKey(delivery.childId, item.sessionId),
    // An earlier write of the queue may have settled with another status.
    ...toBookingStatus('booked'),
    pendingAction: null,
    // The desk booked the same class since the last sync.
    ...(result.wasAlreadyBooked && { source: 'desk' as const }),
  }));
  updateActivityDocuments(context, batch, 'bookings', updates);
  return pairs.map(({ item }) => addToRoster(context, batch, item, delivery, item.attendee));
}

function revertBookings(
  context: Context,
  batch: WriteBatch,
  { write, childId, parentId, isDeferred }: Delivery<'book'>,
  pairs: readonly BookingPair[],
): void {
  for (const { item, result } of pairs) {
    if (item.previous) {
      setActivityDocuments(context, batch, 'bookings', [{ ...item.previous, parentId }]);
    } else {
      deleteActivityDocuments(context, batch, 'bookings', [getBookingKey(childId, item.sessionId)]);
    }

    if (result.refusal && isDeferred && !write.isFromWaitlist) {
      const event = { kind: 'booking_refused', reason: result.refusal } as const;
      addNotice(context, batch, buildClassNotice({ ...item, childId, parentId }, event));
    }
  }
}

export async function deliverBookings(
  context: Context,
  delivery: Delivery<'book'>,
): Promise<Settlement> {
  const { write, childId, crmChildId } = delivery;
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
    addWrites(batch) {
      const [refusedPairs, acceptedPairs] = partition(
        pairs,
        ({ result }) => result.refusal !== null,
      );
      revertBookings(context, batch, delivery, refusedPairs);
      return [
        ...confirmBookings(context, batch, delivery, acceptedPairs),
        ...pairs.map(({ result }) => storeBookedCount(context, batch, result)),
        ...pairs.map(({ item }) => getBookingReference(context, childId, item.sessionId)),
      ];
    },
  };
}
