import type { CheckoutUrls, Invoice, PaymentProvider } from '../../../domain/payment/invoice';
import { Refusal } from '../../../domain/refusal';
import { useLocalization } from '../useLocalization';
import { useServices } from '../useServices';

/** The two ways in which an invoice leaves the app: a provider's checkout and the share sheet. */
export function useInvoiceLinks() {
  const { device } = useServices();
  const { t, formatMoney } = useLocalization();

  async function openCheckout(urls: CheckoutUrls, provider: PaymentProvider) {
    const url = urls[`${provider}Url`];
    if (!url) throw new Refusal('provider_unavailable');
    await device.openUrl(url);
  }

  function sharePayLink({
    payLink,
    packageTitle,
    amount,
  }: Pick<Invoice, 'payLink' | 'packageTitle' | 'amount'>) {
    return device.shareText(
      t('payment.shareText', { packageTitle, amount: formatMoney(amount), link: payLink }),
    );
  }

  return { openCheckout, sharePayLink };
}
