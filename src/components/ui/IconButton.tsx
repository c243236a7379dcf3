import { StyleSheet } from 'react-native';
import { colors, sizes } from '../../theme';
import { BadgedIcon } from './BadgedIcon';
import type { IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, badgeCount = 0, isDisabled }: Props) {
  return (
    <Touchable label={label} onPress={onPress} disabled={isDisabled} style={styles.button}>
      <BadgedIcon
        name={icon}
        color={isDisabled ? colors.border : colors.text}
        badgeCount={badgeCount}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
