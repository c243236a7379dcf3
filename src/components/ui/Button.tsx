import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, gradients, radii, shadows, sizes, space } from '../../theme';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: colors.onBrand,
  secondary: colors.brand,
  danger: colors.danger,
  plain: colors.brand,
};

export interface ButtonProps {
  label: string;
  /** Replaces `label` for a screen reader where several buttons read alike. */
  spokenLabel?: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isCompact?: boolean;
  /** Shares the free width of its row. */
  isGrowing?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  spokenLabel,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isGrowing,
  isBusy,
  isDisabled,
}: ButtonProps) {
  const labelColor = isDisabled ? colors.placeholder : LABEL_COLORS[variant];
  const surfaceStyle = isDisabled && variant !== 'plain' ? styles.disabled : styles[variant];
  return (
    <Touchable
      label={spokenLabel ?? label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        isCompact && styles.compact,
        isGrowing && styles.growing,
        surfaceStyle,
      ]}
    >
      {variant === 'primary' && !isDisabled && (
        <Gradient spec={gradients.button} borderRadius={radii.control} />
      )}
      {isBusy ? (
        <ActivityIndicator color={labelColor} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={labelColor} />
      )}
      <Text preset={isCompact ? 'label' : 'button'} color={labelColor} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const outlined = { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border };

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: space.md },
  growing: { flexGrow: 1 },
  primary: { backgroundColor: colors.brand, ...shadows.glow },
  secondary: outlined,
  danger: outlined,
  plain: {},
  disabled: { backgroundColor: colors.fill },
});
