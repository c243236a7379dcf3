import { getCenterDay } from '../../../domain/time';
import { getOutcome, setUpCenter } from '../../support/serverTests';

const center = setUpCenter();

const listDays = occurrences => occurrences.map(({ start }) => getCenterDay(start)).sort();

async function readBookedDays() {
  return listDays(
    (await center.readCollection('bookings')).filter(booking => booking.status === 'booked'),
  );
}

/** Publishes Tuesdays from 2027-03-02 for a child with 8 classes valid to 2027-05-29. */
async function prepareTuesdays(weekCount) {
  const family = await center.enrollFamily();
  const lessons = center.desk.addWeeklyClasses(weekCount);
  await center.sync();
  const bookSeries = until =>
    center.call(
      'bookSeries',
      { childId: family.child.id, sessionId: lessons[0].id, until },
      family,
    );
  return { family, lessons, bookSeries };
}

describe('13 Tuesdays, 8 remaining, and 03-16 full in the CRM', () => {
  let result;
  beforeEach(async () => {
    const { lessons, bookSeries } = await prepareTuesdays(15);
    lessons[2].booked = lessons[2].capacity;
    center.crmTransport.calls = [];
    result = await bookSeries();
  });

  test('12 are booked and 1 is skipped', async () => {
    expect(await readBookedDays()).toHaveLength(12);
    expect(listDays(result.skipped)).toEqual(['2027-03-16']);
    expect(result.skipped[0].reason).toBe('class_full');
  });

  test('the last 4 need a renewal', () => {
    expect(listDays(result.booked.filter(week => week.needsRenewal))).toEqual([
      '2027-05-04',
      '2027-05-11',
      '2027-05-18',
      '2027-05-25',
    ]);
  });

  test('remaining stays 8', async () => {
    await center.sync();

    expect(await center.readCollection('memberships')).toMatchObject([{ remaining: 8 }]);
  });

  test('it takes one CRM call', () => {
    expect(center.crmTransport.calls).toEqual(['bookClasses']);
  });
});

test('weeks after the membership ends are skipped with that reason', async () => {
  const { bookSeries } = await prepareTuesdays(14);

  expect((await bookSeries('2027-06-30')).skipped).toMatchObject([
    { reason: 'membership_expired' },
  ]);
});

test.each(['2027-03-01', '2029-01-01'])('the end date %s is refused', async until => {
  const { bookSeries } = await prepareTuesdays(1);

  expect(await getOutcome(bookSeries(until))).toBe('invalid_end_date');
});

test('the same request twice gives one series and one booking a week', async () => {
  const { lessons, bookSeries } = await prepareTuesdays(3);

  await Promise.all([bookSeries(), bookSeries()]);

  expect(await center.readCollection('series')).toHaveLength(1);
  expect(lessons.map(lesson => lesson.booked)).toEqual([1, 1, 1]);
});

test('cancelling week 2 of 4 leaves 3 and an active series after any sync', async () => {
  const { family, lessons, bookSeries } = await prepareTuesdays(4);
  await bookSeries();
  await center.call('cancelBooking', { bookingId: `${family.child.id}_${lessons[1].id}` }, family);

  await center.sync('audit');

  expect(await readBookedDays()).toEqual(['2027-03-02', '2027-03-16', '2027-03-23']);
  expect(await center.readCollection('series')).toMatchObject([{ status: 'active' }]);
});

describe('cancelSeries', () => {
  beforeEach(async () => {
    const { family, bookSeries } = await prepareTuesdays(4);
    const { seriesId } = await bookSeries();
    await center.call('cancelSeries', { seriesId, from: '2027-03-16' }, family);
  });

  test('keeps the weeks before the chosen date', async () => {
    expect(await readBookedDays()).toEqual(['2027-03-02', '2027-03-09']);
  });

  test('stops booking classes that are published later', async () => {
    const lesson = await center.publishClass({ day: '2027-03-30' });

    expect(lesson.booked).toBe(0);
  });
});

describe('a class that the CRM publishes later', () => {
  beforeEach(async () => {
    const { bookSeries } = await prepareTuesdays(1);
    await bookSeries('2027-03-31');
  });

  test('is booked', async () => {
    await center.publishClass({ day: '2027-03-09' });

    expect(await readBookedDays()).toEqual(['2027-03-02', '2027-03-09']);
  });

  test('is left alone after the end date', async () => {
    await center.publishClass({ day: '2027-04-06' });

    expect(await readBookedDays()).toEqual(['2027-03-02']);
  });

  test('is skipped with a notice if it is full', async () => {
    await center.publishClass({ day: '2027-03-09', booked: 8 });

    expect(await center.readCollection('notices')).toMatchObject([
      { kind: 'week_skipped', reason: 'class_full' },
    ]);
  });
});

test('continueSeries books to the end of a renewal', async () => {
  const { family, bookSeries } = await prepareTuesdays(17);
  const { seriesId } = await bookSeries();
  center.desk.addMembership(family.child.crmId, { validTo: '2027-06-10' });
  await center.sync();

  const { booked } = await center.call('continueSeries', { seriesId }, family);

  expect(listDays(booked)).toEqual(['2027-06-01', '2027-06-08']);
});
