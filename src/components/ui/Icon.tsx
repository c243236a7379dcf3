import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { StyleSheet, View } from 'react-native';
import { colors, radii, tones, type ColorSet } from '../../theme';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
}

/** Decorative: the text beside it, or the label of its control, carries the meaning. */
export function Icon({ name, size = 20, color = colors.textMuted }: Props & { color?: string }) {
  return <MaterialDesignIcons name={name} size={size} color={color} aria-hidden />;
}

export function IconDisc({
  name,
  size = 40,
  colorSet = tones.brand,
}: Props & { colorSet?: ColorSet }) {
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: colorSet.wash }]}>
      <Icon name={name} size={Math.round(size * 0.55)} color={colorSet.ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radii.round, alignItems: 'center', justifyContent: 'center' },
});
