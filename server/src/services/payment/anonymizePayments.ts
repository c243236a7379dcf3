import type { Context } from '../../context';
import { deleteDocuments, updateDocuments } from '../../database/bulkWrites';
import { encodeFields } from '../../database/converter';

const EMPTY_CONTACT = { contactId: '', contactName: '', contactPhone: '' };
const EMPTY_FAMILY = { ...EMPTY_CONTACT, parentId: '', childName: '' };

/**
 * Removes the user `uid` from every purchase. An invoice that a provider has seen stays, without
 * names or numbers, for the center's accounts and the provider's later calls. Safe to repeat.
 */
export async function anonymizePayments({ db }: Context, uid: string): Promise<void> {
  const invoices = await db.collection('invoices').where('parentId', '==', uid).get();
  await Promise.all(
    invoices.docs.map(invoice =>
      invoice.data().attemptId
        ? invoice.ref.update(encodeFields(EMPTY_FAMILY))
        : invoice.ref.delete(),
    ),
  );
  await deleteDocuments(db.collection('purchaseRequests').where('parentId', '==', uid));

  // These remain where the user bought for another owner's family.
  await updateDocuments(db.collection('invoices').where('contactId', '==', uid), EMPTY_CONTACT);
  await updateDocuments(
    db.collection('purchaseRequests').where('contactId', '==', uid),
    EMPTY_CONTACT,
  );
}
