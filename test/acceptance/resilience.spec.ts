import { DAY_MS, toInstant } from '../../domain/time';
import { expect, test } from '../support/browserTests';

let family;
let phone;

async function restartWithSavedValues(values) {
  await phone.page.addInitScript(
    entries => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
    Object.entries(values),
  );
  await phone.page.reload();
}

test.beforeEach(async ({ center, openPhone }) => {
  family = await center.enrollFamily();
  await center.bookClass(family, await center.publishClass());
  phone = await openPhone(family.phone, { timezoneId: 'Pacific/Kiritimati' });
  await phone.waitUntilSaved('issuedAt');
  await phone.waitUntilSaved('sessionId');
});

test('saved state that is not JSON is loaded afresh', async () => {
  await restartWithSavedValues({ 'persist:family': '{"profile', 'persist:activity': '\u0000' });

  await expect(phone.getByText('Madina · Doira Rhythms')).toBeVisible();
});

test('saved state of the wrong shape is loaded afresh without a tap', async () => {
  await restartWithSavedValues({
    'persist:activity': JSON.stringify({ bookings: '7' }),
    'persist:booking': JSON.stringify({ bookingsByMonth: 'null' }),
    'persist:schedule': JSON.stringify({ sessionsByDay: 'null', rooms: '[null]' }),
    'persist:reminder': JSON.stringify({ scheduledTimes: 'null' }),
    'persist:preferences': JSON.stringify({ language: '"xx"' }),
  });

  await expect(phone.getByText('Madina · Doira Rhythms')).toBeVisible();
});

test('a revoked sign-in returns to the first screen and clears the phone', async ({ center }) => {
  await center.context.auth.updateUser(family.uid, { disabled: true });

  await phone.page.reload();

  await expect(phone.getByRole('button', 'Get a code')).toBeVisible();
  await expect.poll(async () => JSON.stringify(await phone.readStorage())).not.toContain('Madina');
});

test("a phone whose clock is three days ahead shows the center's day and a valid pass", async () => {
  await phone.page.clock.setSystemTime(Date.now() + 3 * DAY_MS);

  await phone.page.reload();

  await expect(phone.getByText('Next class: Tomorrow, 10:00')).toBeVisible();
  await expect(phone.getByRole('radio', 'Today')).toBeChecked();
  await phone.tap('Pass', 'tab');
  await expect(phone.getByRole('img', 'QR pass for Madina')).toBeVisible();
});

test("after the center's midnight, the open app moves on to the new day", async ({ center }) => {
  await phone.page.clock.setSystemTime(toInstant(center.desk.getDayFromToday(1), '00:01'));

  await expect(phone.getByText('Next class: Today, 10:00')).toBeVisible();
  await expect(phone.getByRole('button', /^Doira Rhythms, 10:00/)).toBeVisible();
});

test('deleting the account signs out and frees the booked place', async ({ center }) => {
  await phone.tap('More', 'tab');
  await phone.tap('Privacy and account');

  await phone.tap('Delete my account');
  await expect(phone.getByText('1 class will be cancelled')).toBeVisible();
  await phone.tapInDialog('Delete my account');

  await expect(phone.getByRole('button', 'Get a code')).toBeVisible();
  expect([...center.crm.classes.values()]).toMatchObject([{ booked: 0 }]);
});
