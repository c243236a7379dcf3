import { getPaidMembershipId, type Membership } from '../../../../domain/membership/membership';
import { getMembershipDates, type Invoice } from '../../../../domain/payment/invoice';
import type { Context } from '../../context';

export function getMembershipReference({ db }: Context, invoiceId: string) {
  return db.collection('memberships').doc(getPaidMembershipId(invoiceId));
}

export function buildMembership(invoice: Invoice): Membership {
  if (invoice.paidAt === null) throw new Error(`Invoice is not paid: invoiceId=${invoice.id}`);
  return {
    id: getPaidMembershipId(invoice.id),
    childId: invoice.childId,
    parentId: invoice.parentId,
    packageId: invoice.membershipPackageId,
    packageTitle: invoice.packageTitle,
    total: invoice.classes,
    remaining: invoice.classes,
    ...getMembershipDates(invoice.paidAt, invoice.validDays),
    suspension: null,
    invoiceId: invoice.id,
    crmId: null,
  };
}

/**
 * Returns what replaces a refunded membership; a pull in flight would recreate a deleted one.
 * It has no owner, so no query finds it. Sync skips it while `crmId` is null, and deletes it afterwards.
 */
export function buildMembershipTombstone(invoice: Invoice, crmId: string | null): Membership {
  return { ...buildMembership(invoice), childId: '', parentId: '', remaining: 0, crmId };
}

export function isTombstone({ childId }: Pick<Membership, 'childId'>): boolean {
  return childId === '';
}
