import { LANGUAGES, type Language } from '../language';

/** One text per language; empty where staff have not written it. */
export type LocalizedText = Record<Language, string>;

export const EMPTY_TEXT: LocalizedText = { uz: '', ru: '', en: '' };

/** Falls back to a language that is filled in. */
export function pickText(text: LocalizedText, language: Language): string {
  return [language, ...LANGUAGES].map(candidate => text[candidate]).find(Boolean) ?? '';
}

export function findMissingLanguages(text: LocalizedText): Language[] {
  return LANGUAGES.filter(language => text[language].trim() === '');
}

export function hasAnyLanguage(text: LocalizedText): boolean {
  return findMissingLanguages(text).length < LANGUAGES.length;
}
