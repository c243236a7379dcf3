import { Controller } from 'react-hook-form';
import {
  MAX_BODY_LENGTH,
  MAX_HEADLINE_LENGTH,
  MAX_VIDEO_COUNT,
  type Program,
} from '../../../domain/center/content';
import { formatWebUrl, isWebUrl, normalizeWebUrlLines } from '../../../domain/webUrl';
import { useContentForm } from '../../hooks/center/useContentForm';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { Card, FormField, Section } from '../ui';
import { AgeLevelChooser } from './AgeLevelChooser';
import { ContentFormPage } from './ContentFormPage';
import { LocalizedTextFields } from './LocalizedTextFields';

export function ProgramForm({ program }: { program: Program }) {
  const { t } = useLocalization();
  const { backend } = useServices();
  const { kind, title, body, ageLevels, videoUrls } = program;
  const form = useContentForm(
    { title, body, ageLevels, videoLines: videoUrls.join('\n') },
    ({ videoLines, ...values }) =>
      backend.callFunction('saveProgram', {
        ...values,
        kind,
        videoUrls: normalizeWebUrlLines(videoLines),
      }),
  );

  function validateVideoLines(text: string) {
    const urls = normalizeWebUrlLines(text);
    if (urls.length > MAX_VIDEO_COUNT) {
      return t('center.errors.tooManyVideos', { maxCount: MAX_VIDEO_COUNT });
    }
    const invalidUrl = urls.find(url => !isWebUrl(url));
    return invalidUrl && t('center.errors.videoLink', { text: formatWebUrl(invalidUrl) });
  }

  return (
    <ContentFormPage title={t(`schedule.programs.${kind}`)} form={form}>
      <LocalizedTextFields
        control={form.control}
        name="title"
        label={t('center.headline')}
        icon="format-title"
        maxLength={MAX_HEADLINE_LENGTH}
      />
      <LocalizedTextFields
        control={form.control}
        name="body"
        label={t('center.text')}
        icon="text"
        maxLength={MAX_BODY_LENGTH}
        isMultiline
      />
      <Controller
        control={form.control}
        name="ageLevels"
        render={({ field }) => (
          <AgeLevelChooser selectedIds={field.value} onChange={field.onChange} />
        )}
      />
      <Section title={t('center.videos')}>
        <Card>
          <FormField
            control={form.control}
            name="videoLines"
            validate={validateVideoLines}
            label={t('center.videoLinks')}
            hint={t('center.videoLinksHint')}
            icon="link-variant"
            multiline
            autoCapitalize="none"
            autoCorrect={false}
          />
        </Card>
      </Section>
    </ContentFormPage>
  );
}
