import { orderBy, where } from 'firebase/firestore';
import type { Day } from '../../../domain/time';
import type { FirestoreClient } from './firestoreClient';

export function createMembershipApi(client: FirestoreClient) {
  return {
    watchPackages: () => client.watchQuery('packages', orderBy('classes')),
    watchMemberships: (familyId: string, endingFrom: Day, includesUsedUp = true) =>
      client.watchQuery(
        'memberships',
        where('parentId', '==', familyId),
        where('validTo', '>=', endingFrom),
        where('remaining', '>', includesUsedUp ? Number.MIN_SAFE_INTEGER : 0),
      ),
    watchPasses: (familyId: string) =>
      client.watchQuery('passes', where('parentId', '==', familyId)),
  };
}
