import { selectToday } from '../../store/selectors/device';
import { selectFamilyId } from '../../store/selectors/family';
import {
  bookingsListener,
  seriesListener,
} from '../../store/slices/bookingSlice';
import { childrenListener } from '../../store/slices/familySlice';
import { membershipsListener } from '../../store/slices/membershipSlice';
import { noticesListener } from '../../store/slices/noticeSlice';
import { passesListener } from '../../store/slices/passSlice';
import { recentReviewsListener } from '../../store/slices/reviewSlice';
import { usePassRefresh } from '../pass/usePassRefresh';
import { useAppSelector } from '../useAppSelector';
import { useListener } from '../useListener';

/** Keeps the data that must be on the phone before it goes offline. Screens load the rest. */
export function useFamilyData(): void {
  const familyId = useAppSelector(selectFamilyId);
  const today = useAppSelector(selectToday);
  const maxCount = useAppSelector(state => state.notice.maxCount);
  const familyWindow = familyId ? { familyId, today } : null;

  useListener(childrenListener, familyId);
  useListener(passesListener, familyId);
  useListener(membershipsListener, familyWindow);
  useListener(bookingsListener, familyWindow);
  useListener(seriesListener, familyWindow);
  useListener(recentReviewsListener, familyWindow);
  useListener(noticesListener, familyId ? { familyId, maxCount } : null);
  usePassRefresh();
}
