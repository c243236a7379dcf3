import { range } from 'es-toolkit';
import { memo, useEffect, useMemo, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { addDays, countDaysBetween, type Day } from '../../../domain/time';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { selectBookedChildrenByDay } from '../../store/selectors/booking';
import { selectToday } from '../../store/selectors/device';
import { selectAppView } from '../../store/selectors/role';
import { childColorSets, colors, radii, space } from '../../theme';
import { Text, Touchable } from '../ui';

const CELL_WIDTH = 50;
const MAX_FONT_SCALE = 1.3;

interface CellProps {
  day: Day;
  isSelected: boolean;
  onSelect: (day: Day) => void;
}

const DayCell = memo(function DayCell({ day, isSelected, onSelect }: CellProps) {
  const { formatDay, formatShortWeekday } = useLocalization();
  const isToday = useAppSelector(state => selectToday(state) === day);
  const bookedChildren = useAppSelector(state =>
    selectAppView(state) === 'parent' ? selectBookedChildrenByDay(state)[day] : undefined,
  );
  const todayColor = isToday ? colors.brand : undefined;
  const color = isSelected ? colors.onBrand : todayColor;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={formatDay(day)}
      onPress={() => onSelect(day)}
      style={styles.cell}
    >
      <View style={[styles.date, isSelected && styles.selected]}>
        <Text preset="caption" color={color} isMuted maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatShortWeekday(day)}
        </Text>
        <Text preset="button" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {Number(day.slice(8))}
        </Text>
      </View>
      <View style={styles.dots}>
        {bookedChildren?.map(child => (
          <View
            key={child.id}
            style={[styles.dot, { backgroundColor: childColorSets[child.color].accent }]}
          />
        ))}
      </View>
    </Touchable>
  );
});

interface Props {
  firstDay: Day;
  dayCount: number;
  selectedDay: Day;
  onSelect: (day: Day) => void;
}

export function DayStrip({ firstDay, dayCount, selectedDay, onSelect }: Props) {
  const list = useRef<FlatList<Day>>(null);
  const days = useMemo(
    () => range(dayCount).map(offset => addDays(firstDay, offset)),
    [firstDay, dayCount],
  );
  const firstVisibleIndex = Math.max(0, countDaysBetween(firstDay, selectedDay) - 2);

  const shownIndex = useRef(firstVisibleIndex);

  useEffect(() => {
    list.current?.scrollToOffset({
      offset: firstVisibleIndex * CELL_WIDTH,
      // On mount, an animation from offset 0 would compete with `initialScrollIndex`.
      animated: firstVisibleIndex !== shownIndex.current,
    });
    shownIndex.current = firstVisibleIndex;
  }, [firstVisibleIndex]);

  return (
    <FlatList
      ref={list}
      horizontal
      data={days}
      extraData={selectedDay}
      keyExtractor={day => day}
      getItemLayout={(_, index) => ({ index, length: CELL_WIDTH, offset: index * CELL_WIDTH })}
      initialScrollIndex={firstVisibleIndex}
      windowSize={5}
      renderItem={({ item }) => (
        <DayCell day={item} isSelected={item === selectedDay} onSelect={onSelect} />
      )}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: space.md },
  cell: { width: CELL_WIDTH, alignItems: 'center', gap: 3, paddingTop: space.xs },
  date: {
    width: CELL_WIDTH - 6,
    alignItems: 'center',
    paddingVertical: space.xs,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: colors.brand },
  dots: { height: 6, flexDirection: 'row', gap: space.xxs },
  dot: { width: 6, height: 6, borderRadius: radii.round },
});
