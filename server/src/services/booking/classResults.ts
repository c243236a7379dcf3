import type { DocumentReference, WriteBatch } from 'firebase-admin/firestore';
import { getBookingId } from '../../../../domain/booking/booking';
import type { Context } from '../../context';
import { encodeFields } from '../../database/converter';
import { GatewayError } from '../../gateways/gatewayError';
import type { ActivityKey } from '../family/activityWrites';

interface ClassResult {
  classId: string;
  booked: number | null;
}

/** Pairs each requested item with its result. A response that omits one counts as no answer. */
export function pairResults<Item extends { sessionId: string }, Result extends ClassResult>(
  items: readonly Item[],
  results: readonly Result[],
): { item: Item; result: Result }[] {
  return items.map(item => {
    const result = results.find(({ classId }) => classId === item.sessionId);
    if (!result) throw new GatewayError('crm batch', `no result for classId=${item.sessionId}`);
    return { item, result };
  });
}

export function getBookingKey(childId: string, sessionId: string): ActivityKey {
  return { id: getBookingId(childId, sessionId), childId };
}

export function getBookingReference({ db }: Context, childId: string, sessionId: string) {
  return db.collection('bookings').doc(getBookingId(childId, sessionId));
}

export function storeBookedCount(
  { db }: Context,
  batch: WriteBatch,
  { classId, booked }: ClassResult,
): DocumentReference<unknown> {
  const session = db.collection('sessions').doc(classId);
  if (booked !== null) batch.update(session, encodeFields({ booked }));
  return session;
}
