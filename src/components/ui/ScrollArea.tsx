import { useRef, type PropsWithChildren } from 'react';
import {
  FlatList,
  Keyboard,
  RefreshControl,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type FlatListProps,
  type LayoutChangeEvent,
} from 'react-native';
import type { Action } from '../../hooks/useAction';
import { colors, space } from '../../theme';
import { FailureMessage } from './FailureMessage';

interface Props {
  /** Enables pull-to-refresh. */
  refresh?: Action;
}

function createRefreshControl(refresh: Action | undefined) {
  return (
    refresh && (
      <RefreshControl
        refreshing={refresh.isRunning}
        onRefresh={() => refresh.run()}
        tintColor={colors.brand}
        colors={[colors.brand]}
      />
    )
  );
}

/** Scrolling content with the page gutter. */
export function ScrollArea({ refresh, children }: PropsWithChildren<Props>) {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  // When the keyboard shrinks the area, iOS leaves the focused field, and its error, behind the footer.
  function revealFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (!Keyboard.isVisible() || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_x, y, _width, height) => {
        scrollView.current?.scrollTo({ y: Math.max(0, y + height + space.huge - layout.height) });
      },
    );
  }

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      refreshControl={createRefreshControl(refresh)}
      onLayout={revealFocusedField}
      contentContainerStyle={styles.fill}
    >
      <View ref={content} collapsable={false} style={styles.content}>
        {refresh && <FailureMessage failure={refresh.failure} />}
        {children}
      </View>
    </ScrollView>
  );
}

/** A virtualized `ScrollArea` for long lists. Use it in a `Page` that is not scrollable. */
export function ItemList<Item extends { id: string }>({
  refresh,
  ...props
}: Props & FlatListProps<Item>) {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      refreshControl={createRefreshControl(refresh)}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.xl,
  },
});
