import { remove } from 'es-toolkit';
import { ATTENDANCE_STATUSES } from '../../../domain/teacher/roster';
import { DAY_MS, formatCenterDateTime, HOUR_MS, MINUTE_MS } from '../../../domain/time';
import { getClassStart } from './model';

function pickChildForChange(simulation) {
  const crmId = simulation.pickItem(
    simulation.children.flatMap(child => simulation.getCrmChildId(child) ?? []),
  );
  simulation.logDetail(crmId);
  simulation.model.recordStaffChange(crmId);
  return crmId;
}

function pickClassForChange(simulation) {
  const lesson = simulation.pickUpcomingClass();
  simulation.logDetail(lesson.id);
  for (const child of simulation.children) {
    simulation.model.recordStaffChange(simulation.getCrmChildId(child));
  }
  return lesson;
}

function pickMembership(simulation, isCandidate = () => true) {
  const { crm, desk } = simulation.center;
  const membership = simulation.pickItem(
    crm.memberships.filter(({ validTo }) => validTo >= desk.getDayFromToday(0)).filter(isCandidate),
  );
  simulation.logDetail(`${membership.childId} ${membership.id}`);
  return membership;
}

export function bookAtDesk(simulation) {
  const { crm } = simulation.center;
  const crmId = pickChildForChange(simulation);
  const lesson = simulation.pickUpcomingClass(
    ({ id }) => crm.findBooking(crmId, id)?.status !== 'booked',
  );
  simulation.logDetail(lesson.id);
  if (crm.bookClass(crmId, lesson.id) === null) {
    simulation.model.deskBookings.add(crm.findBooking(crmId, lesson.id));
  }
}

export function cancelAtDesk(simulation) {
  const { child, lesson } = simulation.pickUpcomingBooking();
  const crmId = simulation.getCrmChildId(child);
  simulation.center.crm.setBookingStatus(crmId, lesson.id, 'cancelled');
  simulation.model.recordStaffChange(crmId);
}

export function sellAtDesk(simulation) {
  const { desk } = simulation.center;
  desk.addMembership(pickChildForChange(simulation), {
    total: 2,
    remaining: 2,
    validTo: desk.getDayFromToday(20),
  });
}

export function editMembership(simulation) {
  const membership = pickMembership(simulation);
  const fields = simulation.pickItem([
    { remaining: Math.max(0, membership.remaining - 1) },
    { suspension: membership.suspension ? null : 'frozen' },
    { validTo: simulation.center.desk.getDayFromToday(1) },
  ]);
  simulation.logDetail(JSON.stringify(fields));
  Object.assign(membership, fields);
  simulation.model.recordStaffChange(membership.childId);
}

export function deleteDeskMembership(simulation) {
  const { crm } = simulation.center;
  const membership = pickMembership(simulation, ({ invoiceId }) => !invoiceId);
  crm.memberships = crm.memberships.filter(({ id }) => id !== membership.id);
  // A row counts as gone when two complete pulls lack it.
  simulation.model.recordStaffChange(membership.childId, 2);
}

export function moveChildToAnotherFamily(simulation) {
  const { families } = simulation.center.crm;
  const crmId = pickChildForChange(simulation);
  const child = simulation.findChild(crmId);
  const source = families.find(({ children }) => children.some(({ id }) => id === crmId));
  const target = simulation.pickItem(families.filter(family => family !== source));
  simulation.logDetail(`to ${target.id}`);
  target.children.push(...remove(source.children, ({ id }) => id === crmId));
  child.parent = simulation.parents.find(({ phone }) => target.phones.includes(phone));
}

export function cancelClass(simulation) {
  pickClassForChange(simulation).isCancelled = true;
}

export function rescheduleClass(simulation) {
  const { center, random } = simulation;
  const lesson = pickClassForChange(simulation);
  const takenStarts = [...center.crm.classes.values()].map(getClassStart);
  const start = getClassStart(lesson) + random.number.int({ min: -48, max: 48 }) * HOUR_MS;
  if (start <= center.now || takenStarts.includes(start)) return;
  lesson.start = formatCenterDateTime(start);
  lesson.end = formatCenterDateTime(start + 45 * MINUTE_MS);
  simulation.logDetail(`to ${lesson.start}`);
}

export function increaseCapacity(simulation) {
  const lesson = simulation.pickUpcomingClass();
  simulation.logDetail(lesson.id);
  lesson.capacity++;
}

export async function correctAttendance(simulation) {
  const { center, model, teacher } = simulation;
  const { childId, classId } = simulation.pickItem(
    [...center.crm.bookings.values()].filter(booking => {
      const start = getClassStart(center.crm.classes.get(booking.classId));
      return center.now - 3 * DAY_MS < start && start <= center.now;
    }),
  );
  const status = simulation.pickItem(ATTENDANCE_STATUSES);
  simulation.logDetail(`${childId} ${classId} ${status}`);
  model.recordStaffChange(childId);
  await center.call('markAttendance', { sessionId: classId, attendeeId: childId, status }, teacher);
}
