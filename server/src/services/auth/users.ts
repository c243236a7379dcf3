import { FirebaseAuthError } from 'firebase-admin/auth';
import type { Role, User } from '../../../../domain/auth/user';
import { DEFAULT_LANGUAGE } from '../../../../domain/language';
import type { Instant } from '../../../../domain/time';
import type { Context } from '../../context';
import { encodeFields } from '../../database/converter';
import { readQuery } from '../../database/reads';
import type { CrmEmployee } from '../../gateways/crm/schemas';

export function buildUser(uid: string, phone: string, now: Instant): User {
  return {
    id: uid,
    authUid: uid,
    role: 'parent',
    phone,
    name: '',
    email: null,
    familyId: uid,
    isCarer: false,
    crmId: null,
    staffCrmId: null,
    language: DEFAULT_LANGUAGE,
    hasSmsReminders: false,
    noticesSeenAt: null,
    announcementsSeenAt: null,
    firstSignInAt: null,
    createdAt: now,
  };
}

export async function findUserByPhone(context: Context, phone: string): Promise<User | undefined> {
  const [user] = await readQuery(
    context.db.collection('users').where('phone', '==', phone).limit(1),
  );
  return user;
}

function isAuthError(error: unknown, code: string): boolean {
  return error instanceof FirebaseAuthError && error.code === code;
}

/** Firebase Auth keeps phone numbers unique, so concurrent callers get the same uid. */
async function createAuthAccount({ auth }: Context, phone: string): Promise<string> {
  try {
    return (await auth.createUser({ phoneNumber: phone })).uid;
  } catch (error) {
    if (!isAuthError(error, 'auth/phone-number-already-exists')) throw error;
    return (await auth.getUserByPhoneNumber(phone)).uid;
  }
}

export async function createUser(context: Context, phone: string): Promise<User> {
  const uid = await createAuthAccount(context, phone);
  const reference = context.db.collection('users').doc(uid);
  return context.db.runTransaction(async transaction => {
    const existing = (await transaction.get(reference)).data();
    if (existing) return existing;
    const user = buildUser(uid, phone, context.getNow());
    transaction.create(reference, user);
    return user;
  });
}

export function getEmployment(employee: CrmEmployee | null): Pick<User, 'role' | 'staffCrmId'> {
  return { role: employee?.isActive ? employee.role : 'parent', staffCrmId: employee?.id ?? null };
}

/** Restores an account that was deleted in the Firebase console, which would otherwise fail every sync. */
async function setRoleClaim({ auth }: Context, { id, phone }: User, role: Role): Promise<void> {
  try {
    await auth.setCustomUserClaims(id, { role });
  } catch (error) {
    if (!isAuthError(error, 'auth/user-not-found')) throw error;
    await auth.createUser({ uid: id, phoneNumber: phone });
    await auth.setCustomUserClaims(id, { role });
  }
}

/** Sets the claim before the document: sync compares the document, so it repeats an interrupted change. */
export async function applyEmployment(
  context: Context,
  user: User,
  employee: CrmEmployee | null,
): Promise<void> {
  const employment = getEmployment(employee);
  await setRoleClaim(context, user, employment.role);
  const name = user.name === '' && employee ? { name: employee.name } : {};
  await context.db
    .collection('users')
    .doc(user.id)
    .update(encodeFields({ ...employment, ...name }));
}
