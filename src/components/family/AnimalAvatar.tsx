import { StyleSheet, View } from 'react-native';
import type { ChildAppearance } from '../../../domain/family/child';
import { childColorSets, radii } from '../../theme';
import { Icon } from '../ui';

interface Props {
  appearance: ChildAppearance;
  size?: number;
}

export function AnimalAvatar({ appearance, size = 44 }: Props) {
  const { accent, wash, ink } = childColorSets[appearance.color];
  const ring = {
    width: size,
    height: size,
    borderWidth: Math.max(1.5, size / 18),
    borderColor: accent,
    backgroundColor: wash,
  };
  return (
    <View style={[styles.avatar, ring]}>
      <Icon name={appearance.avatar} size={Math.round(size * 0.58)} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: radii.round, alignItems: 'center', justifyContent: 'center' },
});
