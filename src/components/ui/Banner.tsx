import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { LIMITED_FONT_SCALE, colors, radii, shadows, sizes, space } from '../../theme';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Leaves the icon of a second banner in view. */
const PEEK_WIDTH = 68;

interface Props {
  leading: ReactNode;
  title: string;
  subtitle: string;
  onPress: () => void;
}

export function Banner({ leading, title, subtitle, onPress }: Props) {
  const { width } = useWindowDimensions();
  return (
    <Touchable
      label={`${title}, ${subtitle}`}
      onPress={onPress}
      style={[styles.banner, { width: width - PEEK_WIDTH }]}
    >
      {leading}
      <Column gap="none" isFlexible>
        <Text preset="label" numberOfLines={1} maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {title}
        </Text>
        <Text preset="caption" numberOfLines={1} maxFontSizeMultiplier={LIMITED_FONT_SCALE} isMuted>
          {subtitle}
        </Text>
      </Column>
      <Icon name="chevron-right" color={colors.control} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexGrow: 1,
    minHeight: sizes.touchTarget + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginTop: space.xs,
    marginBottom: 6,
    paddingHorizontal: space.sm,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
});
