import { formatCoordinates, parseCoordinates } from '../../../domain/center/coordinates';

test.each([
  '41.31, 69.28',
  '41.31,69.28',
  ' 41.31  69.28 ',
  '41,31 69,28',
  '41,31, 69,28',
  '41,31,69,28',
  '41,31; 69,28',
  '(41.31, 69.28)',
  '41.31° N, 69.28° E',
  `41°18'36.0"N 69°16'48.0"E`,
])('%s is parsed as 41.31, 69.28', text => {
  expect(parseCoordinates(text)).toEqual({
    lat: expect.closeTo(41.31, 6),
    lng: expect.closeTo(69.28, 6),
  });
});

test.each([
  '',
  'Tashkent',
  'MAIN GATE',
  '41.31',
  '41,31',
  '41.31, 69.28, 12.5',
  '91.5, 69.28',
  '41.31, 181.5',
  '41.31° S, 69.28° W',
])('"%s" is refused', text => {
  expect(parseCoordinates(text)).toBeNull();
});

test('formatted coordinates parse back, also whole and negative ones', () => {
  const coordinates = { lat: 41, lng: -69.279712 };

  expect(parseCoordinates(formatCoordinates(coordinates))).toEqual(coordinates);
});
