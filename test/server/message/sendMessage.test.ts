import { range } from 'es-toolkit';
import { MINUTE_MS } from '../../../domain/time';
import {
  addOtherTeacher,
  addSecondAdult,
  dismissEmployee,
  readMessageTexts,
  readThread,
  sendText,
  setUpMessaging,
} from '../../support/messaging';
import { getOutcome, setUpCenter } from '../../support/serverTests';

const center = setUpCenter();
let family, teacher, staff, deskKey, teacherKey, bookingId;

beforeEach(async () => {
  ({ family, teacher, staff, deskKey, teacherKey, bookingId } = await setUpMessaging(center));
});

const getSendOutcome = (...args) => getOutcome(sendText(center, ...args));

describe('delivery', () => {
  test('a message is unread for the other side only', async () => {
    await sendText(center, family, deskKey);

    expect((await readThread(center, deskKey)).unreadCounts).toEqual({ family: 0, center: 1 });
  });

  test('messages sent in the same millisecond keep their order', async () => {
    await sendText(center, family, teacherKey, 'First');
    await sendText(center, teacher, teacherKey, 'Second');
    await sendText(center, family, teacherKey, 'Third');

    expect(await readMessageTexts(center)).toEqual(['First', 'Second', 'Third']);
  });

  test('concurrent messages from both sides are all counted', async () => {
    await Promise.all(
      [family, staff, family, staff, family].map(caller => sendText(center, caller, deskKey)),
    );

    expect((await readThread(center, deskKey)).unreadCounts).toEqual({ family: 2, center: 3 });
  });

  test("a teacher's thread names only the children booked with that teacher", async () => {
    await sendText(center, family, teacherKey);

    expect((await readThread(center, teacherKey)).childNames).toEqual(['Madina']);
  });

  test('threads and messages hold no phone number', async () => {
    await sendText(center, family, teacherKey);
    await sendText(center, teacher, teacherKey);

    const documents = [
      await center.readCollection('threads'),
      await center.readCollection('messages'),
    ];

    expect(JSON.stringify(documents)).not.toContain('+998');
  });
});

describe('access', () => {
  test('a co-parent writes for the family under their own name', async () => {
    const coParent = await addSecondAdult(center, family, { isCarer: false });

    await sendText(center, coParent, teacherKey);

    expect(await center.readCollection('messages')).toMatchObject([
      { parentId: family.uid, side: 'family', authorName: 'Rustam Karimov' },
    ]);
  });

  test("a staff member is a parent in their own family's thread", async () => {
    await sendText(center, staff, { parentId: staff.uid, teacherId: null });

    expect(await center.readCollection('messages')).toMatchObject([{ side: 'family' }]);
  });

  test('a carer is refused', async () => {
    const carer = await addSecondAdult(center, family, { isCarer: true });

    expect(await getSendOutcome(carer, deskKey)).toBe('thread_not_found');
  });

  test('another family is refused', async () => {
    expect(await getSendOutcome(await center.enrollFamily(), deskKey)).toBe('thread_not_found');
  });

  test("a teacher is refused in the desk's thread", async () => {
    expect(await getSendOutcome(teacher, deskKey)).toBe('thread_not_found');
  });

  test("staff are refused in a teacher's thread", async () => {
    expect(await getSendOutcome(staff, teacherKey)).toBe('thread_not_found');
  });

  test("a teacher is refused in another teacher's thread", async () => {
    expect(await getSendOutcome(await addOtherTeacher(center), teacherKey)).toBe(
      'thread_not_found',
    );
  });

  test('a teacher cannot start a thread with a family that has not booked them', async () => {
    const otherTeacher = await addOtherTeacher(center);
    const key = { parentId: family.uid, teacherId: otherTeacher.uid };

    expect(await getSendOutcome(otherTeacher, key)).toBe('teacher_not_booked');
  });

  test('a family cannot address another parent as a teacher', async () => {
    const key = { parentId: family.uid, teacherId: (await center.enrollFamily()).uid };

    expect(await getSendOutcome(family, key)).toBe('teacher_not_booked');
  });

  test('a cancelled booking does not allow a new thread', async () => {
    await center.call('cancelBooking', { bookingId }, family);

    expect(await getSendOutcome(family, teacherKey)).toBe('teacher_not_booked');
  });

  test('an existing thread continues after the booking is cancelled', async () => {
    await sendText(center, family, teacherKey);
    await center.call('cancelBooking', { bookingId }, family);

    expect(await getSendOutcome(teacher, teacherKey)).toBe('accepted');
  });

  test('a demoted teacher with an old token is refused', async () => {
    await sendText(center, family, teacherKey);
    await dismissEmployee(center, teacher);

    expect(await getSendOutcome(teacher, teacherKey)).toBe('thread_not_found');
  });

  test('a demoted staff member with an old token is refused', async () => {
    await dismissEmployee(center, staff);

    expect(await getSendOutcome(staff, deskKey)).toBe('thread_not_found');
  });

  test('a family cannot write to a demoted teacher', async () => {
    await sendText(center, family, teacherKey);
    await dismissEmployee(center, teacher);

    expect(await getSendOutcome(family, teacherKey)).toBe('teacher_unavailable');
  });

  test('staff cannot write to a family that does not exist', async () => {
    expect(await getSendOutcome(staff, { parentId: 'unknown', teacherId: null })).toBe(
      'thread_not_found',
    );
  });
});

describe('limits', () => {
  test.each([
    ['2,000 letters', 'accepted', 'я'.repeat(2000)],
    ['2,000 emoji', 'accepted', '😊'.repeat(2000)],
    ['2,001 letters', 'message_too_long', 'я'.repeat(2001)],
    ['only whitespace', 'message_empty', ' \n '],
  ])('a text of %s gives %s', async (_, expectedOutcome, text) => {
    expect(await getSendOutcome(family, deskKey, text)).toBe(expectedOutcome);
  });

  test('the 21st message in a minute is refused with the time to wait', async () => {
    for (const _ of range(20)) await sendText(center, family, deskKey);

    await expect(sendText(center, family, teacherKey)).rejects.toMatchObject({
      details: { reason: 'too_many_requests', retryAfterSeconds: 60 },
    });
  });

  test('sending resumes a minute after the rate limit', async () => {
    for (const _ of range(20)) await sendText(center, family, deskKey);
    center.advanceTime(MINUTE_MS);

    expect(await getSendOutcome(family, deskKey)).toBe('accepted');
  });
});

describe('idempotency', () => {
  const sendWithFixedId = text =>
    center.call('sendMessage', { ...deskKey, text, requestId: 'request-1' }, family);

  test('the same request 5 times gives one message', async () => {
    await Promise.all(range(5).map(() => sendWithFixedId('Hello')));

    expect(await readMessageTexts(center)).toEqual(['Hello']);
    expect((await readThread(center, deskKey)).unreadCounts.center).toBe(1);
  });

  test('text edited after a lost response is delivered', async () => {
    await sendWithFixedId('At 10');

    await sendWithFixedId('At 11');

    expect(await readMessageTexts(center)).toEqual(['At 10', 'At 11']);
  });
});

describe('markThreadRead', () => {
  const markDeskThreadRead = (caller, { lastMessageAt }) =>
    center.call('markThreadRead', { ...deskKey, lastMessageAt }, caller);

  test("it clears the count of the caller's side only", async () => {
    await sendText(center, family, deskKey);
    await sendText(center, staff, deskKey);

    await markDeskThreadRead(family, await readThread(center, deskKey));

    expect((await readThread(center, deskKey)).unreadCounts).toEqual({ family: 0, center: 1 });
  });

  test('a thread stays unread if a newer message has arrived', async () => {
    await sendText(center, staff, deskKey);
    const seenThread = await readThread(center, deskKey);
    await sendText(center, staff, deskKey);

    await markDeskThreadRead(family, seenThread);

    expect((await readThread(center, deskKey)).unreadCounts.family).toBe(2);
  });

  test('a carer cannot mark a thread read', async () => {
    const carer = await addSecondAdult(center, family, { isCarer: true });

    expect(await getOutcome(markDeskThreadRead(carer, { lastMessageAt: center.now }))).toBe(
      'thread_not_found',
    );
  });
});
