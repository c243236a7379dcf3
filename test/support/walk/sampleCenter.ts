import { loadSampleCenter } from '../../../dev/sample/loadSampleCenter';
import { SAMPLE_LOGINS } from '../../../dev/sample/logins';
import { addDays, addMonths, getCenterDay, getMonth, getWeekStart } from '../../../domain/time';
import { sendReminders } from '../../../server/src/services/notice/sendReminders';
import { getTestUrls, startStackCenter } from '../stackCenter';

const FREE_PLACE_COUNT = 6;

/**
 * The sample timetable repeats weekly, so one weekday and hour always give the same classes.
 * The day is in the future, because the security rules hide past bookings from a carer.
 */
function fixClock(center) {
  const nextMonth = addMonths(getMonth(getCenterDay(Date.now())), 1);
  const wednesday = addDays(getWeekStart(`${nextMonth}-22`), 2);
  center.setTime(wednesday, '09:30');

  // The pay page and the providers' callbacks must read the fixed clock too.
  const functionsUrl = `${center.server.url}/functions`;
  center.context.settings.PUBLIC_URL = functionsUrl;
  center.connectProviders(functionsUrl);
}

/** Finds a sample class and gives it free places. */
function prepareClass(center, dayCount, time, program) {
  const start = `${center.desk.getDayFromToday(dayCount)}T${time}:00`;
  const storedClass = [...center.crm.classes.values()].find(
    candidate => candidate.start === start && candidate.program === program,
  );
  storedClass.capacity = storedClass.booked + FREE_PLACE_COUNT;
  return storedClass;
}

/** Returns the start of the name that a screen reader gives `storedClass` in a list. */
function getClassLabel({ title, start }) {
  return `${title}, ${start.slice(11, 16)}`;
}

/** Loads the sample center, and gives its parent a class today, a series, a waitlist entry and a carer. */
export async function startSampleCenter() {
  const center = await startStackCenter();
  fixClock(center);
  await loadSampleCenter(center.context, center.crm, getTestUrls().appUrl);

  const teacherClass = prepareClass(center, 0, '11:30', 'music');
  const todayClass = prepareClass(center, 0, '11:30', 'art');
  const openClass = prepareClass(center, 1, '13:30', 'music');
  const weeklyClass = prepareClass(center, 2, '13:30', 'music');
  const fullClass = prepareClass(center, 1, '18:00', 'art');
  const fullWeek = prepareClass(center, 15, '13:30', 'music');
  fullClass.booked = fullClass.capacity;
  fullWeek.booked = fullWeek.capacity;
  // Age 3–4 gets a class today to move a booking to, and no Play class tomorrow.
  prepareClass(center, 0, '15:00', 'music');
  prepareClass(center, 1, '15:00', 'play').isCancelled = true;

  const [madina, amir] = center.crm.families[0].children;
  center.crm.bookClass(madina.id, todayClass.id);
  center.desk.addMembership(amir.id);
  await center.sync();

  const parent = await center.signIn(SAMPLE_LOGINS.parent.phone);
  const callForChild = (functionName, child, input) =>
    center.call(functionName, { childId: `crm-${child.id}`, ...input }, parent);
  await callForChild('bookSeries', amir, { sessionId: weeklyClass.id });
  await callForChild('joinWaitlist', madina, { sessionId: fullClass.id });
  const pass = await callForChild('issuePass', madina);
  const carer = await center.addAdult(parent, 'carer');
  await sendReminders(center.context);

  return {
    center,
    carerPhone: carer.phone,
    passToken: pass.token,
    teacherClassLabel: getClassLabel(teacherClass),
    bookedClassLabel: getClassLabel(todayClass),
    openClassLabel: getClassLabel(openClass),
    fullClassLabel: getClassLabel(fullClass),
  };
}
