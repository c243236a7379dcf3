import { isAwaitingPayment } from '../../../domain/payment/invoice';
import { useFamilyPurchases } from '../../hooks/payment/useFamilyPurchases';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectNow } from '../../store/selectors/device';
import { PurchaseCard } from './PurchaseCard';

/** The child's unpaid invoices and open requests. */
export function ChildPurchases({ childId }: { childId: string }) {
  const now = useAppSelector(selectNow);
  const { invoices, requests } = useFamilyPurchases();
  const openPurchases = [
    ...invoices.filter(invoice => isAwaitingPayment(invoice, now)),
    ...requests.filter(request => request.status === 'open'),
  ];
  return openPurchases
    .filter(purchase => purchase.childId === childId)
    .map(purchase => <PurchaseCard key={purchase.id} purchase={purchase} />);
}
