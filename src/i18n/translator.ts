// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import type { Language } from '../../domain/language';
import { collectTexts } from './resources';

export function createTranslator(language: Language) {
  const translator = createInstance({
    lng: language,
    resources: { [language]: { translation: collectTexts(language) } },
    // React Native renders strings as text, so HTML escaping would only corrupt names such as G'ayrat.
    interpolation: { escapeValue: false },
    initAsync: false,
  });
  void translator.init();
  // `{{time, lowercase}}` puts a day such as "Today" inside a sentence.
  translator.services.formatter?.add('lowercase', (text: string) => text.toLowerCase());
  // `{{phone, nonBreaking}}` keeps a number on one line.
  translator.services.formatter?.add('nonBreaking', (text: string) =>
    text.replaceAll(' ', '\u00A0'),
  );
  return translator;
}
