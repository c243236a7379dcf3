import { limit, where } from 'firebase/firestore';
import { CATALOG_ID, SYNC_STATUS_ID } from '../../../domain/schedule/session';
import type { Day } from '../../../domain/time';
import type { FirestoreClient } from './firestoreClient';

const MAX_WEEKLY_SESSIONS = 60;

export function createScheduleApi(client: FirestoreClient) {
  return {
    watchCatalog: () => client.watchDocument('catalog', CATALOG_ID),
    watchSyncStatus: () => client.watchDocument('syncStatus', SYNC_STATUS_ID),
    watchDaySessions: (day: Day) => client.watchQuery('sessions', where('day', '==', day)),
    watchSession: (sessionId: string) => client.watchDocument('sessions', sessionId),
    watchWeeklySessions: (seriesId: string, from: Day) =>
      client.watchQuery(
        'sessions',
        where('seriesId', '==', seriesId),
        where('day', '>=', from),
        limit(MAX_WEEKLY_SESSIONS),
      ),
  };
}
