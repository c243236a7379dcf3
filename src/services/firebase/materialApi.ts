import { FirebaseError } from 'firebase/app';
import type { Auth } from 'firebase/auth';
import { limit, orderBy, serverTimestamp, where } from 'firebase/firestore';
import {
  MAX_MATERIALS_PER_CLASS,
  type Material,
  type MaterialDraft,
} from '../../../domain/material/material';
import { Refusal } from '../../../domain/refusal';
import type { Watch } from '../watch';
import type { FirestoreClient } from './firestoreClient';
import { sendUpload, type MaterialUpload } from './materialUpload';

function isPermissionDenied(error: Error): boolean {
  return error instanceof FirebaseError && error.code === 'permission-denied';
}

export function createMaterialApi(client: FirestoreClient, auth: Auth, functionsUrl: string) {
  const watchMaterials = (sessionId: string) =>
    client.watchQuery(
      'materials',
      where('sessionId', '==', sessionId),
      where('deletedAt', '==', null),
      orderBy('createdAt', 'desc'),
      limit(MAX_MATERIALS_PER_CLASS),
    );

  return {
    watchMaterials,
    /** Delivers no materials if the roster lacks the family, as it does for a visit from before their first sign-in. */
    watchFamilyMaterials:
      (sessionId: string): Watch<Material[]> =>
      (onValue, onError) =>
        watchMaterials(sessionId)(onValue, error =>
          isPermissionDenied(error) ? onValue([]) : onError(error),
        ),
    createMaterialId: client.createId,
    addMaterialLink: ({ id, ...fields }: MaterialDraft, authorId: string, url: string) =>
      client.saveDocument('materials', id, {
        ...fields,
        authorId,
        url,
        createdAt: serverTimestamp(),
        deletedAt: null,
        deletedBy: null,
      }),
    async uploadMaterialFile(upload: MaterialUpload): Promise<void> {
      if (!auth.currentUser) throw new Refusal('signed_out');
      const idToken = await auth.currentUser.getIdToken();
      await sendUpload(`${functionsUrl}/materialFiles`, idToken, upload);
    },
    deleteOwnMaterial: ({ id, authorId }: Material) =>
      client.saveDocument('materials', id, { deletedAt: serverTimestamp(), deletedBy: authorId }),
  };
}
