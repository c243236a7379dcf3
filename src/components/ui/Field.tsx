import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, space, typography } from '../../theme';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

export interface FieldProps extends FieldFrameProps, Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  ref?: Ref<TextInput>;
}

export function Field({ label, icon, hint, error, style, ...inputProps }: FieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} icon={icon} hint={hint} error={error} isFocused={isFocused}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.placeholder}
        selectionColor={colors.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
        {...inputProps}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: space.md,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingTop: space.lg, textAlignVertical: 'top' },
});
