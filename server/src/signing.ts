import { createHash, createHmac, timingSafeEqual } from 'node:crypto';
import type { Settings } from './settings';

/** Returns a hex HMAC of `message`. `purpose` keeps one kind of signature from passing as another. */
export function signMessage(settings: Settings, purpose: string, message: string): string {
  return createHmac('sha256', settings.SIGNING_KEY).update(`${purpose}\n${message}`).digest('hex');
}

/** Compares in constant time. Hashing first gives both sides the same length. */
export function areSecretsEqual(actual: string, expected: string): boolean {
  const hashText = (text: string) => createHash('sha256').update(text).digest();
  return timingSafeEqual(hashText(actual), hashText(expected));
}
