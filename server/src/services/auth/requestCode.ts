import { randomInt } from 'node:crypto';
import { HOME_CALLING_CODE } from '../../../../domain/auth/phone';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MS,
  CODE_SEND_LIMITS,
} from '../../../../domain/auth/signInCode';
import type { FunctionInput } from '../../../../domain/contract';
import { DEFAULT_LANGUAGE, type Language } from '../../../../domain/language';
import { appendEvent, getRetryAfterSeconds } from '../../../../domain/rateLimit';
import { Refusal } from '../../../../domain/refusal';
import { DAY_MS, HOUR_MS } from '../../../../domain/time';
import type { Context } from '../../context';
import { encodeFields } from '../../database/converter';
import { commitOrConflict, retryOnConflict, setIfUnchanged } from '../../database/optimisticWrites';
import { catchGatewayError, GatewayError } from '../../gateways/gatewayError';
import { addRateLimitEvent } from '../rateLimit';
import { SMS_TEXTS } from '../smsTexts';
import {
  assertUnlocked,
  getCodeReference,
  hashCode,
  isCodeLive,
  requirePhone,
} from './signInCodes';

function listHourlyBudgets({ settings }: Context, phone: string) {
  const overall = { key: 'sign-in-sms', maxCount: settings.SMS_HOURLY_BUDGET };
  const foreign = { key: 'sign-in-sms-foreign', maxCount: settings.SMS_FOREIGN_HOURLY_BUDGET };
  return phone.startsWith(HOME_CALLING_CODE) ? [overall] : [overall, foreign];
}

/** Stores the hash of `code` if every send limit allows it. Returns the seconds until the next send. */
async function storeCode(
  context: Context,
  phone: string,
  code: string,
  language: Language,
): Promise<number> {
  const snapshot = await getCodeReference(context, phone).get();
  const previous = snapshot.data();
  const now = context.getNow();
  assertUnlocked(previous, now);

  const previousSendTimes = previous?.sendTimes ?? [];
  const retryAfterSeconds = getRetryAfterSeconds(previousSendTimes, CODE_SEND_LIMITS, now);
  if (retryAfterSeconds > 0) {
    throw new Refusal(
      isCodeLive(previous, now) ? 'code_already_sent' : 'too_many_requests',
      retryAfterSeconds,
    );
  }

  const batch = context.db.batch();
  for (const { key, maxCount } of listHourlyBudgets(context, phone)) {
    await addRateLimitEvent(context, batch, key, [{ maxCount, windowMs: HOUR_MS }]);
  }
  const sendTimes = appendEvent(previousSendTimes, CODE_SEND_LIMITS, now);
  setIfUnchanged(batch, snapshot, {
    codeHash: hashCode(context, phone, code),
    expiresAt: now + CODE_LIFETIME_MS,
    failureCount: previous?.failureCount ?? 0,
    unlocksAt: 0,
    sendTimes,
    language,
    deleteAt: now + DAY_MS,
  });
  await commitOrConflict(batch);
  return getRetryAfterSeconds(sendTimes, CODE_SEND_LIMITS, now);
}

/** Sends a sign-in code. It never asks the CRM, so the reply is the same for any number. */
export async function requestCode(context: Context, input: FunctionInput<'requestCode'>) {
  const phone = requirePhone(input.phone);
  const language = input.language ?? DEFAULT_LANGUAGE;
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const resendAfterSeconds = await retryOnConflict(() => storeCode(context, phone, code, language));

  const result = await catchGatewayError(
    context.sms.sendSms(phone, SMS_TEXTS[language].formatSignInCode(code)),
  );
  if (result instanceof GatewayError) {
    context.logger.error('signIn.smsFailed', { error: result.message });
    await getCodeReference(context, phone).update(encodeFields({ codeHash: null }));
    throw new Refusal('sms_unavailable', resendAfterSeconds);
  }
  return { resendAfterSeconds };
}
