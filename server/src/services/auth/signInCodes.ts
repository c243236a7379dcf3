import { parsePhone } from '../../../../domain/auth/phone';
import { Refusal } from '../../../../domain/refusal';
import { SECOND_MS, type Instant } from '../../../../domain/time';
import type { Context } from '../../context';
import type { SignInCode } from '../../database/serverCollections';
import { signMessage } from '../../signing';

export function requirePhone(typedPhone: string): string {
  const phone = parsePhone(typedPhone);
  if (!phone) throw new Refusal('invalid_phone');
  return phone;
}

export function getCodeReference({ db, settings }: Context, phone: string) {
  return db.collection('signInCodes').doc(signMessage(settings, 'sign-in-phone', phone));
}

export function hashCode({ settings }: Context, phone: string, code: string): string {
  return signMessage(settings, 'sign-in-code', `${phone}:${code}`);
}

export function isCodeLive(
  state: SignInCode | undefined,
  now: Instant,
): state is SignInCode & { codeHash: string } {
  return state !== undefined && state.codeHash !== null && now <= state.expiresAt;
}

export function assertUnlocked(state: SignInCode | undefined, now: Instant): void {
  if (state && now < state.unlocksAt) {
    throw new Refusal('number_locked', Math.ceil((state.unlocksAt - now) / SECOND_MS));
  }
}
