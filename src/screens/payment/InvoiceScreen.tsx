import { getInvoiceState, isPayable } from '../../../domain/payment/invoice';
import { ChildSeries } from '../../components/booking/ChildSeries';
import { CheckoutButtons } from '../../components/payment/CheckoutButtons';
import { InvoiceActions } from '../../components/payment/InvoiceActions';
import { InvoiceSummaryCard } from '../../components/payment/InvoiceSummaryCard';
import { LinkButton } from '../../components/payment/LinkButton';
import { Button, EmptyMessage, LoadingState, Page } from '../../components/ui';
import { useInvoiceLinks } from '../../hooks/payment/useInvoiceLinks';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useListener } from '../../hooks/useListener';
import { useLocalization } from '../../hooks/useLocalization';
import type { ScreenProps } from '../../navigation/routes';
import { selectNow } from '../../store/selectors/device';
import { selectInvoice } from '../../store/selectors/payment';
import { invoiceListener } from '../../store/slices/paymentSlice';

export function InvoiceScreen({ navigation, route }: ScreenProps<'Invoice'>) {
  const { invoiceId } = route.params;
  const { t } = useLocalization();
  const { openCheckout } = useInvoiceLinks();
  const now = useAppSelector(selectNow);
  const invoice = useAppSelector(root => selectInvoice(root, invoiceId));
  useListener(invoiceListener, invoiceId);

  if (!invoice) {
    return (
      <Page title={t('payment.invoice')}>
        {invoice === null ? (
          <EmptyMessage icon="receipt-text-remove-outline" title={t('refusal.invoice_not_found')} />
        ) : (
          <LoadingState rowCount={1} rowHeight={300} />
        )}
      </Page>
    );
  }

  const state = getInvoiceState(invoice, now);
  const footer = isPayable(state) ? (
    <CheckoutButtons onPay={provider => openCheckout(invoice, provider)} />
  ) : (
    state === 'paid' && <Button label={t('common.done')} onPress={() => navigation.goBack()} />
  );
  return (
    <Page title={t('payment.invoice')} footer={footer}>
      <InvoiceSummaryCard invoice={invoice} state={state} />
      {isPayable(state) && <InvoiceActions invoice={invoice} />}
      {invoice.receiptUrl !== null && (
        <LinkButton
          icon="receipt-text-outline"
          label={t('payment.receipt')}
          url={invoice.receiptUrl}
        />
      )}
      {invoice.refundReceiptUrl !== null && (
        <LinkButton
          icon="receipt-text-outline"
          label={t('payment.refundReceipt')}
          url={invoice.refundReceiptUrl}
        />
      )}
      {state === 'paid' && <ChildSeries childId={invoice.childId} />}
      {state === 'expired' && (
        <Button
          label={t('membership.buy')}
          onPress={() => navigation.replace('BuyPackage', { childId: invoice.childId })}
        />
      )}
    </Page>
  );
}
