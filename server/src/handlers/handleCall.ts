import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';
import { functionContract, type FunctionName } from '../../../domain/contract';
import { Refusal, type RefusalDetails, type RefusalReason } from '../../../domain/refusal';
import type { Context } from '../context';
import { GatewayError } from '../gateways/gatewayError';
import { authorizeCaller, type AuthClaims } from '../services/auth/access';
import { callableServices } from './callableServices';

const ERROR_CODES: Partial<Record<RefusalReason, FunctionsErrorCode>> = {
  signed_out: 'unauthenticated',
  forbidden: 'permission-denied',
  invalid_input: 'invalid-argument',
  invalid_phone: 'invalid-argument',
  too_many_requests: 'resource-exhausted',
  code_already_sent: 'resource-exhausted',
  number_locked: 'resource-exhausted',
  busy: 'aborted',
  crm_unavailable: 'unavailable',
  sms_unavailable: 'unavailable',
};

function toHttpsError({ reason, retryAfterSeconds, message }: Refusal): HttpsError {
  const details: RefusalDetails = retryAfterSeconds ? { reason, retryAfterSeconds } : { reason };
  return new HttpsError(ERROR_CODES[reason] ?? 'failed-precondition', message, details);
}

/** Checks the caller and the input, calls the function's service and translates its refusal. */
export async function handleCall(
  context: Context,
  name: FunctionName,
  request: { auth?: AuthClaims; data: unknown },
): Promise<unknown> {
  const { access, input } = functionContract[name];
  try {
    const caller =
      access === 'public' ? undefined : await authorizeCaller(context, request.auth, access);
    const parsedInput = input.safeParse(request.data ?? {});
    if (!parsedInput.success) throw new Refusal('invalid_input');
    // The compiler cannot correlate the two lookups by `name`; the type of callableServices does.
    return await callableServices[name](context, parsedInput.data as never, caller as never);
  } catch (error) {
    if (error instanceof Refusal) throw toHttpsError(error);
    if (!(error instanceof GatewayError)) throw error;
    context.logger.warn('call.gatewayFailed', { name, error: error.message });
    throw toHttpsError(new Refusal('crm_unavailable'));
  }
}
