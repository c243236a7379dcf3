import { compact, uniq, uniqBy } from 'es-toolkit';
import {
  ICalAlarmType,
  ICalCalendar,
  ICalEventStatus,
  type ICalEventData,
  type ICalLocation,
} from 'ical-generator';
import type { User } from '../../../../domain/auth/user';
import { getBookingWindowStart, type Booking } from '../../../../domain/booking/booking';
import { CENTER_INFO_ID, type CenterInfo } from '../../../../domain/center/centerInfo';
import { pickText } from '../../../../domain/center/localizedText';
import type { Child } from '../../../../domain/family/child';
import type { Language } from '../../../../domain/language';
import { REMINDER_LEAD_MS } from '../../../../domain/notice/notice';
import { HOUR_MS, SECOND_MS } from '../../../../domain/time';
import type { Context } from '../../context';
import { toTimestamp } from '../../database/converter';
import { readByIds, readDocument, readQuery } from '../../database/reads';

const MAX_BOOKING_COUNT = 500;
const REFRESH_INTERVAL_MS = HOUR_MS;

async function readVisibleBookings(context: Context, user: User): Promise<Booking[]> {
  if (user.isCarer) return [];
  const windowStart = getBookingWindowStart(context.getNow());
  const bookings = await readQuery(
    context.db
      .collection('bookings')
      .where('parentId', '==', user.familyId)
      .where('start', '>=', toTimestamp(windowStart))
      .orderBy('start')
      .limit(MAX_BOOKING_COUNT),
  );
  return bookings.filter(booking => booking.status !== 'cancelled');
}

function formatInitials(bookings: Booking[], children: Child[]): string {
  return children
    .filter(child => bookings.some(booking => booking.childId === child.id))
    .map(child => `${Array.from(child.name)[0]}.`.toUpperCase())
    .sort()
    .join(', ');
}

function toLocation(center: CenterInfo, language: Language): ICalLocation {
  const address = pickText(center.addressText, language);
  return {
    title: compact([center.name, address]).join(', '),
    geo: { lat: center.lat, lon: center.lng },
  };
}

/**
 * Returns iCalendar text with one event per class, so that siblings share an alarm. An adult who
 * lost access gets a calendar without events, which also clears the copy on their phone.
 */
export async function buildFamilyCalendar(context: Context, user: User): Promise<string> {
  const bookings = await readVisibleBookings(context, user);
  const childIds = uniq(bookings.map(booking => booking.childId));
  const roomIds = uniq(bookings.map(booking => booking.roomId));
  const [children, rooms, center] = await Promise.all([
    readByIds(context.db.collection('children'), childIds),
    readByIds(context.db.collection('rooms'), roomIds),
    readDocument(context.db.collection('centerInfo').doc(CENTER_INFO_ID)),
  ]);

  function toEvent(booking: Booking): ICalEventData {
    const { sessionId, title, roomId, teacherName, start, end } = booking;
    const classBookings = bookings.filter(candidate => candidate.sessionId === sessionId);
    const roomName = rooms.find(room => room.id === roomId)?.name;
    const isPending = classBookings.every(({ pendingAction }) => pendingAction);
    return {
      id: `${sessionId}@uz.doira.app`,
      stamp: new Date(context.getNow()),
      start: new Date(start),
      end: new Date(end),
      summary: `${title} (${formatInitials(classBookings, children)})`,
      description: compact([roomName, teacherName]).join('\n'),
      location: center && toLocation(center, user.language),
      status: isPending ? ICalEventStatus.TENTATIVE : ICalEventStatus.CONFIRMED,
      alarms: [{ type: ICalAlarmType.display, trigger: REMINDER_LEAD_MS / SECOND_MS }],
    };
  }

  return new ICalCalendar({
    name: 'Doira',
    prodId: { company: 'Doira', product: 'Classes' },
    ttl: REFRESH_INTERVAL_MS / SECOND_MS,
    events: uniqBy(bookings, booking => booking.sessionId).map(toEvent),
  }).toString();
}
