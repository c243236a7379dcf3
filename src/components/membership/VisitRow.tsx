import { StyleSheet } from 'react-native';
import type { Booking } from '../../../domain/booking/booking';
import { useLocalization } from '../../hooks/useLocalization';
import { space, tones } from '../../theme';
import { ProgramDisc } from '../schedule/ProgramDisc';
import { Badge, Column, Row, Text } from '../ui';

export function VisitRow({ visit }: { visit: Booking }) {
  const { t, formatDayAndTime } = useLocalization();
  const absenceLabel = t(
    visit.isCancelledLate ? 'membership.cancelledLate' : 'membership.missed',
  );
  return (
    <Row style={styles.row}>
      <ProgramDisc programId={visit.programId} />
      <Column gap="xxs" isFlexible>
        <Text preset="cardTitle">{visit.title}</Text>
        <Row gap="sm" isWrapping>
          <Text preset="detail" isMuted>
            {formatDayAndTime(visit.start)}
          </Text>
          {visit.status === 'attended' ? (
            <Badge label={t('membership.attended')} colorSet={tones.success} />
          ) : (
            <Badge label={absenceLabel} colorSet={tones.neutral} />
          )}
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.md },
});
