import { createHash } from 'node:crypto';
import { validateMessageText } from '../../../../domain/message/messageText';
import { Refusal } from '../../../../domain/refusal';
import type { Caller } from '../auth/access';

const ID_LENGTH = 32;

/** Returns `text` trimmed, or throws the refusal that names its fault. */
export function requireValidText(text: string): string {
  const error = validateMessageText(text);
  if (error) throw new Refusal(error);
  return text.trim();
}

/**
 * Returns the same id for a repeated call. It covers all of `input`, so text that was
 * edited after a lost response is delivered even though `requestId` is unchanged.
 */
export function deriveDocumentId(caller: Caller, input: { requestId: string }): string {
  return createHash('sha256')
    .update(JSON.stringify([caller.uid, input]))
    .digest('hex')
    .slice(0, ID_LENGTH);
}
