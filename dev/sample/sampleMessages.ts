import { randomUUID } from 'node:crypto';
import type { ThreadKey } from '../../domain/message/message';
import { HOUR_MS } from '../../domain/time';
import type { Context } from '../../server/src/context';
import {
  readQuery,
  readRequiredDocument,
} from '../../server/src/database/reads';
import type { Caller } from '../../server/src/services/auth/access';
import { findUserByPhone } from '../../server/src/services/auth/users';
import { markThreadRead } from '../../server/src/services/message/markThreadRead';
import { reportMessage } from '../../server/src/services/message/messageReports';
import { sendAnnouncement } from '../../server/src/services/message/sendAnnouncement';
import { sendMessage } from '../../server/src/services/message/sendMessage';
import { SAMPLE_LOGINS } from './logins';

const MAX_BOOKING_COUNT = 100;

type SampleMessage = [author: Caller, hoursAgo: number, text: string];

function rewindClock(context: Context, hoursAgo: number): Context {
  const instant = Math.round(context.getNow() - hoursAgo * HOUR_MS);
  return { ...context, getNow: () => instant };
}

async function findCaller(
  context: Context,
  login: keyof typeof SAMPLE_LOGINS,
): Promise<Caller> {
  const user = await findUserByPhone(context, SAMPLE_LOGINS[login].phone);
  if (!user) throw new Error(`Sample user not found: login=${login}`);
  return { uid: user.id, role: user.role };
}

/** Returns the teacher test login if the family has booked her classes, or else another of its teachers. */
async function findFamilyTeacher(
  context: Context,
  parentId: string,
): Promise<Caller> {
  const loginTeacher = await findCaller(context, 'teacher');
  const bookings = await readQuery(
    context.db
      .collection('bookings')
      .where('parentId', '==', parentId)
      .limit(MAX_BOOKING_COUNT),
  );
  const booking =
    bookings.find(({ teacherId }) => teacherId === loginTeacher.uid) ??
    bookings[0];
  if (!booking?.teacherId)
    throw new Error(`Sample family has no teacher: parentId=${parentId}`);
  const { id, role } = await readRequiredDocument(
    context.db.collection('users').doc(booking.teacherId),
  );
  return { uid: id, role };
}

/** Each author reads the thread before writing, so only the last messages stay unread. Returns the message ids. */
async function addThread(
  context: Context,
  key: ThreadKey,
  messages: SampleMessage[],
): Promise<string[]> {
  const messageIds = [];
  for (const [author, hoursAgo, text] of messages) {
    await markThreadRead(
      context,
      { ...key, lastMessageAt: context.getNow() },
      author,
    );
    const { messageId } = await sendMessage(
      rewindClock(context, hoursAgo),
      { ...key, text, requestId: randomUUID() },
      author,
    );
    messageIds.push(messageId);
  }
  return messageIds;
}

/** Adds threads, an announcement and a report through the real services. */
export async function addSampleMessages(context: Context): Promise<void> {
  const parent = await findCaller(context, 'parent');
  const staff = await findCaller(context, 'staff');
  const teacher = await findFamilyTeacher(context, parent.uid);
  const teacherThreadKey = { parentId: parent.uid, teacherId: teacher.uid };

  await addThread(context, { parentId: parent.uid, teacherId: null }, [
    [parent, 26, 'Hello! I think we left a yellow cardigan in the cloakroom.'],
    [staff, 25.8, 'Hello, Dilnoza! Let me have a look.'],
    [staff, 25.6, 'Found it. It is waiting for you at the front desk.'],
    [parent, 2, 'Thank you! Can her grandmother pick it up?'],
  ]);

  const spamMessageIds = await addThread(context, teacherThreadKey, [
    [
      parent,
      73,
      'Winter boots at half price, today only! Pass this on to ten friends.',
    ],
  ]);
  for (const messageId of spamMessageIds)
    await reportMessage(rewindClock(context, 72), { messageId }, teacher);

  await addThread(context, teacherThreadKey, [
    [parent, 49, 'Sorry, that was not meant for you!'],
    [parent, 48.9, 'Is there anything we can practise at home?'],
    [
      teacher,
      48,
      'Ten minutes a day is plenty. Ask to be shown what we did in class: children love being the teacher.',
    ],
    [parent, 24, 'We tried it, and now the whole family has homework 😊'],
    [teacher, 1, 'Wonderful! See you at the next class.'],
  ]);

  await sendAnnouncement(
    rewindClock(context, 5),
    {
      text: 'Our family concert is on the last Saturday of the month at 11:00. Grandparents are welcome, and entry is free.',
      requestId: randomUUID(),
    },
    staff,
  );
}
