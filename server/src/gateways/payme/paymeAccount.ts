import type { Language } from '../../../../domain/language';
import type { Invoice } from '../../../../domain/payment/invoice';
import { hasSettings, type Settings, type SettingsWith } from '../../settings';
import { areSecretsEqual } from '../../signing';

const TIYIN_PER_SOM = 100;

/** Payme is connected only if all of these are set. */
export const PAYME_SETTING_NAMES = [
  'PAYME_KEY',
  'PAYME_MERCHANT_ID',
  'PAYME_IKPU_CODE',
  'PAYME_PACKAGE_CODE',
  'PAYME_VAT_PERCENT',
] as const;

export function toTiyin(amount: number): number {
  return amount * TIYIN_PER_SOM;
}

export function isPaymeAuthorized(
  settings: SettingsWith<'PAYME_KEY'>,
  authorization = '',
): boolean {
  const encodedCredentials = /^Basic +(\S+)$/i.exec(authorization)?.[1] ?? '';
  return areSecretsEqual(
    Buffer.from(encodedCredentials, 'base64').toString(),
    `${settings.PAYME_LOGIN}:${settings.PAYME_KEY}`,
  );
}

/** Returns null while Payme is not connected. */
export function buildPaymeCheckoutUrl(
  settings: Settings,
  invoice: Pick<Invoice, 'id' | 'amount'>,
  returnUrl: string,
  language: Language,
): string | null {
  if (!hasSettings(settings, PAYME_SETTING_NAMES)) return null;
  const parameters = [
    `m=${settings.PAYME_MERCHANT_ID}`,
    `ac.${settings.PAYME_ACCOUNT_FIELD}=${invoice.id}`,
    `a=${toTiyin(invoice.amount)}`,
    `l=${language}`,
    `c=${returnUrl.replaceAll(';', '%3B')}`,
  ];
  return `${settings.PAYME_CHECKOUT_URL}/${Buffer.from(parameters.join(';')).toString('base64')}`;
}

/** Returns the lines from which Payme makes the tax receipt. */
export function buildFiscalDetail(settings: Settings, invoice: Invoice) {
  return {
    receipt_type: 0,
    items: [
      {
        title: invoice.packageTitle,
        price: toTiyin(invoice.amount),
        count: 1,
        code: settings.PAYME_IKPU_CODE,
        package_code: settings.PAYME_PACKAGE_CODE,
        vat_percent: settings.PAYME_VAT_PERCENT,
      },
    ],
  };
}
