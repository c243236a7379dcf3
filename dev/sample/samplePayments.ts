import { HOUR_MS, MINUTE_MS } from '../../domain/time';
import type { Context } from '../../server/src/context';
import { readQuery, readRequiredDocument } from '../../server/src/database/reads';
import { prepareAccount } from '../../server/src/services/auth/prepareAccount';
import { createInvoice } from '../../server/src/services/payment/createInvoice';
import {
  completePurchaseRequest,
  requestPurchase,
} from '../../server/src/services/payment/purchaseRequests';
import { ClickSimulator } from '../checkout/clickSimulator';
import { PaymeSimulator } from '../checkout/paymeSimulator';
import type { CheckoutSimulator } from '../checkout/simulator';
import type { CrmStore } from '../crm/crmStore';
import { SAMPLE_LOGINS } from './logins';
import { getCyclicItem } from './sampleSchedule';

const SAMPLE_BUYER_COUNT = 4;

async function signInBuyer(context: Context, phone: string) {
  const uid = await prepareAccount(context, phone, 'en');
  const [child] = await readQuery(
    context.db.collection('children').where('parentId', '==', uid).limit(1),
  );
  if (!child) throw new Error(`Sample family has no child: uid=${uid}`);
  return { caller: { uid, role: 'parent' } as const, childId: child.id };
}

async function addPayment(
  context: Context,
  phone: string,
  packageId: string,
  simulator: CheckoutSimulator,
): Promise<void> {
  const { caller, childId } = await signInBuyer(context, phone);
  const { invoiceId } = await createInvoice(context, { childId, packageId }, caller);
  await simulator.payInvoice(
    await readRequiredDocument(context.db.collection('invoices').doc(invoiceId)),
  );
}

async function addRequest(context: Context, phone: string, packageId: string, ageMs: number) {
  const { caller, childId } = await signInBuyer(context, phone);
  const pastContext = { ...context, getNow: () => context.getNow() - ageMs };
  return requestPurchase(pastContext, { childId, packageId }, caller);
}

/** Gives staff two payments and two open requests, and the sample parent an answered request. */
export async function addSamplePayments(context: Context, store: CrmStore): Promise<void> {
  const options = { getFunctionsUrl: () => context.settings.PUBLIC_URL, getNow: context.getNow };
  const phones = store.families.slice(-SAMPLE_BUYER_COUNT).flatMap(family => family.phones);
  const getPhone = (index: number) => getCyclicItem(phones, index);

  await addPayment(context, getPhone(0), 'package-8', new PaymeSimulator(options));
  await addPayment(context, getPhone(1), 'package-24', new ClickSimulator(options));
  await addRequest(context, getPhone(2), 'package-24', 3 * HOUR_MS);
  await addRequest(context, getPhone(3), 'package-8', 20 * MINUTE_MS);

  const { requestId } = await addRequest(
    context,
    SAMPLE_LOGINS.parent.phone,
    'package-24',
    26 * HOUR_MS,
  );
  await completePurchaseRequest(context, {
    requestId,
    note: 'Siblings get 10% off Season 24. You can pay at the desk on your next visit.',
  });
}
