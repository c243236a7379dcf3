import { getBookingId } from '../../../../domain/booking/booking';
import type { FunctionInput } from '../../../../domain/contract';
import { Refusal } from '../../../../domain/refusal';
import { isRegisterOpen, type AttendanceStatus } from '../../../../domain/teacher/roster';
import type { Context } from '../../context';
import { readDocument } from '../../database/reads';
import type { CrmWrite } from '../../database/serverCollections';
import type { Caller } from '../auth/access';
import { flushQueue } from '../crmQueue/flushQueue';
import { appendToQueue, type QueueOwner } from '../crmQueue/queueStore';
import { getImportedChildId } from '../family/mergeFamily';
import { requireOwnClass } from './classAccess';
import { mergeIntoRoster, type RosterKey } from './rosterWrites';

function changesBooking(write: CrmWrite, childId: string, sessionId: string): boolean {
  switch (write.kind) {
    case 'book':
    case 'cancel':
      return write.items.some(item => item.sessionId === sessionId);
    case 'move':
      return [write.from, write.to].some(item => item.sessionId === sessionId);
    case 'voidSale':
      return write.pendingBookingIds.includes(getBookingId(childId, sessionId));
    default:
      return false;
  }
}

/** Sends an attendance mark to the CRM. The roster shows it as pending until the CRM confirms it. */
export async function recordAttendance(
  context: Context,
  owner: QueueOwner & { crmChildId: string },
  { sessionId, start }: RosterKey,
  status: AttendanceStatus,
): Promise<{ isConfirmed: boolean }> {
  const { queue, reference } = await appendToQueue(
    context,
    owner,
    { kind: 'attendance', sessionId, start, status },
    (batch, queuedWrites) => {
      // The CRM drops a mark whose booking it has refused or cancelled, so the visit would be free.
      if (queuedWrites.some(write => changesBooking(write, owner.id, sessionId))) {
        throw new Refusal('confirmation_pending');
      }
      mergeIntoRoster(
        context,
        batch,
        { sessionId, start },
        { pendingStatuses: { [owner.crmChildId]: status } },
      );
    },
  );
  const { isConfirmed, refusals } = await flushQueue(context, queue, [reference]);
  if (refusals[sessionId]) throw new Refusal('booking_not_found');
  return { isConfirmed };
}

export async function markAttendance(
  context: Context,
  { sessionId, attendeeId, status }: FunctionInput<'markAttendance'>,
  caller: Caller,
) {
  const [session, roster] = await Promise.all([
    requireOwnClass(context, caller, sessionId),
    readDocument(context.db.collection('rosters').doc(sessionId)),
  ]);
  if (!isRegisterOpen(session.start, context.getNow())) throw new Refusal('register_closed');
  // A cancelled class keeps its roster, and a mark would charge the family for it.
  if (session.isCancelled && status !== 'booked') throw new Refusal('class_cancelled');
  const attendee = new Map(Object.entries(roster?.attendees ?? {})).get(attendeeId);
  if (!attendee) throw new Refusal('booking_not_found');

  const childId = attendee.childId ?? getImportedChildId(attendeeId);
  const owner = {
    id: childId,
    parentId: roster?.parentIds?.[childId] ?? '',
    crmChildId: attendeeId,
  };
  return recordAttendance(context, owner, { sessionId, start: session.start }, status);
}
