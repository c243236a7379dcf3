import { mapValues, TimeoutError, withTimeout } from 'es-toolkit';
import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  onSnapshot,
  query,
  setDoc,
  Timestamp,
  type DocumentData,
  type DocumentSnapshot,
  type Firestore,
  type PartialWithFieldValue,
  type QueryConstraint,
  type SnapshotMetadata,
} from 'firebase/firestore';
import { isInstantField, type ClientCollections } from '../../../domain/collections';
import { SYNC_STATUS_ID } from '../../../domain/schedule/session';
import { NoAnswerError } from '../noAnswerError';
import type { Watch } from '../watch';

const WRITE_TIMEOUT_MS = 15_000;
const WITH_METADATA = { includeMetadataChanges: true };

type CollectionName = keyof ClientCollections;

function decodeDocument<Name extends CollectionName>(
  snapshot: DocumentSnapshot,
): ClientCollections[Name] {
  const fields = mapValues(snapshot.data() ?? {}, (value: unknown) =>
    value instanceof Timestamp ? value.toMillis() : value,
  );
  return { ...fields, id: snapshot.id } as ClientCollections[Name];
}

function encodeFields(fields: DocumentData): DocumentData {
  return mapValues(fields, (value: unknown, name) =>
    typeof value === 'number' && isInstantField(String(name)) ? Timestamp.fromMillis(value) : value,
  );
}

// Offline, the SDK reports its empty memory cache as a result. That must not replace saved data.
function isConfirmed({ fromCache, hasPendingWrites }: SnapshotMetadata): boolean {
  return !fromCache && !hasPendingWrites;
}

/** Typed access to Firestore. Watches deliver only what the server has confirmed. */
export function createFirestoreClient(firestore: Firestore) {
  return {
    watchQuery:
      <Name extends CollectionName>(
        name: Name,
        ...constraints: QueryConstraint[]
      ): Watch<ClientCollections[Name][]> =>
      (onValue, onError) =>
        onSnapshot(
          query(collection(firestore, name), ...constraints),
          WITH_METADATA,
          snapshot =>
            isConfirmed(snapshot.metadata) && onValue(snapshot.docs.map(decodeDocument<Name>)),
          onError,
        ),

    /** Delivers null if the document does not exist. */
    watchDocument:
      <Name extends CollectionName>(
        name: Name,
        id: string,
      ): Watch<ClientCollections[Name] | null> =>
      (onValue, onError) =>
        onSnapshot(
          doc(firestore, name, id),
          WITH_METADATA,
          snapshot =>
            isConfirmed(snapshot.metadata) &&
            onValue(snapshot.exists() ? decodeDocument<Name>(snapshot) : null),
          onError,
        ),

    watchReachability: (): Watch<boolean> => (onValue, onError) =>
      onSnapshot(
        doc(firestore, 'syncStatus', SYNC_STATUS_ID),
        WITH_METADATA,
        snapshot => onValue(!snapshot.metadata.fromCache),
        onError,
      ),

    createId: (): string => doc(collection(firestore, 'ids')).id,

    /** Creates the document or merges `fields` into it. */
    async saveDocument<Name extends CollectionName>(
      name: Name,
      id: string,
      fields: PartialWithFieldValue<ClientCollections[Name]>,
    ): Promise<void> {
      const saveFields = () =>
        setDoc(doc(firestore, name, id), encodeFields(fields), { merge: true });
      try {
        await withTimeout(saveFields, WRITE_TIMEOUT_MS);
      } catch (error) {
        throw error instanceof TimeoutError
          ? new NoAnswerError(`Write to ${name} timed out`)
          : error;
      }
    },

    /** On a phone the SDK gets no connectivity events, and would wait out its reconnect backoff. */
    setNetworkEnabled: (isEnabled: boolean) =>
      isEnabled ? enableNetwork(firestore) : disableNetwork(firestore),
  };
}

export type FirestoreClient = ReturnType<typeof createFirestoreClient>;
