import {
  selectAnnouncementsSeenAt,
  selectExcludedParentId,
  selectInbox,
} from '../../store/selectors/message';
import { selectAppView } from '../../store/selectors/role';
import {
  openReportCountListener,
  unreadAnnouncementCountListener,
  unreadCountListener,
} from '../../store/slices/messageSlice';
import { useAppSelector } from '../useAppSelector';
import { useListener } from '../useListener';
import { useDraftAutosave } from './useDraftAutosave';

/** Keeps the badges current. It queries only what is unread, so its cost does not grow with the history. */
export function useMessageData(): void {
  const inbox = useAppSelector(selectInbox);
  const excludedParentId = useAppSelector(selectExcludedParentId);
  const announcementsSeenAt = useAppSelector(selectAnnouncementsSeenAt);
  const isStaff = useAppSelector(selectAppView) === 'staff';

  useListener(unreadCountListener, inbox && { inbox, excludedParentId });
  useListener(unreadAnnouncementCountListener, inbox && announcementsSeenAt);
  useListener(openReportCountListener, isStaff ? undefined : null);
  useDraftAutosave();
}
