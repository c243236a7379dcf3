import { toInstant } from '../../domain/time';
import { expect, test } from '../support/browserTests';

test('a cancelled class arrives as an unread notice, and reading it clears the badge', async ({
  center,
  openPhone,
}) => {
  const family = await center.enrollFamily();
  const lesson = await center.publishClass();
  await center.bookClass(family, lesson);
  const phone = await openPhone(family.phone);
  lesson.isCancelled = true;
  await center.sync();

  await phone.tap('Notifications, 1 unread');
  await expect(phone.getByText('Class cancelled')).toBeVisible();
  await phone.tap('Back');

  await expect(phone.getByRole('button', 'Notifications')).toBeVisible();
});

test('permission to notify is asked after the first booking and not before', async ({
  center,
  openPhone,
}) => {
  const family = await center.enrollFamily();
  await center.publishClass();
  const phone = await openPhone(family.phone);
  await phone.tap('Tomorrow', 'radio');
  await phone.tap(/^Doira Rhythms/);
  expect((await phone.readNotifierState()).permissionRequestCount).toBe(0);

  await phone.tap('Book Madina');

  await expect.poll(async () => (await phone.readNotifierState()).permissionRequestCount).toBe(1);
});

test("the phone's reminder stands 2 hours before a booked class, and goes with the booking", async ({
  center,
  openPhone,
}) => {
  const family = await center.enrollFamily();
  const { bookingId } = await center.bookClass(
    family,
    await center.publishClass({ time: '10:00' }),
  );
  const phone = await openPhone(family.phone);
  const readReminderTimes = async () =>
    Object.values((await phone.readNotifierState()).reminders).map(({ at }) => at);
  await expect
    .poll(readReminderTimes)
    .toEqual([toInstant(center.desk.getDayFromToday(1), '08:00')]);

  await center.call('cancelBooking', { bookingId }, family);

  await expect.poll(readReminderTimes).toEqual([]);
});

test('a parent can choose reminders by SMS', async ({ center, openPhone }) => {
  const family = await center.enrollFamily();
  const phone = await openPhone(family.phone);
  await phone.tap('More', 'tab');

  await phone.tap('Reminders by SMS', 'switch');

  await expect
    .poll(async () => (await center.readDocument('users', family.uid)).hasSmsReminders)
    .toBe(true);
});
