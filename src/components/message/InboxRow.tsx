import { compact } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../hooks/useLocalization';
import { LIMITED_FONT_SCALE, colors, radii, sizes, space, type ColorSet } from '../../theme';
import { Column, IconDisc, Row, Text, Touchable, type IconName } from '../ui';

interface Props {
  icon: IconName;
  colorSet: ColorSet;
  title: string;
  subtitle?: string;
  preview: string;
  time?: string;
  unreadCount: number;
  onPress: () => void;
}

export function InboxRow({
  icon,
  colorSet,
  title,
  subtitle,
  preview,
  time,
  unreadCount,
  onPress,
}: Props) {
  const { t } = useLocalization();
  const isUnread = unreadCount > 0;
  const unreadLabel = isUnread && t('more.unread', { unreadCount });

  return (
    <Touchable
      label={compact([title, subtitle, unreadLabel, preview, time]).join(', ')}
      onPress={onPress}
    >
      <Row style={styles.row}>
        <IconDisc name={icon} size={sizes.touchTarget} colorSet={colorSet} />
        <Column gap="xxs" isFlexible>
          <Row gap="sm">
            <Text preset="cardTitle" numberOfLines={1} style={styles.line}>
              {title}
            </Text>
            {time !== undefined && (
              <Text preset="caption" isMuted maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
                {time}
              </Text>
            )}
          </Row>
          {subtitle !== undefined && (
            <Text preset="captionStrong" color={colorSet.ink} numberOfLines={1}>
              {subtitle}
            </Text>
          )}
          <Row gap="sm">
            <Text preset="detail" isMuted={!isUnread} numberOfLines={1} style={styles.line}>
              {preview}
            </Text>
            {isUnread && (
              <View style={styles.badge}>
                <Text preset="captionStrong" color={colors.onBrand} isCentered>
                  {unreadCount}
                </Text>
              </View>
            )}
          </Row>
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.md },
  line: { flex: 1 },
  badge: {
    minWidth: 20,
    paddingHorizontal: space.xs,
    paddingVertical: space.xxs,
    borderRadius: radii.round,
    backgroundColor: colors.brand,
  },
});
