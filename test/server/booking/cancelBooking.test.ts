import { getOutcome, setUpCenter } from '../../support/serverTests';

const center = setUpCenter();

/** Books Tuesday 2027-03-02 10:00. */
async function createBooking(familyFields) {
  const family = await center.enrollFamily(familyFields);
  const lesson = await center.publishClass();
  const { bookingId } = await center.bookClass(family, lesson);
  const cancelBooking = (options, caller = family) =>
    center.call('cancelBooking', { bookingId, ...options }, caller);
  return { family, lesson, bookingId, cancelBooking };
}

test('at 07:00:00 a 10:00 class is cancelled free and its place returns', async () => {
  const { lesson, bookingId, cancelBooking } = await createBooking();
  center.setTime('2027-03-02', '07:00:00');

  await cancelBooking();

  expect(await center.readDocument('bookings', bookingId)).toMatchObject({
    status: 'cancelled',
    isCancelledLate: false,
  });
  expect((await center.readDocument('sessions', lesson.id)).booked).toBe(0);
});

test('at 07:00:01 it is cancelled late and keeps its place', async () => {
  const { lesson, bookingId, cancelBooking } = await createBooking();
  center.setTime('2027-03-02', '07:00:01');

  await cancelBooking();

  expect(await center.readDocument('bookings', bookingId)).toMatchObject({
    status: 'cancelled',
    isCancelledLate: true,
  });
  expect(lesson.booked).toBe(1);
});

test('at 10:00 cancelling is refused', async () => {
  const { cancelBooking } = await createBooking();
  center.setTime('2027-03-02', '10:00');

  expect(await getOutcome(cancelBooking())).toBe('class_started');
});

test('a parent who was told "free" is not charged by a deadline that passed meanwhile', async () => {
  const { cancelBooking } = await createBooking();
  center.setTime('2027-03-02', '07:00:01');

  expect(await getOutcome(cancelBooking({ isFreeExpected: true }))).toBe(
    'cancellation_became_late',
  );
});

test("cancelling today's class late does not free the last class for tomorrow", async () => {
  const { family, cancelBooking } = await createBooking({ membership: { remaining: 1 } });
  center.setTime('2027-03-02', '09:00');
  await cancelBooking();

  expect(await getOutcome(center.bookClass(family, await center.publishClass()))).toBe(
    'no_classes_left',
  );
});

test('book, cancel, book again gives a live booking', async () => {
  const { family, lesson, bookingId, cancelBooking } = await createBooking();
  await cancelBooking();

  await center.bookClass(family, lesson);

  expect((await center.readDocument('bookings', bookingId)).status).toBe('booked');
  expect(center.crm.findBooking(family.child.crmId, lesson.id).status).toBe('booked');
});

test('cancelling twice at once returns one place', async () => {
  const { lesson, cancelBooking } = await createBooking();
  lesson.booked = 5;

  await Promise.all([cancelBooking(), cancelBooking()]);

  expect(lesson.booked).toBe(4);
});

test("another family's booking is refused", async () => {
  const { cancelBooking } = await createBooking();

  expect(await getOutcome(cancelBooking({}, await center.enrollFamily()))).toBe(
    'booking_not_found',
  );
});
