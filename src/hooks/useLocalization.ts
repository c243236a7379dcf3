import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Language } from '../../domain/language';
import { createFormatters } from '../i18n/formatters';
import type { Translate } from '../i18n/resources';
import { selectToday } from '../store/selectors/device';
import { useAppSelector } from './useAppSelector';

/** Returns `t` and the formatters for the current language. */
export function useLocalization() {
  const { t, i18n } = useTranslation();
  const language = i18n.language as Language;
  const today = useAppSelector(selectToday);
  return useMemo(
    () => ({ t: t as Translate, language, ...createFormatters(t, language, today) }),
    [t, language, today],
  );
}

export type Localization = ReturnType<typeof useLocalization>;
