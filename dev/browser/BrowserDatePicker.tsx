import { isValidDay } from '../../domain/time';
import type { DatePickerProps } from '../../src/services/device/deviceServices';

export function BrowserDatePicker({
  label,
  value,
  minDay = '',
  maxDay = '9999-12-31',
  onChange,
}: DatePickerProps) {
  return (
    <input
      type="date"
      aria-label={label}
      autoFocus
      defaultValue={value}
      min={minDay}
      max={maxDay}
      // A phone's picker cannot produce a partly typed or out-of-range date.
      onChange={({ target }) =>
        isValidDay(target.value) &&
        target.value >= minDay &&
        target.value <= maxDay &&
        onChange(target.value)
      }
      style={{ padding: 12, fontSize: 16, borderRadius: 12, border: '1px solid #8B93A1' }}
    />
  );
}
