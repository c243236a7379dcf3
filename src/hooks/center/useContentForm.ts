import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useScreenForm } from '../useScreenForm';

/** A screen form over the live `storedValues`. It `hasConflict` if someone else saves during the edit. */
export function useContentForm<Values extends FieldValues>(
  storedValues: Values,
  saveValues: (values: Values) => Promise<unknown>,
) {
  const [initialValues] = useState(storedValues);
  const form = useScreenForm(initialValues, saveValues);
  const isEditing = form.hasUnsavedChanges && !form.submission.isRunning;
  return { ...form, hasConflict: isEditing && !isEqual(initialValues, storedValues) };
}
