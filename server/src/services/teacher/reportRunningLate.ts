import { FieldValue } from 'firebase-admin/firestore';
import { canReportRunningLate } from '../../../../domain/booking/booking';
import type { FunctionInput } from '../../../../domain/contract';
import { Refusal } from '../../../../domain/refusal';
import type { Context } from '../../context';
import { readDocument } from '../../database/reads';
import { readCallerUser, type Caller } from '../auth/access';
import { updateActivityDocuments } from '../family/activityWrites';
import { mergeIntoRoster } from './rosterWrites';

/** Open to carers too, who are often the ones bringing the child. */
export async function reportRunningLate(
  context: Context,
  { bookingId }: FunctionInput<'reportRunningLate'>,
  caller: Caller,
) {
  const [booking, user] = await Promise.all([
    readDocument(context.db.collection('bookings').doc(bookingId)),
    readCallerUser(context, caller),
  ]);
  if (booking?.parentId !== user.familyId) throw new Refusal('booking_not_found');
  if (!canReportRunningLate(booking, context.getNow())) throw new Refusal('class_not_today');

  const batch = context.db.batch();
  updateActivityDocuments(context, batch, 'bookings', [
    { id: bookingId, childId: booking.childId, isRunningLate: true },
  ]);
  mergeIntoRoster(context, batch, booking, {
    lateChildIds: FieldValue.arrayUnion(booking.childId),
  });
  await batch.commit();
}
