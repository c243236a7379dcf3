import { forEachAsync, groupBy } from 'es-toolkit';
import type { Booking } from '../../../../domain/booking/booking';
import { REMINDER_LEAD_MS } from '../../../../domain/notice/notice';
import { formatCenterTime } from '../../../../domain/time';
import type { Context } from '../../context';
import { toTimestamp } from '../../database/converter';
import { readByIds, readQuery } from '../../database/reads';
import { updateActivityDocuments } from '../family/activityWrites';
import { SMS_TEXTS } from '../smsTexts';
import { readFamilyAdults, sendNoticeSms } from './familySms';
import { addNotice, buildClassNotice } from './notices';

const FAMILY_CONCURRENCY = 10;

function isReminderDue(booking: Booking | undefined): booking is Booking {
  return booking?.status === 'booked' && booking.pendingAction === null && !booking.isReminded;
}

/** Marks the bookings as reminded and writes their notices. Returns those that this run claimed. */
function claimReminders(context: Context, candidates: readonly Booking[]): Promise<Booking[]> {
  const bookings = context.db.collection('bookings');
  return context.db.runTransaction(async transaction => {
    const snapshots = await transaction.getAll(...candidates.map(({ id }) => bookings.doc(id)));
    const claimed = snapshots.map(snapshot => snapshot.data()).filter(isReminderDue);
    const updates = claimed.map(({ id, childId }) => ({ id, childId, isReminded: true }));
    updateActivityDocuments(context, transaction, 'bookings', updates);
    for (const booking of claimed) {
      addNotice(context, transaction, buildClassNotice(booking, { kind: 'reminder' }));
    }
    return claimed;
  });
}

/** `siblingBookings` are one family's bookings of one class. They share one SMS. */
async function remindFamily(context: Context, siblingBookings: readonly Booking[]): Promise<void> {
  const claimed = await claimReminders(context, siblingBookings);
  const [booking] = claimed;
  if (!booking) return;

  const recipients = (await readFamilyAdults(context, booking.parentId)).filter(
    adult => adult.hasSmsReminders,
  );
  if (recipients.length === 0) return;

  const children = await readByIds(
    context.db.collection('children'),
    claimed.map(({ childId }) => childId),
  );
  const childNames = children.map(child => child.name).join(', ');
  for (const recipient of recipients) {
    const text = SMS_TEXTS[recipient.language].formatReminder(
      childNames,
      booking.title,
      formatCenterTime(booking.start),
    );
    await sendNoticeSms(context, recipient.phone, text);
  }
}

export async function sendReminders(context: Context): Promise<void> {
  const now = context.getNow();
  const dueBookings = await readQuery(
    context.db
      .collection('bookings')
      .where('status', '==', 'booked')
      .where('isReminded', '==', false)
      .where('start', '>', toTimestamp(now))
      .where('start', '<=', toTimestamp(now + REMINDER_LEAD_MS)),
  );
  const groups = groupBy(dueBookings, booking => `${booking.parentId}_${booking.sessionId}`);
  await forEachAsync(Object.values(groups), group => remindFamily(context, group), {
    concurrency: FAMILY_CONCURRENCY,
  });
}
