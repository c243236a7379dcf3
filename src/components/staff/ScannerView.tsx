import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { colors, radii, space } from '../../theme';
import { Icon, Text } from '../ui';

/** The hint lies behind the camera, so it shows only while there is no picture. */
export function ScannerView({ onScan }: { onScan: (text: string) => void }) {
  const { t } = useLocalization();
  const { QrScanner } = useServices().device;
  const isFocused = useIsFocused();
  return (
    <View style={styles.frame}>
      <Icon name="qrcode-scan" size={56} color={colors.onBrand} />
      <Text preset="detail" color={colors.onBrand} isCentered>
        {t('staff.cameraHint')}
      </Text>
      {isFocused && <QrScanner onScan={onScan} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: 280,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
    borderRadius: radii.sheet,
    overflow: 'hidden',
    backgroundColor: colors.text,
  },
});
