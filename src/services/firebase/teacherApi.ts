import { limit, orderBy, where } from 'firebase/firestore';
import type { Month } from '../../../domain/time';
import type { FirestoreClient } from './firestoreClient';

export function createTeacherApi(client: FirestoreClient) {
  return {
    watchRoster: (sessionId: string) => client.watchDocument('rosters', sessionId),
    watchTeacherSummary: (teacherId: string) => client.watchDocument('teacherSummaries', teacherId),
    watchAccruals: (teacherId: string, month: Month, maxCount: number) =>
      client.watchQuery(
        'accruals',
        where('teacherId', '==', teacherId),
        where('month', '==', month),
        orderBy('accruedAt', 'desc'),
        limit(maxCount),
      ),
    watchFeedback: (teacherId: string, maxCount: number) =>
      client.watchQuery(
        'reviews',
        where('teacherId', '==', teacherId),
        orderBy('createdAt', 'desc'),
        limit(maxCount),
      ),
  };
}
