export const MAX_URL_LENGTH = 2000;

const SCHEME_PATTERN = /^https?:\/\//i;
// A dotted host without credentials, then an optional port and path. React Native's URL class
// validates nothing, so it cannot replace this. firestore.rules repeats it for material links.
const WEB_URL_PATTERN = /^https?:\/\/[^\s./\\?#@:]+(\.[^\s./\\?#@:]+)+(:\d+)?([/?#]\S*)?$/;
// The formats that both AVPlayer and ExoPlayer play.
const MEDIA_URL_PATTERN = /^https?:\/\/[^/?#]+\/[^?#]*\.(mp4|m4v|mov|m3u8)([?#]|$)/i;

export function isWebUrl(url: string): boolean {
  return url.length <= MAX_URL_LENGTH && WEB_URL_PATTERN.test(url);
}

/** Adds https to a typed address that has no scheme. Blank `text` gives an empty string. */
export function normalizeWebUrl(text: string): string {
  const address = text.trim();
  if (address === '') return '';
  return SCHEME_PATTERN.test(address)
    ? address.replace(SCHEME_PATTERN, scheme => scheme.toLowerCase())
    : `https://${address}`;
}

/** Returns the distinct addresses in `text`, which has one per line. */
export function normalizeWebUrlLines(text: string): string[] {
  return [...new Set(text.split('\n').map(normalizeWebUrl).filter(Boolean))];
}

/** `https://www.doira.uz/` reads `doira.uz`. */
export function formatWebUrl(url: string): string {
  return url.replace(/^https?:\/\/(www\.)?/, '').replace(/\/$/, '');
}

export function formatHost(url: string): string {
  return formatWebUrl(url).replace(/[/?#].*/, '');
}

/** True for a media file or stream, as opposed to a page that shows a video. */
export function isMediaUrl(url: string): boolean {
  return MEDIA_URL_PATTERN.test(url);
}
