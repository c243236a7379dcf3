import { memo } from 'react';
import { shallowEqual } from 'react-redux';
import type { ClassSession } from '../../../domain/schedule/session';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { selectBookedChildrenBySession } from '../../store/selectors/booking';
import { tones } from '../../theme';
import { ChildBadge } from '../family/ChildBadge';
import { Badge, Card, Row, Touchable } from '../ui';
import { ClassHeading } from './ClassHeading';
import { describePlaces } from './describePlaces';
import { describeSession } from './describeSession';

interface Props {
  session: ClassSession;
  onPress: (sessionId: string) => void;
}

export const SessionCard = memo(function SessionCard({
  session,
  onPress,
}: Props) {
  const localization = useLocalization();
  const bookedChildren = useAppSelector(
    state => selectBookedChildrenBySession(state)[session.id],
    shallowEqual,
  );
  return (
    <Touchable
      label={describeSession(session, bookedChildren, localization)}
      onPress={() => onPress(session.id)}
    >
      <Card gap="sm">
        <ClassHeading summary={session} />
        <Row gap="sm" isWrapping>
          <Badge {...describePlaces(session, localization.t)} />
          <Badge
            label={localization.formatAgeRange(session)}
            colorSet={tones.neutral}
          />
          {bookedChildren?.map(child => (
            <ChildBadge key={child.id} child={child} />
          ))}
        </Row>
      </Card>
    </Touchable>
  );
});
