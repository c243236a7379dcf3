import { sendReminders } from '../../../server/src/services/notice/sendReminders';
import { saveProfile, setUpCenter } from '../../support/serverTests';

const center = setUpCenter();

let family;
let lesson;

beforeEach(async () => {
  family = await center.enrollFamily({ children: [{ name: 'Hasan' }, { name: 'Husan' }] });
  lesson = await center.publishClass({ day: '2027-03-02', time: '10:00' });
});

async function remindAt(time) {
  center.setTime('2027-03-02', time);
  await sendReminders(center.context);
  return (await center.readCollection('notices')).filter(notice => notice.kind === 'reminder');
}

test('a reminder comes 2 hours before the class and not earlier', async () => {
  await center.bookClass(family, lesson);

  expect(await remindAt('07:59')).toHaveLength(0);
  expect(await remindAt('08:00')).toHaveLength(1);
});

test('a class booked 30 minutes ahead gets one', async () => {
  center.setTime('2027-03-02', '09:30');
  await center.bookClass(family, lesson);

  expect(await remindAt('09:35')).toHaveLength(1);
});

test('of two siblings with one cancelled, one is reminded', async () => {
  const [hasan, husan] = family.children;
  await center.bookClass(family, lesson, hasan);
  const { bookingId } = await center.bookClass(family, lesson, husan);
  await center.call('cancelBooking', { bookingId }, family);

  expect(await remindAt('08:00')).toMatchObject([{ childId: hasan.id }]);
});

test('a class that moves after its reminder is reminded at its new time', async () => {
  await center.bookClass(family, lesson);
  await remindAt('08:00');
  Object.assign(lesson, { start: '2027-03-02T16:00:00', end: '2027-03-02T16:45:00' });
  await center.sync();

  expect(await remindAt('14:00')).toMatchObject([{ createdAt: center.now }]);
});

describe('by SMS', () => {
  test('none is sent by default', async () => {
    await center.bookClass(family, lesson);

    await remindAt('08:00');

    expect(center.sms.messages).toEqual([]);
  });

  test('siblings share one, however many runs overlap', async () => {
    await saveProfile(center, family.uid, { hasSmsReminders: true });
    await Promise.all(family.children.map(child => center.bookClass(family, lesson, child)));

    await Promise.all([remindAt('08:00'), remindAt('08:00')]);
    await remindAt('08:05');

    expect(center.sms.messages).toEqual([
      {
        to: family.phone,
        text: 'Doira: Doira Rhythms starts at 10:00. See you there, Hasan, Husan!',
      },
    ]);
  });
});
