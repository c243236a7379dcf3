import type { Notice } from '../../../domain/notice/notice';
import { defineSlice } from '../defineSlice';
import { defineListener } from '../listener';

export const NOTICE_PAGE_SIZE = 10;

interface NoticeState {
  /** Newest first. */
  notices: Notice[] | null;
  maxCount: number;
}

export const noticeSlice = defineSlice<NoticeState>({
  name: 'notice',
  owner: 'user',
  initialState: { notices: null, maxCount: NOTICE_PAGE_SIZE },
  savedFields: ['notices'],
});

export const noticesListener = defineListener(
  (backend, { familyId, maxCount }: { familyId: string; maxCount: number }) =>
    backend.watchNotices(familyId, maxCount),
  notices => noticeSlice.setFields({ notices }),
);
