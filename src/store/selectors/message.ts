import { createSelector } from '@reduxjs/toolkit';
import { uniqBy } from 'es-toolkit';
import {
  getThreadId,
  type Thread,
  type ThreadKey,
  type ThreadSide,
} from '../../../domain/message/message';
import type { Inbox } from '../../services/firebase/messageApi';
import { readCache } from '../defineSlice';
import type { RootState } from '../rootState';
import { selectFamilyId, selectProfile } from './family';
import { selectAppView, selectIsCarer } from './role';

/** A thread that the family can start. */
type UnstartedThread = ThreadKey & Pick<Thread, 'id' | 'teacherName'>;

export type InboxEntry = Thread | UnstartedThread;

/** Null for a carer, who has no threads. */
export const selectInbox = createSelector(
  [selectAppView, selectProfile],
  (view, profile): Inbox | null => {
    if (!profile || view === 'carer') return null;
    if (view === 'parent') return { side: 'family', parentId: profile.familyId };
    return { side: 'center', teacherId: view === 'teacher' ? profile.id : null };
  },
);

/** At work an employee does not see their own family's threads, in which they are a parent. */
export const selectExcludedParentId = (state: RootState) =>
  selectAppView(state) === 'parent' || selectIsCarer(state) ? null : selectFamilyId(state);

export const selectThreadSide = (state: RootState, parentId: string): ThreadSide =>
  parentId === selectFamilyId(state) && !selectIsCarer(state) ? 'family' : 'center';

export function selectThreads(state: RootState): Thread[] | undefined {
  const side = selectInbox(state)?.side;
  const { threadsBySide, savedThreadsBySide } = state.message;
  return side && (readCache(threadsBySide, side) ?? readCache(savedThreadsBySide, side));
}

/** The front desk, and the teachers of the family's recent and upcoming classes. */
const selectFamilyContacts = createSelector(
  [selectProfile, selectAppView, (state: RootState) => state.activity.bookings],
  (profile, view, bookings): UnstartedThread[] => {
    if (!profile || view !== 'parent') return [];
    const teachers = (bookings ?? []).filter(
      ({ status, teacherId }) =>
        status !== 'cancelled' && teacherId !== null && teacherId !== profile.id,
    );
    return [{ teacherId: null, teacherName: '' }, ...teachers].map(({ teacherId, teacherName }) => {
      const key = { parentId: profile.familyId, teacherId };
      return { ...key, id: getThreadId(key), teacherName };
    });
  },
);

/** The user's threads, then those that a family can start. Undefined until loaded. */
export const selectInboxEntries = createSelector(
  [selectThreads, selectFamilyContacts, selectExcludedParentId],
  (threads, contacts, excludedParentId): InboxEntry[] | undefined =>
    threads &&
    uniqBy([...threads, ...contacts], entry => entry.id).filter(
      entry => entry.parentId !== excludedParentId,
    ),
);

export const selectThread = ({ message }: RootState, threadId: string) =>
  readCache(message.threadsById, threadId);

export const selectMessages = ({ message }: RootState, threadId: string) =>
  readCache(message.messagesByThread, threadId) ??
  readCache(message.savedMessagesByThread, threadId);

export const selectDrafts = ({ message }: RootState) => message.drafts ?? message.savedDrafts;

export const selectDraft = (state: RootState, threadId: string) =>
  selectDrafts(state).find(draft => draft.threadId === threadId);

export const selectAnnouncements = ({ message }: RootState) =>
  message.announcements ?? message.savedAnnouncements;

/** Announcements from before the account existed count as seen. */
export const selectAnnouncementsSeenAt = ({ family: { profile } }: RootState) =>
  profile?.announcementsSeenAt ?? profile?.createdAt ?? 0;

/** Unread messages and announcements, and for staff the open reports. */
export function selectUnreadMessageCount(state: RootState): number {
  const inbox = selectInbox(state);
  if (!inbox) return 0;
  const { unreadCountsBySide, unreadAnnouncementCount, openReportCount } = state.message;
  const messageCount = readCache(unreadCountsBySide, inbox.side) ?? 0;
  const reportCount = selectAppView(state) === 'staff' ? openReportCount : 0;
  return messageCount + unreadAnnouncementCount + reportCount;
}
