import type { ThreadSide } from '../../../domain/message/message';
import type { Localization } from '../../hooks/useLocalization';
import type { InboxEntry } from '../../store/selectors/message';
import { tones, type ColorSet } from '../../theme';
import type { IconName } from '../ui';
import { getDisplayName } from './getDisplayName';

interface ThreadDescription {
  title: string;
  subtitle?: string;
  icon: IconName;
  colorSet: ColorSet;
}

/** Describes the other side of `entry` to a user on `side`. */
export function describeThread(
  entry: InboxEntry,
  side: ThreadSide,
  { t }: Localization,
): ThreadDescription {
  if (side === 'center' && 'parentName' in entry) {
    return {
      title: getDisplayName(entry.parentName, 'family', t),
      subtitle: entry.childNames.join(', ') || undefined,
      icon: 'account-child-outline',
      colorSet: tones.info,
    };
  }
  if (entry.teacherId === null) {
    return { title: t('message.frontDesk'), icon: 'face-agent', colorSet: tones.brand };
  }
  return {
    title: entry.teacherName || t('message.formerTeacher'),
    icon: 'school-outline',
    colorSet: tones.info,
  };
}
