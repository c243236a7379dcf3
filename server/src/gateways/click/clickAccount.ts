import type { Invoice } from '../../../../domain/payment/invoice';
import { hasSettings, type Settings } from '../../settings';

/** Click is connected only if all of these are set. */
export const CLICK_SETTING_NAMES = [
  'CLICK_SECRET_KEY',
  'CLICK_SERVICE_ID',
  'CLICK_MERCHANT_ID',
  'CLICK_MERCHANT_USER_ID',
] as const;

/** Returns null while Click is not connected. */
export function buildClickCheckoutUrl(
  settings: Settings,
  invoice: Pick<Invoice, 'id' | 'amount'>,
  returnUrl: string,
): string | null {
  if (!hasSettings(settings, CLICK_SETTING_NAMES)) return null;
  const query = new URLSearchParams({
    service_id: settings.CLICK_SERVICE_ID,
    merchant_id: settings.CLICK_MERCHANT_ID,
    amount: invoice.amount.toFixed(2),
    transaction_param: invoice.id,
    return_url: returnUrl,
  });
  return `${settings.CLICK_CHECKOUT_URL}?${query}`;
}
