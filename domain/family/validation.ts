import { isValidDay, type Day } from '../time';

// firestore.rules repeats these limits; the rules tests check that both agree.
export const MAX_NAME_LENGTH = 60;
export const MAX_NOTES_LENGTH = 500;
export const MAX_EMAIL_LENGTH = 254;

export const EARLIEST_BIRTH_DATE = '1900-01-01';

const EMAIL_PATTERN = /^[^@\s]+@[^@\s]+\.[^@\s]+$/;

export type FieldError =
  | 'name_required'
  | 'name_too_long'
  | 'email_invalid'
  | 'birth_date_required'
  | 'birth_date_in_future'
  | 'notes_too_long';

export function normalizeName(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

export function validateName(text: string): FieldError | undefined {
  const { length } = normalizeName(text);
  if (length === 0) return 'name_required';
  return length > MAX_NAME_LENGTH ? 'name_too_long' : undefined;
}

/** The email is optional, so blank `text` is valid. */
export function validateEmail(text: string): FieldError | undefined {
  const email = text.trim();
  const isValid = email === '' || (email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email));
  return isValid ? undefined : 'email_invalid';
}

export function validateBirthDate(birthDate: string, today: Day): FieldError | undefined {
  if (!isValidDay(birthDate) || birthDate < EARLIEST_BIRTH_DATE) return 'birth_date_required';
  return birthDate > today ? 'birth_date_in_future' : undefined;
}

export function validateNotes(text: string): FieldError | undefined {
  return text.trim().length > MAX_NOTES_LENGTH ? 'notes_too_long' : undefined;
}
