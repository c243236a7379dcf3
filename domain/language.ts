export const LANGUAGES = ['uz', 'ru', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE: Language = 'en';

/** Each language in its own words. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  uz: 'Oʻzbekcha',
  ru: 'Русский',
  en: 'English',
};

/** Returns the first supported language among BCP 47 `languageTags`. */
export function resolveLanguage(languageTags: readonly string[]): Language {
  const supported = languageTags.flatMap(tag =>
    LANGUAGES.filter(language => tag.toLowerCase().split('-')[0] === language),
  );
  return supported[0] ?? DEFAULT_LANGUAGE;
}
