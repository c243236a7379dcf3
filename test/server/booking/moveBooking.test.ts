import { getOutcome, setUpCenter } from '../../support/serverTests';

const center = setUpCenter();

let oldLesson;
let newLesson;
let moveBooking;

const readStatuses = async () =>
  (await center.readCollection('bookings')).map(({ sessionId, status, pendingAction }) => [
    sessionId,
    pendingAction ?? status,
  ]);

// The child's last class is booked for 10:00, and the new class overlaps it.
beforeEach(async () => {
  const family = await center.enrollFamily({ membership: { total: 1, remaining: 1 } });
  oldLesson = center.desk.addClass({ time: '10:00' });
  newLesson = await center.publishClass({ time: '10:30', roomId: 'room-2' });
  const { bookingId } = await center.bookClass(family, oldLesson);
  moveBooking = () => center.call('moveBooking', { bookingId, sessionId: newLesson.id }, family);
});

test('a booking moves with one class left', async () => {
  await moveBooking();

  expect(await readStatuses()).toEqual([
    [oldLesson.id, 'cancelled'],
    [newLesson.id, 'booked'],
  ]);
  expect([oldLesson.booked, newLesson.booked]).toEqual([0, 1]);
});

test('if the CRM refuses the new class, the old booking stands', async () => {
  newLesson.booked = newLesson.capacity;

  expect(await getOutcome(moveBooking())).toBe('class_full');
  expect(await readStatuses()).toEqual([[oldLesson.id, 'booked']]);
  expect(oldLesson.booked).toBe(1);
});

test('a move whose response is lost completes at the next sync', async () => {
  center.crmTransport.fault = 'dropWriteResponse';
  await moveBooking();
  center.crmTransport.fault = 'none';

  await center.sync();

  expect(await readStatuses()).toEqual([
    [oldLesson.id, 'cancelled'],
    [newLesson.id, 'booked'],
  ]);
});

test('a booking cannot be moved once cancelling is no longer free', async () => {
  center.setTime('2027-03-02', '07:00:01');

  expect(await getOutcome(moveBooking())).toBe('too_late_to_move');
});
