import { useDispatch } from 'react-redux';
import { selectFamilyId } from '../../store/selectors/family';
import {
  familyInvoicesListener,
  familyRequestsListener,
  PAYMENT_PAGE_SIZE,
  paymentSlice,
} from '../../store/slices/paymentSlice';
import { useAppSelector } from '../useAppSelector';
import { useListener } from '../useListener';
import type { Paging } from '../usePaging';

/** Keeps the family's newest invoices and requests up to date. Each list is empty until it has loaded. */
export function useFamilyPurchases() {
  const dispatch = useDispatch();
  const familyId = useAppSelector(selectFamilyId);
  const invoices = useAppSelector(state => state.payment.invoices) ?? [];
  const requests = useAppSelector(state => state.payment.requests) ?? [];
  const maxCount = useAppSelector(state => state.payment.maxCount);

  const familyPage = familyId ? { familyId, maxCount } : null;
  useListener(familyInvoicesListener, familyPage);
  useListener(familyRequestsListener, familyPage);

  const paging: Paging = {
    maxCount,
    loadMore: () => dispatch(paymentSlice.setFields({ maxCount: maxCount + PAYMENT_PAGE_SIZE })),
  };
  return { invoices, requests, paging };
}
