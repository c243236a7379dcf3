import { idSchema } from '../../../../domain/contractSchemas';
import type { Invoice, PaymentProvider } from '../../../../domain/payment/invoice';
import type { PurchaseRequest } from '../../../../domain/payment/purchaseRequest';
import type { Context } from '../../context';
import type { PaymentAttempt } from '../../database/paymentCollections';
import { readDocument, readQuery } from '../../database/reads';

export type AttemptOf<Provider extends PaymentProvider> = Extract<
  PaymentAttempt,
  { provider: Provider }
>;

export function getAttemptId(provider: PaymentProvider, transactionId: string): string {
  return `${provider}-${transactionId}`;
}

export async function findAttempt<Provider extends PaymentProvider>(
  { db }: Context,
  provider: Provider,
  transactionId: string,
): Promise<AttemptOf<Provider> | undefined> {
  const attempt = await readDocument(
    db.collection('paymentAttempts').doc(getAttemptId(provider, transactionId)),
  );
  return attempt as AttemptOf<Provider> | undefined;
}

/** `invoiceId` can be any text that a payer typed. */
export async function findInvoice(
  { db }: Context,
  invoiceId: string,
): Promise<Invoice | undefined> {
  if (!idSchema.safeParse(invoiceId).success) return undefined;
  return readDocument(db.collection('invoices').doc(invoiceId));
}

/** Includes expired invoices, which a late Click payment can still pay. */
export function readUnpaidInvoices({ db }: Context, childId: string): Promise<Invoice[]> {
  return readQuery(
    db
      .collection('invoices')
      .where('childId', '==', childId)
      .where('status', 'in', ['pending', 'failed']),
  );
}

export function readOpenRequests({ db }: Context, childId: string): Promise<PurchaseRequest[]> {
  return readQuery(
    db.collection('purchaseRequests').where('childId', '==', childId).where('status', '==', 'open'),
  );
}
