import { expect, test } from '../support/browserTests';
import { STAFF_MEMBER } from '../support/crmDesk';
import { createInvoice, enrollWithInvoice } from '../support/payments';

/** Taps a provider's button and returns the checkout page that it opens. */
async function openCheckout(phone, providerName) {
  const [checkout] = await Promise.all([
    phone.page.context().waitForEvent('page'),
    phone.tap(`Pay with ${providerName}`),
  ]);
  return checkout;
}

const submitCheckout = (checkout, action) => checkout.getByRole('button', { name: action }).click();

async function openPendingInvoice(center, openPhone) {
  const { family } = await enrollWithInvoice(center);
  const phone = await openPhone(family.phone);
  await phone.tap('Membership', 'tab');
  await phone.tap(/^Regular 8, Waiting for payment/);
  return phone;
}

test('check 8: an invoice paid through Payme turns paid and its membership appears', async ({
  center,
  openPhone,
}) => {
  const phone = await openPendingInvoice(center, openPhone);

  await submitCheckout(await openCheckout(phone, 'Payme'), 'Pay');

  await expect(phone.getByText(/^Paid$/)).toBeVisible();
  await expect(phone.getByRole('button', 'Tax receipt')).toBeVisible();
  await phone.tap('Done');
  await expect(phone.getByText('8 / 8')).toBeVisible();
  await expect.poll(() => center.crm.memberships).toHaveLength(1);
});

test("check 9: a shared link paid through Click shows as paid on the parent's phone", async ({
  browser,
  center,
  openPhone,
}) => {
  const phone = await openPendingInvoice(center, openPhone);
  await phone.tap('Share for payment');
  const [payLink] = (await phone.readSharedText()).match(/http\S+$/);
  const relativePage = await browser.newPage({ javaScriptEnabled: false });

  await relativePage.goto(payLink);
  await relativePage.getByRole('link', { name: 'Pay with Click' }).click();
  await submitCheckout(relativePage, 'Pay');
  await relativePage.getByRole('link', { name: 'Return to the merchant' }).click();

  await expect(relativePage.getByText('Paid. Thank you!')).toBeVisible();
  await expect(phone.getByText(/^Paid$/)).toBeVisible();
  await relativePage.close();
});

test("the Functions runtime passes Payme's text/json body to the handler", async ({ center }) => {
  const { invoice } = await enrollWithInvoice(center);

  const created = await center.payme.callMethod(
    'CreateTransaction',
    center.payme.buildTransaction(invoice),
  );
  const malformed = await center.payme.sendBody('{"id": 1,');

  expect(created.result.state).toBe(1);
  expect(malformed.error.code).toBe(-32700);
});

test('after paying, the parent is back at the class and can book it', async ({
  center,
  openPhone,
}) => {
  const { family } = await enrollWithInvoice(center);
  await center.publishClass();
  const phone = await openPhone(family.phone);
  await phone.tap('Tomorrow', 'radio');
  await phone.tap(/^Doira Rhythms, 10:00/);
  await phone.tap(/^Buy a package/);

  await submitCheckout(await openCheckout(phone, 'Click'), 'Pay');
  await phone.tap('Done');
  await phone.tap('Book Madina');

  await expect(phone.getByText('You are booked!')).toBeVisible();
});

test('a declined card can be followed by another attempt', async ({ center, openPhone }) => {
  const phone = await openPendingInvoice(center, openPhone);

  await submitCheckout(await openCheckout(phone, 'Click'), 'Decline');
  await expect(phone.getByText('Payment failed')).toBeVisible();
  await submitCheckout(await openCheckout(phone, 'Payme'), 'Abandon');

  await expect(phone.getByText('Payment in progress')).toBeVisible();
  await expect(phone.getByRole('button', /^Pay with/)).toHaveCount(0);
});

test('a parent cancels an invoice after confirming', async ({ center, openPhone }) => {
  const phone = await openPendingInvoice(center, openPhone);

  await phone.tap('Cancel invoice');
  await phone.tapInDialog('Cancel invoice');

  await expect(phone.getByText('This invoice can no longer be paid.')).toBeVisible();
});

test('paying is disabled offline', async ({ center, openPhone }) => {
  const phone = await openPendingInvoice(center, openPhone);

  await phone.setOffline(true);

  await expect(phone.getByRole('button', 'Pay with Payme')).toBeDisabled();
});

test("a request reaches staff, and their note reaches the parent's history", async ({
  center,
  openPhone,
}) => {
  const family = await center.enrollFamily();
  await center.sync();
  const phone = await openPhone(family.phone);
  const staffPhone = await openPhone(STAFF_MEMBER.phone);
  await phone.tap('Membership', 'tab');
  await phone.tap('Renew');

  await phone.tap('Ask a manager');
  await expect(phone.getByText('Request sent.')).toBeVisible();
  await staffPhone.tap(/^Call \+998/);
  await expect(staffPhone.page.locator('body')).toHaveAttribute(
    'data-opened-url',
    `tel:${family.phone}`,
  );
  await staffPhone.tap('Mark done, Madina');
  await staffPhone.fill('Note for the parent', 'Paid in cash at the desk');
  await staffPhone.tapInDialog('Mark done');

  await expect(staffPhone.getByText('No open requests')).toBeVisible();
  await phone.tap(/^More/, 'tab');
  await phone.tap('Payments');
  await expect(phone.getByText('Paid in cash at the desk')).toBeVisible();
});

test('staff see a flagged payment first, and refund it', async ({ center, openPhone }) => {
  const { family, invoice } = await enrollWithInvoice(center);
  const transaction = await center.click.payInvoice(invoice);
  await center.click.sendComplete({ ...transaction, error: '-5017' });
  const paymeId = await center.payme.payInvoice(await createInvoice(center, family));
  const phone = await openPhone(STAFF_MEMBER.phone);

  await phone.tap(/^Payments/, 'radio');
  await expect(phone.getByText(/^\w+ transaction /)).toHaveText([
    `Click transaction ${transaction.click_trans_id}`,
    `Payme transaction ${paymeId}`,
  ]);
  await phone.tap('Refund');
  await phone.tapInDialog('Refund');

  await expect(phone.getByText('Refunded')).toBeVisible();
  expect(center.clickApi.reversedPaydocIds).toEqual([transaction.click_paydoc_id]);
});
