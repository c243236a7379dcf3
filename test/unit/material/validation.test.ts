import { validateLink, validateTitle } from '../../../domain/material/validation';
import { normalizeWebUrl } from '../../../domain/webUrl';

test.each([
  ['https://example.com/song', 'https://example.com/song'],
  ['example.com', 'https://example.com'],
  ['youtu.be/AbC?t=10#end', 'https://youtu.be/AbC?t=10#end'],
  ['  www.example.com/a\n', 'https://www.example.com/a'],
  ['Https://example.com/A', 'https://example.com/A'],
  ['example.com:8443/a', 'https://example.com:8443/a'],
  ['youtube.com/@doira', 'https://youtube.com/@doira'],
  ['пример.рф/песня', 'https://пример.рф/песня'],
])('%j becomes %s', (text, expectedUrl) => {
  expect(normalizeWebUrl(text)).toBe(expectedUrl);
});

test.each([
  '',
  'song',
  'https://',
  'http://example.com',
  'javascript:alert(document.domain)',
  'file:///song.pdf',
  'mailto:malika@example.com',
  'https://doira.uz@example.com',
  'watch this example.com',
])('%j is not a link', text => {
  expect(validateLink(text)).toBe('link_invalid');
});

test.each([
  [2000, undefined],
  [2001, 'link_too_long'],
])('a link of %i characters gives %s', (length, expectedError) => {
  expect(validateLink('https://example.com/'.padEnd(length, 'a'))).toBe(expectedError);
});

test.each([
  [0, 'title_required'],
  [100, undefined],
  [101, 'title_too_long'],
])('a title of %i characters gives %s', (length, expectedError) => {
  expect(validateTitle(` ${'я'.repeat(length)} `)).toBe(expectedError);
});
