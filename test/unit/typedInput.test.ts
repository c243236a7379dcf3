import fc from 'fast-check';
import { parsePhone } from '../../domain/auth/phone';
import { extractCode } from '../../domain/auth/signInCode';
import {
  normalizeName,
  validateBirthDate,
  validateEmail,
  validateName,
} from '../../domain/family/validation';
import { resolveLanguage } from '../../domain/language';
import { formatMoney } from '../../domain/money';

describe('phone numbers', () => {
  test.each([
    '90 123-45-67',
    '998901234567',
    '+998 (90) 123 45 67',
    '\u202A+998 90 123\u00A045\u201167\u202C',
    '00998901234567',
  ])('%s is +998901234567', text => {
    expect(parsePhone(text)).toBe('+998901234567');
  });

  test('any nine digits are accepted', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^(998|8|[1-9])\d{8}$/), text => {
        const digits = text.slice(0, 9);

        expect(parsePhone(digits)).toBe(`+998${digits}`);
      }),
    );
  });

  test('a foreign number keeps its country', () => {
    expect(parsePhone('+7 916 123-45-67')).toBe('+79161234567');
  });

  test.each(['', '90 123 45', 'call me', '+998 90 123 45 678'])('"%s" is not a number', text => {
    expect(parsePhone(text)).toBeNull();
  });
});

test.each(['123456', '123 456', 'Doira: 123456. Valid for 5 minutes.'])(
  'the code in "%s" is 123456',
  text => {
    expect(extractCode(text)).toBe('123456');
  },
);

describe('names', () => {
  test.each(["G'ayrat", 'Oʻgʻiloy', 'Ра’но'])('%s passes as typed', name => {
    expect([validateName(name), normalizeName(` ${name} `)]).toEqual([undefined, name]);
  });

  test.each([
    ['   ', 'name_required'],
    ['я'.repeat(60), undefined],
    ['я'.repeat(61), 'name_too_long'],
  ])('"%s" gives the error %s', (name, expected) => {
    expect(validateName(name)).toBe(expected);
  });
});

test.each([
  ['', undefined],
  [' dilnoza@example.com ', undefined],
  ['dilnoza@example', 'email_invalid'],
])('the email "%s" gives the error %s', (email, expected) => {
  expect(validateEmail(email)).toBe(expected);
});

test('a future birth date is refused', () => {
  expect(validateBirthDate('2027-03-02', '2027-03-01')).toBe('birth_date_in_future');
});

test("money reads 1 200 000 so'm", () => {
  expect(formatMoney(1_200_000, 'en').replace(/\s/g, ' ')).toBe("1 200 000 so'm");
});

test.each([
  [['uz-Latn-UZ'], 'uz'],
  [['kk-KZ', 'ru-RU'], 'ru'],
  [['de-DE'], 'en'],
])('a phone set to %j gets %s', (languageTags, expected) => {
  expect(resolveLanguage(languageTags)).toBe(expected);
});
