import { useState } from 'react';
import type { Message } from '../../../domain/message/message';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { Callout, Sheet, SubmitButton, Text } from '../ui';
import { getDisplayName } from './getDisplayName';

interface Props {
  message: Message;
  isReportable: boolean;
  onClose: () => void;
}

function ReportAction({ messageId }: { messageId: string }) {
  const { t } = useLocalization();
  const { backend } = useServices();
  const [isReported, setIsReported] = useState(false);
  const submission = useAction(async () => {
    await backend.callFunction('reportMessage', { messageId });
    setIsReported(true);
  });
  useAnnouncement(isReported ? t('message.reportSent') : undefined);

  if (isReported) return <Callout tone="success" text={t('message.reportSent')} />;
  return (
    <>
      <SubmitButton
        variant="danger"
        icon="flag-outline"
        label={t('message.report')}
        action={submission}
      />
      <Text preset="caption" isMuted isCentered>
        {t('message.reportHint')}
      </Text>
    </>
  );
}

/** One message, with text that can be selected and copied. */
export function MessageSheet({ message, isReportable, onClose }: Props) {
  const { t, formatDayAndTime } = useLocalization();
  return (
    <Sheet
      title={getDisplayName(message.authorName, message.side, t)}
      onClose={onClose}
      footer={isReportable ? <ReportAction messageId={message.id} /> : undefined}
    >
      <Text preset="caption" isMuted>
        {formatDayAndTime(message.createdAt)}
      </Text>
      <Text selectable>{message.text}</Text>
    </Sheet>
  );
}
