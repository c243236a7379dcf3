import type {
  CollectionReference,
  DocumentData,
  DocumentReference,
  Query,
  QueryDocumentSnapshot,
} from 'firebase-admin/firestore';

export async function readDocument<T>(reference: DocumentReference<T>): Promise<T | undefined> {
  return (await reference.get()).data();
}

/** For documents whose absence is a bug, not a user's mistake. */
export async function readRequiredDocument<T>(reference: DocumentReference<T>): Promise<T> {
  const document = await readDocument(reference);
  if (!document) throw new Error(`Document not found: path=${reference.path}`);
  return document;
}

export async function readQuery<T>(query: Query<T>): Promise<T[]> {
  return (await query.get()).docs.map(snapshot => snapshot.data());
}

/** Yields the results of `query` a page at a time, so that their snapshots need not fit in memory together. */
export async function* readPages<T>(
  query: Query<T>,
  pageSize: number,
): AsyncGenerator<QueryDocumentSnapshot<T>[]> {
  let page = await query.limit(pageSize).get();
  while (!page.empty) {
    yield page.docs;
    if (page.size < pageSize) return;
    page = await query.startAfter(page.docs.at(-1)).limit(pageSize).get();
  }
}

/** Returns the documents among `ids` that exist, in one round trip. */
export async function readByIds<T extends DocumentData>(
  collection: CollectionReference<T>,
  ids: readonly string[],
): Promise<T[]> {
  if (ids.length === 0) return [];
  const snapshots = await collection.firestore.getAll(...ids.map(id => collection.doc(id)));
  return snapshots.filter(snapshot => snapshot.exists).map(snapshot => snapshot.data() as T);
}
