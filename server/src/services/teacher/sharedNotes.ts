import { FieldValue } from 'firebase-admin/firestore';
import { DAY_MS } from '../../../../domain/time';
import type { Context } from '../../context';
import { toTimestamp } from '../../database/converter';
import { readDocument, readQuery } from '../../database/reads';
import { addSyncMark } from '../sync/syncMarks';
import { getSharedNotes, mergeIntoRoster } from './rosterWrites';

/** Updates the child's notes on current rosters at once, so that unsharing does not wait for a sync. */
export async function publishSharedNotes(context: Context, childId: string): Promise<void> {
  const { db } = context;
  const [child, bookings] = await Promise.all([
    readDocument(db.collection('children').doc(childId)),
    readQuery(
      db
        .collection('bookings')
        .where('childId', '==', childId)
        .where('start', '>=', toTimestamp(context.getNow() - DAY_MS)),
    ),
  ]);
  const notes = { [childId]: getSharedNotes(child ?? {}) ?? FieldValue.delete() };
  const batch = db.batch();
  const rosters = bookings
    .filter(({ status }) => status !== 'cancelled')
    .map(booking => mergeIntoRoster(context, batch, booking, { notes }));
  addSyncMark(context, batch, rosters);
  await batch.commit();
}
