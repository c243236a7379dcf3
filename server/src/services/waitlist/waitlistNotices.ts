import type { WaitlistEntry } from '../../../../domain/booking/waitlist';
import type { ClassNoticeEvent } from '../../../../domain/notice/notice';
import type { ClassSession } from '../../../../domain/schedule/session';
import { formatCenterTime } from '../../../../domain/time';
import type { Context } from '../../context';
import { encodeFields } from '../../database/converter';
import { readDocument } from '../../database/reads';
import { runWithChildLock } from '../crmQueue/childLock';
import { readFamilyAdults, sendNoticeSms } from '../notice/familySms';
import { addNotice, buildClassNotice } from '../notice/notices';
import { SMS_TEXTS } from '../smsTexts';
import { removeEntry } from './waitlistEntries';

const SMS_FORMATTERS: Partial<
  Record<ClassNoticeEvent['kind'], 'formatWaitlistBooking' | 'formatOpenPlace'>
> = { waitlist_booked: 'formatWaitlistBooking', place_open: 'formatOpenPlace' };

/**
 * Tells the family about `event` once, however many callers race. `place_open` leaves
 * the entry on the waitlist; every other event removes it.
 */
export async function reportWaitlistEvent(
  context: Context,
  session: ClassSession,
  { id, childId, parentId }: WaitlistEntry,
  event: ClassNoticeEvent,
): Promise<void> {
  const reference = context.db.collection('waitlistEntries').doc(id);
  const isAnnouncement = event.kind === 'place_open';

  const { result: childName } = await runWithChildLock(
    context,
    childId,
    async ({ record, batch }) => {
      const entry = await readDocument(reference);
      if (!entry || (isAnnouncement && entry.isAnnounced)) return undefined;
      if (isAnnouncement) batch.update(reference, encodeFields({ isAnnounced: true }));
      else removeEntry(context, batch, entry);

      // After an announcement the family books for itself, and needs no news of that.
      if (entry.isAnnounced && event.kind === 'waitlist_booked') return undefined;
      addNotice(context, batch, buildClassNotice({ ...session, ...entry }, event));
      return record.child.name;
    },
  );

  const formatterName = SMS_FORMATTERS[event.kind];
  if (childName === undefined || !formatterName) return;
  const time = `${session.day.slice(8)}.${session.day.slice(5, 7)} ${formatCenterTime(session.start)}`;
  for (const adult of await readFamilyAdults(context, parentId)) {
    if (!adult.isCarer) {
      await sendNoticeSms(
        context,
        adult.phone,
        SMS_TEXTS[adult.language][formatterName](childName, session.title, time),
      );
    }
  }
}
