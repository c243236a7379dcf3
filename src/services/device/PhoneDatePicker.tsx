import DateTimePicker from '@react-native-community/datetimepicker';
import { memo } from 'react';
import { Platform } from 'react-native';
import { fromLocalDate, toLocalDate } from '../../../domain/time';
import type { DatePickerProps } from './deviceServices';

/** A dialog on Android and an inline wheel on iOS. Memoized, because new props reset the open Android dialog. */
export const PhoneDatePicker = memo(function PhoneDatePicker({
  label,
  value,
  minDay,
  maxDay,
  language,
  onChange,
  onClose,
}: DatePickerProps) {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="date"
      display="spinner"
      themeVariant="light"
      locale={language}
      value={toLocalDate(value)}
      minimumDate={minDay ? toLocalDate(minDay) : undefined}
      maximumDate={maxDay ? toLocalDate(maxDay) : undefined}
      onValueChange={(_event, date) => {
        if (Platform.OS === 'android') onClose();
        onChange(fromLocalDate(date));
      }}
      onDismiss={onClose}
    />
  );
});
