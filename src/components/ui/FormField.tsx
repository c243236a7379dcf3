import { Controller, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { Field, type FieldProps } from './Field';

interface Props<Values extends FieldValues> extends Omit<
  FieldProps,
  'value' | 'onChangeText' | 'error'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Returns the message to show under the field, or undefined if `text` is valid. */
  validate?: (text: string) => string | undefined;
}

export function FormField<Values extends FieldValues>({
  control,
  name,
  validate,
  ...props
}: Props<Values>) {
  return (
    <Controller
      control={control}
      name={name}
      rules={{ validate }}
      render={({ field, fieldState }) => (
        <Field
          {...props}
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          error={fieldState.error?.message}
        />
      )}
    />
  );
}
