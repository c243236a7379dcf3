import { HOUR_MS } from '../../../domain/time';
import { retryReversals } from '../../../server/src/services/payment/reversals';
import { createInvoice, enrollWithInvoice } from '../../support/payments';
import { getOutcome, setUpCenter } from '../../support/serverTests';

const CO_PARENT_PHONE = '+998935550002';

const center = setUpCenter();
let family, invoice;

beforeEach(async () => {
  ({ family, invoice } = await enrollWithInvoice(center, {
    phones: ['+998935550001', CO_PARENT_PHONE],
  }));
});

const deleteAccount = caller => center.call('deleteAccount', { isConfirmed: true }, caller);
const requestPurchase = caller =>
  center.call('requestPurchase', { childId: family.child.id, packageId: 'package-1' }, caller);

test('a paid invoice stays without any name or number', async () => {
  await center.payme.payInvoice(invoice);

  await deleteAccount(family);

  const invoices = await center.readCollection('invoices');
  expect(invoices).toMatchObject([{ status: 'paid', amount: 1_200_000 }]);
  for (const value of ['Dilnoza', 'Madina', family.phone, family.uid]) {
    expect(JSON.stringify(invoices)).not.toContain(value);
  }
});

test('requests, and invoices that no provider has seen, are deleted', async () => {
  await requestPurchase(family);

  await deleteAccount(family);

  expect(await center.readCollection('invoices')).toEqual([]);
  expect(await center.readCollection('purchaseRequests')).toEqual([]);
});

test("a co-parent's purchases stay with the family, without the co-parent", async () => {
  const coParent = { ...family, ...(await center.signIn(CO_PARENT_PHONE)) };
  const { id } = await createInvoice(center, coParent, { packageId: 'package-1' });
  await requestPurchase(coParent);

  await deleteAccount(coParent);

  const expected = { parentId: family.uid, contactId: '', contactName: '', contactPhone: '' };
  expect(await center.readDocument('invoices', id)).toMatchObject(expected);
  expect(await center.readCollection('purchaseRequests')).toMatchObject([expected]);
});

test('a Click debit that arrives after the deletion is reversed', async () => {
  const transaction = await center.click.beginPayment(invoice);
  center.advanceTime(HOUR_MS);
  await deleteAccount(family);

  await center.click.completePayment(transaction);
  await retryReversals(center.context);

  expect(center.clickApi.reversedPaydocIds).toEqual([transaction.click_paydoc_id]);
});

test('a Payme refund that arrives after the deletion is refused', async () => {
  const transactionId = await center.payme.payInvoice(invoice);
  await deleteAccount(family);

  await expect(center.payme.refundPayment(transactionId)).rejects.toMatchObject({ code: -31007 });
});

test('the deletion is refused while an attempt holds an invoice', async () => {
  await center.click.beginPayment(invoice);

  expect(await getOutcome(deleteAccount(family))).toBe('payment_in_progress');
});
