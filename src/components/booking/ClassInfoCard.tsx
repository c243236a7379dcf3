import { useWindowDimensions } from 'react-native';
import type { ClassSession } from '../../../domain/schedule/session';
import { usePlacesLabel } from '../../hooks/schedule/usePlacesLabel';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { selectRoomName } from '../../store/selectors/schedule';
import { programColors, tones } from '../../theme';
import { SceneCard } from '../center/SceneCard';
import { PROGRAM_ICONS } from '../schedule/programIcons';
import { Badge, Card, Column, Fact, Row } from '../ui';

/** In a shorter window the scene would push the choice of child off the screen. */
const MIN_HEIGHT_FOR_SCENE = 720;

export function ClassInfoCard({ session }: { session: ClassSession }) {
  const { t, formatDay, formatTimeRange, formatAgeRange } = useLocalization();
  const roomName = useAppSelector(state => selectRoomName(state, session.roomId));
  const places = usePlacesLabel(session);
  const { height, fontScale } = useWindowDimensions();
  const { programId } = session;

  const facts = (
    <>
      <Row gap="sm" isWrapping>
        <Badge
          icon={PROGRAM_ICONS[programId]}
          label={t(`schedule.programs.${programId}`)}
          colorSet={programColors[programId]}
        />
        <Badge label={formatAgeRange(session)} colorSet={tones.neutral} />
        {!session.isCancelled && <Badge {...places} />}
      </Row>
      <Column gap="xs">
        <Fact
          icon="clock-outline"
          text={`${formatDay(session.day)}, ${formatTimeRange(session)}`}
        />
        <Fact icon="account-heart-outline" text={session.teacherName} />
        {roomName !== undefined && (
          <Fact icon="door-open" text={t('schedule.room', { name: roomName })} />
        )}
      </Column>
    </>
  );
  if (height < MIN_HEIGHT_FOR_SCENE * fontScale) return <Card>{facts}</Card>;
  return (
    <SceneCard programId={programId} sceneHeight={108}>
      {facts}
    </SceneCard>
  );
}
