import { ROLES, type Role, type User } from '../../../../domain/auth/user';
import type { Access } from '../../../../domain/contractSchemas';
import { Refusal, type RefusalReason } from '../../../../domain/refusal';
import type { Context } from '../../context';
import { readDocument } from '../../database/reads';

export interface AuthClaims {
  uid: string;
  token: Record<string, unknown>;
}

export interface Caller {
  uid: string;
  /** From the token. Confirmed against the user document only for role-restricted functions. */
  role: Role;
}

export async function authorizeCaller(
  context: Context,
  auth: AuthClaims | undefined,
  access: Exclude<Access, 'public'>,
): Promise<Caller> {
  const role = ROLES.find(candidate => candidate === auth?.token.role);
  if (!auth || !role) throw new Refusal('signed_out');
  if (access === 'signedIn') return { uid: auth.uid, role };
  if (!access.includes(role)) throw new Refusal('forbidden');

  // A token keeps its claim for up to an hour after a demotion.
  const user = await readDocument(context.db.collection('users').doc(auth.uid));
  if (user?.role !== role) throw new Refusal('forbidden');
  return { uid: auth.uid, role };
}

/** A token outlives its deleted account by up to an hour; such a caller counts as signed out. */
export async function readCallerUser(context: Context, caller: Caller): Promise<User> {
  const user = await readDocument(context.db.collection('users').doc(caller.uid));
  if (!user) throw new Refusal('signed_out');
  return user;
}

/**
 * Returns `document` if the caller is its family's owner or co-parent. Another family's
 * document gets the same `notFoundReason` as a missing one, so ids cannot be probed.
 */
export async function requireFamilyDocument<T extends { parentId: string }>(
  context: Context,
  caller: Caller,
  document: T | undefined,
  notFoundReason: RefusalReason,
): Promise<T> {
  if (!document) throw new Refusal(notFoundReason);
  if (document.parentId === caller.uid) return document;
  const user = await readDocument(context.db.collection('users').doc(caller.uid));
  if (user?.familyId !== document.parentId || user.isCarer) throw new Refusal(notFoundReason);
  return document;
}
