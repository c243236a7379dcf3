import { selectNeedsUsedUpMemberships } from '../../store/selectors/booking';
import { selectToday } from '../../store/selectors/device';
import { selectFamilyId } from '../../store/selectors/family';
import { selectIsCarer } from '../../store/selectors/role';
import {
  bookingsListener,
  carerBookingsListener,
  seriesListener,
  waitlistListener,
} from '../../store/slices/bookingSlice';
import { childrenListener, ownInvitationsListener } from '../../store/slices/familySlice';
import { membershipsListener } from '../../store/slices/membershipSlice';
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
  const includesUsedUp = useAppSelector(selectNeedsUsedUpMemberships);
  const familyWindow = familyId ? { familyId, today } : null;
  const parentWindow = isCarer ? null : familyWindow;

  useListener(ownInvitationsListener, phone);
  useListener(passesListener, familyId);
  useListener(isCarer ? carerBookingsListener : bookingsListener, familyWindow);
  useListener(childrenListener, isCarer ? null : familyId);
  useListener(waitlistListener, isCarer ? null : familyId);
  useListener(membershipsListener, parentWindow && { ...parentWindow, includesUsedUp });
  useListener(seriesListener, parentWindow);
  useListener(recentReviewsListener, parentWindow);
  useNoticeData(isCarer ? null : familyId);
  usePassRefresh();
}
