import type { DocumentSnapshot, WriteBatch } from 'firebase-admin/firestore';
import {
  getOppositeSide,
  getThreadId,
  type Message,
  type Thread,
  type ThreadKey,
} from '../../../../domain/message/message';
import { getMessagePreview } from '../../../../domain/message/messageText';
import type { Context } from '../../context';
import { setIfUnchanged } from '../../database/optimisticWrites';
import type { ThreadParticipants } from './threadParticipants';

export function readThreadSnapshot(
  context: Context,
  key: ThreadKey,
): Promise<DocumentSnapshot<Thread>> {
  return context.db.collection('threads').doc(getThreadId(key)).get();
}

/** Adds `message` and its thread's update to `batch`, which conflicts if the thread changed since `threadSnapshot`. */
export function appendMessage(
  context: Context,
  batch: WriteBatch,
  threadSnapshot: DocumentSnapshot<Thread>,
  { owner, teacher, children }: ThreadParticipants,
  message: Omit<Message, 'createdAt'>,
): void {
  const thread = threadSnapshot.data();
  // Clocks differ between function instances, and the order of messages must not.
  const createdAt = Math.max(context.getNow(), (thread?.lastMessageAt ?? 0) + 1);
  const unreadCounts = { family: 0, center: 0, ...thread?.unreadCounts };
  unreadCounts[getOppositeSide(message.side)]++;

  batch.create(context.db.collection('messages').doc(message.id), { ...message, createdAt });
  setIfUnchanged(batch, threadSnapshot, {
    id: threadSnapshot.id,
    parentId: message.parentId,
    teacherId: message.teacherId,
    parentName: owner.name,
    childNames: children.map(child => child.name),
    teacherName: teacher?.name ?? '',
    lastMessage: { authorId: message.authorId, text: getMessagePreview(message.text) },
    lastMessageAt: createdAt,
    unreadCounts,
  });
}
