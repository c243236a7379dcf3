import { limit, orderBy, Timestamp, where } from 'firebase/firestore';
import type { FirestoreClient } from './firestoreClient';

/** The most entries of one kind that wait for staff at a time. More appear as these are handled. */
const MAX_INBOX_COUNT = 100;

export function createPaymentApi(client: FirestoreClient) {
  const getFamilyConstraints = (familyId: string, maxCount: number) => [
    where('parentId', '==', familyId),
    orderBy('createdAt', 'desc'),
    limit(maxCount),
  ];
  return {
    watchInvoice: (invoiceId: string) => client.watchDocument('invoices', invoiceId),
    watchFamilyInvoices: (familyId: string, maxCount: number) =>
      client.watchQuery('invoices', ...getFamilyConstraints(familyId, maxCount)),
    watchFamilyRequests: (familyId: string, maxCount: number) =>
      client.watchQuery('purchaseRequests', ...getFamilyConstraints(familyId, maxCount)),
    watchOpenRequests: () =>
      client.watchQuery(
        'purchaseRequests',
        where('status', '==', 'open'),
        orderBy('createdAt'),
        limit(MAX_INBOX_COUNT),
      ),
    watchPaidInvoices: (maxCount: number) =>
      client.watchQuery(
        'invoices',
        where('paidAt', '>', Timestamp.fromMillis(0)),
        orderBy('paidAt', 'desc'),
        limit(maxCount),
      ),
    watchFlaggedInvoices: () =>
      client.watchQuery('invoices', where('isFlagged', '==', true), limit(MAX_INBOX_COUNT)),
    watchUnrecordedInvoices: () =>
      client.watchQuery('invoices', where('pendingCrmWriteCount', '>', 0), limit(MAX_INBOX_COUNT)),
  };
}
