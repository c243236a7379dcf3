import { SimpleFaker } from '@faker-js/faker';
import { range } from 'es-toolkit';
import { addDays, formatCenterDateTime, getCenterDay, type Instant } from '../../domain/time';
import type { CrmStore } from '../crm/crmStore';
import { addSampleFamilies } from './sampleFamilies';
import { addSampleSchedule } from './sampleSchedule';

const CLASS_FEE = 90_000;
const FEE_PER_CHILD = 10_000;

interface SampleOptions {
  /** 1 is three rooms, six teachers, 25 classes a day and 300 families. */
  scale?: number;
  seed?: number;
  weeksBehind?: number;
  weeksAhead?: number;
}

function addAccruals(store: CrmStore, now: Instant): void {
  const nowText = formatCenterDateTime(now);
  store.accruals = [...store.classes.values()]
    .filter(({ end, booked }) => end < nowText && booked > 0)
    .map(({ id, teacher, title, booked, end }) => ({
      id: store.createId('accrual'),
      teacherId: teacher.id,
      classId: id,
      title,
      amount: CLASS_FEE + booked * FEE_PER_CHILD,
      accruedAt: end,
    }));
}

/** Fills the fake CRM with a center that is dated from `now`. */
export function addSampleCenter(
  store: CrmStore,
  now: Instant,
  { scale = 1, seed = 1, weeksBehind = 8, weeksAhead = 12 }: SampleOptions = {},
): void {
  const faker = new SimpleFaker();
  faker.seed(seed);
  const days = range(-weeksBehind * 7, weeksAhead * 7).map(offset =>
    addDays(getCenterDay(now), offset),
  );
  const slots = addSampleSchedule(store, faker, days, 3 * scale);
  addSampleFamilies(store, faker, slots, 300 * scale, now);
  addAccruals(store, now);
}
