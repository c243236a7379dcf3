import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { GradientSpec } from '../../theme';

interface Props {
  spec: GradientSpec;
  borderRadius?: number;
}

/** Fills its parent. Render it before the content that it lies behind. */
export const Gradient = memo(function Gradient({ spec, borderRadius }: Props) {
  const id = useId();
  return (
    <View style={[StyleSheet.absoluteFill, styles.clip, { borderRadius }]} aria-hidden>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} x1={0} y1={0} x2={spec.x} y2={spec.y}>
            {spec.stops.map(([offset, color]) => (
              <Stop key={offset} offset={offset} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ clip: { overflow: 'hidden', pointerEvents: 'none' } });
