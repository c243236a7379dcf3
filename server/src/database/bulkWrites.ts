import type { DocumentData, DocumentReference, Query, WriteBatch } from 'firebase-admin/firestore';
import { encodeFields } from './converter';
import { MAX_BATCH_SIZE } from './database';

/** Calls `addWrite` for every result of `query`, and commits one page at a time. */
async function writeInPages<T>(
  query: Query<T>,
  addWrite: (batch: WriteBatch, reference: DocumentReference<T>) => void,
): Promise<void> {
  let page = await query.limit(MAX_BATCH_SIZE).get();
  while (!page.empty) {
    const batch = query.firestore.batch();
    for (const snapshot of page.docs) addWrite(batch, snapshot.ref);
    await batch.commit();
    if (page.size < MAX_BATCH_SIZE) return;
    page = await query.startAfter(page.docs.at(-1)).limit(MAX_BATCH_SIZE).get();
  }
}

export function deleteDocuments<T>(query: Query<T>): Promise<void> {
  return writeInPages(query, (batch, reference) => batch.delete(reference));
}

export function updateDocuments<T>(query: Query<T>, fields: DocumentData): Promise<void> {
  return writeInPages(query, (batch, reference) => batch.update(reference, encodeFields(fields)));
}
