import { StyleSheet, View } from 'react-native';
import type { Coordinates } from '../../../domain/center/centerInfo';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { colors } from '../../theme';

export function MapFrame({ position }: { position: Coordinates }) {
  const { t } = useLocalization();
  const { MapPin } = useServices().device;
  return (
    <View accessible role="img" aria-label={t('center.mapLabel')} style={styles.frame}>
      <MapPin position={position} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The map takes no touches, so a drag that starts on it scrolls the page.
  frame: { height: 180, backgroundColor: colors.fill, pointerEvents: 'box-only' },
});
