import { useNavigation } from '@react-navigation/native';
import { getOppositeSide, type MessageReport } from '../../../domain/message/message';
import { useAction } from '../../hooks/useAction';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { Button, Card, Column, Fact, SubmitButton, Text } from '../ui';
import { getDisplayName } from './getDisplayName';

export function MessageReportCard({ report }: { report: MessageReport }) {
  const { t, formatDayAndTime } = useLocalization();
  const { backend } = useServices();
  const navigation = useNavigation();
  const resolution = useAction(() =>
    backend.callFunction('resolveMessageReport', { reportId: report.id }),
  );

  function openDeskThread() {
    navigation.navigate('Thread', {
      parentId: report.parentId,
      teacherId: null,
      title: getDisplayName(report.parentName, 'family', t),
    });
  }

  return (
    <Card>
      <Column gap="none">
        <Text preset="cardTitle">{getDisplayName(report.authorName, report.side, t)}</Text>
        <Text preset="caption" isMuted>
          {formatDayAndTime(report.sentAt)}
        </Text>
      </Column>
      <Text selectable>{report.text}</Text>
      <Fact
        icon="flag-outline"
        text={t('message.reportedBy', {
          name: getDisplayName(report.reporterName, getOppositeSide(report.side), t),
          time: formatDayAndTime(report.createdAt),
        })}
      />
      {report.status === 'open' && (
        <SubmitButton
          variant="secondary"
          isCompact
          icon="check"
          label={t('message.resolve')}
          action={resolution}
        />
      )}
      <Button
        variant="plain"
        isCompact
        icon="message-outline"
        label={t('message.writeToFamily')}
        onPress={openDeskThread}
      />
    </Card>
  );
}
