import { toInstant } from '../../../domain/time';
import { TEACHER } from '../../support/crmDesk';
import { setUpCenter } from '../../support/serverTests';

const center = setUpCenter();

let family;
let lesson;
let bookingId;

beforeEach(async () => {
  family = await center.enrollFamily();
  lesson = await center.publishClass();
  ({ bookingId } = await center.bookClass(family, lesson));
});

const setStatusAtDesk = status =>
  center.crm.setBookingStatus(family.child.crmId, lesson.id, status);
const readBooking = () => center.readDocument('bookings', bookingId);

test('one visit and three syncs leave 7 of 8', async () => {
  setStatusAtDesk('attended');

  await center.sync();
  await center.sync();
  await center.sync();

  expect(await center.readCollection('memberships')).toMatchObject([{ remaining: 7 }]);
  expect((await readBooking()).status).toBe('attended');
});

test('undoing the mark restores 8', async () => {
  setStatusAtDesk('attended');
  await center.sync();
  setStatusAtDesk('booked');

  await center.sync();

  expect(await center.readCollection('memberships')).toMatchObject([{ remaining: 8 }]);
});

test('a mark that only pull-to-refresh saw can be undone too', async () => {
  await center.sync();
  setStatusAtDesk('attended');
  await center.call('syncCrm', {}, family);
  setStatusAtDesk('booked');

  await center.sync();

  expect(await center.readCollection('memberships')).toMatchObject([{ remaining: 8 }]);
});

test('a cancelled class cancels its bookings without charge, with a notice', async () => {
  lesson.isCancelled = true;
  center.setTime('2027-03-02', '09:30');

  await center.sync();

  expect(await readBooking()).toMatchObject({ status: 'cancelled', isCancelledLate: false });
  expect(await center.readCollection('notices')).toMatchObject([{ kind: 'class_cancelled' }]);
});

test('a moved class moves its bookings, with a notice', async () => {
  Object.assign(lesson, { start: '2027-03-03T15:00:00', end: '2027-03-03T15:45:00' });

  await center.sync();

  const start = toInstant('2027-03-03', '15:00');
  expect((await readBooking()).start).toBe(start);
  expect(await center.readCollection('notices')).toMatchObject([{ kind: 'class_moved', start }]);
});

test('a substitute teacher is announced by name', async () => {
  center.crm.employees.push({
    ...TEACHER,
    id: 'teacher-2',
    name: 'Anna Kim',
    phone: '+998902220002',
  });
  lesson.teacher = { id: 'teacher-2', name: 'Anna Kim' };

  await center.sync();

  expect(await center.readCollection('notices')).toMatchObject([
    { kind: 'teacher_changed', teacherName: 'Anna Kim' },
  ]);
});

test('a booking that the desk cancels is reported', async () => {
  setStatusAtDesk('cancelled');

  await center.sync();

  expect(await center.readCollection('notices')).toMatchObject([{ kind: 'booking_cancelled' }]);
});

test("the desk's cancellation shows although the class's row equals the last synced one", async () => {
  setStatusAtDesk('cancelled');

  await center.sync();

  expect((await center.readDocument('sessions', lesson.id)).booked).toBe(0);
});

describe('a row that vanishes from the CRM', () => {
  beforeEach(async () => {
    center.crm.bookings.clear();
    await center.sync();
  });

  test('survives one pull', async () => {
    expect((await readBooking()).status).toBe('booked');
  });

  test('is gone after two pulls', async () => {
    await center.sync();

    expect((await readBooking()).status).toBe('cancelled');
  });
});

test('a visit that leaves the window is kept', async () => {
  setStatusAtDesk('attended');
  await center.sync();
  center.setTime('2027-04-01', '03:00');

  await center.sync('audit');
  await center.sync('audit');

  expect((await readBooking()).status).toBe('attended');
});
