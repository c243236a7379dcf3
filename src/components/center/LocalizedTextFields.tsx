import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { hasAnyLanguage, type LocalizedText } from '../../../domain/center/localizedText';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '../../../domain/language';
import { useLocalization } from '../../hooks/useLocalization';
import { Card, Field, Section, type IconName } from '../ui';

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, LocalizedText>;
  label: string;
  icon: IconName;
  maxLength: number;
  isMultiline?: boolean;
  /** Requires text in at least one language. */
  isRequired?: boolean;
}

/** One input per language for a `LocalizedText` value of a form. */
export function LocalizedTextFields<Values extends FieldValues>({
  control,
  name,
  label,
  icon,
  maxLength,
  isMultiline,
  isRequired,
}: Props<Values>) {
  const { t } = useLocalization();

  function getError(text: LocalizedText, language: Language) {
    const { length } = text[language].trim();
    if (length > maxLength) return t('center.errors.tooLong', { length, maxLength });
    const isMissing = isRequired && !hasAnyLanguage(text);
    return isMissing && language === LANGUAGES[0] ? t('center.errors.noLanguage') : undefined;
  }

  const findInvalidLanguage = (text: LocalizedText) =>
    LANGUAGES.find(language => getError(text, language));

  const {
    field: { ref: focusRef, value, onChange },
    fieldState,
  } = useController({
    control,
    name,
    rules: { validate: text => findInvalidLanguage(text) === undefined },
  });

  return (
    <Section title={label}>
      <Card>
        {LANGUAGES.map(language => (
          <Field
            key={language}
            // A failed submission focuses the input that holds the ref.
            ref={language === findInvalidLanguage(value) ? focusRef : undefined}
            label={LANGUAGE_NAMES[language]}
            aria-label={`${label}, ${LANGUAGE_NAMES[language]}`}
            icon={icon}
            multiline={isMultiline}
            value={value[language]}
            onChangeText={text => onChange({ ...value, [language]: text })}
            error={fieldState.invalid ? getError(value, language) : undefined}
          />
        ))}
      </Card>
    </Section>
  );
}
