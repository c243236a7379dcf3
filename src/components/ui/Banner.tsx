import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes, space } from '../../theme';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_FONT_SCALE = 1.4;

interface Props {
  leading: ReactNode;
  title: string;
  subtitle: string;
  onPress: () => void;
}

/** A slim card that stands above a screen's scrolling content. It brings its own gutter. */
export function Banner({ leading, title, subtitle, onPress }: Props) {
  return (
    <Touchable
      label={`${title}, ${subtitle}`}
      onPress={onPress}
      style={styles.banner}
    >
      {leading}
      <Column gap="none" isFlexible>
        <Text
          preset="label"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </Text>
        <Text
          preset="caption"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          isMuted
        >
          {subtitle}
        </Text>
      </Column>
      <Icon name="chevron-right" color={colors.control} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.lg,
    marginVertical: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
});
