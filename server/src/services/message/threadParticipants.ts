import { filterAsync } from 'es-toolkit';
import { isFamilyOwner, type User } from '../../../../domain/auth/user';
import type { Child } from '../../../../domain/family/child';
import type { ThreadKey } from '../../../../domain/message/message';
import { ATTENDANCE_STATUSES } from '../../../../domain/teacher/roster';
import type { Context } from '../../context';
import { readDocument, readQuery } from '../../database/reads';

const MAX_CHILD_COUNT = 30;

export interface ThreadParticipants {
  owner: User;
  /** Undefined for the front desk, and for a teacher whose account is deleted. */
  teacher: User | undefined;
  /** In a teacher's thread, only the children who have booked that teacher's classes. */
  children: Child[];
}

async function hasBookedTeacher(
  context: Context,
  childId: string,
  teacherId: string,
): Promise<boolean> {
  const bookings = await readQuery(
    context.db
      .collection('bookings')
      .where('childId', '==', childId)
      .where('teacherId', '==', teacherId)
      .where('status', 'in', ATTENDANCE_STATUSES)
      .limit(1),
  );
  return bookings.length > 0;
}

async function readThreadChildren(
  context: Context,
  { parentId, teacherId }: ThreadKey,
): Promise<Child[]> {
  const allChildren = await readQuery(
    context.db.collection('children').where('parentId', '==', parentId).limit(MAX_CHILD_COUNT),
  );
  const children = allChildren.filter(child => !child.isArchived);
  return teacherId === null
    ? children
    : filterAsync(children, child => hasBookedTeacher(context, child.id, teacherId));
}

/** Returns undefined if `key.parentId` does not own a family. */
export async function readThreadParticipants(
  context: Context,
  key: ThreadKey,
): Promise<ThreadParticipants | undefined> {
  const users = context.db.collection('users');
  const [owner, teacher, children] = await Promise.all([
    readDocument(users.doc(key.parentId)),
    key.teacherId === null ? undefined : readDocument(users.doc(key.teacherId)),
    readThreadChildren(context, key),
  ]);
  return owner && isFamilyOwner(owner) ? { owner, teacher, children } : undefined;
}
