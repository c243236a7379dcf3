// A dotted host without credentials, then an optional port and an optional path, query or fragment.
const ADDRESS_PATTERN = /^[^\s./\\?#@:]+(\.[^\s./\\?#@:]+)+(:\d+)?([/?#]\S*)?$/;

/** Returns typed `text` as an https URL, or undefined if it has another scheme or is not a web address. */
export function toHttpsUrl(text: string): string | undefined {
  const address = text.trim().replace(/^https:\/\//i, '');
  return ADDRESS_PATTERN.test(address) ? `https://${address}` : undefined;
}
