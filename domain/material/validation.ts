import { isWebUrl, MAX_URL_LENGTH, normalizeWebUrl } from '../webUrl';

// firestore.rules repeats these two limits.
export const MAX_TITLE_LENGTH = 100;
export const MAX_LINK_LENGTH = MAX_URL_LENGTH;

export const KILOBYTE = 1024;
export const MEGABYTE = 1024 * KILOBYTE;
export const MAX_FILE_SIZE = 10 * MEGABYTE;

export type MaterialFieldError =
  'title_required' | 'title_too_long' | 'link_invalid' | 'link_too_long';

export function validateTitle(text: string): MaterialFieldError | undefined {
  const { length } = text.trim();
  if (length === 0) return 'title_required';
  return length > MAX_TITLE_LENGTH ? 'title_too_long' : undefined;
}

export function validateLink(text: string): MaterialFieldError | undefined {
  const url = normalizeWebUrl(text);
  if (url.length > MAX_LINK_LENGTH) return 'link_too_long';
  return isWebUrl(url) && url.startsWith('https://') ? undefined : 'link_invalid';
}

export function validateFileSize(size: number): 'file_unreadable' | 'file_too_large' | undefined {
  if (size === 0) return 'file_unreadable';
  return size > MAX_FILE_SIZE ? 'file_too_large' : undefined;
}
