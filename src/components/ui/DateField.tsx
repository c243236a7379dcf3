import { useCallback, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import type { Day } from '../../../domain/time';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { colors, sizes } from '../../theme';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends FieldFrameProps {
  /** Empty until a date is chosen; the picker then opens at `maxDay`. */
  value: Day;
  minDay?: Day;
  maxDay: Day;
  /** Must keep its identity between renders, or an open Android picker resets. */
  onChange: (day: Day) => void;
}

export function DateField({ value, minDay, maxDay, onChange, ...frameProps }: Props) {
  const { t, language, formatDate } = useLocalization();
  const { DatePicker } = useServices().device;
  const [isOpen, setIsOpen] = useState(false);
  const closePicker = useCallback(() => setIsOpen(false), []);
  const text = value ? formatDate(value) : t('common.chooseDate');

  function togglePicker() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <Column gap="sm">
      <FieldFrame {...frameProps} isFocused={isOpen}>
        <Touchable
          label={`${frameProps.label}: ${text}`}
          aria-expanded={isOpen}
          onPress={togglePicker}
          style={styles.value}
        >
          <Text color={value ? colors.text : colors.placeholder}>{text}</Text>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
        </Touchable>
      </FieldFrame>
      {isOpen && (
        <DatePicker
          label={frameProps.label}
          value={value || maxDay}
          minDay={minDay}
          maxDay={maxDay}
          language={language}
          onChange={onChange}
          onClose={closePicker}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  value: {
    flex: 1,
    minHeight: sizes.control - 3,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
