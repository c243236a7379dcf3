import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { BadgedIcon, Text, Touchable } from '../components/ui';
import { useAppSelector } from '../hooks/useAppSelector';
import { useLocalization } from '../hooks/useLocalization';
import { selectUnreadMessageCount } from '../store/selectors/message';
import { colors, sizes, space } from '../theme';
import type { TabDefinition } from './tabSets';

/** Sizes each tab by its label. The stock bar gives equal widths, which cut Russian labels on a narrow phone. */
export function TabBar({
  tabs,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { tabs: readonly TabDefinition[] }) {
  const { t } = useLocalization();

  const unreadCount = useAppSelector(selectUnreadMessageCount);
  const messagesTabName = tabs.some(tab => tab.name === 'MessagesTab') ? 'MessagesTab' : 'MoreTab';

  function openTab({ name }: TabDefinition) {
    // On this event the focused tab's stack returns to its first screen.
    navigation.emit({
      type: 'tabPress',
      target: state.routes.find(route => route.name === name)?.key,
      canPreventDefault: true,
    });
    navigation.navigate(name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map(tab => {
        const isFocused = state.routes[state.index]?.name === tab.name;
        const color = isFocused ? colors.brand : colors.textMuted;
        const badgeCount = tab.name === messagesTabName ? unreadCount : 0;
        return (
          <Touchable
            key={tab.name}
            role="tab"
            aria-selected={isFocused}
            label={t(tab.labelKey)}
            accessibilityHint={badgeCount > 0 ? t('more.unread', { unreadCount }) : undefined}
            onPress={() => openTab(tab)}
            style={styles.tab}
          >
            <BadgedIcon name={tab.icons[isFocused ? 1 : 0]} color={color} badgeCount={badgeCount} />
            <Text preset="small" color={color} numberOfLines={1} allowFontScaling={false}>
              {t(tab.labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
  },
});
