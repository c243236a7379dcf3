import { expect, test } from '../support/browserTests';

async function openClass(openPhone, family, contextOptions) {
  const phone = await openPhone(family.phone, contextOptions);
  await phone.tap('Tomorrow', 'radio');
  await phone.tap(/^Doira Rhythms, 10:00/);
  return phone;
}

async function openMyBookings(openPhone, family) {
  const phone = await openPhone(family.phone);
  await phone.tap(/^Next class/);
  return phone;
}

test('a booking stands in the CRM, and a second phone sees one place fewer', async ({
  center,
  openPhone,
}) => {
  const family = await center.enrollFamily();
  const lesson = await center.publishClass({ booked: 3 });
  const otherPhone = await openPhone('+998901234567');
  await otherPhone.tap('Tomorrow', 'radio');
  await expect(otherPhone.getByText('5 places left')).toBeVisible();
  const phone = await openClass(openPhone, family);

  await phone.tap('Book Madina');

  await expect(phone.getByText('You are booked!')).toBeVisible();
  expect(center.crm.findBooking(family.child.crmId, lesson.id).status).toBe('booked');
  await expect(otherPhone.getByText('4 places left')).toBeVisible();
});

test('check 5: a child with no membership is refused and offered a package', async ({
  center,
  openPhone,
}) => {
  const family = await center.enrollFamily({ membership: null });
  await center.publishClass();

  const phone = await openClass(openPhone, family);

  await expect(phone.getByText('No package yet')).toBeVisible();
  await expect(phone.getByRole('button', /^Book/)).toHaveCount(0);
  await phone.tap(/^Buy a package/);
  await expect(phone.getByText('Regular 8')).toBeVisible();
});

test('check 6: a permanent booking skips the full week and books the rest', async ({
  center,
  openPhone,
}) => {
  const family = await center.enrollFamily();
  const lessons = center.desk.addWeeklyClasses(13);
  lessons[2].booked = 8;
  await center.sync();
  const phone = await openClass(openPhone, family);

  await phone.tap('Every week (permanent)', 'radio');
  await expect(phone.getByText('Skipped: 1')).toBeVisible();
  await phone.tap('Book Madina');

  await expect(phone.page.getByRole('dialog')).toContainText(
    /12 classes booked.*Needs renewal: 4.*Skipped: 1.*The class is full/,
  );
  expect(lessons.filter(({ id }) => center.crm.findBooking(family.child.crmId, id))).toEqual(
    lessons.toSpliced(2, 1),
  );
});

test('siblings are booked in one go, with a result for each', async ({ center, openPhone }) => {
  const family = await center.enrollFamily({ children: [{ name: 'Hasan' }, { name: 'Husan' }] });
  await center.publishClass({ booked: 7 });
  const phone = await openClass(openPhone, family);

  await phone.tap(/^Husan/, 'checkbox');
  await phone.tap('Book Hasan, Husan');

  await expect(phone.getByText('The place is yours')).toBeVisible();
  await expect(phone.getByText('Class just filled up')).toBeVisible();
});

test('on a 320×568 phone, the child who can be booked shows without scrolling', async ({
  center,
  openPhone,
}) => {
  const olderSibling = { name: 'Amir', birthDate: center.desk.getDayFromToday(-2000) };
  const family = await center.enrollFamily({ children: [olderSibling, { name: 'Madina' }] });
  await center.publishClass();

  const phone = await openClass(openPhone, family, { viewport: { width: 320, height: 568 } });

  await expect(phone.getByRole('checkbox', /^Madina/)).toBeInViewport({ ratio: 1 });
});

test('a class that filled meanwhile says so and reloads', async ({ center, openPhone }) => {
  const family = await center.enrollFamily();
  const lesson = await center.publishClass({ booked: 7 });
  const phone = await openClass(openPhone, family);
  lesson.booked = 8;

  await phone.tap('Book Madina');

  await expect(phone.getByText('Class just filled up')).toBeVisible();
  await phone.tapInDialog('OK');
  await expect(phone.getByText(/^Full$/)).toBeVisible();
});

test('a booking whose CRM response is lost shows "Confirming…" until the next sync', async ({
  center,
  openPhone,
}) => {
  const family = await center.enrollFamily();
  await center.publishClass();
  const phone = await openClass(openPhone, family);
  center.crmTransport.fault = 'dropWriteResponse';

  await phone.tap('Book Madina');
  await phone.tapInDialog('Close');
  await expect(phone.getByText('Confirming…')).toBeVisible();
  center.crmTransport.fault = 'none';
  await center.sync();

  await expect(phone.getByText(/^Booked$/)).toBeVisible();
});

test('a booking is cancelled from My bookings, with its deadline shown first', async ({
  center,
  openPhone,
}) => {
  const family = await center.enrollFamily();
  const lesson = await center.publishClass();
  await center.bookClass(family, lesson);
  const phone = await openMyBookings(openPhone, family);
  await expect(phone.getByText('Free to cancel until 07:00')).toBeVisible();

  await phone.tap(/^Cancel, Madina/);
  await phone.tapInDialog('Cancel the booking');

  await expect(phone.getByText('No upcoming classes')).toBeVisible();
  expect(lesson.booked).toBe(0);
});

test.describe('a series', () => {
  let family;
  let lessons;
  test.beforeEach(async ({ center }) => {
    family = await center.enrollFamily({
      membership: { validTo: center.desk.getDayFromToday(24) },
    });
    lessons = center.desk.addWeeklyClasses(5);
    await center.sync();
    await center.call('bookSeries', { childId: family.child.id, sessionId: lessons[0].id }, family);
  });

  test('is cancelled from a chosen date, after saying how many classes go', async ({
    center,
    openPhone,
  }) => {
    const phone = await openMyBookings(openPhone, family);
    await phone.tap('Every week', 'radio');
    await phone.tap(/^Stop weekly booking,/);

    await phone.pickDate('Cancel from', center.desk.getDayFromToday(15));
    await expect(phone.getByText('2 classes will be cancelled')).toBeVisible();
    await phone.tapInDialog('Stop weekly booking');

    await expect.poll(() => lessons.map(lesson => lesson.booked)).toEqual([1, 1, 0, 0, 0]);
  });

  test('continues in one tap after a renewal', async ({ center, openPhone }) => {
    center.desk.addMembership(family.child.crmId);
    const phone = await openPhone(family.phone);
    await phone.tap('Membership', 'tab');

    await phone.tap(/^Continue until/);

    await expect.poll(() => lessons[4].booked).toBe(1);
  });
});
