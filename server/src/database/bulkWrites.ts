import type { DocumentData, DocumentReference, Query, WriteBatch } from 'firebase-admin/firestore';
import { encodeFields } from './converter';
import { MAX_BATCH_SIZE } from './database';
import { readPages } from './reads';

/** Calls `addWrite` for every result of `query`, and commits one page at a time. */
async function writeInPages<T>(
  query: Query<T>,
  addWrite: (batch: WriteBatch, reference: DocumentReference<T>) => void,
): Promise<void> {
  for await (const snapshots of readPages(query, MAX_BATCH_SIZE)) {
    const batch = query.firestore.batch();
    for (const snapshot of snapshots) addWrite(batch, snapshot.ref);
    await batch.commit();
  }
}

export function deleteDocuments<T>(query: Query<T>): Promise<void> {
  return writeInPages(query, (batch, reference) => batch.delete(reference));
}

export function updateDocuments<T>(query: Query<T>, fields: DocumentData): Promise<void> {
  return writeInPages(query, (batch, reference) => batch.update(reference, encodeFields(fields)));
}
