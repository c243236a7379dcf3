import { useAppSelector } from '../../hooks/useAppSelector';
import { useListener } from '../../hooks/useListener';
import { useLocalization } from '../../hooks/useLocalization';
import { usePaging } from '../../hooks/usePaging';
import { selectStaffInvoices } from '../../store/selectors/payment';
import { paidInvoicesListener, PAYMENT_PAGE_SIZE } from '../../store/slices/paymentSlice';
import { EmptyMessage, ItemList, LoadingState, ShowEarlierButton } from '../ui';
import { InboxPaymentCard } from './InboxPaymentCard';
import { InboxRequestCard } from './InboxRequestCard';

export function InboxRequestList() {
  const { t } = useLocalization();
  const requests = useAppSelector(state => state.payment.openRequests);
  return (
    <ItemList
      data={requests}
      ListEmptyComponent={
        requests ? (
          <EmptyMessage
            icon="inbox-outline"
            title={t('payment.inbox.noRequests')}
            hint={t('payment.inbox.noRequestsHint')}
          />
        ) : (
          <LoadingState />
        )
      }
      renderItem={({ item }) => <InboxRequestCard request={item} />}
    />
  );
}

export function InboxPaymentList() {
  const { t } = useLocalization();
  const paging = usePaging(PAYMENT_PAGE_SIZE);
  const invoices = useAppSelector(selectStaffInvoices);
  const paidCount = useAppSelector(state => state.payment.paidInvoices?.length);
  useListener(paidInvoicesListener, paging.maxCount);
  return (
    <ItemList
      data={invoices}
      ListEmptyComponent={
        invoices ? (
          <EmptyMessage
            icon="receipt-text-outline"
            title={t('payment.noPayments')}
            hint={t('payment.inbox.noPaymentsHint')}
          />
        ) : (
          <LoadingState />
        )
      }
      ListFooterComponent={<ShowEarlierButton paging={paging} loadedCount={paidCount} />}
      renderItem={({ item }) => <InboxPaymentCard invoice={item} />}
    />
  );
}
