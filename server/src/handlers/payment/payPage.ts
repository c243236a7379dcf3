import { CENTER_INFO_ID } from '../../../../domain/center/centerInfo';
import { resolveLanguage } from '../../../../domain/language';
import { getInvoiceState } from '../../../../domain/payment/invoice';
import { readDocument } from '../../database/reads';
import { buildCheckoutUrls, findInvoiceByPayToken } from '../../services/payment/payLinks';
import type { HttpHandler } from '../httpHandler';
import { renderInvoicePage, renderNotFoundPage } from './payPageHtml';
import { PAY_PAGE_STYLE_HASH } from './payPageStyle';

const HELD_REFRESH_SECONDS = 10;

const HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy': `default-src 'none'; style-src '${PAY_PAGE_STYLE_HASH}'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'`,
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex',
};

/** Serves `/<token>` in the browser's language, and `/<token>/<language>`. */
export const handlePayPage: HttpHandler = async (context, request, response) => {
  if (request.method !== 'GET' && request.method !== 'HEAD') {
    response.set('Allow', 'GET, HEAD').sendStatus(405);
    return;
  }
  // The language is a path segment because "=" separates Payme's checkout parameters.
  const [, payToken = '', chosenLanguage = ''] = request.path.split('/');
  const language = resolveLanguage([chosenLanguage, ...request.acceptsLanguages()]);
  const [invoice, center] = await Promise.all([
    findInvoiceByPayToken(context, payToken),
    readDocument(context.db.collection('centerInfo').doc(CENTER_INFO_ID)),
  ]);

  response.set(HEADERS).type('html');
  if (!invoice) {
    response.status(404).send(renderNotFoundPage({ language, center }));
    return;
  }

  const state = getInvoiceState(invoice, context.getNow());
  const returnUrl = `${invoice.payLink}/${language}`;
  const checkoutUrls = buildCheckoutUrls(context.settings, invoice, returnUrl, language);
  if (state === 'held') response.set('Refresh', String(HELD_REFRESH_SECONDS));
  response.send(renderInvoicePage({ language, center }, { ...invoice, ...checkoutUrls, state }));
};
