import { HOUR_MS } from '../../../domain/time';
import { buildMembership } from '../../../server/src/services/payment/paidMembership';
import { getClassStart } from './model';

/*
 * "No child reaches a class that was not paid for" is three checks:
 *
 * 1. expectImminentBookingsPaid: the app holds no unpaid place in the next 48 hours. While a fault
 *    delays the sync, it adds none, except by delivering writes that the fault left queued.
 * 2. expectUnpaidVisitsFlagged: the app never releases a desk booking, and can release nothing
 *    during an outage. If such a place is unpaid when the class starts, the pass says so.
 * 3. expectCheckInsRecorded: no accepted check-in is lost on its way to the CRM.
 *
 * All three exempt a child whose records staff changed after the last undisturbed sync,
 * because the app cannot know of that change.
 */

const RELEASE_LEAD_MS = 48 * HOUR_MS;

export function listUnpaidImminentBookings({ center, model }) {
  return model.listUnpaidBookings().filter(booking => {
    const leadMs = getClassStart(center.crm.classes.get(booking.classId)) - center.now;
    return leadMs > 0 && leadMs <= RELEASE_LEAD_MS && !model.deskBookings.has(booking);
  });
}

/** Holds after every operation. `before` has the `unpaidBookings` and the `queuedChildIds` at its start. */
export function expectImminentBookingsPaid(simulation, before) {
  const { model, queuedChildIds } = simulation;
  const isAwaitingSync = booking =>
    model.isSyncOverdue &&
    (before.unpaidBookings.includes(booking) ||
      [...before.queuedChildIds, ...queuedChildIds].includes(booking.childId));
  const unpaidAppBookings = listUnpaidImminentBookings(simulation).filter(
    booking => !isAwaitingSync(booking) && !model.hasUnsyncedStaffChange(booking.childId),
  );
  expect({ unpaidAppBookings }).toEqual({ unpaidAppBookings: [] });
}

/** Returns the CRM's memberships as they will be once it has every sale and refund. */
async function listPaidMemberships(simulation) {
  const { memberships } = simulation.center.crm;
  const invoices = await simulation.readCollection('invoices');
  const appMemberships = invoices
    .filter(({ status, refundedAt }) => status === 'paid' && !refundedAt)
    .map(
      invoice =>
        memberships.find(({ invoiceId }) => invoiceId === invoice.id) ?? {
          ...buildMembership(invoice),
          childId: simulation.getCrmChildId({ id: invoice.childId }),
        },
    );
  return [...memberships.filter(({ invoiceId }) => !invoiceId), ...appMemberships];
}

/** Holds at the start of every class, whatever has failed. */
export async function expectUnpaidVisitsFlagged(simulation, lesson) {
  const { model } = simulation;
  const unpaidBookings = model
    .listUnpaidBookings(await listPaidMemberships(simulation))
    .filter(({ classId }) => classId === lesson.id)
    .filter(({ childId }) => !model.hasUnsyncedStaffChange(childId));

  const unpaidButShownCovered = [];
  for (const booking of unpaidBookings) {
    const child = simulation.findChild(booking.childId);
    const visit = await simulation.scanPass(child, lesson);
    if (visit?.isCovered) unpaidButShownCovered.push(booking);
  }
  expect({ unpaidButShownCovered }).toEqual({ unpaidButShownCovered: [] });
}

/** A teacher may have corrected the mark since, but the CRM must not hold the visit as cancelled. */
export function expectCheckInsRecorded(simulation) {
  const { center, model } = simulation;
  const lostCheckIns = model.checkIns
    .map(({ child, lesson }) => [simulation.getCrmChildId(child), lesson.id])
    .filter(ids => {
      const booking = center.crm.findBooking(...ids);
      return !booking || booking.status === 'cancelled';
    });
  expect({ lostCheckIns }).toEqual({ lostCheckIns: [] });
}

/** Returns the paid and the desk-made bookings of the children who have no queued write. */
export function listProtectedBookings({ model }, queuedChildIds) {
  const unpaidBookings = model.listUnpaidBookings();
  return model
    .listUnchargedBookings()
    .filter(({ childId }) => !queuedChildIds.includes(childId))
    .filter(booking => model.deskBookings.has(booking) || !unpaidBookings.includes(booking));
}

export function expectNoneReleased(protectedBookings) {
  const wronglyReleased = protectedBookings.filter(({ status }) => status === 'cancelled');
  expect({ wronglyReleased }).toEqual({ wronglyReleased: [] });
}

/** A paid invoice has one charge and one membership on each side. Any other invoice has none. */
export function expectOneMembershipPerPayment({ center, model }, database) {
  const { invoices = [], memberships = [] } = database;
  const keptCharges = model.charges.filter(
    ({ isRefunded, transaction }) =>
      !isRefunded && !center.clickApi.reversedPaydocIds.includes(transaction.click_paydoc_id),
  );

  for (const { id, status, refundedAt, flags } of invoices) {
    const countRows = rows => rows.filter(row => row.invoiceId === id).length;
    const expectedCount = status === 'paid' && !refundedAt ? 1 : 0;
    expect({
      id,
      appCount: countRows(memberships),
      crmCount: countRows(center.crm.memberships),
    }).toEqual({ id, appCount: expectedCount, crmCount: expectedCount });

    // Click refuses to repeat a reversal whose response was lost. The flag hands the invoice to staff.
    if (flags.some(({ reason }) => reason === 'reversal_failed')) continue;
    expect({ id, chargeCount: countRows(keptCharges) }).toEqual({ id, chargeCount: expectedCount });
  }
}
