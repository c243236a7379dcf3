import { where } from 'firebase/firestore';
import type { ProfileChanges } from '../../../domain/auth/user';
import type { ChildDraft } from '../../../domain/family/child';
import type { FirestoreClient } from './firestoreClient';

export function createFamilyApi(client: FirestoreClient) {
  return {
    watchProfile: (uid: string) => client.watchDocument('users', uid),
    saveProfile: (uid: string, changes: ProfileChanges) =>
      client.saveDocument('users', uid, changes),
    watchChildren: (familyId: string) =>
      client.watchQuery('children', where('parentId', '==', familyId)),
    watchChildActivities: (familyId: string) =>
      client.watchQuery('childActivities', where('parentId', '==', familyId)),
    watchFamilyAdults: (ownerId: string) =>
      client.watchQuery('familyAdults', where('parentId', '==', ownerId)),
    watchOwnInvitations: (phone: string) =>
      client.watchQuery('familyAdults', where('phone', '==', phone)),
    createChildId: client.createId,
    saveChild: (childId: string, parentId: string, draft: ChildDraft) =>
      client.saveDocument('children', childId, { ...draft, parentId }),
  };
}
