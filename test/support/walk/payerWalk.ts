import { createInvoice } from '../payments';

/** The public pay page, as the person who received a pay link sees it. */
export async function walkAsPayer({ phone: { page }, captureState, center }) {
  const family = await center.enrollFamily({ membership: null });
  const invoice = await createInvoice(center, family);
  await page.goto(invoice.payLink);
  await captureState('pay-page');

  await center.click.declinePayment(invoice);
  await page.reload();
  await captureState('pay-page-failed');

  await center.payme.payInvoice(invoice);
  await page.reload();
  await captureState('pay-page-paid');

  await page.goto(invoice.payLink.slice(0, -1));
  await captureState('pay-page-not-found');
}
