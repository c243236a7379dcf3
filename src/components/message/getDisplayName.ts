import type { TFunction } from 'i18next';
import type { ThreadSide } from '../../../domain/message/message';

/** `name` is empty for a user who has not entered one, and for a deleted account. */
export function getDisplayName(
  name: string,
  side: ThreadSide,
  t: TFunction,
): string {
  return name || t(`message.unnamed.${side}`);
}
