import { PurchaseCard } from '../../components/payment/PurchaseCard';
import { EmptyMessage, ItemList, LoadingState, Page, ShowEarlierButton } from '../../components/ui';
import { useFamilyPurchases } from '../../hooks/payment/useFamilyPurchases';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { selectPurchases } from '../../store/selectors/payment';

export function PaymentHistoryScreen() {
  const { t } = useLocalization();
  const { invoices, requests, paging } = useFamilyPurchases();
  const purchases = useAppSelector(selectPurchases);

  return (
    <Page title={t('more.payments')} isScrollable={false}>
      <ItemList
        data={purchases}
        ListEmptyComponent={
          purchases ? (
            <EmptyMessage
              icon="receipt-text-outline"
              title={t('payment.noPayments')}
              hint={t('payment.noPaymentsHint')}
            />
          ) : (
            <LoadingState />
          )
        }
        ListFooterComponent={
          <ShowEarlierButton
            paging={paging}
            loadedCount={Math.max(invoices.length, requests.length)}
          />
        }
        renderItem={({ item }) => <PurchaseCard purchase={item} />}
      />
    </Page>
  );
}
