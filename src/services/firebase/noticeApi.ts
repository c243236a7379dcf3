import { limit, orderBy, Timestamp, where } from 'firebase/firestore';
import type { Instant } from '../../../domain/time';
import type { FirestoreClient } from './firestoreClient';

export function createNoticeApi(client: FirestoreClient) {
  return {
    watchNotices: (familyId: string, maxCount: number, from: Instant = 0) =>
      client.watchQuery(
        'notices',
        where('parentId', '==', familyId),
        where('createdAt', '>=', Timestamp.fromMillis(from)),
        orderBy('createdAt', 'desc'),
        limit(maxCount),
      ),
  };
}
