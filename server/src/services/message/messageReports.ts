import type { FunctionInput } from '../../../../domain/contract';
import { getOppositeSide } from '../../../../domain/message/message';
import type { RateLimit } from '../../../../domain/rateLimit';
import { Refusal } from '../../../../domain/refusal';
import { DAY_MS } from '../../../../domain/time';
import type { Context } from '../../context';
import { encodeFields } from '../../database/converter';
import { commitOrConflict, retryOnConflict, setIfUnchanged } from '../../database/optimisticWrites';
import { readDocument } from '../../database/reads';
import { readCallerUser, type Caller } from '../auth/access';
import { addRateLimitEvent } from '../rateLimit';
import { findThreadSide } from './threadAccess';
import { readThreadSnapshot } from './threadWrites';

const REPORT_LIMITS: RateLimit[] = [{ maxCount: 20, windowMs: DAY_MS }];

/** Only a recipient can report a message. Reporting it again reopens a resolved report. */
export async function reportMessage(
  context: Context,
  { messageId }: FunctionInput<'reportMessage'>,
  caller: Caller,
) {
  const [message, reporter] = await Promise.all([
    readDocument(context.db.collection('messages').doc(messageId)),
    readCallerUser(context, caller),
  ]);
  if (!message?.authorId || findThreadSide(reporter, message) !== getOppositeSide(message.side)) {
    throw new Refusal('message_not_found');
  }
  const thread = (await readThreadSnapshot(context, message)).data();

  await retryOnConflict(async () => {
    const snapshot = await context.db.collection('messageReports').doc(messageId).get();
    if (snapshot.data()?.status === 'open') return;

    const batch = context.db.batch();
    await addRateLimitEvent(context, batch, `messageReports_${caller.uid}`, REPORT_LIMITS);
    setIfUnchanged(batch, snapshot, {
      id: messageId,
      parentId: message.parentId,
      parentName: thread?.parentName ?? '',
      side: message.side,
      authorId: message.authorId,
      authorName: message.authorName,
      text: message.text,
      sentAt: message.createdAt,
      reporterId: reporter.id,
      reporterName: reporter.name,
      status: 'open',
      createdAt: context.getNow(),
    });
    await commitOrConflict(batch);
  });
}

export async function resolveMessageReport(
  context: Context,
  { reportId }: FunctionInput<'resolveMessageReport'>,
) {
  const reference = context.db.collection('messageReports').doc(reportId);
  if (!(await readDocument(reference))) throw new Refusal('message_not_found');
  await reference.update(encodeFields({ status: 'resolved' }));
}
