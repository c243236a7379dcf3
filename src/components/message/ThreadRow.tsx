import { useNavigation } from '@react-navigation/native';
import type { ThreadSide } from '../../../domain/message/message';
import { getMessagePreview } from '../../../domain/message/messageText';
import { formatCenterTime, getCenterDay, type Instant } from '../../../domain/time';
import { useUid } from '../../hooks/auth/useUid';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { selectToday } from '../../store/selectors/device';
import { selectDraft, type InboxEntry } from '../../store/selectors/message';
import { describeThread } from './describeThread';
import { InboxRow } from './InboxRow';

interface Props {
  entry: InboxEntry;
  side: ThreadSide;
}

export function ThreadRow({ entry, side }: Props) {
  const localization = useLocalization();
  const { t, formatDate } = localization;
  const navigation = useNavigation();
  const uid = useUid();
  const today = useAppSelector(selectToday);
  const draft = useAppSelector(state => selectDraft(state, entry.id));
  const thread = 'lastMessage' in entry ? entry : undefined;
  const { title, subtitle, ...appearance } = describeThread(entry, side, localization);
  const { parentId, teacherId } = entry;

  function getPreview(): string {
    if (draft) return `${t('message.draft')}: ${getMessagePreview(draft.text)}`;
    if (!thread) return t('message.startThread');
    const { authorId, text } = thread.lastMessage;
    if (authorId === null) return t('message.deleted');
    return authorId === uid ? `${t('message.you')}: ${text}` : text;
  }

  function formatTimeOrDate(instant: Instant): string {
    const day = getCenterDay(instant);
    return day === today ? formatCenterTime(instant) : formatDate(day);
  }

  return (
    <InboxRow
      {...appearance}
      title={title}
      subtitle={subtitle}
      preview={getPreview()}
      time={thread && formatTimeOrDate(thread.lastMessageAt)}
      unreadCount={thread?.unreadCounts[side] ?? 0}
      onPress={() => navigation.navigate('Thread', { parentId, teacherId, title, subtitle })}
    />
  );
}
