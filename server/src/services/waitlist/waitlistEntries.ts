import { randomBytes } from 'node:crypto';
import { FieldValue, type WriteBatch } from 'firebase-admin/firestore';
import { getBookingId } from '../../../../domain/booking/booking';
import {
  checkWaitlistEligibility,
  MAX_WAITLIST_LENGTH,
  type WaitlistEntry,
} from '../../../../domain/booking/waitlist';
import type { FunctionInput } from '../../../../domain/contract';
import { Refusal } from '../../../../domain/refusal';
import { countFreePlaces } from '../../../../domain/schedule/session';
import type { Context } from '../../context';
import { encodeFields } from '../../database/converter';
import { readDocument, readQuery } from '../../database/reads';
import type { Caller } from '../auth/access';
import { runWithChildLock, type ChildLock } from '../crmQueue/childLock';
import { requireFamilyChild } from '../family/childAccess';
import { addSyncMark } from '../sync/syncMarks';

const TICKET_BYTES = 6;

export function removeEntry(
  { db }: Context,
  batch: WriteBatch,
  { id, sessionId, ticket }: WaitlistEntry,
): void {
  batch.delete(db.collection('waitlistEntries').doc(id));
  batch.update(
    db.collection('sessions').doc(sessionId),
    encodeFields({ waitlistTickets: FieldValue.arrayRemove(ticket) }),
  );
}

/** Takes the child off the waitlists of `sessionIds`, or off every waitlist if it is omitted. */
export async function removeChildFromWaitlists(
  context: Context,
  { record, batch }: ChildLock,
  sessionIds?: readonly string[],
): Promise<void> {
  const entries = await readQuery(
    context.db.collection('waitlistEntries').where('childId', '==', record.child.id),
  );
  entries
    .filter(({ sessionId }) => sessionIds?.includes(sessionId) ?? true)
    .forEach(entry => removeEntry(context, batch, entry));
}

export async function joinWaitlist(
  context: Context,
  { childId, sessionId }: FunctionInput<'joinWaitlist'>,
  caller: Caller,
) {
  const sessionReference = context.db.collection('sessions').doc(sessionId);
  const entryReference = context.db
    .collection('waitlistEntries')
    .doc(getBookingId(childId, sessionId));

  await runWithChildLock(context, childId, async ({ record, now, batch }) => {
    const { parentId } = await requireFamilyChild(context, caller, record.child);
    const [session, existingEntry] = await Promise.all([
      readDocument(sessionReference),
      readDocument(entryReference),
    ]);
    if (!session) throw new Refusal('class_not_found');
    if (existingEntry) return;

    const eligibility = checkWaitlistEligibility(record, session, now);
    if (eligibility.outcome === 'refused') throw new Refusal(eligibility.reason);
    if (eligibility.outcome === 'already_booked') throw new Refusal('already_booked');
    if (countFreePlaces(session, now) > 0) throw new Refusal('class_has_places');
    if ((session.waitlistTickets?.length ?? 0) >= MAX_WAITLIST_LENGTH) {
      throw new Refusal('waitlist_full');
    }

    const ticket = randomBytes(TICKET_BYTES).toString('base64url');
    batch.set(entryReference, {
      id: entryReference.id,
      childId,
      parentId,
      sessionId,
      ticket,
      isAnnounced: false,
    });
    batch.update(
      sessionReference,
      encodeFields({ waitlistTickets: FieldValue.arrayUnion(ticket) }),
    );
    // A place may be freed while this commits. The mark makes the next sync look at the waitlist.
    addSyncMark(context, batch, [sessionReference]);
  });
}

export async function leaveWaitlist(
  context: Context,
  { childId, sessionId }: FunctionInput<'leaveWaitlist'>,
  caller: Caller,
) {
  await runWithChildLock(context, childId, async lock => {
    await requireFamilyChild(context, caller, lock.record.child);
    await removeChildFromWaitlists(context, lock, [sessionId]);
  });
}
