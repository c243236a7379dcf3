import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { validateMessageText } from '../../../domain/message/messageText';
import { AnnouncedClassHeading } from '../../components/message/AnnouncedClassHeading';
import {
  Button,
  Card,
  DiscardGuard,
  EmptyMessage,
  FormField,
  Page,
  SubmitButton,
} from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';

export function AnnouncementFormScreen({ navigation, route }: ScreenProps<'AnnouncementForm'>) {
  const { sessionId } = route.params;
  const { t } = useLocalization();
  const { backend } = useServices();
  const { control, handleSubmit, formState } = useForm({ defaultValues: { text: '' } });
  const [requestId] = useState(backend.createMessageRequestId);
  const [isSent, setIsSent] = useState(false);
  const submission = useAction(() =>
    handleSubmit(async ({ text }) => {
      await backend.callFunction('sendAnnouncement', { sessionId, text, requestId });
      setIsSent(true);
    })(),
  );
  const title = t(sessionId ? 'teacher.announce' : 'message.announceToEveryone');
  useAnnouncement(isSent ? t('message.announcementSent') : undefined);

  function getErrorText(text: string) {
    const error = validateMessageText(text);
    return error && t(`refusal.${error}`);
  }

  if (isSent) {
    return (
      <Page
        title={title}
        footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
      >
        <EmptyMessage icon="check" title={t('message.announcementSent')} />
      </Page>
    );
  }
  return (
    <Page title={title} footer={<SubmitButton label={t('message.send')} action={submission} />}>
      <Card gap="lg">
        {sessionId !== undefined && <AnnouncedClassHeading sessionId={sessionId} />}
        <FormField
          control={control}
          name="text"
          validate={getErrorText}
          label={t('message.announcement')}
          icon="bullhorn-outline"
          hint={t(sessionId ? 'message.classHint' : 'message.everyoneHint')}
          multiline
        />
      </Card>
      <DiscardGuard hasUnsavedChanges={formState.isDirty} />
    </Page>
  );
}
