import { handleInvoiceChange } from '../../../server/src/services/payment/invoiceChanges';
import { createInvoice, enrollWithInvoice, readMemberships } from '../../support/payments';
import { getOutcome, saveChild, setUpCenter } from '../../support/serverTests';

const center = setUpCenter();

async function expectOneMembershipOnEachSide(invoice) {
  expect(center.crm.memberships).toMatchObject([{ invoiceId: invoice.id }]);
  expect(await center.readCollection('memberships')).toMatchObject([
    { crmId: center.crm.memberships[0].id, remaining: 8 },
  ]);
  expect(await center.readDocument('invoices', invoice.id)).toMatchObject({
    pendingCrmWriteCount: 0,
  });
}

test('no callback calls the CRM', async () => {
  const { family, invoice } = await enrollWithInvoice(center);
  center.crmTransport.calls = [];

  await center.payme.refundPayment(await center.payme.payInvoice(invoice));
  await center.click.payInvoice(await createInvoice(center, family));

  expect(center.crmTransport.calls).toEqual([]);
});

test('the invoice trigger records the sale', async () => {
  const { invoice } = await enrollWithInvoice(center);
  await center.payme.payInvoice(invoice);

  await handleInvoiceChange(
    center.context,
    invoice.id,
    invoice,
    await center.readDocument('invoices', invoice.id),
  );

  await expectOneMembershipOnEachSide(invoice);
});

test('paid while the CRM is down: the membership shows at once, and later is one on each side', async () => {
  const { family, invoice } = await enrollWithInvoice(center);
  center.crmTransport.fault = 'down';

  await center.click.payInvoice(invoice);
  expect(await readMemberships(center, family)).toMatchObject([{ remaining: 8, crmId: null }]);

  center.crmTransport.fault = 'none';
  await center.sync();
  await expectOneMembershipOnEachSide(invoice);
});

test('a sale whose response was dropped is recorded once', async () => {
  const { invoice } = await enrollWithInvoice(center);
  await center.payme.payInvoice(invoice);
  center.crmTransport.fault = 'dropWriteResponse';
  await center.sync();
  center.crmTransport.fault = 'none';

  await center.sync();

  await expectOneMembershipOnEachSide(invoice);
});

test('paid at 10:01 survives syncs that lack it, and is one membership once the CRM has it', async () => {
  const { family, invoice } = await enrollWithInvoice(center);
  center.setTime('2027-03-01', '10:01');
  await center.payme.payInvoice(invoice);
  const unlistedMemberships = [];
  center.crmTransport.fault = 'dropWriteResponse';
  center.crmTransport.beforeResponse = () => {
    unlistedMemberships.push(...center.crm.memberships.splice(0));
  };

  for (const time of ['10:10', '10:20', '10:30']) {
    center.setTime('2027-03-01', time);
    await center.sync();
  }
  expect(await readMemberships(center, family)).toMatchObject([{ crmId: null }]);

  Object.assign(center.crmTransport, { fault: 'none', beforeResponse: undefined });
  center.crm.memberships = unlistedMemberships;
  await center.sync();
  await expectOneMembershipOnEachSide(invoice);
});

describe('paying for a child whom the CRM does not know yet', () => {
  let family, lesson;

  beforeEach(async () => {
    lesson = await center.publishClass();
    const parent = await center.signIn('+998901234567');
    family = { ...parent, child: { id: 'new-child' } };
    await saveChild(center, family.child.id, {
      parentId: parent.uid,
      name: 'Amir',
      birthDate: '2024-01-15',
    });
    await center.payme.payInvoice(await createInvoice(center, family));
  });

  test('booking at once succeeds, after the family and the sale', async () => {
    const { bookingId } = await center.bookClass(family, lesson);

    expect(await center.readDocument('bookings', bookingId)).toMatchObject({
      status: 'booked',
      pendingAction: null,
    });
    expect(center.crmTransport.calls.slice(-3)).toEqual([
      'saveFamily',
      'recordSale',
      'bookClasses',
    ]);
  });

  test('the child cannot be deleted until the CRM has the sale', async () => {
    const deleteChild = () =>
      getOutcome(center.call('deleteChild', { childId: family.child.id }, family));

    expect(await deleteChild()).toBe('confirmation_pending');
    await center.sync();
    expect(await deleteChild()).toBe('accepted');
  });
});
