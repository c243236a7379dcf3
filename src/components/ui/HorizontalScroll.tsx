import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../theme';

/** Scrolls chips or banners from edge to edge. Its parent must have the page gutter. */
export function HorizontalScroll({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  content: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.lg },
});
