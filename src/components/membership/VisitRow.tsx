import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import type { Booking } from '../../../domain/booking/booking';
import { useLocalization } from '../../hooks/useLocalization';
import { colors, space, tones } from '../../theme';
import { RateVisitButton } from '../review/RateVisitButton';
import { ProgramDisc } from '../schedule/ProgramDisc';
import { Badge, Column, Icon, Row, Text, Touchable } from '../ui';

function getStatusKey({ status, isCancelledLate }: Booking) {
  if (status === 'attended') return 'membership.attended';
  return isCancelledLate ? 'membership.cancelledLate' : 'membership.missed';
}

export function VisitBadge({ visit }: { visit: Booking }) {
  const { t } = useLocalization();
  return (
    <Badge
      label={t(getStatusKey(visit))}
      colorSet={visit.status === 'attended' ? tones.success : tones.neutral}
    />
  );
}

export function VisitRow({ visit }: { visit: Booking }) {
  const { t, formatDayAndTime } = useLocalization();
  const navigation = useNavigation();
  const time = formatDayAndTime(visit.start);
  const status = t(getStatusKey(visit));

  return (
    <Column gap="sm" style={styles.row}>
      <Touchable
        label={[visit.title, time, status].join(', ')}
        onPress={() => navigation.navigate('Visit', { bookingId: visit.id })}
      >
        <Row>
          <ProgramDisc programId={visit.programId} />
          <Column gap="xxs" isFlexible>
            <Text preset="cardTitle">{visit.title}</Text>
            <Row gap="sm" isWrapping>
              <Text preset="detail" isMuted>
                {time}
              </Text>
              <VisitBadge visit={visit} />
            </Row>
          </Column>
          <Icon name="chevron-right" color={colors.control} />
        </Row>
      </Touchable>
      <RateVisitButton visit={visit} />
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.md } });
