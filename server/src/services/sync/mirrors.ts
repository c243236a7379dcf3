import type { CollectionReference } from 'firebase-admin/firestore';
import { getBookingWindowStart } from '../../../../domain/booking/booking';
import type { ClassSession } from '../../../../domain/schedule/session';
import type { Instant } from '../../../../domain/time';
import type { Context } from '../../context';
import { toTimestamp } from '../../database/converter';
import type { Mirror } from './mirror';

/** For a collection whose documents are exactly the CRM's rows. */
export function createCopyMirror<Document extends { id: string }>(
  collection: CollectionReference<Document>,
): Mirror<Document, Document> {
  return { collection, mergeRow: row => row };
}

export function createStartWindow<Document extends { start: Instant }>(
  collection: CollectionReference<Document>,
  now: Instant,
) {
  const windowStart = getBookingWindowStart(now);
  return {
    query: collection.where('start', '>=', toTimestamp(windowStart)),
    includes: (stored: Document) => stored.start >= windowStart,
  };
}

export function createSessionMirror(
  { db }: Context,
  now: Instant,
): Mirror<ClassSession, ClassSession> {
  return {
    collection: db.collection('sessions'),
    // Keeps the waitlist, which the CRM knows nothing of.
    mergeRow: (row, stored) => ({ ...stored, ...row }),
    window: createStartWindow(db.collection('sessions'), now),
    retireDocument: stored => ({ ...stored, isCancelled: true }),
  };
}
