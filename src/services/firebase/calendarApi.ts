import type { FirestoreClient } from './firestoreClient';

export function createCalendarApi(client: FirestoreClient) {
  return { watchCalendarLink: (uid: string) => client.watchDocument('calendarLinks', uid) };
}
