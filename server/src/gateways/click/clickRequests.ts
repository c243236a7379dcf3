import { createHash } from 'node:crypto';
import { z } from 'zod';
import type { SettingsWith } from '../../settings';
import { areSecretsEqual } from '../../signing';
import { ClickError } from './clickErrors';

export const CLICK_ACTIONS = { prepare: '0', complete: '1' };

// Click's ids exceed 2^31 and are signed as text, so they stay strings.
const numericIdSchema = z.string().regex(/^\d{1,20}$/);
const textSchema = z.string().min(1);

const requestSchema = z
  .object({
    click_trans_id: numericIdSchema,
    click_paydoc_id: numericIdSchema,
    service_id: textSchema,
    merchant_trans_id: textSchema,
    merchant_prepare_id: z.string().default(''),
    amount: textSchema,
    action: textSchema,
    error: z
      .string()
      .regex(/^-?\d{1,9}$/)
      .transform(Number),
    sign_time: textSchema,
    sign_string: textSchema,
  })
  .refine(
    request => request.action !== CLICK_ACTIONS.complete || request.merchant_prepare_id !== '',
  );

export type ClickRequest = z.infer<typeof requestSchema>;

function computeSignature(request: ClickRequest, secretKey: string): string {
  const signedValues = [
    request.click_trans_id,
    request.service_id,
    secretKey,
    request.merchant_trans_id,
    request.action === CLICK_ACTIONS.complete ? request.merchant_prepare_id : '',
    request.amount,
    request.action,
    request.sign_time,
  ];
  return createHash('md5').update(signedValues.join('')).digest('hex');
}

/** Checks the fields, the signature, the service and the action, in that order. Throws `ClickError`. */
export function parseClickRequest(
  settings: SettingsWith<'CLICK_SECRET_KEY'>,
  fields: Record<string, string>,
): ClickRequest {
  const request = requestSchema.safeParse(fields).data;
  if (!request) throw new ClickError('invalid_request');
  const signature = computeSignature(request, settings.CLICK_SECRET_KEY);
  if (!areSecretsEqual(request.sign_string, signature)) throw new ClickError('wrong_signature');
  if (request.service_id !== settings.CLICK_SERVICE_ID) throw new ClickError('invalid_request');
  if (!Object.values(CLICK_ACTIONS).includes(request.action)) {
    throw new ClickError('unknown_action');
  }
  return request;
}

/** Click writes one amount as `1200000`, `1200000.0` or `1200000.00`. */
export function hasAmount(request: ClickRequest, amount: number): boolean {
  return request.amount.replace(/\.0+$/, '') === String(amount);
}
