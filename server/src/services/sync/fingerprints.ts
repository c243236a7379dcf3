import { hash } from 'node:crypto';

/** The hash of each CRM row as last stored, or one of the two states below, by document id. */
export type Fingerprints = Record<string, string>;

/** The document may differ from its row. */
export const STALE_FINGERPRINT = 'stale';

/** One complete pull lacked the row. */
export const MISSING_FINGERPRINT = 'missing';

const FINGERPRINT_LENGTH = 10;

export function computeFingerprint(row: unknown): string {
  return hash('sha1', JSON.stringify(row), 'base64url').slice(0, FINGERPRINT_LENGTH);
}
