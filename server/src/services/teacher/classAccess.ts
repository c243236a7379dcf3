import { Refusal } from '../../../../domain/refusal';
import type { ClassSession } from '../../../../domain/schedule/session';
import type { Context } from '../../context';
import { readDocument } from '../../database/reads';
import type { Caller } from '../auth/access';

/** Returns the class if `caller`, whose role must already be confirmed, teaches it or is staff. */
export async function requireOwnClass(
  context: Context,
  caller: Caller,
  sessionId: string,
): Promise<ClassSession> {
  const session = await readDocument(context.db.collection('sessions').doc(sessionId));
  if (!session) throw new Refusal('class_not_found');
  if (caller.role !== 'staff' && session.teacherId !== caller.uid) throw new Refusal('forbidden');
  return session;
}
