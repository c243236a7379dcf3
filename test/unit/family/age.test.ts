import fc from 'fast-check';
import { SAMPLE_CATALOG } from '../../../dev/sample/catalog';
import { findAgeLevel, getAgeInMonths, isInAgeRange } from '../../../domain/family/age';
import { addDays } from '../../../domain/time';

test.each([
  ['2026-10-31', '2027-04-30', 6],
  ['2024-02-29', '2028-02-28', 47],
  ['2021-03-10', '2027-01-07', 69],
])('born %s, on %s the age is %i months', (birthDate, day, expected) => {
  expect(getAgeInMonths(birthDate, day)).toBe(expected);
});

test.each([
  [35, false],
  [36, true],
  [47, true],
  [48, false],
])('%i months in 36..47: %s', (ageInMonths, expected) => {
  expect(isInAgeRange(ageInMonths, { minMonths: 36, maxMonths: 47 })).toBe(expected);
});

test('a child older than every level has none', () => {
  expect(findAgeLevel(SAMPLE_CATALOG.ageLevels, '2015-01-01', '2027-01-07')).toBeUndefined();
});

test('from one day to the next, age grows by 0 or 1 month', () => {
  fc.assert(
    fc.property(fc.nat(1500), fc.nat(3000), (birthOffset, ageInDays) => {
      const birthDate = addDays('2020-01-01', birthOffset);
      const getAgeAfter = dayCount => getAgeInMonths(birthDate, addDays(birthDate, dayCount));

      expect([0, 1]).toContain(getAgeAfter(ageInDays + 1) - getAgeAfter(ageInDays));
    }),
  );
});
