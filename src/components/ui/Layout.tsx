import { StyleSheet, View, type FlexAlignType, type ViewProps } from 'react-native';
import { space, type SpaceName } from '../../theme';

interface Props extends ViewProps {
  gap?: SpaceName;
  align?: FlexAlignType;
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
}

export function Column({ gap = 'md', align, isFlexible, style, ...props }: Props) {
  return (
    <View
      style={[{ gap: space[gap], alignItems: align }, isFlexible && styles.flexible, style]}
      {...props}
    />
  );
}

export function Row({
  align = 'center',
  isWrapping,
  style,
  ...props
}: Props & { isWrapping?: boolean }) {
  return (
    <Column align={align} style={[styles.row, isWrapping && styles.wrapping, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
