import { useNavigation } from '@react-navigation/native';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import type { FamilyBooking } from '../../store/selectors/booking';
import { selectIsCarer } from '../../store/selectors/role';
import { tones } from '../../theme';
import { ChildBadge } from '../family/ChildBadge';
import { ClassHeading } from '../schedule/ClassHeading';
import { Badge, Card, Row, Touchable } from '../ui';
import { BookingActions } from './BookingActions';
import { RunningLateButton } from './RunningLateButton';

interface Props {
  booking: FamilyBooking;
  showsDay?: boolean;
}

export function BookingCard({ booking, showsDay }: Props) {
  const { t, formatDayAndTime } = useLocalization();
  const navigation = useNavigation();
  const isCarer = useAppSelector(selectIsCarer);
  const { sessionId, childId } = booking;

  return (
    <Card gap="sm">
      <Touchable
        disabled={isCarer}
        label={`${booking.title}, ${formatDayAndTime(booking.start)}`}
        onPress={() =>
          navigation.navigate('ClassDetail', { sessionId, childId })
        }
      >
        <ClassHeading summary={booking} showsDay={showsDay} />
      </Touchable>
      <Row gap="xs" isWrapping>
        <ChildBadge child={booking.child} />
        {booking.seriesId !== null && (
          <Badge
            icon="repeat"
            label={t('booking.everyWeek')}
            colorSet={tones.neutral}
          />
        )}
        {booking.needsRenewal && (
          <Badge
            icon="autorenew"
            label={t('booking.needsRenewal')}
            colorSet={tones.warning}
          />
        )}
        {booking.pendingAction && (
          <Badge
            icon="timer-sand"
            label={t(
              booking.pendingAction === 'book'
                ? 'booking.confirming'
                : 'booking.confirmingCancellation',
            )}
            colorSet={tones.info}
          />
        )}
      </Row>
      <RunningLateButton booking={booking} />
      {!isCarer && <BookingActions booking={booking} />}
    </Card>
  );
}
