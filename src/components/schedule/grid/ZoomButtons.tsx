import { StyleSheet } from 'react-native';
import { scheduleOnUI } from 'react-native-worklets';
import { useLocalization } from '../../../hooks/useLocalization';
import { colors, radii, shadows, space } from '../../../theme';
import { IconButton, Row } from '../../ui';
import { MAX_ZOOM, MIN_ZOOM } from './gridGeometry';
import type { GridViewport } from './useGridViewport';

const ZOOM_STEPS = [MIN_ZOOM, 0.75, 1, 1.5, MAX_ZOOM];

export function ZoomButtons({
  viewport: { layoutZoom, zoomAround, finishZoom },
}: {
  viewport: GridViewport;
}) {
  const { t } = useLocalization();
  const smallerZoom = ZOOM_STEPS.filter(step => step < layoutZoom).at(-1);
  const largerZoom = ZOOM_STEPS.find(step => step > layoutZoom);

  function setZoom(zoom: number) {
    scheduleOnUI(() => {
      'worklet';
      zoomAround(zoom, 0, 0);
      finishZoom();
    });
  }

  return (
    <Row gap="none" style={styles.buttons}>
      <IconButton
        icon="minus"
        label={t('schedule.zoomOut')}
        isDisabled={!smallerZoom}
        onPress={() => setZoom(smallerZoom ?? MIN_ZOOM)}
      />
      <IconButton
        icon="plus"
        label={t('schedule.zoomIn')}
        isDisabled={!largerZoom}
        onPress={() => setZoom(largerZoom ?? MAX_ZOOM)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
});
