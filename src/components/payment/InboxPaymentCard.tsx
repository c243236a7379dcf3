import { getInvoiceState, PROVIDER_NAMES, type Invoice } from '../../../domain/payment/invoice';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { selectNow } from '../../store/selectors/device';
import { Badge, Callout, Fact, Text } from '../ui';
import { InboxCard } from './InboxCard';
import { InvoiceActionButton } from './InvoiceActionButton';
import { INVOICE_STYLES } from './invoiceStyles';

export function InboxPaymentCard({ invoice }: { invoice: Invoice }) {
  const { t, formatMoney, formatDayAndTime } = useLocalization();
  const state = useAppSelector(root => getInvoiceState(invoice, selectNow(root)));
  const { id, amount, provider, transactionId, paidAt } = invoice;

  const actions = (
    <>
      {invoice.isFlagged && (
        <InvoiceActionButton
          functionName="resolveInvoiceFlag"
          invoiceId={id}
          variant="primary"
          label={t('payment.inbox.resolve')}
          title={t('payment.inbox.resolve')}
          message={t('payment.inbox.resolveMessage')}
        />
      )}
      {state === 'paid' && provider === 'click' && (
        <InvoiceActionButton
          functionName="refundInvoice"
          invoiceId={id}
          label={t('payment.inbox.refund')}
          title={t('payment.inbox.refundTitle', { amount: formatMoney(amount) })}
          message={t('payment.inbox.refundMessage')}
        />
      )}
      {state === 'paid' && provider === 'payme' && (
        <Text preset="caption" isMuted isCentered>
          {t('payment.inbox.paymeRefundHint')}
        </Text>
      )}
    </>
  );
  return (
    <InboxCard
      purchase={invoice}
      amount={amount}
      badge={<Badge {...INVOICE_STYLES[state]} label={t(`payment.states.${state}`)} />}
      actions={actions}
    >
      {paidAt !== null && provider && transactionId && (
        <>
          <Fact icon="clock-outline" text={formatDayAndTime(paidAt)} />
          <Fact
            icon="credit-card-outline"
            text={t('payment.inbox.transaction', {
              provider: PROVIDER_NAMES[provider],
              transactionId,
            })}
          />
        </>
      )}
      {invoice.pendingCrmWriteCount > 0 && (
        <Callout tone="warning" text={t('payment.inbox.notInCrm')} />
      )}
      {invoice.flags.map(flag => (
        <Callout
          key={`${flag.reason}/${flag.transactionId}`}
          tone="warning"
          text={t(`payment.inbox.flags.${flag.reason}`, { transactionId: flag.transactionId })}
        />
      ))}
    </InboxCard>
  );
}
