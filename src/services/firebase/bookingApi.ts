import { Timestamp, where } from 'firebase/firestore';
import type { Day, Instant } from '../../../domain/time';
import type { FirestoreClient } from './firestoreClient';

export function createBookingApi(client: FirestoreClient) {
  return {
    watchBookingsFrom: (familyId: string, from: Instant) =>
      client.watchQuery(
        'bookings',
        where('parentId', '==', familyId),
        where('start', '>=', Timestamp.fromMillis(from)),
      ),
    watchBookingsBetween: (familyId: string, from: Instant, before: Instant) =>
      client.watchQuery(
        'bookings',
        where('parentId', '==', familyId),
        where('start', '>=', Timestamp.fromMillis(from)),
        where('start', '<', Timestamp.fromMillis(before)),
      ),
    watchWaitlistEntries: (familyId: string) =>
      client.watchQuery('waitlistEntries', where('parentId', '==', familyId)),
    watchSeries: (familyId: string, endingFrom: Day) =>
      client.watchQuery(
        'series',
        where('parentId', '==', familyId),
        where('until', '>=', endingFrom),
      ),
  };
}
