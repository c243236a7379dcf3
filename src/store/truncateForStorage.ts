import { takeWhile } from 'es-toolkit';

const MAX_LIST_BYTES = 12_000;

/** redux-persist serializes a value twice. An ASCII character is one byte; percent-encoding counts the UTF-8 bytes of the rest. */
export function countStoredBytes(item: unknown): number {
  const text = JSON.stringify(JSON.stringify(item));
  const nonAsciiText = text.replace(/[ -~]+/g, '');
  return text.length - nonAsciiText.length + encodeURI(nonAsciiText).length / '%00'.length;
}

/** Returns the leading `items` that fit in `MAX_LIST_BYTES` of storage. */
export function truncateForStorage<Item>(items: readonly Item[]): Item[] {
  let byteCount = 0;
  return takeWhile(items, item => {
    byteCount += countStoredBytes(item);
    return byteCount <= MAX_LIST_BYTES;
  });
}
