import { escape as escapeHtml } from 'es-toolkit';
import { formatPhone } from '../../../../domain/auth/phone';
import type { CenterInfo } from '../../../../domain/center/centerInfo';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '../../../../domain/language';
import { formatMoney } from '../../../../domain/money';
import {
  isPayable,
  PAYMENT_PROVIDERS,
  PROVIDER_NAMES,
  type CheckoutUrls,
  type Invoice,
  type InvoiceState,
} from '../../../../domain/payment/invoice';
import { formatCenterTime, getCenterDay, type Instant } from '../../../../domain/time';
import { PAY_PAGE_STYLE } from './payPageStyle';
import { PAY_PAGE_TEXTS } from './payPageTexts';

const APP_NAME = 'Doira';

const DRUM_SVG = `<svg width="72" height="72" viewBox="0 0 72 72" aria-hidden="true">
<circle cx="36" cy="36" r="32" fill="#fff9e6" stroke="#d98e48" stroke-width="7"/>
<circle cx="36" cy="36" r="21" fill="none" stroke="#7c9ef5" stroke-width="5" stroke-linecap="round" stroke-dasharray="0 11"/>
<circle cx="36" cy="36" r="11" fill="#e8638b"/><circle cx="36" cy="36" r="4" fill="#ffd166"/>
</svg>`;

interface PageOptions {
  language: Language;
  center: CenterInfo | undefined;
}

/** All that the holder of a pay link may learn: nothing about the child or the family. */
type PublicInvoice = Pick<
  Invoice,
  'packageTitle' | 'classes' | 'validDays' | 'amount' | 'expiresAt' | 'payLink'
> &
  CheckoutUrls & { state: InvoiceState };

/** Returns `DD.MM.YYYY HH:mm`, the usual form in Uzbekistan. */
function formatDateTime(instant: Instant): string {
  const date = getCenterDay(instant).split('-').reverse().join('.');
  return `${date} ${formatCenterTime(instant)}`;
}

function renderDocument({ language, center }: PageOptions, contentHtml: string): string {
  const centerName = escapeHtml(center?.name ?? APP_NAME);
  const phoneLink = center?.phone
    ? `<a class="phone" href="tel:${escapeHtml(center.phone)}">${escapeHtml(formatPhone(center.phone))}</a>`
    : '';
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${PAY_PAGE_TEXTS[language].title} · ${centerName}</title>
<style>${PAY_PAGE_STYLE}</style>
</head>
<body><main>${DRUM_SVG}<h1>${centerName}</h1>${contentHtml}${phoneLink}</main></body>
</html>`;
}

function renderCheckoutLinks(language: Language, invoice: PublicInvoice): string {
  const texts = PAY_PAGE_TEXTS[language];
  const links = PAYMENT_PROVIDERS.flatMap(provider => {
    const url = invoice[`${provider}Url`];
    const label = texts.formatPayAction(PROVIDER_NAMES[provider]);
    return url ? `<a class="button" href="${escapeHtml(url)}">${label}</a>` : [];
  });
  const hint =
    links.length > 0 ? texts.formatDeadline(formatDateTime(invoice.expiresAt)) : texts.noProviders;
  return `${links.join('')}<p class="muted">${hint}</p>`;
}

function renderLanguageLinks(currentLanguage: Language, payLink: string): string {
  const links = LANGUAGES.map(language => {
    const currentAttribute = language === currentLanguage ? ' aria-current="page"' : '';
    return `<a lang="${language}" href="${escapeHtml(payLink)}/${language}"${currentAttribute}>${LANGUAGE_NAMES[language]}</a>`;
  });
  return `<nav>${links.join('')}</nav>`;
}

export function renderInvoicePage(options: PageOptions, invoice: PublicInvoice): string {
  const { language } = options;
  const { state } = invoice;
  const texts = PAY_PAGE_TEXTS[language];
  return renderDocument(
    options,
    `<section class="card">
<h2>${escapeHtml(invoice.packageTitle)}</h2>
<p class="muted">${texts.formatTerms(invoice.classes, invoice.validDays)}</p>
<p class="amount">${formatMoney(invoice.amount, language)}</p>
<p class="status ${state}">${texts.states[state]}</p>
</section>
${isPayable(state) ? renderCheckoutLinks(language, invoice) : ''}
${renderLanguageLinks(language, invoice.payLink)}`,
  );
}

export function renderNotFoundPage(options: PageOptions): string {
  return renderDocument(
    options,
    `<p class="card">${PAY_PAGE_TEXTS[options.language].notFound}</p>`,
  );
}
