import type { User } from '../../../../domain/auth/user';
import type { ThreadKey, ThreadSide } from '../../../../domain/message/message';
import { Refusal } from '../../../../domain/refusal';

/**
 * Returns the side that `user` speaks for, or undefined if they are not in the thread.
 * In their own family's thread an employee is a parent.
 */
export function findThreadSide(
  user: User,
  { parentId, teacherId }: ThreadKey,
): ThreadSide | undefined {
  if (user.familyId === parentId && !user.isCarer) return 'family';
  const isCenterSide =
    teacherId === null ? user.role === 'staff' : user.id === teacherId && user.role !== 'parent';
  return isCenterSide ? 'center' : undefined;
}

export function requireThreadSide(user: User, key: ThreadKey): ThreadSide {
  const side = findThreadSide(user, key);
  if (!side) throw new Refusal('thread_not_found');
  return side;
}
