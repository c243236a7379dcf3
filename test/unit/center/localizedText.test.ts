import { EMPTY_TEXT, pickText } from '../../../domain/center/localizedText';

test("the text in the reader's language is preferred", () => {
  expect(pickText({ uz: 'Salom', ru: 'Привет', en: '' }, 'ru')).toBe('Привет');
});

test('an empty language falls back to one that is filled in', () => {
  expect(pickText({ ...EMPTY_TEXT, ru: 'Привет' }, 'en')).toBe('Привет');
});
