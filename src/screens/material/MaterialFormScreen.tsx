import { useController } from 'react-hook-form';
import {
  MAX_LINK_LENGTH,
  MAX_TITLE_LENGTH,
  validateLink,
  validateTitle,
  type MaterialFieldError,
} from '../../../domain/material/validation';
import { FileField } from '../../components/material/FileField';
import { UploadProgress } from '../../components/material/UploadProgress';
import {
  Card,
  DiscardGuard,
  Fact,
  FormField,
  Page,
  SegmentedControl,
  SubmitButton,
} from '../../components/ui';
import { useMaterialForm } from '../../hooks/material/useMaterialForm';
import { useLocalization } from '../../hooks/useLocalization';
import type { ScreenProps } from '../../navigation/routes';

export function MaterialFormScreen({ route }: ScreenProps<'MaterialForm'>) {
  const { t } = useLocalization();
  const form = useMaterialForm(route.params.sessionId);
  const { control, fileSelection, submission, uploadPercent } = form;
  const { field: kindField } = useController({ control, name: 'kind' });

  const getErrorText = (error: MaterialFieldError | undefined) =>
    error &&
    t(`material.fieldErrors.${error}`, { maxTitle: MAX_TITLE_LENGTH, maxLink: MAX_LINK_LENGTH });

  const footer = (
    <>
      {uploadPercent !== null && <UploadProgress percent={uploadPercent} />}
      <SubmitButton
        label={t('common.save')}
        action={submission}
        isDisabled={fileSelection.isRunning}
      />
    </>
  );

  return (
    <Page title={t('material.newMaterial')} footer={footer}>
      <Card gap="lg">
        <SegmentedControl
          label={t('material.kind')}
          options={[
            { value: 'file', label: t('material.file') },
            { value: 'link', label: t('material.link') },
          ]}
          value={kindField.value}
          onChange={kindField.onChange}
        />
        {kindField.value === 'file' ? (
          <FileField
            control={control}
            selection={fileSelection}
            isDisabled={submission.isRunning}
          />
        ) : (
          <FormField
            control={control}
            name="link"
            validate={text => getErrorText(validateLink(text))}
            label={t('material.link')}
            icon="link-variant"
            placeholder={t('material.linkPlaceholder')}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
        <FormField
          control={control}
          name="title"
          validate={text => getErrorText(validateTitle(text))}
          label={t('material.titleField')}
          icon="format-title"
          readOnly={uploadPercent !== null}
        />
        <Fact icon="eye-outline" text={t('material.audience')} />
      </Card>
      <DiscardGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </Page>
  );
}
