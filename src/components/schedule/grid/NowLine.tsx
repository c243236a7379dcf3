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
  const rowPosition = useAppSelector(state => findRowPosition(hours, selectNow(state)));
  if (rowPosition === undefined) return null;
  const top = rowPosition * rowHeight;
  return (
    <>
      <View style={[styles.line, { top }]} />
      <View style={[styles.dot, { top }]} />
    </>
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
  // The line passes behind the tiles, where it strikes through no text; the dot stays above them.
  dot: {
    position: 'absolute',
    left: 0,
    zIndex: 1,
    pointerEvents: 'none',
    width: 9,
    height: 9,
    marginTop: -4,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
});
