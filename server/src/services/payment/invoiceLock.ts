import type { DocumentSnapshot, WriteBatch } from 'firebase-admin/firestore';
import type { Invoice, PaymentProvider } from '../../../../domain/payment/invoice';
import { Refusal } from '../../../../domain/refusal';
import type { Instant } from '../../../../domain/time';
import type { Context } from '../../context';
import { encodeFields } from '../../database/converter';
import { commitOrConflict, retryOnConflict, setIfUnchanged } from '../../database/optimisticWrites';
import type { PaymentAttempt } from '../../database/paymentCollections';
import { readRequiredDocument } from '../../database/reads';
import { runWithChildLock, type ChildLock } from '../crmQueue/childLock';
import { getAttemptId, type AttemptOf } from './paymentReads';

interface AttemptKey<Provider extends PaymentProvider> {
  invoiceId: string;
  provider: Provider;
  transactionId: string;
}

/** An invoice and one of its attempts, and the means to change both atomically. */
export interface InvoiceLock<Attempt = PaymentAttempt> {
  invoice: Invoice;
  /** Undefined until the attempt begins. */
  attempt: Attempt | undefined;
  /** Null if the family's account has been deleted. */
  childLock: ChildLock | null;
  now: Instant;
  updateInvoice(fields: Partial<Invoice>): void;
  /** Call at most once. */
  saveAttempt(attempt: PaymentAttempt): void;
}

export function addInvoiceUpdate(
  { db }: Context,
  batch: WriteBatch,
  invoiceId: string,
  fields: Partial<Invoice>,
): void {
  batch.update(db.collection('invoices').doc(invoiceId), encodeFields(fields));
}

/**
 * Runs `plan` under the lock of the invoice's child, which serializes it with every other payment,
 * booking and deletion. `plan` can run more than once; if it throws, nothing is written.
 */
export async function runWithInvoiceLock<Provider extends PaymentProvider, T>(
  context: Context,
  { invoiceId, provider, transactionId }: AttemptKey<Provider>,
  plan: (lock: InvoiceLock<AttemptOf<Provider>>) => T | Promise<T>,
): Promise<T> {
  const { db } = context;
  const invoiceReference = db.collection('invoices').doc(invoiceId);
  const attemptReference = db
    .collection('paymentAttempts')
    .doc(getAttemptId(provider, transactionId));

  async function runPlan(batch: WriteBatch, childLock: ChildLock | null) {
    const snapshots = await db.getAll(invoiceReference, attemptReference);
    const invoice = snapshots[0]?.data() as Invoice;
    const attemptSnapshot = snapshots[1] as DocumentSnapshot<PaymentAttempt>;
    return plan({
      invoice,
      attempt: attemptSnapshot.data() as AttemptOf<Provider> | undefined,
      childLock: invoice.parentId ? childLock : null,
      now: context.getNow(),
      updateInvoice: fields => addInvoiceUpdate(context, batch, invoiceId, fields),
      saveAttempt: attempt => setIfUnchanged(batch, attemptSnapshot, attempt),
    });
  }

  const { childId } = await readRequiredDocument(invoiceReference);
  try {
    const { result } = await runWithChildLock(context, childId, childLock =>
      runPlan(childLock.batch, childLock),
    );
    return result;
  } catch (error) {
    const isChildMissing = error instanceof Refusal && error.reason === 'child_not_found';
    if (!isChildMissing) throw error;
  }

  // A provider can call after account deletion. The attempt's precondition then serializes its calls.
  return retryOnConflict(async () => {
    const batch = db.batch();
    const result = await runPlan(batch, null);
    await commitOrConflict(batch);
    return result;
  });
}

/** Like `runWithInvoiceLock`, for an attempt that exists. `plan` gets its current version. */
export function runWithAttemptLock<Provider extends PaymentProvider, T>(
  context: Context,
  key: AttemptKey<Provider>,
  plan: (lock: InvoiceLock, attempt: AttemptOf<Provider>) => T | Promise<T>,
): Promise<T> {
  return runWithInvoiceLock(context, key, lock => {
    if (!lock.attempt) throw new Error(`Attempt not found: transactionId=${key.transactionId}`);
    return plan(lock, lock.attempt);
  });
}
