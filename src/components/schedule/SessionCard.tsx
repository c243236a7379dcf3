import { memo } from 'react';
import type { ClassSession } from '../../../domain/schedule/session';
import { useSessionStatus } from '../../hooks/schedule/useSessionStatus';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { selectNow } from '../../store/selectors/device';
import { tones } from '../../theme';
import { ChildBadge } from '../family/ChildBadge';
import { Badge, Card, Row, Touchable } from '../ui';
import { ClassHeading } from './ClassHeading';

interface Props {
  session: ClassSession;
  onPress: (sessionId: string) => void;
}

export const SessionCard = memo(function SessionCard({ session, onPress }: Props) {
  const { formatAgeRange } = useLocalization();
  const { places, bookedChildren, spokenLabel } = useSessionStatus(session);
  const hasStarted = useAppSelector(state => session.start <= selectNow(state));
  return (
    <Touchable label={spokenLabel} onPress={() => onPress(session.id)}>
      <Card gap="sm">
        <ClassHeading summary={session} />
        <Row gap="sm" isWrapping>
          <Badge label={places.label} colorSet={hasStarted ? tones.neutral : places.colorSet} />
          <Badge label={formatAgeRange(session)} colorSet={tones.neutral} />
          {bookedChildren?.map(child => (
            <ChildBadge key={child.id} child={child} />
          ))}
        </Row>
      </Card>
    </Touchable>
  );
});
