import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../hooks/useLocalization';
import { colors, radii, space } from '../../theme';
import { Column, Text } from '../ui';

export function UploadProgress({ percent }: { percent: number }) {
  const { t } = useLocalization();
  const label = t('material.uploading', { percent });
  return (
    <Column
      gap="xs"
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Text preset="detail" isMuted>
        {label}
      </Text>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: radii.round, backgroundColor: colors.border },
  bar: { height: space.sm, backgroundColor: colors.brand },
});
