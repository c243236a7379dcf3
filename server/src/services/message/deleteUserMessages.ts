import type { Context } from '../../context';
import { deleteDocuments, updateDocuments } from '../../database/bulkWrites';

/** Deletes the threads of the family that `uid` owns, and erases the user's name and text elsewhere. Idempotent. */
export async function deleteUserMessages(context: Context, uid: string): Promise<void> {
  const threads = context.db.collection('threads');
  const messages = context.db.collection('messages');
  const reports = context.db.collection('messageReports');
  const announcements = context.db.collection('announcements');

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
  await updateDocuments(threads.where('teacherId', '==', uid), { teacherName: '' });
  await updateDocuments(reports.where('reporterId', '==', uid), {
    reporterId: null,
    reporterName: '',
  });
}
