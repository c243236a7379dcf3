import { limit, orderBy, where } from 'firebase/firestore';
import type { FirestoreClient } from './firestoreClient';

export function createNoticeApi(client: FirestoreClient) {
  return {
    watchNotices: (familyId: string, maxCount: number) =>
      client.watchQuery(
        'notices',
        where('parentId', '==', familyId),
        orderBy('createdAt', 'desc'),
        limit(maxCount),
      ),
  };
}
