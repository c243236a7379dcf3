import type {
  CollectionReference,
  DocumentData,
  DocumentReference,
  Firestore,
  PartialWithFieldValue,
  SetOptions,
} from 'firebase-admin/firestore';
import type { ClientCollections } from '../../../domain/collections';
import { documentConverter } from './converter';
import type { ServerCollections } from './serverCollections';

export const MAX_BATCH_SIZE = 500;
export const MAX_IN_FILTER_VALUES = 30;

export type Collections = ClientCollections & ServerCollections;

/** A batch or a transaction. */
export interface Writer {
  set<T>(reference: DocumentReference<T>, document: T): unknown;
  set<T>(
    reference: DocumentReference<T>,
    fields: PartialWithFieldValue<T>,
    options: SetOptions,
  ): unknown;
  update<T>(reference: DocumentReference<T>, fields: DocumentData): unknown;
  delete<T>(reference: DocumentReference<T>): unknown;
}

export interface Database extends Pick<Firestore, 'batch' | 'runTransaction' | 'getAll'> {
  collection<Name extends keyof Collections>(name: Name): CollectionReference<Collections[Name]>;
}

/** Wraps Firestore so that every collection is typed and converted. */
export function createDatabase(firestore: Firestore): Database {
  return {
    collection: <Name extends keyof Collections>(name: Name) =>
      firestore.collection(name).withConverter(documentConverter) as CollectionReference<
        Collections[Name]
      >,
    batch: firestore.batch.bind(firestore),
    runTransaction: firestore.runTransaction.bind(firestore),
    getAll: firestore.getAll.bind(firestore),
  };
}
