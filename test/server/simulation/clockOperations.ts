import { getBookingId } from '../../../domain/booking/booking';
import { addDays, MINUTE_MS } from '../../../domain/time';
import { sendReminders } from '../../../server/src/services/notice/sendReminders';
import { retryReversals } from '../../../server/src/services/payment/reversals';
import { runSyncIfIdle } from '../../../server/src/services/sync/runSync';
import { getClassStart } from './model';
import {
  expectNoneReleased,
  expectUnpaidVisitsFlagged,
  listProtectedBookings,
} from './paymentInvariants';

export const SYNC_INTERVAL_MS = 10 * MINUTE_MS;

const PUBLISHED_DAY_COUNT = 14;
const CLASS_CAPACITY = 2;

/** The first two overlap, so that bookings can clash. */
const WEEKLY_CLASSES = [
  { dayIndex: 1, time: '10:00' },
  { dayIndex: 1, time: '10:30' },
  { dayIndex: 2, time: '17:00' },
  { dayIndex: 3, time: '10:00' },
  { dayIndex: 5, time: '10:00' },
  { dayIndex: 5, time: '15:00' },
];

export function publishDueWeeks(simulation) {
  const { desk } = simulation.center;
  const lastDay = desk.getDayFromToday(PUBLISHED_DAY_COUNT);
  while (simulation.firstUnpublishedDay <= lastDay) {
    const weekStart = simulation.firstUnpublishedDay;
    WEEKLY_CLASSES.forEach(({ dayIndex, time }, index) =>
      desk.addClass({
        day: addDays(weekStart, dayIndex),
        time,
        capacity: CLASS_CAPACITY,
        seriesId: `weekly-${index}`,
      }),
    );
    simulation.firstUnpublishedDay = addDays(weekStart, 7);
  }
}

async function runScheduledFunctions(simulation, scope) {
  const { center, model } = simulation;
  const { context } = center;
  await retryReversals(context);
  const protectedBookings = listProtectedBookings(
    simulation,
    await simulation.readQueuedChildIds(),
  );
  const hasRun = await runSyncIfIdle(context, scope);
  if (!simulation.isInterleaved) expectNoneReleased(protectedBookings);
  if (hasRun && simulation.isUndisturbed()) model.recordUndisturbedSync();
  await sendReminders(context);
}

export function runFullSync(simulation) {
  return runScheduledFunctions(simulation, 'full');
}

export function runAudit(simulation) {
  return runScheduledFunctions(simulation, 'audit');
}

async function checkIn(simulation, child, lesson) {
  const { center, model, staff } = simulation;
  const bookingId = getBookingId(child.id, lesson.id);
  simulation.logDetail(bookingId);
  await center.call('checkIn', { bookingId }, staff);
  if (!model.hasUnsyncedStaffChange(simulation.getCrmChildId(child))) {
    model.checkIns.push({ child, lesson });
  }
}

/** Most children whose pass shows the class as covered come to it. */
async function checkInArrivals(simulation, lesson) {
  for (const child of await simulation.listBookedChildren(lesson)) {
    const visit = await simulation.scanPass(child, lesson);
    if (visit?.isCovered && simulation.random.datatype.boolean(0.8)) {
      await simulation.runOperation(checkIn, child, lesson);
    }
  }
}

/** The CRM's missed-class policy: it charges whoever was not checked in. */
function chargeStartedClasses({ center, model }) {
  for (const { childId, classId } of model.listUnchargedBookings()) {
    if (getClassStart(center.crm.classes.get(classId)) <= center.now) {
      center.crm.setBookingStatus(childId, classId, 'missed');
    }
  }
}

async function syncAt(simulation, instant) {
  simulation.center.now = Math.max(simulation.center.now, instant);
  simulation.model.isSyncOverdue = true;
  publishDueWeeks(simulation);
  await simulation.runOperation(runFullSync);
}

/** Moves the clock and holds the classes on the way. Of the ten-minute syncs, it runs the last one and the one before each class. */
export async function advanceClock(simulation, durationMs) {
  const { center, model } = simulation;
  const end = center.now + durationMs;
  for (;;) {
    const [lesson] = simulation.listUpcomingClasses();
    const start = lesson && getClassStart(lesson);
    if (!lesson || start > end) break;

    await syncAt(simulation, start - SYNC_INTERVAL_MS);
    // An operation that was interleaved with the sync may have changed the schedule.
    const [nextLesson] = simulation.listUpcomingClasses();
    if (nextLesson !== lesson || getClassStart(lesson) !== start) continue;

    center.now = start;
    model.isSyncOverdue = true;
    await expectUnpaidVisitsFlagged(simulation, lesson);
    await checkInArrivals(simulation, lesson);
    chargeStartedClasses(simulation);
  }
  await syncAt(simulation, end);
}
