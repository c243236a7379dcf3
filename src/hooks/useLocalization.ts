import { createContext, use } from 'react';
import type { Language } from '../../domain/language';
import type { createFormatters } from '../i18n/formatters';
import type { Translate } from '../i18n/resources';

export interface Localization extends ReturnType<typeof createFormatters> {
  t: Translate;
  language: Language;
}

export const LocalizationContext = createContext<Localization | null>(null);

/** Returns `t` and the formatters for the current language. */
export function useLocalization(): Localization {
  const localization = use(LocalizationContext);
  if (!localization) throw new Error('useLocalization was called outside LocalizationProvider');
  return localization;
}
