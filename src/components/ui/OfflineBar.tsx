import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { selectIsOffline } from '../../store/selectors/device';
import { LIMITED_FONT_SCALE, space, tones } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const SLIDE_IN_ANIMATION = {
  animationName: { from: { transform: [{ translateY: -space.xxl }] } },
  animationDuration: '250ms',
} as const;

export function OfflineBar() {
  const { t, formatDayAndTime } = useLocalization();
  const isOffline = useAppSelector(selectIsOffline);
  const hasListenerFailed = useAppSelector(state => state.connection.hasListenerFailed);
  const syncedAt = useAppSelector(
    ({ schedule }) => schedule.syncStatus?.syncedAt ?? schedule.syncStatus?.scheduleSyncedAt,
  );
  if (!isOffline && !hasListenerFailed) return null;

  const status = t(isOffline ? 'common.offline' : 'common.notUpdating');
  return (
    <Animated.View role="status" style={[styles.bar, SLIDE_IN_ANIMATION]}>
      <Icon
        name={isOffline ? 'wifi-off' : 'cloud-alert-outline'}
        size={16}
        color={tones.warning.ink}
      />
      <Text
        preset="captionStrong"
        color={tones.warning.ink}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      >
        {syncedAt
          ? `${status} · ${t('common.lastUpdated', { time: formatDayAndTime(syncedAt) })}`
          : status}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: tones.warning.wash,
  },
});
