import { limit, orderBy, where } from 'firebase/firestore';
import { SYNC_STATUS_ID } from '../../../domain/schedule/session';
import type { Day } from '../../../domain/time';
import type { FirestoreClient } from './firestoreClient';

const MAX_WEEKLY_SESSIONS = 60;

export function createScheduleApi(client: FirestoreClient) {
  return {
    watchRooms: () => client.watchQuery('rooms', orderBy('sortIndex')),
    watchAgeLevels: () => client.watchQuery('ageLevels', orderBy('minMonths')),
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
