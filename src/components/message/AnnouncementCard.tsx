import type { Announcement } from '../../../domain/message/message';
import { useLocalization } from '../../hooks/useLocalization';
import { tones } from '../../theme';
import { Badge, Card, IconDisc, Row, Text } from '../ui';

interface Props {
  announcement: Announcement;
  isNew: boolean;
}

export function AnnouncementCard({ announcement, isNew }: Props) {
  const { t, formatDayAndTime } = useLocalization();
  return (
    <Card gap="sm">
      <Row gap="sm">
        <IconDisc name="bullhorn-outline" size={28} colorSet={tones.warning} />
        <Text preset="label" isMuted>
          {formatDayAndTime(announcement.createdAt)}
        </Text>
        {isNew && <Badge label={t('notice.new')} colorSet={tones.brand} />}
      </Row>
      <Text selectable>{announcement.text}</Text>
    </Card>
  );
}
