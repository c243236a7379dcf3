import { Controller } from 'react-hook-form';
import {
  EARLIEST_BIRTH_DATE,
  validateBirthDate,
  validateName,
  validateNotes,
} from '../../../domain/family/validation';
import { AgeLevelBadge } from '../../components/family/AgeLevelBadge';
import { AppearanceChooser } from '../../components/family/AppearanceChooser';
import {
  Card,
  Column,
  DateField,
  DiscardGuard,
  FormField,
  Page,
  Row,
  SubmitButton,
  SwitchRow,
} from '../../components/ui';
import { useChildForm } from '../../hooks/family/useChildForm';
import { useFieldErrorText } from '../../hooks/family/useFieldErrorText';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import type { ScreenProps } from '../../navigation/routes';
import { selectToday } from '../../store/selectors/device';

export function ChildFormScreen({ route }: ScreenProps<'ChildForm'>) {
  const childId = route.params?.childId;
  const { t } = useLocalization();
  const today = useAppSelector(selectToday);
  const getErrorText = useFieldErrorText();
  const { control, submission, hasUnsavedChanges } = useChildForm(childId);

  return (
    <Page
      title={t(childId ? 'family.editChild' : 'family.newChild')}
      footer={<SubmitButton label={t('common.save')} action={submission} />}
    >
      <Card gap="lg">
        <FormField
          control={control}
          name="name"
          validate={text => getErrorText(validateName(text))}
          label={t('family.childName')}
          icon="emoticon-happy-outline"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <Controller
          control={control}
          name="birthDate"
          rules={{ validate: day => getErrorText(validateBirthDate(day, today)) }}
          render={({ field, fieldState }) => (
            <Column gap="sm">
              <DateField
                label={t('family.birthDate')}
                icon="cake-variant-outline"
                value={field.value}
                minDay={EARLIEST_BIRTH_DATE}
                maxDay={today}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
              {field.value !== '' && (
                <Row>
                  <AgeLevelBadge birthDate={field.value} />
                </Row>
              )}
            </Column>
          )}
        />
      </Card>
      <Card>
        <Controller
          control={control}
          name="appearance"
          render={({ field }) => (
            <AppearanceChooser value={field.value} onChange={field.onChange} />
          )}
        />
      </Card>
      <Card gap="xs">
        <FormField
          control={control}
          name="notes"
          validate={text => getErrorText(validateNotes(text))}
          label={t('family.notes')}
          icon="note-text-outline"
          placeholder={t('family.notesPlaceholder')}
          multiline
        />
        <Controller
          control={control}
          name="areNotesShared"
          render={({ field }) => (
            <SwitchRow
              icon="eye-outline"
              title={t('family.shareNotes')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
      <DiscardGuard hasUnsavedChanges={hasUnsavedChanges} />
    </Page>
  );
}
