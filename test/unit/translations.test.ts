import { flattenObject } from 'es-toolkit';
import { collectTexts } from '../../src/i18n/resources';
import { createTranslator } from '../../src/i18n/translator';

const listPlaceholders = text => [...new Set(text.match(/{{\w+/g))].sort();

test.each([
  [1, '1 место'],
  [2, '2 места'],
  [5, '5 мест'],
  [21, '21 место'],
])('%i places read "%s" in Russian', (count, expected) => {
  expect(createTranslator('ru').t('schedule.placesLeft', { count })).toBe(expected);
});

test.each(['ru', 'uz'])('every %s text has the placeholders of the English one', language => {
  const translated = flattenObject(collectTexts(language));

  const mismatches = Object.entries(flattenObject(collectTexts('en'))).filter(
    ([key, text]) => listPlaceholders(text).join() !== listPlaceholders(translated[key]).join(),
  );

  expect(mismatches).toEqual([]);
});
