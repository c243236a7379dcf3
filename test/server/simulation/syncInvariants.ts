import { pick } from 'es-toolkit';
import { HOUR_MS } from '../../../domain/time';
import { getClassStart } from './model';

// These hold once the center has settled. `database` has every document, by collection name.

const MEMBERSHIP_FIELDS = ['total', 'remaining', 'validFrom', 'validTo'];
const AUTO_BOOKING_LEAD_MS = 12 * HOUR_MS;

function listCrmPlaces({ bookings, classes }) {
  return [...bookings.values()].filter(
    ({ status, classId }) => status !== 'cancelled' && !classes.get(classId).isCancelled,
  );
}

function listAppPlaces(bookings) {
  return bookings.filter(
    ({ status, isCancelledLate }) => status !== 'cancelled' || isCancelledLate,
  );
}

function expectSameEntries(appEntries, crmEntries) {
  expect(Object.fromEntries(appEntries)).toEqual(Object.fromEntries(crmEntries));
  expect(appEntries).toHaveLength(crmEntries.length);
}

export function expectSameClasses({ center }, { sessions }) {
  const fieldNames = ['booked', 'capacity', 'isCancelled'];
  expectSameEntries(
    sessions.map(session => [session.id, pick(session, [...fieldNames, 'start'])]),
    [...center.crm.classes.values()].map(lesson => [
      lesson.id,
      { ...pick(lesson, fieldNames), start: getClassStart(lesson) },
    ]),
  );
}

export function expectSameBookings(simulation, { bookings = [] }) {
  const { crm } = simulation.center;
  expectSameEntries(
    listAppPlaces(bookings).map(({ id, status, isCancelledLate, start }) => [
      id,
      { status: isCancelledLate ? 'late_cancelled' : status, start },
    ]),
    listCrmPlaces(crm).map(({ childId, classId, status }) => [
      `${simulation.findChild(childId).id}_${classId}`,
      { status, start: getClassStart(crm.classes.get(classId)) },
    ]),
  );
}

export function expectSameRosters({ center }, { rosters = [] }) {
  expectSameEntries(
    rosters
      .filter(({ id }) => !center.crm.classes.get(id).isCancelled)
      .flatMap(({ id, statuses = {} }) =>
        Object.entries(statuses).map(([childId, status]) => [`${childId} in ${id}`, status]),
      ),
    listCrmPlaces(center.crm)
      .filter(({ status }) => status !== 'late_cancelled')
      .map(({ childId, classId, status }) => [`${childId} in ${classId}`, status]),
  );
}

export function expectSameMemberships(simulation, { memberships }) {
  expectSameEntries(
    memberships.map(membership => [
      membership.crmId,
      pick(membership, [...MEMBERSHIP_FIELDS, 'suspension', 'childId', 'parentId']),
    ]),
    simulation.center.crm.memberships.map(membership => {
      const child = simulation.findChild(membership.childId);
      return [
        membership.id,
        {
          ...pick(membership, MEMBERSHIP_FIELDS),
          suspension: membership.suspension ?? null,
          childId: child.id,
          parentId: child.parent.uid,
        },
      ];
    }),
  );
}

export function expectNoClassOverCapacity(_, { sessions, bookings = [] }) {
  const places = listAppPlaces(bookings);
  const overbookedSessions = sessions.filter(
    ({ id, booked, capacity }) =>
      booked > capacity || places.filter(({ sessionId }) => sessionId === id).length > capacity,
  );
  expect({ overbookedSessions }).toEqual({ overbookedSessions: [] });
}

export function expectWaitlistsServed({ center }, database) {
  const { sessions, waitlistEntries = [] } = database;
  const unservedSessions = sessions.filter(
    ({ waitlistTickets = [], booked, capacity, start }) =>
      waitlistTickets.length > 0 && booked < capacity && start - center.now >= AUTO_BOOKING_LEAD_MS,
  );
  expect({ unservedSessions }).toEqual({ unservedSessions: [] });
  expect(sessions.flatMap(({ waitlistTickets = [] }) => waitlistTickets).sort()).toEqual(
    waitlistEntries.map(({ ticket }) => ticket).sort(),
  );
}

export function expectNothingPending(_, database) {
  const { crmQueues = [], bookings = [], rosters = [] } = database;
  const { invoices = [], paymentAttempts = [], syncMarks = [] } = database;
  const pendingDocuments = [
    ...crmQueues.filter(({ writes }) => writes.length > 0),
    ...bookings.filter(({ pendingAction }) => pendingAction),
    ...rosters.filter(({ pendingStatuses = {} }) => Object.keys(pendingStatuses).length > 0),
    ...invoices.filter(invoice => invoice.pendingCrmWriteCount !== 0),
    ...paymentAttempts.filter(({ isReversalDue }) => isReversalDue),
    ...syncMarks,
  ];
  expect({ pendingDocuments }).toEqual({ pendingDocuments: [] });
}
