import {
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  type FieldError,
} from '../../../domain/family/validation';
import { useLocalization } from '../useLocalization';

export function useFieldErrorText(): (error: FieldError | undefined) => string | undefined {
  const { t } = useLocalization();
  return error =>
    error &&
    t(`family.fieldErrors.${error}`, { maxName: MAX_NAME_LENGTH, maxNotes: MAX_NOTES_LENGTH });
}
