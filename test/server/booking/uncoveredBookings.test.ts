import { setUpCenter } from '../../support/serverTests';

const center = setUpCenter();

/** One class remains, for 03-09 10:00. The booking for 03-09 12:00 is uncovered. */
async function createUncoveredBooking() {
  const family = await center.enrollFamily({ membership: { total: 1, remaining: 1 } });
  const covered = center.desk.addClass({ day: '2027-03-09' });
  const lesson = await center.publishClass({ day: '2027-03-09', time: '12:00' });
  await center.bookClass(family, covered);
  return { family, lesson, ...(await center.bookClass(family, lesson)) };
}

async function syncAt(day, time) {
  center.setTime(day, time);
  await center.sync();
}

test('a booking beyond the package is accepted and labelled', async () => {
  expect((await createUncoveredBooking()).needsRenewal).toBe(true);
});

test('there is no warning before 96 hours', async () => {
  await createUncoveredBooking();

  await syncAt('2027-03-05', '11:59');

  expect(await center.readCollection('notices')).toEqual([]);
});

test('the family is warned once from 96 hours', async () => {
  await createUncoveredBooking();
  await syncAt('2027-03-05', '12:00');
  const warnedAt = center.now;

  await syncAt('2027-03-07', '11:59');

  expect(await center.readCollection('notices')).toMatchObject([
    { kind: 'renewal_needed', createdAt: warnedAt },
  ]);
});

test('at 48 hours it is released without charge', async () => {
  const { lesson, bookingId } = await createUncoveredBooking();

  await syncAt('2027-03-07', '12:00');

  expect(await center.readDocument('bookings', bookingId)).toMatchObject({
    status: 'cancelled',
    isCancelledLate: false,
  });
  expect(lesson.booked).toBe(0);
});

test('a renewal covers it with no rebooking', async () => {
  const { family, lesson } = await createUncoveredBooking();
  center.desk.addMembership(family.child.crmId);

  await syncAt('2027-03-08', '12:00');

  expect(lesson.booked).toBe(1);
});

test('a booking made at the desk is never released', async () => {
  const family = await center.enrollFamily({ membership: null });
  const trial = center.desk.addClass();
  center.crm.bookClass(family.child.crmId, trial.id);

  await center.sync();
  await center.sync();

  expect(await center.readCollection('bookings')).toMatchObject([
    { status: 'booked', source: 'desk' },
  ]);
});

test('a desk booking that the parent repeats before the next sync is never released', async () => {
  const { family } = await createUncoveredBooking();
  const trial = await center.publishClass({ day: '2027-03-09', time: '14:00' });
  center.crm.bookClass(family.child.crmId, trial.id);
  await center.bookClass(family, trial);

  await syncAt('2027-03-09', '08:00');

  expect(center.crm.findBooking(family.child.crmId, trial.id).status).toBe('booked');
});

test('an app booking that replaces a desk booking between two syncs is released', async () => {
  const family = await center.enrollFamily({ membership: { remaining: 0 } });
  const { id, crmId, crmMembership } = family.child;
  const lesson = center.desk.addClass();
  center.crm.bookClass(crmId, lesson.id);
  await center.sync();
  await center.call('cancelBooking', { bookingId: `${id}_${lesson.id}` }, family);
  crmMembership.remaining = 1;
  await center.call('syncCrm', {}, family);
  await center.bookClass(family, lesson);
  crmMembership.remaining = 0;

  await center.sync();

  expect(lesson.booked).toBe(0);
});
