import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Action } from '../../hooks/useAction';
import { colors, gradients, space } from '../../theme';
import { Gradient } from './Gradient';
import { Column } from './Layout';
import { OfflineBar } from './OfflineBar';
import { PageHeader, type PageHeaderProps } from './PageHeader';
import { ScrollArea } from './ScrollArea';

interface Props extends Partial<PageHeaderProps> {
  /** The main action. It stays above the keyboard and the tab bar. */
  footer?: ReactNode;
  /** Enables pull-to-refresh. */
  refresh?: Action;
  /** False for content that scrolls by itself. It then gets no gutter. */
  isScrollable?: boolean;
}

/** The frame of every screen: backdrop, safe area, offline bar, header, scrolling and keyboard. */
export function Page({
  title,
  subtitle,
  headerActions,
  footer,
  refresh,
  isScrollable = true,
  children,
}: PropsWithChildren<Props>) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: insets.top }]}>
      <Gradient spec={gradients.backdrop} />
      <OfflineBar />
      {title !== undefined && (
        <PageHeader title={title} subtitle={subtitle} headerActions={headerActions} />
      )}
      {isScrollable ? <ScrollArea refresh={refresh}>{children}</ScrollArea> : children}
      {footer ? (
        <Column gap="sm" style={styles.footer}>
          {footer}
        </Column>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.surfaceTint },
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
