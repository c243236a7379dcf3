import { range } from 'es-toolkit';

const NESTING_DEPTH = 2000;

// Each set is keyed by a short label, so that a failure does not print the value.

/** Invalid in any field of any request. */
export const OVERSIZED_VALUES = {
  hugeString: 'a'.repeat(1_000_000),
  hugeList: Array(20_000).fill('a'),
  deepObject: range(NESTING_DEPTH).reduce(nested => ({ nested }), {}),
  deepList: range(NESTING_DEPTH).reduce(nested => [nested], []),
};

/** Firestore throws on these as document ids, or reads them as paths. */
export const MALFORMED_IDS = {
  empty: '',
  oneSlash: 'a/b',
  twoSlashes: 'a/b/c',
  dot: '.',
  twoDots: '..',
  reserved: '__proto__',
  tooLong: 'a'.repeat(1501),
};

/** Well-formed ids that name no record. */
export const UNKNOWN_IDS = {
  missing: 'missing',
  inheritedConstructor: 'constructor',
  inheritedMethod: 'toString',
  longest: 'a'.repeat(200),
};
