import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { colors } from '../../../theme';
import { ClassTile } from './ClassTile';
import { getHorizontalZoom, HOUR_HEIGHT, type GridGeometry } from './gridGeometry';
import type { GridLayout } from './gridLayout';
import { NowLine } from './NowLine';
import type { GridViewport } from './useGridViewport';

interface Props {
  layout: GridLayout;
  geometry: GridGeometry;
  viewport: GridViewport;
  isColumnVisible: (columnIndex: number) => boolean;
  isToday: boolean;
  onOpenSession: (sessionId: string) => void;
}

/**
 * The outer view scales by the live zoom, so a pinch renders nothing. The inner view is laid out at
 * the last finished zoom and scales by its inverse. At rest the two cancel out and text is sharp.
 */
export function GridCanvas({
  layout,
  geometry,
  viewport,
  isColumnVisible,
  isToday,
  onOpenSession,
}: Props) {
  const { zoom, scrollX, scrollY, layoutZoom } = viewport;
  const horizontalZoom = getHorizontalZoom(geometry, layoutZoom);
  const columnWidth = geometry.columnWidth * horizontalZoom;
  const rowHeight = HOUR_HEIGHT * layoutZoom;

  const liveTransform = useAnimatedStyle(() => ({
    transform: [
      { translateX: -scrollX.get() },
      { translateY: -scrollY.get() },
      { scaleX: getHorizontalZoom(geometry, zoom.get()) },
      { scaleY: zoom.get() },
    ],
  }));
  const unzoomedSize = {
    width: geometry.columnCount * geometry.columnWidth,
    height: geometry.rowCount * HOUR_HEIGHT,
  };
  const zoomedLayout = {
    width: geometry.columnCount * columnWidth,
    height: geometry.rowCount * rowHeight,
    transform: [{ scaleX: 1 / horizontalZoom }, { scaleY: 1 / layoutZoom }],
  };

  return (
    <Animated.View style={[styles.layer, unzoomedSize, liveTransform]}>
      <View style={[styles.layer, zoomedLayout]}>
        {layout.hours.map((hour, rowIndex) => (
          <View key={hour} style={[styles.hourLine, { top: (rowIndex + 1) * rowHeight }]} />
        ))}
        {isToday && <NowLine hours={layout.hours} rowHeight={rowHeight} />}
        {layout.columns.map(
          (tiles, columnIndex) =>
            isColumnVisible(columnIndex) &&
            tiles.map(({ session, left, top, width, height }, tileIndex) => (
              <ClassTile
                // Keyed by position, so that another day or filter reuses the views.
                key={tileIndex}
                session={session}
                left={left * columnWidth}
                top={top * rowHeight}
                width={width * columnWidth}
                height={height * rowHeight}
                onPress={onOpenSession}
              />
            )),
        )}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top' },
  hourLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: StyleSheet.hairlineWidth,
    backgroundColor: colors.border,
  },
});
