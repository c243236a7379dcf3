import { isMediaUrl, isWebUrl, normalizeWebUrl, normalizeWebUrlLines } from '../../domain/webUrl';

test.each([
  ['doira.example', 'https://doira.example'],
  [' www.doira.example/ru?a=1 ', 'https://www.doira.example/ru?a=1'],
  ['Https://doira.example', 'https://doira.example'],
  ['http://doira.example', 'http://doira.example'],
  ['дойра.example', 'https://дойра.example'],
])('"%s" becomes the web URL %s', (text, expected) => {
  expect(normalizeWebUrl(text)).toBe(expected);
  expect(isWebUrl(expected)).toBe(true);
});

test.each([
  'doira',
  'our site.example',
  'doira,example',
  'info@doira.example',
  'javascript:alert(1)',
  'tel:+998710000000',
  'ftp://doira.example',
])('"%s" is not a web URL', text => {
  expect(isWebUrl(normalizeWebUrl(text))).toBe(false);
});

test('blank and repeated lines are dropped from a list of links', () => {
  expect(normalizeWebUrlLines('a.example/1\r\n\n b.example/2\nhttps://a.example/1')).toEqual([
    'https://a.example/1',
    'https://b.example/2',
  ]);
});

test.each([
  ['https://cdn.example/clip.mp4', true],
  ['https://cdn.example/IMG_1.MOV?token=1', true],
  ['https://cdn.example/live/index.m3u8#t=2', true],
  ['https://videos.example/watch?v=1', false],
  ['https://videos.example/watch?file=clip.mp4', false],
  ['https://videos.example/clip.mp4/comments', false],
  ['https://example.mov', false],
])('isMediaUrl(%s) is %s', (url, expected) => {
  expect(isMediaUrl(url)).toBe(expected);
});
