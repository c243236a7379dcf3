import { orderBy, where } from 'firebase/firestore';
import type { FirestoreClient } from './firestoreClient';

export function createMembershipApi(client: FirestoreClient) {
  return {
    watchPackages: () => client.watchQuery('packages', orderBy('classes')),
    watchPasses: (familyId: string) =>
      client.watchQuery('passes', where('parentId', '==', familyId)),
  };
}
