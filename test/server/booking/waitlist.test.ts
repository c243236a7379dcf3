import { getWaitlistPosition } from '../../../domain/booking/waitlist';
import { getOutcome, setUpCenter } from '../../support/serverTests';

const center = setUpCenter();

let lesson;
let holders;

const joinWaitlist = family =>
  center.call('joinWaitlist', { childId: family.child.id, sessionId: lesson.id }, family);
const cancelBooking = family =>
  center.call('cancelBooking', { bookingId: `${family.child.id}_${lesson.id}` }, family);
const isBooked = family =>
  center.crm.findBooking(family.child.crmId, lesson.id)?.status === 'booked';
const readNotices = async family =>
  (await center.readCollection('notices')).filter(notice => notice.parentId === family.uid);

async function enrollWaitingFamily() {
  const family = await center.enrollFamily();
  await joinWaitlist(family);
  return family;
}

async function readPosition(family) {
  const entry = await center.readDocument('waitlistEntries', `${family.child.id}_${lesson.id}`);
  return getWaitlistPosition(await center.readDocument('sessions', lesson.id), entry);
}

// Two families fill the class of Tuesday 2027-03-02 10:00.
beforeEach(async () => {
  holders = [await center.enrollFamily(), await center.enrollFamily()];
  lesson = await center.publishClass({ capacity: 2 });
  for (const family of holders) await center.bookClass(family, lesson);
});

describe('joining', () => {
  test('twice gives one position', async () => {
    await joinWaitlist(await enrollWaitingFamily());

    expect(await readPosition(await enrollWaitingFamily())).toBe(2);
  });

  test('needs a membership', async () => {
    expect(await getOutcome(joinWaitlist(await center.enrollFamily({ membership: null })))).toBe(
      'no_membership',
    );
  });

  test('is refused while the class has a place', async () => {
    await cancelBooking(holders[0]);

    expect(await getOutcome(enrollWaitingFamily())).toBe('class_has_places');
  });
});

test('leaving moves the others up', async () => {
  const [first, second] = [await enrollWaitingFamily(), await enrollWaitingFamily()];

  await center.call('leaveWaitlist', { childId: first.child.id, sessionId: lesson.id }, first);

  expect(await readPosition(second)).toBe(1);
});

test('a place freed in the app goes to the first child, with a notice and an SMS', async () => {
  const [first, second] = [await enrollWaitingFamily(), await enrollWaitingFamily()];

  await cancelBooking(holders[0]);

  expect([first, second].map(isBooked)).toEqual([true, false]);
  expect(await readNotices(first)).toMatchObject([{ kind: 'waitlist_booked' }]);
  expect(center.sms.messages).toEqual([
    { to: first.phone, text: expect.stringContaining('Doira Rhythms, 02.03 10:00') },
  ]);
});

test('a place freed in the CRM goes to the first child at the next sync', async () => {
  const first = await enrollWaitingFamily();
  lesson.capacity = 3;

  await center.sync();

  expect(isBooked(first)).toBe(true);
});

test('two cancellations at once book the second and third, and tell the first why', async () => {
  const waiting = [
    await enrollWaitingFamily(),
    await enrollWaitingFamily(),
    await enrollWaitingFamily(),
  ];
  waiting[0].child.crmMembership.remaining = 0;
  await center.sync();

  await Promise.all(holders.map(cancelBooking));

  expect(waiting.map(isBooked)).toEqual([false, true, true]);
  expect(await readNotices(waiting[0])).toMatchObject([
    { kind: 'waitlist_removed', reason: 'no_classes_left' },
  ]);
  expect(center.sms.messages).toHaveLength(2);
});

test('while a child waits, a free place is offered to nobody else', async () => {
  await enrollWaitingFamily();
  await center.context.db.collection('sessions').doc(lesson.id).set({ booked: 1 }, { merge: true });
  lesson.booked = 1;

  expect(await getOutcome(center.bookClass(await center.enrollFamily(), lesson))).toBe(
    'class_full',
  );
});

test('a promotion whose CRM response is lost is announced after the next sync', async () => {
  const first = await enrollWaitingFamily();
  center.crmTransport.beforeResponse = name =>
    (center.crmTransport.fault = name === 'bookClasses' ? 'dropWriteResponse' : 'none');
  await cancelBooking(holders[0]);
  Object.assign(center.crmTransport, { fault: 'none', beforeResponse: undefined });

  await center.sync();

  expect(await readNotices(first)).toMatchObject([{ kind: 'waitlist_booked' }]);
});

test('a waiting child whom the desk booked does not get the place back after cancelling', async () => {
  const first = await enrollWaitingFamily();
  lesson.capacity = 3;
  center.crm.bookClass(first.child.crmId, lesson.id);
  await center.call('syncCrm', {}, first);

  await cancelBooking(first);

  expect(isBooked(first)).toBe(false);
});

test('a cancelled class empties its waitlist with a notice', async () => {
  const first = await enrollWaitingFamily();
  lesson.isCancelled = true;

  await center.sync();

  expect(await readNotices(first)).toMatchObject([
    { kind: 'waitlist_removed', reason: 'class_cancelled' },
  ]);
});

test('exactly 12 hours before the start, the booking is still automatic', async () => {
  const first = await enrollWaitingFamily();
  center.setTime('2027-03-01', '22:00:00');

  await cancelBooking(holders[0]);

  expect(isBooked(first)).toBe(true);
});

describe('less than 12 hours before the start', () => {
  let waiting;
  beforeEach(async () => {
    waiting = await enrollWaitingFamily();
    center.setTime('2027-03-01', '22:00:01');
    await cancelBooking(holders[0]);
  });

  test('the place is announced once and not booked', async () => {
    await center.sync();

    expect(isBooked(waiting)).toBe(false);
    expect(await readNotices(waiting)).toMatchObject([{ kind: 'place_open' }]);
    expect(center.sms.messages).toHaveLength(1);
  });

  test('the place is open to all', async () => {
    expect(await getOutcome(center.bookClass(await center.enrollFamily(), lesson))).toBe(
      'accepted',
    );
  });
});
