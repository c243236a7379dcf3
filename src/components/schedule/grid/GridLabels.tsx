import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { space } from '../../../theme';
import { Text } from '../../ui';
import { getHorizontalZoom, HOUR_HEIGHT, type GridGeometry } from './gridGeometry';
import type { GridViewport } from './useGridViewport';

// The labels follow the canvas along one axis and keep their size.

interface LabelProps {
  index: number;
  viewport: GridViewport;
}

export function RoomLabel({
  name,
  index,
  geometry,
  viewport: { zoom, scrollX, layoutZoom },
}: LabelProps & { name: string; geometry: GridGeometry }) {
  const width = geometry.columnWidth * getHorizontalZoom(geometry, layoutZoom);
  const position = useAnimatedStyle(() => {
    const columnCenter =
      (index + 0.5) * geometry.columnWidth * getHorizontalZoom(geometry, zoom.get());
    return { transform: [{ translateX: columnCenter - scrollX.get() }] };
  });
  return (
    <Animated.View style={[styles.room, { width, left: -width / 2 }, position]}>
      <Text preset="captionStrong" numberOfLines={1} maxFontSizeMultiplier={1.5} isCentered>
        {name}
      </Text>
    </Animated.View>
  );
}

export function HourLabel({
  hour,
  index,
  viewport: { zoom, scrollY },
}: LabelProps & { hour: number }) {
  const position = useAnimatedStyle(() => ({
    transform: [{ translateY: index * HOUR_HEIGHT * zoom.get() - scrollY.get() }],
  }));
  return (
    <Animated.View style={[styles.hour, position]}>
      <Text preset="small" allowFontScaling={false} isMuted isCentered>
        {`${String(hour % 24).padStart(2, '0')}:00`}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  room: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
  hour: { position: 'absolute', top: space.xs, left: 0, right: 0 },
});
