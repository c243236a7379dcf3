import type {
  DocumentData,
  DocumentReference,
  Query,
  WriteBatch,
} from 'firebase-admin/firestore';
import type { Context } from '../../context';
import { encodeFields } from '../../database/converter';
import { MAX_BATCH_SIZE } from '../../database/database';

/** Calls `addWrite` for every result of `query`, and commits one page at a time. */
async function writeInPages<T>(
  context: Context,
  query: Query<T>,
  addWrite: (batch: WriteBatch, reference: DocumentReference<T>) => void,
): Promise<void> {
  let page = await query.limit(MAX_BATCH_SIZE).get();
  while (!page.empty) {
    const batch = context.db.batch();
    for (const snapshot of page.docs) addWrite(batch, snapshot.ref);
    await batch.commit();
    page = await query.startAfter(page.docs.at(-1)).limit(MAX_BATCH_SIZE).get();
  }
}

/** Deletes the threads of the family that `uid` owns, and erases the user's name and text elsewhere. Idempotent. */
export async function deleteUserMessages(
  context: Context,
  uid: string,
): Promise<void> {
  const threads = context.db.collection('threads');
  const messages = context.db.collection('messages');
  const reports = context.db.collection('messageReports');
  const announcements = context.db.collection('announcements');
  const deleteDocuments = <T>(query: Query<T>) =>
    writeInPages(context, query, (batch, reference) => batch.delete(reference));
  const updateDocuments = <T>(query: Query<T>, fields: DocumentData) =>
    writeInPages(context, query, (batch, reference) =>
      batch.update(reference, encodeFields(fields)),
    );

  await deleteDocuments(threads.where('parentId', '==', uid));
  await deleteDocuments(messages.where('parentId', '==', uid));
  await deleteDocuments(reports.where('parentId', '==', uid));
  await deleteDocuments(reports.where('authorId', '==', uid));
  await deleteDocuments(announcements.where('authorId', '==', uid));

  await updateDocuments(messages.where('authorId', '==', uid), {
    authorId: null,
    authorName: '',
    text: '',
  });
  await updateDocuments(threads.where('lastMessage.authorId', '==', uid), {
    lastMessage: { authorId: null, text: '' },
  });
  await updateDocuments(threads.where('teacherId', '==', uid), {
    teacherName: '',
  });
  await updateDocuments(reports.where('reporterId', '==', uid), {
    reporterId: null,
    reporterName: '',
  });
}
