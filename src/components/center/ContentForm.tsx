import { MAX_BODY_LENGTH } from '../../../domain/center/content';
import type { LocalizedText } from '../../../domain/center/localizedText';
import { useContentForm } from '../../hooks/center/useContentForm';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { ContentFormPage } from './ContentFormPage';
import { LocalizedTextFields } from './LocalizedTextFields';

interface Props {
  title: string;
  /** Undefined for the philosophy. */
  ageLevelId: string | undefined;
  body: LocalizedText;
}

export function ContentForm({ title, ageLevelId, body }: Props) {
  const { t } = useLocalization();
  const { backend } = useServices();
  const form = useContentForm({ body }, values =>
    backend.callFunction('saveContent', { ageLevelId, ...values }),
  );
  return (
    <ContentFormPage title={title} form={form}>
      <LocalizedTextFields
        control={form.control}
        name="body"
        label={t('center.text')}
        icon="text"
        maxLength={MAX_BODY_LENGTH}
        isMultiline
      />
    </ContentFormPage>
  );
}
