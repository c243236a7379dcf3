import { useNavigation } from '@react-navigation/native';
import { useLocalization } from '../../hooks/useLocalization';
import type { FamilyNotice } from '../../store/selectors/notice';
import { tones } from '../../theme';
import { ChildBadge } from '../family/ChildBadge';
import { Badge, Card, Column, IconDisc, Row, Text, Touchable } from '../ui';
import { describeNotice, NOTICE_STYLES } from './describeNotice';

interface Props {
  notice: FamilyNotice;
  isNew: boolean;
}

export function NoticeCard({ notice, isNew }: Props) {
  const localization = useLocalization();
  const { t, formatDayAndTime } = localization;
  const navigation = useNavigation();
  const { icon, tone } = NOTICE_STYLES[notice.kind];
  const title = t(`notice.titles.${notice.kind}`);
  const classLine =
    'sessionId' in notice ? [`${notice.title} · ${formatDayAndTime(notice.start)}`] : [];
  const lines = [...classLine, describeNotice(notice, localization)];

  function openSubject() {
    const { childId } = notice;
    if ('sessionId' in notice && notice.kind !== 'renewal_needed') {
      navigation.navigate('ClassDetail', { sessionId: notice.sessionId, childId });
    } else if ('invoiceId' in notice) {
      navigation.navigate('Invoice', { invoiceId: notice.invoiceId });
    } else if (notice.kind === 'request_answered') {
      navigation.navigate('PaymentHistory');
    } else {
      navigation.navigate('BuyPackage', { childId });
    }
  }

  return (
    <Touchable label={[title, notice.child.name, ...lines].join(', ')} onPress={openSubject}>
      <Card>
        <Row align="flex-start">
          <IconDisc name={icon} colorSet={tones[tone]} />
          <Column gap="xs" isFlexible>
            <Text preset="cardTitle">{title}</Text>
            {lines.map(line => (
              <Text key={line} preset="detail" isMuted>
                {line}
              </Text>
            ))}
            <Row gap="sm" isWrapping>
              <ChildBadge child={notice.child} />
              {isNew && <Badge label={t('notice.new')} colorSet={tones.brand} />}
              <Text preset="caption" isMuted>
                {formatDayAndTime(notice.createdAt)}
              </Text>
            </Row>
          </Column>
        </Row>
      </Card>
    </Touchable>
  );
}
