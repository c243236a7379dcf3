import { uniq } from 'es-toolkit';
import type { FunctionInput } from '../../../../domain/contract';
import type { RateLimit } from '../../../../domain/rateLimit';
import { Refusal } from '../../../../domain/refusal';
import { HOUR_MS } from '../../../../domain/time';
import type { Context } from '../../context';
import { commitOrConflict, retryOnConflict } from '../../database/optimisticWrites';
import { readByIds, readDocument } from '../../database/reads';
import { readCallerUser, type Caller } from '../auth/access';
import { addRateLimitEvent } from '../rateLimit';
import { requireOwnClass } from '../teacher/classAccess';
import { deriveDocumentId, requireValidText } from './sendRequests';
import { readThreadParticipants } from './threadParticipants';
import { appendMessage, readThreadSnapshot } from './threadWrites';

const ANNOUNCEMENT_LIMITS: RateLimit[] = [{ maxCount: 30, windowMs: HOUR_MS }];

interface AnnouncementDraft {
  id: string;
  text: string;
}

async function createRateLimitedBatch(context: Context, caller: Caller) {
  const batch = context.db.batch();
  await addRateLimitEvent(context, batch, `announcements_${caller.uid}`, ANNOUNCEMENT_LIMITS);
  return batch;
}

/** Writes one document, however many families the center has. */
async function announceToEveryone(
  context: Context,
  caller: Caller,
  draft: AnnouncementDraft,
): Promise<void> {
  if (caller.role !== 'staff') throw new Refusal('forbidden');
  const reference = context.db.collection('announcements').doc(draft.id);
  if (await readDocument(reference)) return;

  const batch = await createRateLimitedBatch(context, caller);
  batch.create(reference, { ...draft, authorId: caller.uid, createdAt: context.getNow() });
  await commitOrConflict(batch);
}

/** Writes a message into each family's own thread, in one commit, so replies stay private. */
async function announceToClass(
  context: Context,
  caller: Caller,
  draft: AnnouncementDraft,
  sessionId: string,
): Promise<void> {
  const [session, roster, author] = await Promise.all([
    requireOwnClass(context, caller, sessionId),
    readDocument(context.db.collection('rosters').doc(sessionId)),
    readCallerUser(context, caller),
  ]);
  const parentIds = uniq(Object.values(roster?.parentIds ?? {}));
  if (parentIds.length === 0) throw new Refusal('no_recipients');

  const getMessageId = (parentId: string) => `${draft.id}_${parentId}`;
  const existingMessages = await readByIds(
    context.db.collection('messages'),
    parentIds.map(getMessageId),
  );
  if (existingMessages.length > 0) return;

  // Staff who do not teach the class write as the front desk.
  const teacherId = session.teacherId === caller.uid ? caller.uid : null;
  const batch = await createRateLimitedBatch(context, caller);
  await Promise.all(
    parentIds.map(async parentId => {
      const key = { parentId, teacherId };
      const [threadSnapshot, participants] = await Promise.all([
        readThreadSnapshot(context, key),
        readThreadParticipants(context, key),
      ]);
      // A roster can list a deleted account until the next sync.
      if (!participants) return;
      appendMessage(context, batch, threadSnapshot, participants, {
        ...key,
        id: getMessageId(parentId),
        side: 'center',
        authorId: author.id,
        authorName: author.name,
        text: draft.text,
        announcedClass: { title: session.title, start: session.start },
      });
    }),
  );
  await commitOrConflict(batch);
}

export async function sendAnnouncement(
  context: Context,
  input: FunctionInput<'sendAnnouncement'>,
  caller: Caller,
) {
  const text = requireValidText(input.text);
  const draft = { id: deriveDocumentId(caller, input), text };
  await retryOnConflict(() =>
    input.sessionId
      ? announceToClass(context, caller, draft, input.sessionId)
      : announceToEveryone(context, caller, draft),
  );
}
