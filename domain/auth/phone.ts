import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

export const HOME_CALLING_CODE = '+998';

/**
 * Returns the E.164 form of a typed number, or null if it cannot be one.
 * Only the length is checked, because operator prefix lists go out of date.
 */
export function parsePhone(text: string): string | null {
  const phone = parsePhoneNumberFromString(text, 'UZ');
  return phone?.isPossible() ? phone.number : null;
}

export function formatPhone(e164Phone: string): string {
  return parsePhoneNumberFromString(e164Phone)?.formatInternational() ?? e164Phone;
}
