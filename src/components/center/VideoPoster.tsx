import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { ConfettiDrawing } from '../../assets/scenes/Ornaments';
import { colors, type ColorSet } from '../../theme';
import { IconDisc, Touchable } from '../ui';

const RING_RADII = [52, 80, 112];

interface Props {
  label: string;
  colorSet: ColorSet;
  onPress: () => void;
}

/** Fills its parent. It replaces the player until the tap, so that no video downloads unasked. */
export function VideoPoster({ label, colorSet, onPress }: Props) {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.poster, { backgroundColor: colorSet.wash }]}
    >
      <View style={StyleSheet.absoluteFill} aria-hidden>
        <Svg width="100%" height="100%" viewBox="0 -20 320 180">
          {RING_RADII.map(radius => (
            <Circle
              key={radius}
              cx={160}
              cy={70}
              r={radius}
              fill={colorSet.accent}
              opacity={0.22}
            />
          ))}
          <ConfettiDrawing />
        </Svg>
      </View>
      <IconDisc name="play" size={68} colorSet={{ ...colorSet, wash: colors.surface }} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  poster: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
