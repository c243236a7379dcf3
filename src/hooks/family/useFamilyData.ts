import { selectToday } from '../../store/selectors/device';
import { selectFamilyId } from '../../store/selectors/family';
import { selectIsCarer } from '../../store/selectors/role';
import { activityListener, carerBookingsListener } from '../../store/slices/activitySlice';
import { seriesListener, waitlistListener } from '../../store/slices/bookingSlice';
import { childrenListener, ownInvitationsListener } from '../../store/slices/familySlice';
import { passesListener } from '../../store/slices/passSlice';
import { recentReviewsListener } from '../../store/slices/reviewSlice';
import { useNoticeData } from '../notice/useNoticeData';
import { usePassRefresh } from '../pass/usePassRefresh';
import { useAppSelector } from '../useAppSelector';
import { useListener } from '../useListener';

/** Keeps the data that must be on the phone before it goes offline. Screens load the rest. */
export function useFamilyData(): void {
  const familyId = useAppSelector(selectFamilyId);
  const isCarer = useAppSelector(selectIsCarer);
  const phone = useAppSelector(state => state.family.profile?.phone ?? null);
  const today = useAppSelector(selectToday);
  const familyWindow = familyId ? { familyId, today } : null;
  const parentWindow = isCarer ? null : familyWindow;

  useListener(ownInvitationsListener, phone);
  useListener(passesListener, familyId);
  useListener(isCarer ? carerBookingsListener : activityListener, familyWindow);
  useListener(childrenListener, isCarer ? null : familyId);
  useListener(waitlistListener, isCarer ? null : familyId);
  useListener(seriesListener, parentWindow);
  useListener(recentReviewsListener, parentWindow);
  useNoticeData(isCarer ? null : familyId);
  usePassRefresh();
}
