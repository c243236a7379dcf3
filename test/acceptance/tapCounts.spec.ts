import { expect, test } from '../support/browserTests';

/** Returns a signed-in parent's phone just after a restart, at `time` of a day with classes at 10:00. */
async function openAppAt(center, openPhone, time) {
  center.setTime(center.desk.getDayFromToday(1), time);
  const family = await center.enrollFamily();
  center.desk.addClass({ day: center.desk.getDayFromToday(0) });
  await center.publishClass({ day: center.desk.getDayFromToday(1) });
  const phone = await openPhone(family.phone);
  await phone.page.reload();
  return phone;
}

test('one tap shows the pass', async ({ center, openPhone }) => {
  const phone = await openAppAt(center, openPhone, '08:00');

  await phone.tap('Pass', 'tab');

  await expect(phone.getByRole('img', 'QR pass for Madina')).toBeInViewport({ ratio: 1 });
});

test("two taps book today's class", async ({ center, openPhone }) => {
  const phone = await openAppAt(center, openPhone, '08:00');

  await phone.tap(/^Doira Rhythms, 10:00/);
  await phone.tap('Book Madina');

  await expect(phone.getByRole('dialog', 'You are booked!')).toContainText('Today, 10:00');
});

test("after today's last class, two taps book tomorrow's", async ({ center, openPhone }) => {
  const phone = await openAppAt(center, openPhone, '20:00');

  await phone.tap(/^Doira Rhythms, 10:00/);
  await phone.tap('Book Madina');

  await expect(phone.getByRole('dialog', 'You are booked!')).toContainText('Tomorrow, 10:00');
});

test('three taps open the checkout for the last package', async ({ center, openPhone }) => {
  const phone = await openAppAt(center, openPhone, '08:00');
  const checkoutOpening = phone.page.context().waitForEvent('page');

  await phone.tap('Membership', 'tab');
  await phone.tap('Renew');
  await phone.tap('Pay with Payme');

  const checkout = await checkoutOpening;
  await expect(checkout.getByText("1 200 000 so'm")).toBeVisible();
});
