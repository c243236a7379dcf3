import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, sizes, space } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text preset="label" color={isSelected ? colors.brand : colors.textMuted} isCentered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space.xxs,
    borderRadius: radii.control + space.xxs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.fill,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: colors.surface, ...shadows.card },
});
