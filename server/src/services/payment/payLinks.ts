import { randomBytes } from 'node:crypto';
import type { Language } from '../../../../domain/language';
import type { CheckoutUrls, Invoice } from '../../../../domain/payment/invoice';
import type { Context } from '../../context';
import { buildClickCheckoutUrl } from '../../gateways/click/clickAccount';
import { buildPaymeCheckoutUrl } from '../../gateways/payme/paymeAccount';
import type { Settings } from '../../settings';
import { areSecretsEqual } from '../../signing';
import { findInvoice } from './paymentReads';

const PAY_SECRET_BYTES = 16;

/** The token starts with `invoiceId`, so that the pay page needs no query. */
export function createPayLink(
  settings: Settings,
  invoiceId: string,
): Pick<Invoice, 'payToken' | 'payLink'> {
  const payToken = `${invoiceId}-${randomBytes(PAY_SECRET_BYTES).toString('hex')}`;
  return { payToken, payLink: `${settings.PUBLIC_URL}/pay/${payToken}` };
}

export async function findInvoiceByPayToken(
  context: Context,
  payToken: string,
): Promise<Invoice | undefined> {
  const [invoiceId = ''] = payToken.split('-');
  const invoice = await findInvoice(context, invoiceId);
  return invoice && areSecretsEqual(payToken, invoice.payToken) ? invoice : undefined;
}

export function buildCheckoutUrls(
  settings: Settings,
  invoice: Pick<Invoice, 'id' | 'amount'>,
  returnUrl: string,
  language: Language,
): CheckoutUrls {
  return {
    paymeUrl: buildPaymeCheckoutUrl(settings, invoice, returnUrl, language),
    clickUrl: buildClickCheckoutUrl(settings, invoice, returnUrl),
  };
}
