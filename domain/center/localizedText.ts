import { LANGUAGES, type Language } from '../language';

/** One text per language; empty where staff have not written it. */
export type LocalizedText = Record<Language, string>;

/** Falls back to a language that is filled in. */
export function pickText(text: LocalizedText, language: Language): string {
  return (
    [language, ...LANGUAGES].map(candidate => text[candidate]).find(Boolean) ??
    ''
  );
}
