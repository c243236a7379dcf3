import { addMonths, getMonth, HOUR_MS } from '../../domain/time';
import { expect, test } from '../support/browserTests';
import { STAFF_MEMBER, TEACHER } from '../support/crmDesk';

async function enrollWithVisitYesterday(center) {
  const family = await center.enrollFamily();
  const lesson = center.desk.addClass({ day: center.desk.getDayFromToday(-1) });
  center.crm.setBookingStatus(family.child.crmId, lesson.id, 'attended');
  await center.sync();
  return family;
}

/** The class lasts all of today, so that it is today's at any hour of the test run. */
function moveClassToToday(center, lesson) {
  const today = center.desk.getDayFromToday(0);
  Object.assign(lesson, { start: `${today}T00:00:00`, end: `${today}T23:59:59` });
  return center.sync();
}

async function enrollWithClassToday(center) {
  const family = await center.enrollFamily();
  const lesson = await center.publishClass();
  await center.bookClass(family, lesson);
  await moveClassToToday(center, lesson);
  return { family, lesson };
}

async function submitReview(phone, comment) {
  await phone.tap('Teacher: 5 stars', 'radio');
  await phone.tap('Lesson: 4 stars', 'radio');
  await phone.fill('Comment (optional)', comment);
  await phone.tap('Send review');
}

async function openOwnReview(center, phone) {
  await phone.tap('Membership', 'tab');
  if (center.desk.getDayFromToday(0).endsWith('-01')) await phone.tap('Previous month');
  await phone.tap(/^Your review/);
}

test("check 10: a review appears in the teacher's Feedback, and a second one is blocked", async ({
  center,
  openPhone,
}) => {
  const parent = await openPhone((await enrollWithVisitYesterday(center)).phone);
  const teacher = await openPhone(TEACHER.phone);
  await teacher.tap('Feedback', 'tab');
  await expect(teacher.getByText('No ratings yet')).toBeVisible();

  await parent.tap(/^How was the class/);
  await submitReview(parent, 'She loved the drum <3');

  await expect(teacher.getByText('She loved the drum <3')).toBeVisible();
  await expect(teacher.getByText(/^\d\.\d$/)).toHaveText(['5.0', '4.0']);
  await expect(parent.getByText('How was the class?')).toBeHidden();
  await openOwnReview(center, parent);
  await parent.tap('Lesson: 5 stars', 'radio');
  await parent.tap('Save changes');
  await expect(teacher.getByText(/^\d\.\d$/)).toHaveText(['5.0', '5.0']);
  expect(await center.readCollection('reviews')).toHaveLength(1);
});

test('after 24 hours a review can only be read', async ({ center, openPhone }) => {
  const family = await enrollWithVisitYesterday(center);
  const [{ id, teacherId }] = await center.readCollection('bookings');
  const review = {
    bookingId: id,
    parentId: family.uid,
    teacherId,
    teacherStars: 5,
    lessonStars: 4,
    createdAt: Date.now() - 25 * HOUR_MS,
  };
  await center.context.db.collection('reviews').doc(id).set(review);
  const phone = await openPhone(family.phone);

  await openOwnReview(center, phone);

  await expect(phone.getByText('only for 24 hours')).toBeVisible();
  await expect(phone.page.getByRole('radio')).toHaveCount(0);
});

test("check 12: monthly totals equal the sums of each month's accruals", async ({
  center,
  openPhone,
}) => {
  const lastMonth = addMonths(getMonth(center.desk.getDayFromToday(0)), -1);
  for (const amount of [150_000, 150_000, -50_000]) center.desk.addAccrual({ amount });
  // More than one page, so that the total cannot come from the loaded rows.
  for (let day = 1; day <= 25; day++) {
    center.desk.addAccrual({
      amount: 100_000,
      accruedAt: `${lastMonth}-${String(day).padStart(2, '0')} 12:00`,
    });
  }
  await center.sync();
  const phone = await openPhone(TEACHER.phone);

  await phone.tap('Earnings', 'tab');
  await expect(phone.getByRole('heading', /^250\s000\sso'm$/)).toBeVisible();
  await phone.tap('Previous month');

  await expect(phone.getByRole('heading', /^2\s500\s000\sso'm$/)).toBeVisible();
});

test('three roles: book, scan the pass, remaining drops, rate, the teacher reads it', async ({
  center,
  openPhone,
}) => {
  const family = await center.enrollFamily();
  const lesson = await center.publishClass();
  const parent = await openPhone(family.phone);
  await parent.tap('Tomorrow', 'radio');
  await parent.tap(/^Doira Rhythms/);
  await parent.tap('Book Madina');
  await parent.tapInDialog('Done');
  await moveClassToToday(center, lesson);

  await parent.tap('Pass', 'tab');
  await expect(parent.getByRole('img', 'QR pass for Madina')).toBeVisible();
  const desk = await openPhone(STAFF_MEMBER.phone);
  await desk.tap('Check-in', 'tab');
  await desk.page.getByLabel('Camera frame').setInputFiles({
    name: 'frame.png',
    mimeType: 'image/png',
    buffer: await parent.page.screenshot(),
  });
  await desk.tap('Check in, Doira Rhythms');
  await expect(desk.getByText('7 classes left')).toBeVisible();

  await parent.tap('Membership', 'tab');
  await expect(parent.getByText('7 / 8')).toBeVisible();
  await parent.tap(/^Rate visit/);
  await submitReview(parent, 'Rahmat!');

  const teacher = await openPhone(TEACHER.phone);
  await teacher.tap('Feedback', 'tab');
  await expect(teacher.getByText('Rahmat!')).toBeVisible();
});

test('a keyboard scanner gets an answer for one code after another', async ({
  center,
  openPhone,
}) => {
  const family = await center.enrollFamily();
  const { token } = await center.call('issuePass', { childId: family.child.id }, family);
  const desk = await openPhone(STAFF_MEMBER.phone);
  await desk.tap('Check-in', 'tab');
  await desk.tap('Scanner', 'radio');
  await expect(desk.getByRole('textbox', 'Pass code')).toBeFocused();

  await desk.page.keyboard.type('4780000000017\n');
  await expect(desk.getByText('This is not a Doira pass')).toBeVisible();
  await desk.page.keyboard.type(`${token}\n`);

  await expect(desk.getByText('Nothing is booked for today')).toBeVisible();
});

test('one tap on the register marks the visit in the CRM', async ({ center, openPhone }) => {
  const { family, lesson } = await enrollWithClassToday(center);
  const teacher = await openPhone(TEACHER.phone);
  await teacher.tap(/^Doira Rhythms/);

  await teacher.tap('Madina, Attended', 'checkbox');

  await expect
    .poll(() => center.crm.findBooking(family.child.crmId, lesson.id).status)
    .toBe('attended');
  await expect(teacher.getByRole('checkbox', 'Madina, Attended')).toBeChecked();
});

test('"Running 10 minutes late" shows on the roster', async ({ center, openPhone }) => {
  const { family } = await enrollWithClassToday(center);
  const teacher = await openPhone(TEACHER.phone);
  await teacher.tap(/^Doira Rhythms/);
  const parent = await openPhone(family.phone);
  await parent.tap(/^Next class/);

  await parent.tap('Running 10 minutes late');

  await expect(teacher.getByText('Running 10 minutes late')).toBeVisible();
});

test('a teacher switches to their family and back', async ({ center, openPhone }) => {
  center.desk.addFamily({ phones: [TEACHER.phone] });
  const phone = await openPhone(TEACHER.phone);

  await phone.tap('More', 'tab');
  await phone.tap('Switch to my family');
  await phone.tap('Children', 'tab');
  await expect(phone.getByRole('button', /^Madina/)).toBeVisible();
  await phone.tap('More', 'tab');
  await phone.tap('Switch to work');

  await expect(phone.getByRole('tab', 'Earnings')).toBeVisible();
});

test("a dismissed teacher's open app becomes a parent's", async ({ center, openPhone }) => {
  const phone = await openPhone(TEACHER.phone);
  center.crm.employees[0].isActive = false;

  await center.sync();

  await expect(phone.getByRole('tab', 'Schedule')).toBeVisible();
});
