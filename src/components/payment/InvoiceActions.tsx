import type { Invoice } from '../../../domain/payment/invoice';
import { useInvoiceLinks } from '../../hooks/payment/useInvoiceLinks';
import { useAction } from '../../hooks/useAction';
import { useLocalization } from '../../hooks/useLocalization';
import { Column, SubmitButton } from '../ui';
import { InvoiceActionButton } from './InvoiceActionButton';

/** What a parent can do with a payable invoice, besides paying it. */
export function InvoiceActions({ invoice }: { invoice: Invoice }) {
  const { t } = useLocalization();
  const { sharePayLink } = useInvoiceLinks();
  const sharing = useAction(() => sharePayLink(invoice));

  return (
    <Column gap="sm">
      <SubmitButton
        variant="secondary"
        icon="share-variant-outline"
        label={t('payment.share')}
        action={sharing}
      />
      <InvoiceActionButton
        functionName="cancelInvoice"
        invoiceId={invoice.id}
        label={t('payment.cancel')}
        title={t('payment.cancelTitle')}
        message={t('payment.cancelMessage')}
        dismissLabel={t('payment.keep')}
      />
    </Column>
  );
}
