import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 9;

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  badgeCount = 0,
  isDisabled,
}: Props) {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={styles.button}
    >
      <Icon
        name={icon}
        size={24}
        color={isDisabled ? colors.border : colors.text}
      />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text
            preset="small"
            color={colors.onBrand}
            allowFontScaling={false}
            isCentered
          >
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    position: 'absolute',
    top: space.xs,
    right: space.xxs,
    minWidth: 18,
    paddingHorizontal: space.xs,
    paddingVertical: space.xxs,
    borderRadius: radii.round,
    backgroundColor: colors.brand,
  },
});
