import { expect, test } from '../support/browserTests';

let lesson;
let phone;

test.beforeEach(async ({ center, openPhone }) => {
  const family = await center.enrollFamily();
  const visit = center.desk.addClass({
    title: 'Clay Studio',
    day: center.desk.getDayFromToday(0),
    time: '00:00',
  });
  center.crm.setBookingStatus(family.child.crmId, visit.id, 'attended');
  lesson = await center.publishClass();
  phone = await openPhone(family.phone);
  await phone.tap('Tomorrow', 'radio');
  for (const text of ['Doira Rhythms', 'attended', 'Regular 8', 'syncedAt']) {
    await phone.waitUntilSaved(text);
  }
});

test('after a restart with no answer, the saved schedule shows with "Last updated"', async () => {
  await phone.restartWithHangingBackend();

  await phone.tap('Tomorrow', 'radio');

  await expect(phone.getByText('Doira Rhythms')).toBeVisible();
  await expect(phone.getByText('Last updated')).toBeVisible();
});

test('membership and attendance show offline', async () => {
  await phone.setOffline(true);

  await phone.tap('Membership', 'tab');

  await expect(phone.getByText('7 / 8')).toBeVisible();
  await expect(phone.getByText('Clay Studio')).toBeVisible();
});

test("Firestore's empty offline result does not replace a saved day", async () => {
  await phone.tap('Today', 'radio');
  await phone.setOffline(true);
  await expect(phone.getByText('Last updated')).toBeVisible();

  await phone.tap('Tomorrow', 'radio');
  await phone.tap(/^Doira Rhythms/);

  await expect(phone.getByText('We clap, echo')).toBeVisible();
});

test('booking is disabled offline, with the reason', async () => {
  await phone.tap(/^Doira Rhythms/);

  await phone.setOffline(true);

  await expect(phone.getByRole('button', 'Book Madina')).toBeDisabled();
  await expect(phone.getByText('You are offline')).toBeVisible();
});

test('everything resumes by itself on reconnecting', async ({ center }) => {
  await phone.setOffline(true);
  await expect(phone.getByText('Last updated')).toBeVisible();
  lesson.booked = 6;
  await center.sync();

  await phone.setOffline(false);

  await expect(phone.getByText('2 places left')).toBeVisible();
  await expect(phone.getByText('Last updated')).toBeHidden();
});
