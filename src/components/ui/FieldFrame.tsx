import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, radii, sizes, space } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface FieldFrameProps {
  label: string;
  icon: IconName;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

export function FieldFrame({
  label,
  icon,
  hint,
  error,
  isFocused,
  children,
}: PropsWithChildren<FieldFrameProps & { isFocused: boolean }>) {
  useAnnouncement(error);
  const note = error ?? hint;
  return (
    <Column gap="xs">
      <Text preset="label" aria-hidden>
        {label}
      </Text>
      <Row style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}>
        <View style={styles.icon}>
          <Icon name={icon} color={isFocused ? colors.brand : colors.textMuted} />
        </View>
        {children}
      </Row>
      {note !== undefined && (
        <Text
          preset="detail"
          role={error ? 'alert' : undefined}
          color={error ? colors.danger : colors.textMuted}
        >
          {note}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    paddingHorizontal: space.lg,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  // Stays beside the first line of a multiline field.
  icon: { alignSelf: 'flex-start', marginTop: space.lg },
  focused: { borderColor: colors.brand, backgroundColor: colors.surface },
  invalid: { borderColor: colors.danger },
});
