import { FieldValue, type WriteBatch } from 'firebase-admin/firestore';
import type { Context } from '../../context';
import { encodeFields } from '../../database/converter';
import { readByIds, readDocument, readRequiredDocument } from '../../database/reads';
import { deliverCancellations } from '../booking/deliverCancellations';
import type { Delivery, Settlement } from '../crmQueue/delivery';
import { setActivityDocuments, updateActivityDocuments } from '../family/activityWrites';
import {
  buildMembership,
  buildMembershipTombstone,
  getMembershipReference,
  isTombstone,
} from './paidMembership';

function decrementPendingWrites({ db }: Context, batch: WriteBatch, invoiceId: string): void {
  batch.update(
    db.collection('invoices').doc(invoiceId),
    encodeFields({ pendingCrmWriteCount: FieldValue.increment(-1) }),
  );
}

export async function deliverSale(
  context: Context,
  { write, crmChildId }: Delivery<'sale'>,
): Promise<Settlement> {
  const { reference, invoiceId } = write;
  const invoice = await readRequiredDocument(context.db.collection('invoices').doc(invoiceId));
  const { provider, classes, amount } = invoice;
  if (!provider) throw new Error(`Invoice has no provider: invoiceId=${invoiceId}`);

  const { packageId, packageTitle, validFrom, validTo } = buildMembership(invoice);
  const { membershipId } = await context.crm.call('recordSale', {
    reference,
    invoiceId,
    childId: crmChildId,
    packageId,
    packageTitle,
    classes,
    validFrom,
    validTo,
    amount,
    provider,
  });

  const membershipReference = getMembershipReference(context, invoiceId);
  const membership = await readDocument(membershipReference);
  return {
    addWrites(batch) {
      decrementPendingWrites(context, batch, invoiceId);
      // A tombstone keeps `crmId: null` until the void is delivered.
      if (membership && !isTombstone(membership)) {
        const { id, childId } = membership;
        updateActivityDocuments(context, batch, 'memberships', [
          { id, childId, crmId: membershipId },
        ]);
      }
      return [membershipReference];
    },
  };
}

/** The queue is ordered, so the bookings that were pending at the refund are settled by now. */
async function deliverDeferredCancellations(
  context: Context,
  delivery: Delivery<'voidSale'>,
): Promise<Settlement[]> {
  const { reference, pendingBookingIds } = delivery.write;
  const bookings = await readByIds(context.db.collection('bookings'), pendingBookingIds);
  const settlements: Settlement[] = [];
  for (const { sessionId, start, status, source, pendingAction } of bookings) {
    if (status !== 'booked' || source !== 'app' || pendingAction) continue;
    // The list can differ in the next attempt, and a repeated reference gets its first outcome.
    const write: Delivery<'cancel'>['write'] = {
      kind: 'cancel',
      reference: `${reference}-${sessionId}`,
      items: [{ sessionId, start, isLate: false }],
    };
    settlements.push(await deliverCancellations(context, { ...delivery, write }));
  }
  return settlements;
}

export async function deliverSaleVoid(
  context: Context,
  delivery: Delivery<'voidSale'>,
): Promise<Settlement> {
  const { reference, invoiceId } = delivery.write;
  const invoice = await readRequiredDocument(context.db.collection('invoices').doc(invoiceId));
  const cancellations = await deliverDeferredCancellations(context, delivery);
  await context.crm.call('voidSale', { reference, invoiceId });

  const membershipReference = getMembershipReference(context, invoiceId);
  return {
    addWrites(batch) {
      decrementPendingWrites(context, batch, invoiceId);
      setActivityDocuments(context, batch, 'memberships', [
        buildMembershipTombstone(invoice, reference),
      ]);
      return [
        membershipReference,
        ...cancellations.flatMap(cancellation => cancellation.addWrites(batch)),
      ];
    },
  };
}
