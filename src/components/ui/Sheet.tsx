import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocalization } from '../../hooks/useLocalization';
import { colors, radii, space } from '../../theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  /** Stays visible while the content scrolls. */
  footer?: ReactNode;
}

/** A modal panel at the bottom of the screen, within reach of a thumb. It is open while it is rendered. */
export function Sheet({ title, onClose, footer, children }: PropsWithChildren<Props>) {
  const { t } = useLocalization();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + space.xl }]}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.panel, { paddingBottom: insets.bottom + space.lg }]}>
          <Row style={styles.header}>
            <Text role="heading" preset="section">
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer !== undefined && (
            <Column gap="sm" style={styles.content}>
              {footer}
            </Column>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    justifyContent: 'space-between',
    paddingTop: space.md,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
