import { randomUUID } from 'node:crypto';
import type { ThreadKey } from '../../domain/message/message';
import { HOUR_MS } from '../../domain/time';
import type { Context } from '../../server/src/context';
import { readByIds, readQuery } from '../../server/src/database/reads';
import type { Caller } from '../../server/src/services/auth/access';
import { prepareAccount } from '../../server/src/services/auth/prepareAccount';
import { findUserByPhone } from '../../server/src/services/auth/users';
import { markThreadRead } from '../../server/src/services/message/markThreadRead';
import { reportMessage } from '../../server/src/services/message/messageReports';
import { sendAnnouncement } from '../../server/src/services/message/sendAnnouncement';
import { sendMessage } from '../../server/src/services/message/sendMessage';
import { SAMPLE_LOGINS } from './logins';

const MAX_SESSION_COUNT = 20;

type SampleMessage = [author: Caller, hoursAgo: number, text: string];

function rewindClock(context: Context, hoursAgo: number): Context {
  const instant = Math.round(context.getNow() - hoursAgo * HOUR_MS);
  return { ...context, getNow: () => instant };
}

async function findCaller(context: Context, login: keyof typeof SAMPLE_LOGINS): Promise<Caller> {
  const user = await findUserByPhone(context, SAMPLE_LOGINS[login].phone);
  if (!user) throw new Error(`Sample user not found: login=${login}`);
  return { uid: user.id, role: user.role };
}

async function findFamilyTeacher(context: Context, parentId: string): Promise<Caller> {
  const [booking] = await readQuery(
    context.db.collection('bookings').where('parentId', '==', parentId).limit(1),
  );
  if (!booking?.teacherId) throw new Error(`Sample family has no teacher: parentId=${parentId}`);
  return { uid: booking.teacherId, role: 'teacher' };
}

/** Signs in a family, other than a test login, that has booked a class of `teacherId`. */
async function signInBookedFamily(context: Context, teacherId: string): Promise<Caller> {
  const sessions = await readQuery(
    context.db
      .collection('sessions')
      .where('teacherId', '==', teacherId)
      .where('booked', '>', 0)
      .limit(MAX_SESSION_COUNT),
  );
  const rosters = await readByIds(
    context.db.collection('rosters'),
    sessions.map(session => session.id),
  );
  const attendeeIds = rosters.flatMap(roster => Object.keys(roster.attendees ?? {}));
  const loginPhones = Object.values(SAMPLE_LOGINS).map(login => login.phone);
  const phone = (await context.crm.listAll('listFamilies', {}))
    .filter(family => family.children.some(child => attendeeIds.includes(child.id)))
    .flatMap(family => family.phones)
    .find(candidate => !loginPhones.includes(candidate));
  if (!phone) throw new Error(`Sample teacher has no family: teacherId=${teacherId}`);
  return { uid: await prepareAccount(context, phone, 'en'), role: 'parent' };
}

/** Each author reads the thread before writing, so only the last messages stay unread. Returns the message ids. */
async function addThread(
  context: Context,
  key: ThreadKey,
  messages: SampleMessage[],
): Promise<string[]> {
  const messageIds = [];
  for (const [author, hoursAgo, text] of messages) {
    await markThreadRead(context, { ...key, lastMessageAt: context.getNow() }, author);
    const { messageId } = await sendMessage(
      rewindClock(context, hoursAgo),
      { ...key, text, requestId: randomUUID() },
      author,
    );
    messageIds.push(messageId);
  }
  return messageIds;
}

async function addParentLoginThreads(context: Context, staff: Caller): Promise<void> {
  const parent = await findCaller(context, 'parent');
  const teacher = await findFamilyTeacher(context, parent.uid);

  await addThread(context, { parentId: parent.uid, teacherId: null }, [
    [parent, 26, 'Hello! I think we left a yellow cardigan in the cloakroom.'],
    [staff, 25.8, 'Hello, Dilnoza! Let me have a look.'],
    [staff, 25.6, 'Found it. It is waiting for you at the front desk.'],
    [parent, 2, 'Thank you! Can her grandmother pick it up?'],
  ]);
  await addThread(context, { parentId: parent.uid, teacherId: teacher.uid }, [
    [parent, 49, 'Is there anything we can practise at home?'],
    [teacher, 48, 'Ask to be shown what we did. Children love to teach!'],
    [parent, 24, 'We tried it, and now the whole family has homework 😊'],
    [teacher, 1, 'Wonderful! See you at the next class.'],
  ]);
}

async function addTeacherLoginThread(context: Context): Promise<void> {
  const teacher = await findCaller(context, 'teacher');
  const parent = await signInBookedFamily(context, teacher.uid);
  const key = { parentId: parent.uid, teacherId: teacher.uid };

  const spamMessageIds = await addThread(context, key, [
    [parent, 28, 'Boots at half price, today only! Pass this on to a friend.'],
  ]);
  for (const messageId of spamMessageIds) {
    await reportMessage(rewindClock(context, 27), { messageId }, teacher);
  }

  await addThread(context, key, [
    [parent, 3, 'Sorry, that was not meant for you!'],
    [parent, 2.9, 'Should we bring our own drum to the next class?'],
  ]);
}

/** Adds threads, a report and an announcement through the real services. */
export async function addSampleMessages(context: Context): Promise<void> {
  const staff = await findCaller(context, 'staff');
  await addParentLoginThreads(context, staff);
  await addTeacherLoginThread(context);
  await sendAnnouncement(
    context,
    {
      text: 'Our family concert is on the last Saturday of the month at 11:00. Grandparents are welcome, and entry is free.',
      requestId: randomUUID(),
    },
    staff,
  );
}
