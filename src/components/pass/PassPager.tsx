import { useEffect, useRef } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
} from 'react-native';
import type { FamilyRecord } from '../../store/selectors/booking';
import { space } from '../../theme';
import { PassCard } from './PassCard';

const MAX_CODE_SIZE = 260;
/** The width that the page gutter, the card and the quiet zone take. */
const CODE_INSET = 2 * (space.lg + space.lg + space.xl + space.xxs);
const MAX_CODE_HEIGHT_RATIO = 0.33;

interface Props {
  records: readonly FamilyRecord[];
  selectedIndex: number;
  onSelect: (childId: string) => void;
}

export function PassPager({ records, selectedIndex, onSelect }: Props) {
  const { width, height } = useWindowDimensions();
  const pager = useRef<ScrollView>(null);
  const codeSize = Math.floor(
    Math.min(MAX_CODE_SIZE, width - CODE_INSET, height * MAX_CODE_HEIGHT_RATIO),
  );

  useEffect(() => {
    pager.current?.scrollTo({ x: selectedIndex * width, animated: false });
  }, [selectedIndex, width]);

  function selectSettledPage({ contentOffset }: NativeScrollEvent) {
    const pageIndex = Math.round(contentOffset.x / width);
    const isSettled = Math.abs(contentOffset.x - pageIndex * width) < 2;
    const record = records[pageIndex];
    if (isSettled && record && pageIndex !== selectedIndex) onSelect(record.child.id);
  }

  return (
    <ScrollView
      ref={pager}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={event => selectSettledPage(event.nativeEvent)}
      onContentSizeChange={() =>
        pager.current?.scrollTo({ x: selectedIndex * width, animated: false })
      }
      style={styles.pager}
    >
      {records.map(record => (
        <View key={record.child.id} style={[styles.page, { width }]}>
          <PassCard record={record} codeSize={codeSize} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pager: { flexGrow: 0, marginHorizontal: -space.lg },
  page: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
