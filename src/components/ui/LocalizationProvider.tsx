import { useMemo, type PropsWithChildren } from 'react';
import type { Language } from '../../../domain/language';
import { useAppSelector } from '../../hooks/useAppSelector';
import { LocalizationContext } from '../../hooks/useLocalization';
import { createFormatters } from '../../i18n/formatters';
import { createTranslator } from '../../i18n/translator';
import { selectToday } from '../../store/selectors/device';

/** Uses `deviceLanguage` until the user chooses a language. */
export function LocalizationProvider({
  deviceLanguage,
  children,
}: PropsWithChildren<{ deviceLanguage: Language }>) {
  const language = useAppSelector(state => state.preferences.language ?? deviceLanguage);
  const today = useAppSelector(selectToday);
  const localization = useMemo(() => {
    const { t } = createTranslator(language);
    return { t, language, ...createFormatters(t, language, today) };
  }, [language, today]);
  return <LocalizationContext value={localization}>{children}</LocalizationContext>;
}
