import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { ClassSession, Room } from '../../../../domain/schedule/session';
import type { Action } from '../../../hooks/useAction';
import { colors, radii } from '../../../theme';
import { GridCanvas } from './GridCanvas';
import {
  computeGeometry,
  getHorizontalZoom,
  ROOM_HEADER_HEIGHT,
  TIME_GUTTER_WIDTH,
  type Size,
} from './gridGeometry';
import { HourLabel, RoomLabel } from './GridLabels';
import { computeGridLayout } from './gridLayout';
import { PullIndicator } from './PullIndicator';
import { useGridGestures, type SwipeDirection } from './useGridGestures';
import { useGridViewport } from './useGridViewport';
import { useScrollToNow } from './useScrollToNow';
import { ZoomButtons } from './ZoomButtons';

interface Props {
  sessions: readonly ClassSession[];
  rooms: readonly Room[];
  isToday: boolean;
  /** A change scrolls back to the first class. */
  filterKey: string;
  refresh: Action;
  /** Shown when there are no classes. The gestures work on it too. */
  emptyContent: ReactNode;
  onSwipe: (direction: SwipeDirection) => void;
  onOpenSession: (sessionId: string) => void;
}

export function ScheduleGrid({
  sessions,
  rooms,
  isToday,
  filterKey,
  refresh,
  emptyContent,
  onSwipe,
  onOpenSession,
}: Props) {
  const windowSize = useWindowDimensions();
  const [{ width, height }, setSize] = useState<Size>(windowSize);
  const layout = useMemo(() => computeGridLayout(sessions, rooms), [sessions, rooms]);
  const columnCount = layout.rooms.length;
  const rowCount = layout.hours.length;
  const geometry = useMemo(
    () =>
      computeGeometry(
        { width: width - TIME_GUTTER_WIDTH, height: height - ROOM_HEADER_HEIGHT },
        columnCount,
        rowCount,
      ),
    [width, height, columnCount, rowCount],
  );
  const viewport = useGridViewport(geometry);
  const { gesture, swipeOffset, pullOffset } = useGridGestures(geometry, viewport, {
    onSwipe,
    onPull: refresh.run,
  });
  const dragTransform = useAnimatedStyle(() => ({
    transform: [{ translateX: swipeOffset.get() }, { translateY: pullOffset.get() }],
  }));
  useScrollToNow(layout, viewport, isToday, filterKey);

  // Only the columns in view and their neighbours are rendered, so the cost does not grow with the rooms.
  const visibleColumnCount =
    geometry.viewport.width /
    (geometry.columnWidth * getHorizontalZoom(geometry, viewport.layoutZoom));
  const isColumnVisible = (index: number) =>
    index >= viewport.firstColumnIndex - 1 &&
    index <= viewport.firstColumnIndex + Math.ceil(visibleColumnCount);

  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setSize(nativeEvent.layout)}
    >
      <GestureDetector gesture={gesture}>
        <View testID="schedule-grid" collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.fill, dragTransform]}>
            {columnCount === 0 ? (
              emptyContent
            ) : (
              <>
                <View style={styles.roomHeader}>
                  {layout.rooms.map(
                    ({ name }, index) =>
                      isColumnVisible(index) && (
                        <RoomLabel
                          key={index}
                          name={name}
                          index={index}
                          geometry={geometry}
                          viewport={viewport}
                        />
                      ),
                  )}
                </View>
                <View style={styles.body}>
                  <View style={styles.timeGutter} aria-hidden>
                    {layout.hours.map((hour, index) => (
                      <HourLabel key={hour} hour={hour} index={index} viewport={viewport} />
                    ))}
                  </View>
                  <View style={styles.fill}>
                    <GridCanvas
                      layout={layout}
                      geometry={geometry}
                      viewport={viewport}
                      isColumnVisible={isColumnVisible}
                      isToday={isToday}
                      onOpenSession={onOpenSession}
                    />
                  </View>
                </View>
              </>
            )}
          </Animated.View>
        </View>
      </GestureDetector>
      <PullIndicator pullOffset={pullOffset} isRefreshing={refresh.isRunning} />
      {columnCount > 0 && <ZoomButtons viewport={viewport} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  fill: { flex: 1, overflow: 'hidden' },
  roomHeader: { height: ROOM_HEADER_HEIGHT, marginLeft: TIME_GUTTER_WIDTH, overflow: 'hidden' },
  body: {
    flex: 1,
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  timeGutter: { width: TIME_GUTTER_WIDTH, overflow: 'hidden' },
});
