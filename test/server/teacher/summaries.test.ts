import { computeAverageStars } from '../../../domain/review/review';
import { recomputeFeedback } from '../../../server/src/services/teacher/feedbackSummary';
import { TEACHER } from '../../support/crmDesk';
import { setUpCenter } from '../../support/serverTests';

const center = setUpCenter();

async function readSummary() {
  return center.readDocument('teacherSummaries', (await center.signIn(TEACHER.phone)).uid);
}

describe('earnings', () => {
  const readEarnings = async () => (await readSummary()).earningsByMonth;

  test('150 000 + 150 000 − 50 000 is 250 000 after any number of syncs', async () => {
    for (const amount of [150_000, 150_000, -50_000]) center.desk.addAccrual({ amount });

    for (const scope of ['full', 'full', 'audit']) await center.sync(scope);

    expect(await readEarnings()).toEqual({ '2027-03': 250_000 });
  });

  test('an accrual on 2026-12-31 23:30 is in 2026-12, and stays after it leaves the window', async () => {
    center.desk.addAccrual({ accruedAt: '2026-12-31 23:30' });

    for (const scope of ['full', 'full', 'audit']) await center.sync(scope);

    expect(await readEarnings()).toEqual({ '2026-12': 150_000 });
  });

  test('an accrual that moves to another month changes both totals', async () => {
    const accrual = center.desk.addAccrual();
    await center.sync();
    accrual.accruedAt = '2027-02-28 12:00';

    await center.sync();

    expect(await readEarnings()).toEqual({ '2027-02': 150_000 });
  });

  test('an accrual that the CRM deletes leaves the total after two pulls', async () => {
    center.desk.addAccrual({ amount: 1000 });
    center.desk.addAccrual({ amount: 2000 });
    await center.sync();
    center.crm.accruals.pop();

    await center.sync();
    await center.sync();

    expect(await readEarnings()).toEqual({ '2027-03': 1000 });
  });
});

test('stars 5, 4 and 4 average 4.3, however often the trigger fires', async () => {
  const { uid: teacherId } = await center.signIn(TEACHER.phone);
  for (const teacherStars of [5, 4, 4]) {
    await center.context.db
      .collection('reviews')
      .doc()
      .set({ teacherId, teacherStars, lessonStars: 3 });
  }

  await Promise.all([1, 2].map(() => recomputeFeedback(center.context, { teacherId })));

  const { teacherStars, lessonStars } = await readSummary();
  expect([computeAverageStars(teacherStars), lessonStars]).toEqual([4.3, [0, 0, 3, 0, 0]]);
});
