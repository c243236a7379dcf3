import { StyleSheet } from 'react-native';
import { colors, radii, sizes, space } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  spokenLabel?: string;
  icon?: IconName;
  iconColor?: string;
  /** Omit it for a chip that is an action and not a choice. */
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({ label, spokenLabel, icon, iconColor, isSelected, onPress }: Props) {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      label={spokenLabel ?? label}
      onPress={onPress}
      style={styles.target}
    >
      <Row gap="xs" style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={18} color={isSelected ? colors.onBrand : iconColor} />}
        <Text preset="label" color={isSelected ? colors.onBrand : colors.text} numberOfLines={1}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    maxWidth: 220,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.fill,
  },
  selected: { backgroundColor: colors.brand, borderColor: colors.brand },
});
