import { useState } from 'react';
import { NOTICE_PAGE_SIZE, noticesListener } from '../../store/slices/noticeSlice';
import { useAppSelector, useAppStore } from '../useAppSelector';
import { useListener } from '../useListener';

/** Keeps the inbox current. Until the user asks for earlier notices, it reads only those after the saved page. */
export function useNoticeData(familyId: string | null): void {
  const store = useAppStore();
  const [savedNotices] = useState(() => store.getState().notice.notices ?? []);
  const maxCount = useAppSelector(state => state.notice.maxCount);
  const knownNotices = maxCount === NOTICE_PAGE_SIZE ? savedNotices : [];
  useListener(noticesListener, familyId ? { familyId, maxCount, knownNotices } : null);
}
