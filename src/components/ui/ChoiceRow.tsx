import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { colors, sizes, space } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

const ICONS = {
  checkbox: { selected: 'checkbox-marked', idle: 'checkbox-blank-outline' },
  radio: { selected: 'radiobox-marked', idle: 'radiobox-blank' },
} as const;

interface Props {
  role: keyof typeof ICONS;
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** A row of a `ListGroup` with a check box or a radio button after its content. */
export function ChoiceRow({
  role,
  label,
  isSelected,
  onPress,
  children,
}: PropsWithChildren<Props>) {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      label={label}
      onPress={onPress}
      style={styles.row}
    >
      <Row isFlexible>{children}</Row>
      <Icon
        name={ICONS[role][isSelected ? 'selected' : 'idle']}
        size={26}
        color={isSelected ? colors.brand : colors.control}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
});
