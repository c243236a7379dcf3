import { chunk, sortBy, uniq } from 'es-toolkit';
import { createPendingBooking } from '../../../../domain/booking/eligibility';
import {
  checkWaitlistEligibility,
  getWaitlistPosition,
  type WaitlistEntry,
} from '../../../../domain/booking/waitlist';
import { isReservedForWaitlist, type ClassSession } from '../../../../domain/schedule/session';
import type { Context } from '../../context';
import { MAX_IN_FILTER_VALUES } from '../../database/database';
import { readDocument, readQuery, readRequiredDocument } from '../../database/reads';
import { findBookingReferences, stageBookings } from '../booking/bookingRequests';
import { runWithChildLock } from '../crmQueue/childLock';
import { flushQueue } from '../crmQueue/flushQueue';
import { removeEntry } from './waitlistEntries';
import { reportWaitlistEvent } from './waitlistNotices';

/** `took_place`: this call booked the child. `blocked`: the CRM has no place, or does not answer. */
type EntryOutcome = 'took_place' | 'blocked' | 'passed';

/** Checks the child under its lock and, if `mayBook`, queues its booking. */
function planEntry(
  context: Context,
  session: ClassSession,
  entry: WaitlistEntry,
  mayBook: boolean,
) {
  return runWithChildLock(context, entry.childId, async lock => {
    const isWaiting =
      (await readDocument(context.db.collection('waitlistEntries').doc(entry.id))) !== undefined;
    const eligibility = checkWaitlistEligibility(lock.record, session, lock.now);
    const references = findBookingReferences(lock, [session.id]);
    const isRequested = isWaiting && mayBook && eligibility.outcome === 'eligible';
    if (isRequested) {
      const booking = createPendingBooking(lock.record, session, lock.now);
      const items = stageBookings(context, lock, [booking]);
      references.push(lock.enqueueWrite({ kind: 'book', items, isFromWaitlist: true }));
    }
    return { eligibility, references, isRequested };
  });
}

async function processEntry(
  context: Context,
  session: ClassSession,
  entry: WaitlistEntry,
  isPlaceFreed: boolean,
): Promise<EntryOutcome> {
  const isAutomatic = isReservedForWaitlist(session, context.getNow());
  const hasPlace = session.booked < session.capacity;
  const { result, queue } = await planEntry(
    context,
    session,
    entry,
    isAutomatic && (hasPlace || isPlaceFreed),
  );
  const { eligibility, references, isRequested } = result;

  let refusalReason =
    eligibility.outcome === 'refused' && (hasPlace || session.isCancelled)
      ? eligibility.reason
      : undefined;
  if (references.length > 0) {
    const { isConfirmed, refusals } = await flushQueue(context, queue, references);
    refusalReason = refusals[session.id];
    if (!isConfirmed || refusalReason === 'class_full') return 'blocked';
  }

  if (refusalReason) {
    await reportWaitlistEvent(context, session, entry, {
      kind: 'waitlist_removed',
      reason: refusalReason,
    });
    return 'passed';
  }
  if (isRequested || eligibility.outcome === 'already_booked') {
    await reportWaitlistEvent(context, session, entry, { kind: 'waitlist_booked' });
  } else if (hasPlace && !isAutomatic) {
    await reportWaitlistEvent(context, session, entry, { kind: 'place_open' });
  }
  return isRequested ? 'took_place' : 'passed';
}

/**
 * Gives a class's free places to its waitlist, in order. With `isPlaceFreed` it asks the CRM for
 * one place whatever the stored count says, because concurrent cancellations can leave that stale.
 */
export async function processWaitlist(
  context: Context,
  sessionId: string,
  { isPlaceFreed }: { isPlaceFreed: boolean },
): Promise<void> {
  const entries = await readQuery(
    context.db.collection('waitlistEntries').where('sessionId', '==', sessionId),
  );
  if (entries.length === 0) return;
  const readSession = () => readRequiredDocument(context.db.collection('sessions').doc(sessionId));
  const session = await readSession();

  if (session.start <= context.getNow()) {
    const batch = context.db.batch();
    entries.forEach(entry => removeEntry(context, batch, entry));
    await batch.commit();
    return;
  }

  let hasUnusedPlace = isPlaceFreed;
  for (const entry of sortBy(entries, [candidate => getWaitlistPosition(session, candidate)])) {
    const outcome = await processEntry(context, await readSession(), entry, hasUnusedPlace);
    if (outcome === 'blocked') return;
    if (outcome === 'took_place') hasUnusedPlace = false;
  }
}

/** Processes the waitlists of `sessionIds`, or every waitlist if it is omitted. */
export async function processWaitlists(
  context: Context,
  sessionIds?: readonly string[],
): Promise<void> {
  const entries = context.db.collection('waitlistEntries');
  const queries = sessionIds
    ? chunk(sessionIds, MAX_IN_FILTER_VALUES).map(ids => entries.where('sessionId', 'in', ids))
    : [entries];
  for (const query of queries) {
    for (const sessionId of uniq((await readQuery(query)).map(entry => entry.sessionId))) {
      await processWaitlist(context, sessionId, { isPlaceFreed: false });
    }
  }
}
