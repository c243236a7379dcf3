import { HOUR_MS } from '../../../domain/time';
import { deleteActivityDocuments } from '../../../server/src/services/family/activityWrites';
import { setUpCenter } from '../../support/serverTests';

const center = setUpCenter();

async function runWithFault(fault, action) {
  center.crmTransport.fault = fault;
  const result = await action();
  center.crmTransport.fault = 'none';
  return result;
}

async function bookWithFault(fault) {
  const family = await center.enrollFamily();
  const lesson = await center.publishClass();
  return { family, lesson, ...(await runWithFault(fault, () => center.bookClass(family, lesson))) };
}

describe('the CRM saves a booking and drops the response', () => {
  test('the booking is pending, not refused', async () => {
    const { isConfirmed, bookingId } = await bookWithFault('dropWriteResponse');

    expect(isConfirmed).toBe(false);
    expect((await center.readDocument('bookings', bookingId)).pendingAction).toBe('book');
  });

  test('the next sync leaves one booking on each side', async () => {
    const { lesson } = await bookWithFault('dropWriteResponse');

    await center.sync();

    expect(await center.readCollection('bookings')).toMatchObject([
      { status: 'booked', pendingAction: null, source: 'app' },
    ]);
    expect(lesson.booked).toBe(1);
  });

  test('the repeat does not undo a cancellation at the desk', async () => {
    const { family, lesson, bookingId } = await bookWithFault('dropWriteResponse');
    center.crm.setBookingStatus(family.child.crmId, lesson.id, 'cancelled');

    await center.sync();

    expect((await center.readDocument('bookings', bookingId)).status).toBe('cancelled');
  });

  test('pull-to-refresh settles it too', async () => {
    const { family, bookingId } = await bookWithFault('dropWriteResponse');

    await center.call('syncCrm', {}, family);

    expect((await center.readDocument('bookings', bookingId)).pendingAction).toBeNull();
  });
});

test('a booking that the CRM refuses after an outage is removed with a notice', async () => {
  const { lesson } = await bookWithFault('down');
  lesson.booked = lesson.capacity;

  await center.sync();

  expect(await center.readCollection('bookings')).toEqual([]);
  expect(await center.readCollection('notices')).toMatchObject([
    { kind: 'booking_refused', reason: 'class_full' },
  ]);
});

test('a throttled booking is retried within the call', async () => {
  expect((await bookWithFault('throttle')).isConfirmed).toBe(true);
});

describe('cancellations', () => {
  async function cancelWithFault(fault) {
    const { family, lesson, bookingId } = await bookWithFault('none');
    await runWithFault(fault, () => center.call('cancelBooking', { bookingId }, family));
    return { lesson, bookingId };
  }

  test('a dropped response leaves the cancellation pending', async () => {
    const { bookingId } = await cancelWithFault('dropWriteResponse');

    expect((await center.readDocument('bookings', bookingId)).pendingAction).toBe('cancel');
  });

  test('the next sync settles it on both sides', async () => {
    const { lesson, bookingId } = await cancelWithFault('dropWriteResponse');

    await center.sync();

    expect(await center.readDocument('bookings', bookingId)).toMatchObject({
      status: 'cancelled',
      pendingAction: null,
    });
    expect(lesson.booked).toBe(0);
  });

  test('a timely cancellation stays free when an outage delays it past the deadline', async () => {
    const { bookingId } = await cancelWithFault('down');
    center.setTime('2027-03-02', '09:30');

    await center.sync();

    expect(await center.readDocument('bookings', bookingId)).toMatchObject({
      status: 'cancelled',
      isCancelledLate: false,
    });
  });
});

test('a desk booking can be cancelled before its class is synced', async () => {
  const family = await center.enrollFamily();
  const lesson = center.desk.addClass();
  center.crm.bookClass(family.child.crmId, lesson.id);
  await center.signIn(family.phone);

  const result = await center.call(
    'cancelBooking',
    { bookingId: `${family.child.id}_${lesson.id}` },
    family,
  );

  expect(result).toEqual({ isConfirmed: true });
});

describe('a blocked queue', () => {
  test('does not stop the sync', async () => {
    const { bookingId } = await bookWithFault('dropWriteResponse');
    const batch = center.context.db.batch();
    deleteActivityDocuments(center.context, batch, 'bookings', [
      await center.readDocument('bookings', bookingId),
    ]);
    await batch.commit();

    await center.publishClass({ time: '12:00' });

    expect(await center.readCollection('sessions')).toHaveLength(2);
  });

  test.each([
    ['crmWrite.unconfirmed', HOUR_MS - 1],
    ['crmWrite.blocked', HOUR_MS],
  ])('is logged as %s after %i ms', async (event, ageMs) => {
    await bookWithFault('dropWriteResponse');
    center.advanceTime(ageMs);

    await runWithFault('dropWriteResponse', () => center.sync());

    expect(center.logEntries).toContainEqual(expect.objectContaining({ event, ageMs }));
  });
});
