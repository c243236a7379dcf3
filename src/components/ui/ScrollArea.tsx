import type { PropsWithChildren } from 'react';
import {
  FlatList,
  RefreshControl,
  ScrollView,
  StyleSheet,
  type FlatListProps,
} from 'react-native';
import type { Action } from '../../hooks/useAction';
import { colors, space } from '../../theme';
import { FailureMessage } from './FailureMessage';

interface Props {
  /** Enables pull-to-refresh. */
  refresh?: Action;
}

function getScrollProps(refresh: Action | undefined) {
  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: styles.content,
    refreshControl: refresh && (
      <RefreshControl
        refreshing={refresh.isRunning}
        onRefresh={() => refresh.run()}
        tintColor={colors.brand}
        colors={[colors.brand]}
      />
    ),
  } as const;
}

/** Scrolling content with the page gutter. */
export function ScrollArea({ refresh, children }: PropsWithChildren<Props>) {
  return (
    <ScrollView {...getScrollProps(refresh)}>
      {refresh && <FailureMessage failure={refresh.failure} />}
      {children}
    </ScrollView>
  );
}

/** A virtualized `ScrollArea` for long lists. Use it in a `Page` that is not scrollable. */
export function ItemList<Item extends { id: string }>({
  refresh,
  ...props
}: Props & FlatListProps<Item>) {
  return <FlatList {...getScrollProps(refresh)} {...props} />;
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.xl,
  },
});
