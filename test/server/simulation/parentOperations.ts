import { getBookingId } from '../../../domain/booking/booking';

function callAsParent({ center }, child, name, input) {
  return center.call(name, input, child.parent);
}

/** Calls a function that takes a child and a class. */
function callForClass(simulation, name, child, lesson, input = {}) {
  simulation.logDetail(`${child.id} ${lesson.id}`);
  return callAsParent(simulation, child, name, {
    childId: child.id,
    sessionId: lesson.id,
    ...input,
  });
}

/** What the parent was told is confirmed must be so in the CRM. */
function expectConfirmedPlace(simulation, result, child, lesson, isBooked) {
  const { center, model, isInterleaved } = simulation;
  const crmId = simulation.getCrmChildId(child);
  if (!result.isConfirmed || isInterleaved) return;
  if (model.hasUnsyncedStaffChange(crmId)) return;
  const status = center.crm.findBooking(crmId, lesson.id)?.status;
  expect({ classId: lesson.id, isBooked: status === 'booked' }).toEqual({
    classId: lesson.id,
    isBooked,
  });
}

async function pickChildDocument(simulation, collectionName) {
  const document = simulation.pickItem(await simulation.readCollection(collectionName));
  simulation.logDetail(document.id);
  const child = simulation.children.find(({ id }) => id === document.childId);
  return { document, child };
}

export async function bookClass(simulation) {
  const child = simulation.pickChild();
  const lesson = simulation.pickUpcomingClass();
  const result = await callForClass(simulation, 'bookClass', child, lesson);
  expectConfirmedPlace(simulation, result, child, lesson, true);
}

/** Tries to get two classes for the last one of a package. */
export async function bookBeyondPackage(simulation) {
  const { center, model } = simulation;
  const today = center.desk.getDayFromToday(0);
  const child = simulation.pickItem(
    simulation.children.filter(
      candidate => model.countUsableClasses(simulation.getCrmChildId(candidate), today) === 1,
    ),
  );
  for (const lesson of simulation.listUpcomingClasses().slice(0, 2)) {
    await callForClass(simulation, 'bookClass', child, lesson);
  }
}

export async function bookSeries(simulation) {
  const { center, random } = simulation;
  const until = random.helpers.maybe(() =>
    center.desk.getDayFromToday(random.number.int({ min: 7, max: 42 })),
  );
  const child = simulation.pickChild();
  const lesson = simulation.pickUpcomingClass();
  await callForClass(simulation, 'bookSeries', child, lesson, { until });
}

export async function continueSeries(simulation) {
  const { document, child } = await pickChildDocument(simulation, 'series');
  await callAsParent(simulation, child, 'continueSeries', { seriesId: document.id });
}

export async function cancelSeries(simulation) {
  const { center, random } = simulation;
  const from = center.desk.getDayFromToday(random.number.int(10));
  const { document, child } = await pickChildDocument(simulation, 'series');
  await callAsParent(simulation, child, 'cancelSeries', { seriesId: document.id, from });
}

export async function cancelBooking(simulation) {
  const { child, lesson } = simulation.pickUpcomingBooking();
  const result = await callAsParent(simulation, child, 'cancelBooking', {
    bookingId: getBookingId(child.id, lesson.id),
  });
  expectConfirmedPlace(simulation, result, child, lesson, false);
}

export async function moveBooking(simulation) {
  const { child, lesson } = simulation.pickUpcomingBooking();
  const target = simulation.pickUpcomingClass();
  simulation.logDetail(`to ${target.id}`);
  const result = await callAsParent(simulation, child, 'moveBooking', {
    bookingId: getBookingId(child.id, lesson.id),
    sessionId: target.id,
  });
  expectConfirmedPlace(simulation, result, child, lesson, false);
  expectConfirmedPlace(simulation, result, child, target, true);
}

export async function joinWaitlist(simulation) {
  const child = simulation.pickChild();
  const lesson = simulation.pickUpcomingClass(({ booked, capacity }) => booked >= capacity);
  await callForClass(simulation, 'joinWaitlist', child, lesson);
}

export async function leaveWaitlist(simulation) {
  const { document, child } = await pickChildDocument(simulation, 'waitlistEntries');
  await callAsParent(simulation, child, 'leaveWaitlist', {
    childId: child.id,
    sessionId: document.sessionId,
  });
}

export async function pullToRefresh(simulation) {
  const child = simulation.pickChild();
  simulation.logDetail(child.id);
  await callAsParent(simulation, child, 'syncCrm', {});
}
