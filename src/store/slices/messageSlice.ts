import type { UnknownAction } from '@reduxjs/toolkit';
import { sumBy } from 'es-toolkit';
import {
  getThreadId,
  type Announcement,
  type Message,
  type MessageReport,
  type MessageReportStatus,
  type Thread,
  type ThreadKey,
} from '../../../domain/message/message';
import type { Instant } from '../../../domain/time';
import type { Backend } from '../../services/firebase/backend';
import type { Inbox } from '../../services/firebase/messageApi';
import type { Watch } from '../../services/watch';
import { defineSlice, type Cache } from '../defineSlice';
import { defineListener, type Listener } from '../listener';
import { truncateForStorage } from '../truncateForStorage';

/** Each badge query stops at this many documents. */
const BADGE_QUERY_LIMIT = 20;

export interface MessageDraft {
  threadId: string;
  text: string;
  /** Kept until a send succeeds, so that a retry after a lost response is not a second message. */
  requestId: string;
}

/** Every list is newest first. A `saved…` field is the start of the list with the same name, for offline use. */
interface MessageState {
  threadsBySide: Cache<Thread[]>;
  savedThreadsBySide: Cache<Thread[]>;
  messagesByThread: Cache<Message[]>;
  savedMessagesByThread: Cache<Message[]>;
  announcements: Announcement[] | null;
  savedAnnouncements: Announcement[] | null;
  drafts: MessageDraft[] | null;
  savedDrafts: MessageDraft[];
  /** Null for a thread without messages. */
  threadsById: Cache<Thread | null>;
  reportsByStatus: Cache<MessageReport[]>;
  unreadCountsBySide: Cache<number>;
  unreadAnnouncementCount: number;
  openReportCount: number;
}

export const messageSlice = defineSlice<MessageState>({
  name: 'message',
  owner: 'user',
  initialState: {
    threadsBySide: {},
    savedThreadsBySide: {},
    messagesByThread: {},
    savedMessagesByThread: {},
    announcements: null,
    savedAnnouncements: null,
    drafts: null,
    savedDrafts: [],
    threadsById: {},
    reportsByStatus: {},
    unreadCountsBySide: {},
    unreadAnnouncementCount: 0,
    openReportCount: 0,
  },
  savedFields: [
    'savedThreadsBySide',
    'savedMessagesByThread',
    'savedAnnouncements',
    'savedDrafts',
    'unreadCountsBySide',
    'unreadAnnouncementCount',
  ],
  // With announcements and drafts this is 8 saved lists of at most 12 kB each.
  cacheLimits: { savedThreadsBySide: 1, savedMessagesByThread: 5 },
});

/** Like `defineListener`, with one action for the whole list and one for the part that is saved. */
function defineSavedListListener<Item, Argument>(
  selectWatch: (backend: Backend, argument: Argument) => Watch<Item[]>,
  createActions: (items: Item[], savedItems: Item[], argument: Argument) => UnknownAction[],
): Listener<Argument> {
  return (backend, argument) => (onAction, onError) =>
    selectWatch(backend, argument)(items => {
      const actions = createActions(items, truncateForStorage(items), argument);
      for (const action of actions) onAction(action);
    }, onError);
}

export const threadsListener = defineSavedListListener(
  (backend, { inbox, maxCount }: { inbox: Inbox; maxCount: number }) =>
    backend.watchThreads(inbox, maxCount),
  (threads, savedThreads, { inbox }) => [
    messageSlice.setCacheEntry('threadsBySide', inbox.side, threads),
    messageSlice.setCacheEntry('savedThreadsBySide', inbox.side, savedThreads),
  ],
);

export const messagesListener = defineSavedListListener(
  (backend, { key, maxCount }: { key: ThreadKey; maxCount: number }) =>
    backend.watchMessages(key, maxCount),
  (messages, savedMessages, { key }) => [
    messageSlice.setCacheEntry('messagesByThread', getThreadId(key), messages),
    messageSlice.setCacheEntry('savedMessagesByThread', getThreadId(key), savedMessages),
  ],
);

export const announcementsListener = defineListener(
  (backend, maxCount: number) => backend.watchAnnouncements(0, maxCount),
  announcements =>
    messageSlice.setFields({
      announcements,
      savedAnnouncements: truncateForStorage(announcements),
    }),
);

export const threadListener = defineListener(
  (backend, key: ThreadKey) => backend.watchThread(key),
  ([thread], key) => messageSlice.setCacheEntry('threadsById', getThreadId(key), thread ?? null),
);

export const messageReportsListener = defineListener(
  (backend, { status, maxCount }: { status: MessageReportStatus; maxCount: number }) =>
    backend.watchMessageReports(status, maxCount),
  (reports, { status }) => messageSlice.setCacheEntry('reportsByStatus', status, reports),
);

export const unreadCountListener = defineListener(
  (backend, { inbox }: { inbox: Inbox; excludedParentId: string | null }) =>
    backend.watchUnreadThreads(inbox, BADGE_QUERY_LIMIT),
  (threads, { inbox: { side }, excludedParentId }) =>
    messageSlice.setCacheEntry(
      'unreadCountsBySide',
      side,
      sumBy(
        threads.filter(thread => thread.parentId !== excludedParentId),
        thread => thread.unreadCounts[side],
      ),
    ),
);

export const unreadAnnouncementCountListener = defineListener(
  (backend, seenAt: Instant) => backend.watchAnnouncements(seenAt, BADGE_QUERY_LIMIT),
  announcements => messageSlice.setFields({ unreadAnnouncementCount: announcements.length }),
);

export const openReportCountListener = defineListener(
  backend => backend.watchMessageReports('open', BADGE_QUERY_LIMIT),
  reports => messageSlice.setFields({ openReportCount: reports.length }),
);
