import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const MAX_BADGE_COUNT = 9;

interface Props {
  name: IconName;
  color: string;
  badgeCount: number;
}

export function BadgedIcon({ name, color, badgeCount }: Props) {
  return (
    <View>
      <Icon name={name} size={24} color={color} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text preset="small" color={colors.onBrand} allowFontScaling={false} isCentered>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -5,
    left: space.md,
    width: 19,
    paddingVertical: space.xxs,
    borderRadius: radii.round,
    backgroundColor: colors.brand,
  },
});
