import type { FunctionInput } from '../../../../domain/contract';
import type { RateLimit } from '../../../../domain/rateLimit';
import { Refusal } from '../../../../domain/refusal';
import { HOUR_MS, MINUTE_MS } from '../../../../domain/time';
import type { Context } from '../../context';
import { commitOrConflict, retryOnConflict } from '../../database/optimisticWrites';
import { readDocument } from '../../database/reads';
import { readCallerUser, type Caller } from '../auth/access';
import { addRateLimitEvent } from '../rateLimit';
import { deriveDocumentId, requireValidText } from './sendRequests';
import { requireThreadSide } from './threadAccess';
import { readThreadParticipants, type ThreadParticipants } from './threadParticipants';
import { appendMessage, readThreadSnapshot } from './threadWrites';

const MESSAGE_LIMITS: RateLimit[] = [
  { maxCount: 20, windowMs: MINUTE_MS },
  { maxCount: 200, windowMs: HOUR_MS },
];

/** Starting a thread with a teacher needs a booking; continuing one does not. */
function requireBookedTeacher(
  { teacher, children }: ThreadParticipants,
  isNewThread: boolean,
): void {
  if (isNewThread && children.length === 0) throw new Refusal('teacher_not_booked');
  if (!teacher || teacher.role === 'parent') throw new Refusal('teacher_unavailable');
}

export async function sendMessage(
  context: Context,
  input: FunctionInput<'sendMessage'>,
  caller: Caller,
) {
  const text = requireValidText(input.text);
  const key = { parentId: input.parentId, teacherId: input.teacherId };
  const author = await readCallerUser(context, caller);
  const side = requireThreadSide(author, key);
  const messageId = deriveDocumentId(caller, input);

  await retryOnConflict(async () => {
    const [existingMessage, threadSnapshot, participants] = await Promise.all([
      readDocument(context.db.collection('messages').doc(messageId)),
      readThreadSnapshot(context, key),
      readThreadParticipants(context, key),
    ]);
    if (existingMessage) return;
    if (!participants) throw new Refusal('thread_not_found');
    if (key.teacherId !== null) requireBookedTeacher(participants, !threadSnapshot.exists);

    const batch = context.db.batch();
    await addRateLimitEvent(context, batch, `messages_${caller.uid}`, MESSAGE_LIMITS);
    appendMessage(context, batch, threadSnapshot, participants, {
      ...key,
      id: messageId,
      side,
      authorId: author.id,
      authorName: author.name,
      text,
      announcedClass: null,
    });
    await commitOrConflict(batch);
  });
  return { messageId };
}
