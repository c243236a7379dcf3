import type { User } from '../../../../domain/auth/user';
import type { Child } from '../../../../domain/family/child';
import type { Context } from '../../context';
import { saveSyncMark } from '../sync/syncMarks';
import { getSharedNotes } from '../teacher/rosterWrites';
import { publishSharedNotes } from '../teacher/sharedNotes';

// These triggers tell the next sync where to look. The nightly audit covers a lost event.

export async function handleChildEdit(
  context: Context,
  childId: string,
  before: Partial<Child> = {},
  after: Partial<Child> = {},
): Promise<void> {
  const areNotesEdited = getSharedNotes(before) !== getSharedNotes(after);
  if (areNotesEdited) await publishSharedNotes(context, childId);

  const isEdited =
    areNotesEdited || before.name !== after.name || before.birthDate !== after.birthDate;
  if (isEdited && after.parentId) {
    await saveSyncMark(context, [context.db.collection('users').doc(after.parentId)]);
  }
}

export async function handleProfileEdit(
  context: Context,
  userId: string,
  before: Partial<User> = {},
  after: Partial<User> = {},
): Promise<void> {
  if (before.name !== after.name || before.email !== after.email) {
    await saveSyncMark(context, [context.db.collection('users').doc(userId)]);
  }
}
