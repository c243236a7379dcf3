import { useDispatch } from 'react-redux';
import { LANGUAGE_NAMES, LANGUAGES } from '../../../domain/language';
import { useLocalization } from '../../hooks/useLocalization';
import { preferencesSlice } from '../../store/slices/preferencesSlice';
import { SegmentedControl } from '../ui';

export function LanguageSwitch() {
  const { t, language: currentLanguage } = useLocalization();
  const dispatch = useDispatch();
  return (
    <SegmentedControl
      label={t('more.language')}
      options={LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] }))}
      value={currentLanguage}
      onChange={language => dispatch(preferencesSlice.setFields({ language }))}
    />
  );
}
