import { expect, test } from '../support/browserTests';
import { fetchCalendarEvents } from '../support/calendarFeed';

const MOTHER_PHONE = '+998901110001';
const FATHER_PHONE = '+998901110002';

async function openCalendarScreen(openPhone, phoneNumber) {
  const phone = await openPhone(phoneNumber);
  await phone.tap(/^More/, 'tab');
  await phone.tap('Add to your calendar');
  return phone;
}

test("one parent books, and the class appears in the co-parent's calendar", async ({
  center,
  openPhone,
}) => {
  await center.enrollFamily({ phones: [MOTHER_PHONE, FATHER_PHONE] });
  await center.publishClass();
  const fatherPhone = await openCalendarScreen(openPhone, FATHER_PHONE);
  await fatherPhone.tap('Share the link');
  const feedUrl = await fatherPhone.readSharedText();
  const motherPhone = await openPhone(MOTHER_PHONE);

  await motherPhone.tap('Tomorrow', 'radio');
  await motherPhone.tap(/^Doira Rhythms, 10:00/);
  await motherPhone.tap('Book Madina');
  await expect(motherPhone.getByText('You are booked!')).toBeVisible();

  const events = await fetchCalendarEvents(feedUrl);
  expect(events.map(event => event.summary)).toEqual(['Doira Rhythms (M.)']);
});

test('adding the calendar opens a webcal subscription', async ({ center, openPhone }) => {
  const family = await center.enrollFamily();
  const phone = await openCalendarScreen(openPhone, family.phone);

  await phone.tap('Add to my calendar');

  await expect(phone.page.locator('body')).toHaveAttribute(
    'data-opened-url',
    /^webcal:\/\/.+\/calendar\/\w+\.ics$/,
  );
});

test('a link that was turned off answers 404', async ({ center, openPhone }) => {
  const family = await center.enrollFamily();
  const phone = await openCalendarScreen(openPhone, family.phone);
  await phone.tap('Share the link');
  const feedUrl = await phone.readSharedText();

  await phone.tap('Turn off the link');
  await phone.tapInDialog('Turn off');

  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
  expect((await fetch(feedUrl)).status).toBe(404);
});
