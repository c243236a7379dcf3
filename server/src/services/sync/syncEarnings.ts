import { groupBy, pickBy, uniq } from 'es-toolkit';
import { AggregateField, FieldValue } from 'firebase-admin/firestore';
import type { Accrual } from '../../../../domain/teacher/earnings';
import {
  addMonths,
  getCenterDay,
  getMonth,
  type Instant,
  type Month,
} from '../../../../domain/time';
import type { Context } from '../../context';
import type { CrmAccrual } from '../../gateways/crm/schemas';
import type { EmployeeUids } from './crmRows';
import { computeFingerprint, MISSING_FINGERPRINT } from './fingerprints';
import { applyMirror, type CenterPull } from './mirror';
import { createCopyMirror } from './mirrors';
import type { OneTimeTask } from './oneTimeTasks';

/** Payroll for a month is corrected during the next one, so sync follows both. */
export function getEarningsWindowStart(now: Instant): Month {
  return addMonths(getMonth(getCenterDay(now)), -1);
}

function toAccruals(crmAccruals: readonly CrmAccrual[], uids: EmployeeUids): Accrual[] {
  return crmAccruals.flatMap(({ classId, ...accrual }) => {
    const teacherId = uids.get(accrual.teacherId);
    return teacherId
      ? {
          ...accrual,
          teacherId,
          sessionId: classId,
          month: getMonth(getCenterDay(accrual.accruedAt)),
        }
      : [];
  });
}

async function recomputeMonthTotal(
  { db }: Context,
  teacherId: string,
  month: Month,
): Promise<boolean> {
  const totals = await db
    .collection('accruals')
    .where('teacherId', '==', teacherId)
    .where('month', '==', month)
    .aggregate({ count: AggregateField.count(), amount: AggregateField.sum('amount') })
    .get();
  const { count, amount } = totals.data();
  const earningsByMonth = { [month]: count > 0 ? amount : FieldValue.delete() };
  await db.collection('teacherSummaries').doc(teacherId).set({ earningsByMonth }, { merge: true });
  return true;
}

/** Copies the accruals. Returns a task for each teacher and month, which is new whenever its accruals have changed. */
export async function syncEarnings(
  context: Context,
  crmAccruals: readonly CrmAccrual[],
  uids: EmployeeUids,
  pull: CenterPull,
  now: Instant,
): Promise<OneTimeTask[]> {
  const collection = context.db.collection('accruals');
  const windowStart = getEarningsWindowStart(now);
  const window = {
    query: collection.where('month', '>=', windowStart),
    includes: ({ month }: Accrual) => month >= windowStart,
  };
  const mirror = { ...createCopyMirror(collection), window };
  const accruals = toAccruals(crmAccruals, uids);

  // The history that a first sync brings is stored without being indexed.
  const history = accruals.filter(accrual => !window.includes(accrual));
  await applyMirror(context, mirror, history, {
    time: pull.time,
    absorbedMarks: pull.absorbedMarks,
  });
  await applyMirror(context, mirror, accruals.filter(window.includes), pull);

  // A row that vanished is deleted one sync later, when the pulled rows no longer change.
  const missingRows = pickBy(
    pull.index.fingerprints[collection.id] ?? {},
    fingerprint => fingerprint === MISSING_FINGERPRINT,
  );
  const accrualsByTeacher = groupBy(accruals, accrual => accrual.teacherId);
  return [...uids.values()].flatMap(teacherId => {
    const accrualsByMonth = groupBy(accrualsByTeacher[teacherId] ?? [], accrual => accrual.month);
    return uniq([...Object.keys(accrualsByMonth), windowStart, addMonths(windowStart, 1)]).map(
      month => ({
        key: `earnings_${computeFingerprint([teacherId, month, accrualsByMonth[month], missingRows])}`,
        run: () => recomputeMonthTotal(context, teacherId, month),
      }),
    );
  });
}
