export const MAX_MESSAGE_LENGTH = 2000;

const PREVIEW_LENGTH = 80;

export type MessageTextError = 'message_empty' | 'message_too_long';

/** Counts code points, so that a surrogate pair is one character. */
export function getMessageLength(text: string): number {
  return Array.from(text.trim()).length;
}

export function validateMessageText(text: string): MessageTextError | undefined {
  const length = getMessageLength(text);
  if (length === 0) return 'message_empty';
  return length > MAX_MESSAGE_LENGTH ? 'message_too_long' : undefined;
}

/** Returns the start of `text` as one line. */
export function getMessagePreview(text: string): string {
  const characters = Array.from(text.replace(/\s+/g, ' '));
  const ellipsis = characters.length > PREVIEW_LENGTH ? '…' : '';
  return characters.slice(0, PREVIEW_LENGTH).join('') + ellipsis;
}
