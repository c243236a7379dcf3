import { ActivityIndicator, StyleSheet, TextInput } from 'react-native';
import type { ThreadKey } from '../../../domain/message/message';
import {
  getMessageLength,
  MAX_MESSAGE_LENGTH,
  validateMessageText,
} from '../../../domain/message/messageText';
import { useComposer } from '../../hooks/message/useComposer';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { selectIsOffline } from '../../store/selectors/device';
import { colors, radii, sizes, space, typography } from '../../theme';
import { FailureMessage, Icon, Row, Text, Touchable } from '../ui';

const COUNTER_THRESHOLD = 0.9 * MAX_MESSAGE_LENGTH;

interface Props {
  threadKey: ThreadKey;
  onSend: () => void;
}

export function Composer({ threadKey, onSend }: Props) {
  const { t } = useLocalization();
  const { text, setText, submission } = useComposer(threadKey);
  const isOffline = useAppSelector(selectIsOffline);
  const length = getMessageLength(text);
  const textError = validateMessageText(text);
  const canSend = !textError && !isOffline;
  const iconColor = canSend ? colors.onBrand : colors.placeholder;

  function sendDraft() {
    submission.run();
    onSend();
  }

  return (
    <>
      <FailureMessage
        failure={textError === 'message_too_long' ? { reason: textError } : submission.failure}
      />
      {isOffline && (
        <Text preset="caption" isMuted isCentered>
          {t('common.needsConnection')}
        </Text>
      )}
      {length > COUNTER_THRESHOLD && (
        <Text preset="caption" isMuted isCentered>
          {`${length} / ${MAX_MESSAGE_LENGTH}`}
        </Text>
      )}
      <Row gap="sm" align="flex-end">
        <TextInput
          multiline
          aria-label={t('message.message')}
          placeholder={t('message.message')}
          placeholderTextColor={colors.placeholder}
          selectionColor={colors.accent}
          value={text}
          onChangeText={setText}
          style={styles.input}
        />
        <Touchable
          label={t('message.send')}
          disabled={!canSend || submission.isRunning}
          aria-busy={submission.isRunning}
          onPress={sendDraft}
          style={[styles.sendButton, !canSend && styles.disabled]}
        >
          {submission.isRunning ? (
            <ActivityIndicator color={iconColor} aria-hidden />
          ) : (
            <Icon name="send" color={iconColor} />
          )}
        </Touchable>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 120,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineColor: colors.brand,
  },
  sendButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.brand,
  },
  disabled: { backgroundColor: colors.fill },
});
