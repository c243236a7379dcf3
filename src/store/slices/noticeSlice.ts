import { unionBy } from 'es-toolkit';
import type { Notice } from '../../../domain/notice/notice';
import { MINUTE_MS } from '../../../domain/time';
import { defineSlice } from '../defineSlice';
import { defineListener } from '../listener';

export const NOTICE_PAGE_SIZE = 10;
/** Concurrent functions can commit notices out of `createdAt` order. None runs for this long. */
const COMMIT_DELAY_MARGIN_MS = 10 * MINUTE_MS;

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
  savedParts: { notices: ({ notices }) => notices && notices.slice(0, NOTICE_PAGE_SIZE) },
});

interface NoticePage {
  familyId: string;
  maxCount: number;
  /** Notices that need no second read: one that is written again gets a later `createdAt`. */
  knownNotices: Notice[];
}

export const noticesListener = defineListener(
  (backend, { familyId, maxCount, knownNotices: [newest] }: NoticePage) =>
    backend.watchNotices(familyId, maxCount, newest && newest.createdAt - COMMIT_DELAY_MARGIN_MS),
  (notices, { maxCount, knownNotices }) =>
    noticeSlice.setFields({
      notices: unionBy(notices, knownNotices, ({ id }) => id).slice(0, maxCount),
    }),
);
