import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useLocalization } from '../../../hooks/useLocalization';
import { colors, radii, shadows, space } from '../../../theme';
import { Icon } from '../../ui';
import { PULL_TO_REFRESH_DISTANCE } from './useGridGestures';

interface Props {
  pullOffset: SharedValue<number>;
  isRefreshing: boolean;
}

export function PullIndicator({ pullOffset, isRefreshing }: Props) {
  const { t } = useLocalization();
  const appearance = useAnimatedStyle(() => {
    const progress = isRefreshing ? 1 : Math.min(1, pullOffset.get() / PULL_TO_REFRESH_DISTANCE);
    return { opacity: progress, transform: [{ rotate: `${progress * 360}deg` }] };
  });
  return (
    <Animated.View style={[styles.disc, appearance]}>
      {isRefreshing ? (
        <ActivityIndicator color={colors.brand} aria-label={t('common.loading')} />
      ) : (
        <Icon name="refresh" color={colors.brand} />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  disc: {
    position: 'absolute',
    top: space.sm,
    alignSelf: 'center',
    padding: space.sm,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
    ...shadows.floating,
  },
});
