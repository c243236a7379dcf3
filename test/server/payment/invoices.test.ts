import { range } from 'es-toolkit';
import { PAYMENT_PROVIDERS } from '../../../domain/payment/invoice';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time';
import { createInvoice, enrollWithInvoice, readMemberships } from '../../support/payments';
import { getOutcome, setUpCenter } from '../../support/serverTests';

const CO_PARENT_PHONE = '+998935550002';

const center = setUpCenter();
let family, invoice;

beforeEach(async () => {
  ({ family, invoice } = await enrollWithInvoice(center, {
    phones: ['+998935550001', CO_PARENT_PHONE],
  }));
});

const readInvoice = () => center.readDocument('invoices', invoice.id);
const cancelInvoice = (caller = family) =>
  center.call('cancelInvoice', { invoiceId: invoice.id }, caller);
const deleteChild = () => center.call('deleteChild', { childId: family.child.id }, family);

async function changePackage(fields) {
  Object.assign(
    center.crm.catalog.packages.find(({ id }) => id === 'package-8'),
    fields,
  );
  await center.sync();
}

describe('creating an invoice', () => {
  test('a double tap gives one invoice', async () => {
    const invoices = await Promise.all(
      range(2).map(() => createInvoice(center, family, { packageId: 'package-24' })),
    );

    expect(invoices[1].id).toBe(invoices[0].id);
    expect(await center.readCollection('invoices')).toHaveLength(2);
  });

  test('the Payme checkout has the amount in tiyin and returns to the app', () => {
    const encoded = invoice.paymeUrl.replace(`${center.context.settings.PAYME_CHECKOUT_URL}/`, '');

    expect(atob(encoded)).toBe(
      `m=000000000000000000d014a0;ac.order_id=${invoice.id};a=120000000;l=en;c=doira://invoice/${invoice.id}`,
    );
  });

  test("the Click checkout has the amount in so'm and returns to the app", () => {
    expect(Object.fromEntries(new URL(invoice.clickUrl).searchParams)).toEqual({
      service_id: '111',
      merchant_id: '222',
      amount: '1200000.00',
      transaction_param: invoice.id,
      return_url: `doira://invoice/${invoice.id}`,
    });
  });

  test('buying again at a new price replaces the unpaid invoice', async () => {
    await changePackage({ price: 1_000_000 });

    expect((await createInvoice(center, family)).amount).toBe(1_000_000);
    expect((await readInvoice()).status).toBe('cancelled');
  });

  test('buying again after expiry gives a new invoice', async () => {
    center.advanceTime(DAY_MS + MINUTE_MS);

    expect((await createInvoice(center, family)).id).not.toBe(invoice.id);
  });

  test("a co-parent's invoice belongs to the family", async () => {
    const coParent = { ...family, ...(await center.signIn(CO_PARENT_PHONE)) };

    expect(await createInvoice(center, coParent, { packageId: 'package-1' })).toMatchObject({
      parentId: family.uid,
      contactPhone: CO_PARENT_PHONE,
    });
  });

  test("another family's child is refused", async () => {
    const otherFamily = await center.enrollFamily();

    expect(await getOutcome(createInvoice(center, otherFamily, { childId: family.child.id }))).toBe(
      'child_not_found',
    );
  });

  test('an unknown package is refused', async () => {
    expect(await getOutcome(createInvoice(center, family, { packageId: 'package-0' }))).toBe(
      'package_not_found',
    );
  });
});

describe.each(PAYMENT_PROVIDERS)('paying through %s', provider => {
  test('the price rises meanwhile: pays 1 200 000, gets 8', async () => {
    await changePackage({ price: 1_500_000, classes: 6 });

    await center[provider].payInvoice({ id: invoice.id, amount: 1_200_000 });

    expect(await readMemberships(center, family)).toMatchObject([{ total: 8, remaining: 8 }]);
  });

  test('30 days paid on 03-25 run 03-25..04-23, here and in the CRM', async () => {
    center.setTime('2027-03-24', '23:00');
    await changePackage({ validDays: 30 });
    const { id, amount } = await createInvoice(center, family);
    center.setTime('2027-03-25', '00:30');

    await center[provider].payInvoice({ id, amount });

    const expected = [{ invoiceId: id, total: 8, validFrom: '2027-03-25', validTo: '2027-04-23' }];
    expect(await readMemberships(center, family)).toMatchObject(expected);
    await center.sync();
    expect(center.crm.memberships).toMatchObject(expected);
  });

  test('a declined payment fails the invoice, and a new attempt pays it', async () => {
    await center[provider].declinePayment(invoice);
    expect((await readInvoice()).status).toBe('failed');

    await center[provider].payInvoice(invoice);
    expect(await readInvoice()).toMatchObject({ status: 'paid', provider });
  });

  test('begun at 23 h 59 and completed at 24 h 01 is paid', async () => {
    center.advanceTime(DAY_MS - MINUTE_MS);
    const transaction = await center[provider].beginPayment(invoice);
    center.advanceTime(2 * MINUTE_MS);

    await center[provider].completePayment(transaction);

    expect((await readInvoice()).status).toBe('paid');
  });

  test('begun at 24 h 01 is refused', async () => {
    center.advanceTime(DAY_MS + MINUTE_MS);

    await expect(center[provider].beginPayment(invoice)).rejects.toMatchObject({
      code: { payme: -31051, click: -9 }[provider],
    });
  });
});

test('two payers at once through different providers: one charge, one membership', async () => {
  const results = await Promise.allSettled([
    center.payme.payInvoice(invoice),
    center.click.payInvoice(invoice),
  ]);

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  expect(await center.readCollection('paymentAttempts')).toMatchObject([{ state: 'paid' }]);
  expect(await readMemberships(center, family)).toHaveLength(1);
});

test('a late failure never overwrites paid', async () => {
  const id = await center.payme.beginPayment(invoice);
  center.advanceTime(13 * HOUR_MS);
  await center.click.payInvoice(invoice);

  await center.payme.callMethod('CancelTransaction', { id, reason: 4 });

  expect(await readInvoice()).toMatchObject({ status: 'paid', provider: 'click' });
});

describe.each([
  ['cancelling the invoice', cancelInvoice],
  ['deleting the child', deleteChild],
])('%s', (_, runAction) => {
  test('is refused while an attempt holds the invoice', async () => {
    await center.payme.beginPayment(invoice);

    expect(await getOutcome(runAction())).toBe('payment_in_progress');
  });

  test('otherwise makes the invoice unpayable', async () => {
    await runAction();

    expect((await readInvoice()).status).toBe('cancelled');
    await expect(center.payme.payInvoice(invoice)).rejects.toMatchObject({ code: -31051 });
  });
});

test('a paid invoice cannot be cancelled', async () => {
  await center.click.payInvoice(invoice);

  expect(await getOutcome(cancelInvoice())).toBe('invoice_paid');
});

test('another family cannot cancel the invoice', async () => {
  expect(await getOutcome(cancelInvoice(await center.enrollFamily()))).toBe('invoice_not_found');
});
