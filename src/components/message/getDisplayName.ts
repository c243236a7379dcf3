import type { ThreadSide } from '../../../domain/message/message';
import type { Translate } from '../../i18n/resources';

/** `name` is empty for a user who has not entered one, and for a deleted account. */
export function getDisplayName(name: string, side: ThreadSide, t: Translate): string {
  return name || t(`message.unnamed.${side}`);
}
