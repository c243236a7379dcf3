import { limit, orderBy, Timestamp, where } from 'firebase/firestore';
import type { MessageReportStatus, ThreadKey } from '../../../domain/message/message';
import type { Instant } from '../../../domain/time';
import type { FirestoreClient } from './firestoreClient';

/** The threads of one family, of one teacher, or of the front desk. */
export type Inbox =
  { side: 'family'; parentId: string } | { side: 'center'; teacherId: string | null };

function filterByInbox(inbox: Inbox) {
  return inbox.side === 'family'
    ? where('parentId', '==', inbox.parentId)
    : where('teacherId', '==', inbox.teacherId);
}

function filterByThread({ parentId, teacherId }: ThreadKey) {
  return [where('parentId', '==', parentId), where('teacherId', '==', teacherId)];
}

export function createMessageApi(client: FirestoreClient) {
  return {
    createMessageRequestId: client.createId,
    watchThreads: (inbox: Inbox, maxCount: number) =>
      client.watchQuery(
        'threads',
        filterByInbox(inbox),
        orderBy('lastMessageAt', 'desc'),
        limit(maxCount),
      ),
    watchUnreadThreads: (inbox: Inbox, maxCount: number) =>
      client.watchQuery(
        'threads',
        filterByInbox(inbox),
        where(`unreadCounts.${inbox.side}`, '>', 0),
        limit(maxCount),
      ),
    /** A query, because the rules deny a read by id while the thread does not exist. */
    watchThread: (key: ThreadKey) => client.watchQuery('threads', ...filterByThread(key), limit(1)),
    watchMessages: (key: ThreadKey, maxCount: number) =>
      client.watchQuery(
        'messages',
        ...filterByThread(key),
        orderBy('createdAt', 'desc'),
        limit(maxCount),
      ),
    watchAnnouncements: (after: Instant, maxCount: number) =>
      client.watchQuery(
        'announcements',
        where('createdAt', '>', Timestamp.fromMillis(after)),
        orderBy('createdAt', 'desc'),
        limit(maxCount),
      ),
    watchMessageReports: (status: MessageReportStatus, maxCount: number) =>
      client.watchQuery(
        'messageReports',
        where('status', '==', status),
        orderBy('createdAt', 'desc'),
        limit(maxCount),
      ),
  };
}
