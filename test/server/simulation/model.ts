import { sortBy, sumBy } from 'es-toolkit';
import { toInstant } from '../../../domain/time';

export function getClassStart({ start }) {
  return toInstant(...start.split('T'));
}

/** What the simulation knows to be true. It shares no booking rule with the product. */
export class Model {
  /** The fake CRM's booking objects whose current booking the desk made. */
  deskBookings = new Set();
  /** How many more syncs the app needs to learn of a change by staff, by CRM child id. */
  requiredSyncCounts = new Map();
  /** True from a fault or a move of the clock until the next undisturbed full sync. */
  isSyncOverdue = false;
  /** Debits that a provider holds as successful: `{ invoiceId, provider, transaction, isRefunded }`. */
  charges = [];
  /** Check-ins that the app accepted: `{ child, lesson }`. */
  checkIns = [];

  constructor(crm) {
    this.crm = crm;
  }

  recordStaffChange(crmChildId, syncCount = 1) {
    const previousCount = this.requiredSyncCounts.get(crmChildId) ?? 0;
    this.requiredSyncCounts.set(crmChildId, Math.max(previousCount, syncCount));
  }

  hasUnsyncedStaffChange(crmChildId) {
    return this.requiredSyncCounts.get(crmChildId) > 0;
  }

  recordUndisturbedSync() {
    this.isSyncOverdue = false;
    for (const [crmChildId, count] of this.requiredSyncCounts) {
      this.requiredSyncCounts.set(crmChildId, Math.max(0, count - 1));
    }
  }

  /** A desk booking that is cancelled and then made again in the app is an app booking. */
  forgetCancelledDeskBookings() {
    for (const booking of this.deskBookings) {
      if (booking.status.endsWith('cancelled')) this.deskBookings.delete(booking);
    }
  }

  countUsableClasses(crmChildId, today) {
    return sumBy(
      this.crm.memberships.filter(
        ({ childId, validTo, suspension }) =>
          childId === crmChildId && validTo >= today && !suspension,
      ),
      ({ remaining }) => remaining,
    );
  }

  /** Returns the CRM's bookings that it has yet to charge, in date order. */
  listUnchargedBookings() {
    return sortBy(
      [...this.crm.bookings.values()].filter(
        ({ status, classId }) =>
          ['booked', 'late_cancelled'].includes(status) &&
          !this.crm.classes.get(classId).isCancelled,
      ),
      [({ classId }) => this.crm.classes.get(classId).start],
    );
  }

  /** Charges every uncharged booking to a copy of `memberships`. Returns the places that find no class left. */
  listUnpaidBookings(memberships = this.crm.memberships) {
    const balances = sortBy(memberships, ['validTo']).map(membership => ({ ...membership }));
    const unpaidBookings = [];
    for (const booking of this.listUnchargedBookings()) {
      const day = this.crm.classes.get(booking.classId).start.slice(0, 10);
      const balance = balances.find(
        ({ childId, remaining, suspension, validFrom, validTo }) =>
          childId === booking.childId &&
          remaining > 0 &&
          !suspension &&
          validFrom <= day &&
          day <= validTo,
      );
      if (balance) balance.remaining--;
      else if (booking.status === 'booked') unpaidBookings.push(booking);
    }
    return unpaidBookings;
  }
}
