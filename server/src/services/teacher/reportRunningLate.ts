import { FieldValue } from 'firebase-admin/firestore';
import { canReportRunningLate } from '../../../../domain/booking/booking';
import type { FunctionInput } from '../../../../domain/contract';
import { Refusal } from '../../../../domain/refusal';
import type { Context } from '../../context';
import { encodeFields } from '../../database/converter';
import { readDocument } from '../../database/reads';
import { readCallerUser, type Caller } from '../auth/access';
import { mergeIntoRoster } from './rosterWrites';

/** Open to carers too, who are often the ones bringing the child. */
export async function reportRunningLate(
  context: Context,
  { bookingId }: FunctionInput<'reportRunningLate'>,
  caller: Caller,
) {
  const reference = context.db.collection('bookings').doc(bookingId);
  const [booking, user] = await Promise.all([
    readDocument(reference),
    readCallerUser(context, caller),
  ]);
  if (booking?.parentId !== user.familyId) throw new Refusal('booking_not_found');
  if (!canReportRunningLate(booking, context.getNow())) throw new Refusal('class_not_today');

  const batch = context.db.batch();
  batch.update(reference, encodeFields({ isRunningLate: true }));
  mergeIntoRoster(context, batch, booking, {
    lateChildIds: FieldValue.arrayUnion(booking.childId),
  });
  await batch.commit();
}
