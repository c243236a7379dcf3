import type { Context } from '../../context';
import { encodeFields } from '../../database/converter';

const EMPTY_CONTACT = { contactId: '', contactName: '', contactPhone: '' };
const EMPTY_FAMILY = { ...EMPTY_CONTACT, parentId: '', childName: '' };

/**
 * Removes the user `uid` from every purchase. An invoice that a provider has seen stays, without
 * names or numbers, for the center's accounts and the provider's later calls. Safe to repeat.
 */
export async function anonymizePayments(
  { db }: Context,
  uid: string,
): Promise<void> {
  const [invoices, requests] = await Promise.all([
    db.collection('invoices').where('parentId', '==', uid).get(),
    db.collection('purchaseRequests').where('parentId', '==', uid).get(),
  ]);
  await Promise.all([
    ...invoices.docs.map(invoice =>
      invoice.data().attemptId
        ? invoice.ref.update(encodeFields(EMPTY_FAMILY))
        : invoice.ref.delete(),
    ),
    ...requests.docs.map(request => request.ref.delete()),
  ]);

  // These remain where the user bought for another owner's family.
  for (const name of ['invoices', 'purchaseRequests'] as const) {
    const { docs } = await db
      .collection(name)
      .where('contactId', '==', uid)
      .get();
    await Promise.all(
      docs.map(({ ref }) => ref.update(encodeFields(EMPTY_CONTACT))),
    );
  }
}
