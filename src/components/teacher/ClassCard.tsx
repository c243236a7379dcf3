import { useNavigation } from '@react-navigation/native';
import type { ClassSession } from '../../../domain/schedule/session';
import { useLocalization } from '../../hooks/useLocalization';
import { tones } from '../../theme';
import { ClassHeading } from '../schedule/ClassHeading';
import { Badge, Card, Row, Touchable } from '../ui';

export function ClassCard({ session }: { session: ClassSession }) {
  const { t, formatTimeRange, formatAgeRange } = useLocalization();
  const navigation = useNavigation();
  const occupancy = t('teacher.occupancy', { booked: session.booked, capacity: session.capacity });
  return (
    <Touchable
      label={[session.title, formatTimeRange(session), occupancy].join(', ')}
      onPress={() => navigation.navigate('Roster', { sessionId: session.id })}
    >
      <Card gap="sm">
        <ClassHeading summary={session} />
        <Row gap="sm" isWrapping>
          <Badge
            icon="account-multiple-outline"
            label={occupancy}
            colorSet={session.booked > 0 ? tones.info : tones.neutral}
          />
          <Badge label={formatAgeRange(session)} colorSet={tones.neutral} />
        </Row>
      </Card>
    </Touchable>
  );
}
