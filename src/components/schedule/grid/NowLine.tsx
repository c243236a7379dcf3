import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { selectNow } from '../../../store/selectors/device';
import { colors, radii } from '../../../theme';
import { findRowPosition } from './gridLayout';

interface Props {
  hours: readonly number[];
  rowHeight: number;
}

export function NowLine({ hours, rowHeight }: Props) {
  const rowPosition = useAppSelector(state =>
    findRowPosition(hours, selectNow(state)),
  );
  if (rowPosition === undefined) return null;
  return (
    <View style={[styles.line, { top: rowPosition * rowHeight }]}>
      <View style={styles.dot} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1.5,
    backgroundColor: `${colors.accent}99`,
    pointerEvents: 'none',
  },
  dot: {
    width: 9,
    height: 9,
    marginTop: -4,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
});
