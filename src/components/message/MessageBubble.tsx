import { compact } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import type { Message } from '../../../domain/message/message';
import { formatCenterTime } from '../../../domain/time';
import { useUid } from '../../hooks/auth/useUid';
import { useLocalization } from '../../hooks/useLocalization';
import { colors, radii, shadows, sizes, space, tones } from '../../theme';
import { Badge, Text, Touchable } from '../ui';
import { getDisplayName } from './getDisplayName';

interface Props {
  message: Message;
  /** True for a message from the user's side, which a co-parent or a colleague may have written. */
  isOutgoing: boolean;
  /** True for the first of consecutive messages by one author. */
  isFirstInGroup: boolean;
  onPress: () => void;
}

export function MessageBubble({ message, isOutgoing, isFirstInGroup, onPress }: Props) {
  const { t, formatDayAndTime } = useLocalization();
  const isOwn = message.authorId === useUid();
  const isDeleted = message.authorId === null;
  const authorName = getDisplayName(message.authorName, message.side, t);
  const text = isDeleted ? t('message.deleted') : message.text;
  const time = formatCenterTime(message.createdAt);
  const classLabel =
    message.announcedClass &&
    t('message.classAnnouncement', {
      title: message.announcedClass.title,
      time: formatDayAndTime(message.announcedClass.start),
    });
  const textColor = isOutgoing ? colors.onBrand : undefined;

  return (
    <Touchable
      label={compact([isOwn ? t('message.you') : authorName, classLabel, text, time]).join(', ')}
      disabled={isDeleted}
      onPress={onPress}
      onLongPress={() => onPress()}
      style={[
        styles.bubble,
        isOutgoing ? styles.outgoing : styles.incoming,
        isFirstInGroup && styles.firstInGroup,
      ]}
    >
      {isFirstInGroup && !isOwn && (
        <Text preset="captionStrong" color={textColor ?? colors.brand}>
          {authorName}
        </Text>
      )}
      {classLabel !== null && (
        <Badge icon="bullhorn-outline" label={classLabel} colorSet={tones.warning} />
      )}
      <Text color={textColor} style={isDeleted && styles.deleted}>
        {text}
      </Text>
      <Text preset="small" color={textColor} isMuted style={styles.time}>
        {time}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    minWidth: sizes.touchTarget,
    maxWidth: '85%',
    gap: space.xxs,
    marginTop: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.card,
  },
  incoming: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: space.xs,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  outgoing: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: space.xs,
    backgroundColor: colors.brand,
  },
  firstInGroup: { marginTop: space.md },
  deleted: { fontStyle: 'italic' },
  time: { alignSelf: 'flex-end' },
});
