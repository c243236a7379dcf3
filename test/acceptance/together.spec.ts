import { expect, test } from '../support/browserTests';

const ADULT_PHONE = '+998901110002';

async function openTomorrowClass(phone, time = '10:00') {
  await phone.tap('Tomorrow', 'radio');
  await phone.tap(new RegExp(`^Doira Rhythms, ${time}`));
}

async function openAdults(phone) {
  await phone.tap('More', 'tab');
  await phone.tap('Other adults');
}

test("an invited co-parent accepts and books, and the owner's phone shows it", async ({
  center,
  openPhone,
}) => {
  const owner = await openPhone((await center.enrollFamily()).phone);
  await center.publishClass();
  await openAdults(owner);
  await owner.tap('Invite an adult');
  await owner.fill('Phone number', '90 111 00 02');
  await owner.tap('Send invitation');
  await expect(owner.getByText('Invited until')).toBeVisible();

  const coparent = await openPhone(ADULT_PHONE);
  await coparent.tap(/^You are invited to a family/);
  await coparent.tap('Join the family');
  await openTomorrowClass(coparent);
  await coparent.tap('Book Madina');

  await owner.tap('Schedule', 'tab');
  await expect(owner.getByText('Next class: Tomorrow, 10:00')).toBeVisible();
});

test('a carer sees the pass and upcoming classes, and nothing else of the family', async ({
  center,
  openPhone,
}) => {
  const family = await center.enrollFamily();
  await center.bookClass(family, await center.publishClass());

  const carer = await openPhone((await center.addAdult(family, 'carer')).phone);

  await expect(carer.getByText('Doira Rhythms')).toBeVisible();
  await expect(carer.getByRole('button', /^(Cancel|Move)/)).toHaveCount(0);
  await expect(carer.page.getByRole('tab')).toHaveText([/Classes/, /Pass/, /More/]);
  await carer.tap('Pass', 'tab');
  await expect(carer.getByRole('img', 'QR pass for Madina')).toBeVisible();
});

test("a revoked adult's phone drops its saved copy when it is next online", async ({
  center,
  openPhone,
}) => {
  const family = await center.enrollFamily();
  const coparent = await openPhone((await center.addAdult(family, 'coparent')).phone);
  await coparent.waitUntilSaved('Madina');
  await coparent.setOffline(true);
  const owner = await openPhone(family.phone);
  await openAdults(owner);
  await owner.tap(/^Remove access,/);
  await owner.tapInDialog('Remove access');
  await expect(owner.getByText('Share the trips to class')).toBeVisible();

  await coparent.setOffline(false);

  await expect(coparent.getByText('Add your child to start')).toBeVisible();
  await expect
    .poll(async () => JSON.stringify(await coparent.readStorage()))
    .not.toContain('Madina');
});

test("one family's cancellation books the family that waits", async ({ center, openPhone }) => {
  const holder = await center.enrollFamily();
  await center.bookClass(holder, await center.publishClass({ capacity: 1 }));
  const waiting = await openPhone(
    (await center.enrollFamily({ children: [{ name: 'Aziz' }] })).phone,
  );
  await openTomorrowClass(waiting);
  await waiting.tap('Join the waitlist, Aziz');
  await expect(waiting.getByText('No. 1 on the waitlist')).toBeVisible();
  // Keeps the class more than 12 hours away at any hour of the test run.
  const day = center.desk.getDayFromToday(1);
  center.crm.classes.forEach(lesson =>
    Object.assign(lesson, { start: `${day}T15:00:00`, end: `${day}T15:45:00` }),
  );
  await center.sync();

  const cancelling = await openPhone(holder.phone);
  await cancelling.tap(/^Next class/);
  await cancelling.tap(/^Cancel, Madina/);
  await cancelling.tapInDialog('Cancel the booking');

  await expect(waiting.getByText(/^Booked$/)).toBeVisible();
});

test("a booking moves with one class left, and the co-parent's phone follows", async ({
  center,
  openPhone,
}) => {
  const family = await center.enrollFamily({ membership: { remaining: 1 } });
  center.desk.addClass({ time: '16:00' });
  await center.bookClass(family, await center.publishClass({ time: '10:00' }));
  const coparent = await openPhone((await center.addAdult(family, 'coparent')).phone);
  const owner = await openPhone(family.phone);

  await owner.tap(/^Next class/);
  await owner.tap(/^Move, Madina/);
  await owner.tap(/^Doira Rhythms, 16:00/);
  await owner.tapInDialog('Move the booking');

  await expect(coparent.getByText('Next class: Tomorrow, 16:00')).toBeVisible();
});
