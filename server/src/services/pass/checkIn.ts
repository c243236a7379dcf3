import type { FunctionInput } from '../../../../domain/contract';
import { Refusal } from '../../../../domain/refusal';
import { getCenterDay } from '../../../../domain/time';
import type { Context } from '../../context';
import { readDocument } from '../../database/reads';
import { ensureChildInCrm } from '../family/pushFamily';
import { recordAttendance } from '../teacher/markAttendance';

export async function checkIn(context: Context, { bookingId }: FunctionInput<'checkIn'>) {
  const booking = await readDocument(context.db.collection('bookings').doc(bookingId));
  if (!booking || booking.status === 'cancelled') throw new Refusal('booking_not_found');
  if (getCenterDay(booking.start) !== getCenterDay(context.getNow())) {
    throw new Refusal('class_not_today');
  }

  const crmChildId = await ensureChildInCrm(context, booking.childId);
  return recordAttendance(
    context,
    { id: booking.childId, parentId: booking.parentId, crmChildId },
    booking,
    'attended',
  );
}
