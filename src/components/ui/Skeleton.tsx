import { range } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useLocalization } from '../../hooks/useLocalization';
import { colors, radii, space } from '../../theme';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 0.22 }, to: { opacity: 0.08 } },
  animationDuration: '800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

export interface SkeletonProps {
  rowCount?: number;
  columnCount?: number;
  rowHeight?: number;
}

export function Skeleton({ rowCount = 3, columnCount = 1, rowHeight = 88 }: SkeletonProps) {
  const { t } = useLocalization();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.rows, PULSE_ANIMATION]}
    >
      {range(rowCount).map(rowIndex => (
        <View key={rowIndex} style={[styles.row, { height: rowHeight }]}>
          {range(columnCount).map(columnIndex => (
            <View key={columnIndex} style={styles.block} />
          ))}
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.md },
  row: { flexDirection: 'row', gap: space.sm },
  block: { flex: 1, borderRadius: radii.card, backgroundColor: colors.accent },
});
