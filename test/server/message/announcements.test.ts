import { range } from 'es-toolkit';
import {
  addOtherTeacher,
  announceText,
  dismissEmployee,
  setUpMessaging,
} from '../../support/messaging';
import { getOutcome, setUpCenter } from '../../support/serverTests';

const center = setUpCenter();
let family, teacher, staff, lesson, deskKey, teacherKey;

beforeEach(async () => {
  ({ family, teacher, staff, lesson, deskKey, teacherKey } = await setUpMessaging(center));
});

describe('to a class', () => {
  const announceToClass = (caller, fields) =>
    announceText(center, caller, { sessionId: lesson.id, ...fields });

  test("the teacher's announcement goes into the teacher's thread and names the class", async () => {
    await announceToClass(teacher);

    expect(await center.readCollection('messages')).toMatchObject([
      { ...teacherKey, side: 'center', announcedClass: { title: 'Doira Rhythms' } },
    ]);
  });

  test("a staff member's announcement goes into the desk's thread", async () => {
    await announceToClass(staff);

    expect(await center.readCollection('messages')).toMatchObject([deskKey]);
  });

  test('each booked family gets one message, and other families get none', async () => {
    const bookedFamily = await center.enrollFamily();
    await center.enrollFamily();
    await center.bookClass(bookedFamily, lesson);
    await center.bookClass(family, lesson, family.children[1]);

    await announceToClass(teacher);

    const messages = await center.readCollection('messages');
    expect(messages.map(message => message.parentId).sort()).toEqual(
      [family.uid, bookedFamily.uid].sort(),
    );
  });

  test("a family's documents hold nothing about another recipient", async () => {
    const otherFamily = await center.enrollFamily({
      name: 'Zarina Aliyeva',
      children: [{ name: 'Timur' }],
    });
    await center.bookClass(otherFamily, lesson);

    await announceToClass(teacher);

    const documents = [
      ...(await center.readCollection('threads')),
      ...(await center.readCollection('messages')),
    ];
    expect(JSON.stringify(documents.filter(({ parentId }) => parentId === family.uid))).not.toMatch(
      new RegExp(`Zarina|Timur|${otherFamily.uid}`),
    );
  });

  test('the same request 3 times gives one message', async () => {
    await Promise.all(range(3).map(() => announceToClass(teacher, { requestId: 'request-1' })));

    expect(await center.readCollection('messages')).toHaveLength(1);
  });

  test('a class without families is refused', async () => {
    const emptyClass = await center.publishClass({ time: '12:00' });

    expect(await getOutcome(announceToClass(teacher, { sessionId: emptyClass.id }))).toBe(
      'no_recipients',
    );
  });

  test('another teacher is refused', async () => {
    expect(await getOutcome(announceToClass(await addOtherTeacher(center)))).toBe('forbidden');
  });

  test('a demoted teacher with an old token is refused', async () => {
    await dismissEmployee(center, teacher);

    expect(await getOutcome(announceToClass(teacher))).toBe('forbidden');
  });
});

describe('to everyone', () => {
  test('the same request 3 times gives one announcement', async () => {
    await Promise.all(range(3).map(() => announceText(center, staff, { requestId: 'request-1' })));

    expect(await center.readCollection('announcements')).toMatchObject([
      { text: 'Bring an apron' },
    ]);
  });

  test('it writes nothing per family', async () => {
    await announceText(center, staff);

    expect(await center.readCollection('threads')).toEqual([]);
  });

  test('a teacher is refused', async () => {
    expect(await getOutcome(announceText(center, teacher))).toBe('forbidden');
  });

  test('2,001 characters are refused', async () => {
    expect(await getOutcome(announceText(center, staff, { text: 'a'.repeat(2001) }))).toBe(
      'message_too_long',
    );
  });

  test('the 31st announcement in an hour is refused', async () => {
    for (const _ of range(30)) await announceText(center, staff);

    expect(await getOutcome(announceText(center, staff))).toBe('too_many_requests');
  });
});
