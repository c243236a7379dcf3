import type { RateLimit } from '../rateLimit';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MS = 5 * MINUTE_MS;
export const MAX_CODE_FAILURES = 5;
export const LOCKOUT_MS = 10 * MINUTE_MS;

export const CODE_SEND_LIMITS: readonly RateLimit[] = [
  { maxCount: 1, windowMs: MINUTE_MS },
  { maxCount: 5, windowMs: HOUR_MS },
  { maxCount: 10, windowMs: DAY_MS },
];

export type AuthRefusalReason =
  | 'invalid_phone'
  | 'code_already_sent'
  | 'wrong_code'
  | 'code_expired'
  | 'number_locked'
  | 'sms_unavailable';

/** Extracts the code from typed or pasted text, such as `123 456` or a whole SMS. */
export function extractCode(text: string): string {
  const completeCode = text.split(/\D+/).find(digits => digits.length === CODE_LENGTH);
  return completeCode ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
