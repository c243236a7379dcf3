import { randomInt } from 'node:crypto';
import type { FunctionInput, FunctionOutput } from '../../../../domain/contract';
import type { Package } from '../../../../domain/membership/membership';
import {
  getInvoiceAppLink,
  getInvoiceState,
  INVOICE_LIFETIME_MS,
  isAwaitingPayment,
  type Invoice,
} from '../../../../domain/payment/invoice';
import { Refusal } from '../../../../domain/refusal';
import type { Instant } from '../../../../domain/time';
import type { Context } from '../../context';
import type { Caller } from '../auth/access';
import type { ChildLock } from '../crmQueue/childLock';
import { addInvoiceUpdate } from './invoiceLock';
import { buildCheckoutUrls, createPayLink } from './payLinks';
import { readUnpaidInvoices } from './paymentReads';
import { runPurchase, type Purchase } from './purchase';

/** Returns 12 digits, which a payer can type into a provider's app. A collision fails the commit, and it is retried. */
function createInvoiceId(): string {
  return String(randomInt(10 ** 11, 10 ** 12));
}

function buildInvoice(
  { settings }: Context,
  { membershipPackage, buyer, language }: Purchase,
  now: Instant,
): Invoice {
  const id = createInvoiceId();
  const { title, classes, validDays, price: amount } = membershipPackage;
  return {
    id,
    ...buyer,
    ...createPayLink(settings, id),
    ...buildCheckoutUrls(settings, { id, amount }, getInvoiceAppLink(id), language),
    membershipPackageId: membershipPackage.id,
    packageTitle: title,
    classes,
    validDays,
    amount,
    status: 'pending',
    attemptId: null,
    provider: null,
    transactionId: null,
    holdExpiresAt: null,
    receiptUrl: null,
    refundReceiptUrl: null,
    pendingCrmWriteCount: 0,
    surplusPaymentCount: 0,
    flags: [],
    isFlagged: false,
    createdAt: now,
    expiresAt: now + INVOICE_LIFETIME_MS,
    paidAt: null,
    refundedAt: null,
  };
}

function hasSameTerms(invoice: Invoice, { price, classes, validDays }: Package): boolean {
  return invoice.amount === price && invoice.classes === classes && invoice.validDays === validDays;
}

/** Keeps at most one payable invoice per child and package, so that two payers cannot buy it twice. */
async function findOrAddInvoice(
  context: Context,
  { batch, now }: ChildLock,
  purchase: Purchase,
): Promise<Invoice> {
  const { membershipPackage, buyer } = purchase;
  const unpaidInvoices = await readUnpaidInvoices(context, buyer.childId);
  const existing = unpaidInvoices.find(
    unpaid => unpaid.membershipPackageId === membershipPackage.id && isAwaitingPayment(unpaid, now),
  );
  if (existing) {
    const isHeld = getInvoiceState(existing, now) === 'held';
    // The child's previous family can have left an invoice, which this one cannot read.
    const isOwn = existing.parentId === buyer.parentId;
    if (isOwn && (isHeld || hasSameTerms(existing, membershipPackage))) return existing;
    if (isHeld) throw new Refusal('payment_in_progress');
    addInvoiceUpdate(context, batch, existing.id, { status: 'cancelled' });
  }

  const invoice = buildInvoice(context, purchase, now);
  batch.create(context.db.collection('invoices').doc(invoice.id), invoice);
  return invoice;
}

export async function createInvoice(
  context: Context,
  input: FunctionInput<'createInvoice'>,
  caller: Caller,
): Promise<FunctionOutput<'createInvoice'>> {
  const { id, payLink, paymeUrl, clickUrl } = await runPurchase(
    context,
    input,
    caller,
    (lock, purchase) => findOrAddInvoice(context, lock, purchase),
  );
  return { invoiceId: id, payLink, paymeUrl, clickUrl };
}
