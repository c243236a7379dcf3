import type { User } from '../../../../domain/auth/user';
import type { Context } from '../../context';
import { readQuery } from '../../database/reads';
import { catchGatewayError, GatewayError } from '../../gateways/gatewayError';

export function readFamilyAdults(context: Context, parentId: string): Promise<User[]> {
  return readQuery(context.db.collection('users').where('familyId', '==', parentId));
}

/** Sends an SMS that accompanies a notice. A failure is only logged, because the notice stands. */
export async function sendNoticeSms(context: Context, phone: string, text: string): Promise<void> {
  const result = await catchGatewayError(context.sms.sendSms(phone, text));
  if (result instanceof GatewayError) {
    context.logger.warn('notice.smsFailed', { error: result.message });
  }
}
