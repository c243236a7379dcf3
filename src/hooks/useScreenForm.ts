import { useState } from 'react';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import { useAction } from './useAction';
import { useCloseScreenWhen } from './useCloseScreenWhen';

/** A form that fills a screen: `submission` validates, calls `saveValues`, and closes the screen on success. */
export function useScreenForm<Values extends FieldValues>(
  defaultValues: Values,
  saveValues: (values: Values) => Promise<unknown>,
) {
  const { control, handleSubmit, formState } = useForm<Values>({
    defaultValues: defaultValues as DefaultValues<Values>,
  });
  const [isSaved, setIsSaved] = useState(false);
  const submission = useAction(() =>
    handleSubmit(async values => {
      await saveValues(values);
      setIsSaved(true);
    })(),
  );
  // Closes in an effect, after `DiscardGuard` has seen that nothing is unsaved.
  useCloseScreenWhen(isSaved);

  return { control, submission, hasUnsavedChanges: formState.isDirty && !isSaved };
}
