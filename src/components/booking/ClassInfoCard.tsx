import { StyleSheet, View } from 'react-native';
import type { ClassSession } from '../../../domain/schedule/session';
import { Scene } from '../../assets/scenes/Scene';
import { usePlacesLabel } from '../../hooks/schedule/usePlacesLabel';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { selectRoomName } from '../../store/selectors/schedule';
import { programColors, radii, space, tones } from '../../theme';
import { PROGRAM_ICONS } from '../schedule/programIcons';
import { Badge, Card, Column, Fact, Row, Text } from '../ui';

export function ClassInfoCard({ session }: { session: ClassSession }) {
  const { t, formatDay, formatTimeRange, formatAgeRange } = useLocalization();
  const roomName = useAppSelector(state =>
    selectRoomName(state, session.roomId),
  );
  const places = usePlacesLabel(session);
  const { programId } = session;

  return (
    <Card>
      <View
        style={[
          styles.band,
          { backgroundColor: programColors[programId].wash },
        ]}
      >
        <Scene name={programId} height={108} />
      </View>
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
          <Fact
            icon="door-open"
            text={t('schedule.room', { name: roomName })}
          />
        )}
      </Column>
      {session.description !== '' && (
        <Text preset="detail">{session.description}</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  band: {
    marginTop: -space.lg,
    marginHorizontal: -space.lg,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
});
