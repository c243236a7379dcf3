import { randomBytes } from 'node:crypto';
import type { User } from '../../../../domain/auth/user';
import type { FunctionInput, FunctionOutput } from '../../../../domain/contract';
import { Refusal } from '../../../../domain/refusal';
import type { Context } from '../../context';
import { readDocument, readQuery } from '../../database/reads';
import { readCallerUser, type Caller } from '../auth/access';

const TOKEN_BYTE_COUNT = 20;
const FEED_PATH_PATTERN = new RegExp(`^/([0-9a-f]{${TOKEN_BYTE_COUNT * 2}})\\.ics$`);

/** Returns the caller's existing link if there is one, so that subscribed calendars keep working. */
export async function createCalendarLink(
  context: Context,
  _input: FunctionInput<'createCalendarLink'>,
  caller: Caller,
): Promise<FunctionOutput<'createCalendarLink'>> {
  const user = await readCallerUser(context, caller);
  if (user.isCarer) throw new Refusal('forbidden');

  const reference = context.db.collection('calendarLinks').doc(user.id);
  return context.db.runTransaction(async transaction => {
    const existing = (await transaction.get(reference)).data();
    if (existing) return { url: existing.url };
    const token = randomBytes(TOKEN_BYTE_COUNT).toString('hex');
    const url = `${context.settings.PUBLIC_URL}/calendar/${token}.ics`;
    transaction.create(reference, { id: user.id, token, url });
    return { url };
  });
}

export async function revokeCalendarLink(
  context: Context,
  _input: FunctionInput<'revokeCalendarLink'>,
  caller: Caller,
): Promise<void> {
  await context.db.collection('calendarLinks').doc(caller.uid).delete();
}

/** Returns the user whose link ends in `feedPath`, or undefined if the link or the account is gone. */
export async function findSubscriber(
  context: Context,
  feedPath: string,
): Promise<User | undefined> {
  const token = FEED_PATH_PATTERN.exec(feedPath)?.[1];
  if (!token) return undefined;
  const [link] = await readQuery(
    context.db.collection('calendarLinks').where('token', '==', token).limit(1),
  );
  return link && readDocument(context.db.collection('users').doc(link.id));
}
