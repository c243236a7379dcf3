import type { User } from '../../../../domain/auth/user';
import type { Language } from '../../../../domain/language';
import type { Context } from '../../context';
import { encodeFields } from '../../database/converter';
import { catchGatewayError, GatewayError } from '../../gateways/gatewayError';
import { readDatabaseTime } from '../sync/databaseTime';
import { pullFamily } from '../sync/pullFamily';
import { addSyncMark } from '../sync/syncMarks';
import { applyEmployment, createUser, findUserByPhone } from './users';

async function recordSignIn(context: Context, user: User, language: Language): Promise<void> {
  const reference = context.db.collection('users').doc(user.id);
  const batch = context.db.batch();
  batch.update(
    reference,
    encodeFields({ language, firstSignInAt: user.firstSignInAt ?? context.getNow() }),
  );
  addSyncMark(context, batch, [reference]);
  await batch.commit();
}

/** Finds or creates the account of a verified `phone`, with its role and family. Returns the uid. */
export async function prepareAccount(
  context: Context,
  phone: string,
  language: Language,
): Promise<string> {
  const [existingUser, pullTime] = await Promise.all([
    findUserByPhone(context, phone),
    readDatabaseTime(context),
  ]);
  const lookup = await catchGatewayError(context.crm.call('lookUpPhone', { phone }));

  if (lookup instanceof GatewayError) {
    // Without the CRM's answer, a new number could be a teacher or an enrolled family.
    if (!existingUser) throw lookup;
    await recordSignIn(context, existingUser, language);
    return existingUser.id;
  }

  const user = existingUser ?? (await createUser(context, phone));
  await applyEmployment(context, user, lookup.employee);
  await recordSignIn(context, user, language);
  if (lookup.family) {
    const result = await catchGatewayError(pullFamily(context, lookup.family, user.id, pullTime));
    if (result instanceof GatewayError) {
      context.logger.warn('signIn.familyPullDeferred', { uid: user.id, error: result.message });
    }
  }
  return user.id;
}
