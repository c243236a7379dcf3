import { createSelector } from '@reduxjs/toolkit';
import type { Notice } from '../../../domain/notice/notice';
import type { RootState } from '../rootState';
import { selectChildren, type FamilyChild } from './family';

export type FamilyNotice = Notice & { child: FamilyChild };

/** Leaves out notices about deleted children. Null until loaded. */
export const selectNotices = createSelector(
  [(state: RootState) => state.notice.notices, selectChildren],
  (notices, children): FamilyNotice[] | null =>
    notices &&
    notices.flatMap(notice => {
      const child = children?.find(({ id }) => id === notice.childId);
      return child ? { ...notice, child } : [];
    }),
);

export const selectNoticesSeenAt = (state: RootState) => state.family.profile?.noticesSeenAt ?? 0;

export const selectUnreadNoticeCount = (state: RootState) =>
  selectNotices(state)?.filter(notice => notice.createdAt > selectNoticesSeenAt(state)).length ?? 0;
