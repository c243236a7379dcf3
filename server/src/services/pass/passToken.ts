import type { Instant } from '../../../../domain/time';
import type { Settings } from '../../settings';
import { areSecretsEqual, signMessage } from '../../signing';

const SIGNATURE_HEX_LENGTH = 32;
const EXPIRY_HEX_LENGTH = 12;

// Also keeps the leading zeros of the fields through the conversion to decimal.
const FORMAT_VERSION = '1';

const TOKEN_HEX_PATTERN = new RegExp(
  `^${FORMAT_VERSION}(.{${SIGNATURE_HEX_LENGTH}})((.{${EXPIRY_HEX_LENGTH}})(.+))$`,
);

export interface PassClaims {
  childId: string;
  expiresAt: Instant;
}

function signPayload(settings: Settings, payloadHex: string): string {
  return signMessage(settings, 'pass', payloadHex).slice(0, SIGNATURE_HEX_LENGTH);
}

/**
 * Encodes version, signature, expiry and child id as one decimal number. A keyboard-type scanner
 * types digits alike in Latin and Cyrillic layouts, and QR numeric mode stores them compactly.
 */
export function createPassToken(settings: Settings, { childId, expiresAt }: PassClaims): string {
  const payloadHex =
    expiresAt.toString(16).padStart(EXPIRY_HEX_LENGTH, '0') + Buffer.from(childId).toString('hex');
  return BigInt(`0x${FORMAT_VERSION}${signPayload(settings, payloadHex)}${payloadHex}`).toString();
}

/** Returns the claims of an authentic `token`, expired or not, and undefined for any other text. */
export function parsePassToken(settings: Settings, token: string): PassClaims | undefined {
  if (!/^\d+$/.test(token)) return undefined;
  const [, signature = '', payloadHex = '', expiryHex = '', childIdHex = ''] =
    TOKEN_HEX_PATTERN.exec(BigInt(token).toString(16)) ?? [];
  if (!areSecretsEqual(signature, signPayload(settings, payloadHex))) return undefined;
  return { childId: Buffer.from(childIdHex, 'hex').toString(), expiresAt: parseInt(expiryHex, 16) };
}
