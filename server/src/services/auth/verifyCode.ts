import { extractCode, LOCKOUT_MS, MAX_CODE_FAILURES } from '../../../../domain/auth/signInCode';
import type { FunctionInput } from '../../../../domain/contract';
import { Refusal } from '../../../../domain/refusal';
import type { Instant } from '../../../../domain/time';
import type { Context } from '../../context';
import { encodeFields } from '../../database/converter';
import { commitOrConflict, retryOnConflict, setIfUnchanged } from '../../database/optimisticWrites';
import type { SignInCode } from '../../database/serverCollections';
import { areSecretsEqual } from '../../signing';
import { prepareAccount } from './prepareAccount';
import {
  assertUnlocked,
  getCodeReference,
  hashCode,
  isCodeLive,
  requirePhone,
} from './signInCodes';

function countFailure(state: SignInCode, now: Instant): SignInCode {
  const failureCount = state.failureCount + 1;
  return failureCount < MAX_CODE_FAILURES
    ? { ...state, failureCount }
    : { ...state, failureCount: 0, codeHash: null, unlocksAt: now + LOCKOUT_MS };
}

/** A guess gets its answer only after its write commits, so concurrent guesses count one by one. */
async function consumeCode(context: Context, phone: string, code: string): Promise<SignInCode> {
  const snapshot = await getCodeReference(context, phone).get();
  const state = snapshot.data();
  const now = context.getNow();
  assertUnlocked(state, now);
  if (!isCodeLive(state, now)) throw new Refusal('code_expired');

  const isCorrect = areSecretsEqual(hashCode(context, phone, code), state.codeHash);
  const nextState = isCorrect
    ? { ...state, codeHash: null, failureCount: 0 }
    : countFailure(state, now);
  const batch = context.db.batch();
  setIfUnchanged(batch, snapshot, nextState);
  await commitOrConflict(batch);

  assertUnlocked(nextState, now);
  if (!isCorrect) throw new Refusal('wrong_code');
  return state;
}

/** Makes a consumed code usable again, unless a newer code has replaced it. */
function restoreCode(context: Context, phone: string, consumed: SignInCode): Promise<void> {
  const reference = getCodeReference(context, phone);
  return context.db.runTransaction(async transaction => {
    const current = (await transaction.get(reference)).data();
    if (current?.expiresAt !== consumed.expiresAt) return;
    transaction.update(
      reference,
      encodeFields({ codeHash: consumed.codeHash, failureCount: consumed.failureCount }),
    );
  });
}

export async function verifyCode(context: Context, input: FunctionInput<'verifyCode'>) {
  const phone = requirePhone(input.phone);
  const consumed = await retryOnConflict(() =>
    consumeCode(context, phone, extractCode(input.code)),
  );
  try {
    const uid = await prepareAccount(context, phone, consumed.language);
    // The role is a claim on the account, not in this token, where it would survive a demotion.
    return { token: await context.auth.createCustomToken(uid) };
  } catch (error) {
    await restoreCode(context, phone, consumed);
    throw error;
  }
}
