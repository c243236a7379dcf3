import { useNavigation } from '@react-navigation/native';
import { addDays, getCenterDay } from '../../../domain/time';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import type { FamilyBooking } from '../../store/selectors/booking';
import { selectToday } from '../../store/selectors/device';
import { selectIsCarer } from '../../store/selectors/role';
import { tones } from '../../theme';
import { ClassHeading } from '../schedule/ClassHeading';
import { Badge, Card, Row, Touchable } from '../ui';
import { BookingActions } from './BookingActions';
import { CancellationTerms } from './CancellationTerms';
import { RunningLateButton } from './RunningLateButton';

interface Props {
  booking: FamilyBooking;
  showsDay?: boolean;
}

function BookingBadges({ booking }: { booking: FamilyBooking }) {
  const { t } = useLocalization();
  const { seriesId, needsRenewal, pendingAction } = booking;
  if (seriesId === null && !needsRenewal && !pendingAction) return null;
  return (
    <Row gap="xs" isWrapping>
      {seriesId !== null && (
        <Badge icon="repeat" label={t('booking.everyWeek')} colorSet={tones.neutral} />
      )}
      {needsRenewal && (
        <Badge icon="autorenew" label={t('booking.needsRenewal')} colorSet={tones.warning} />
      )}
      {pendingAction && (
        <Badge
          icon="timer-sand"
          label={t(
            pendingAction === 'book' ? 'booking.confirming' : 'booking.confirmingCancellation',
          )}
          colorSet={tones.info}
        />
      )}
    </Row>
  );
}

export function BookingCard({ booking, showsDay }: Props) {
  const { formatDayAndTime } = useLocalization();
  const navigation = useNavigation();
  const isCarer = useAppSelector(selectIsCarer);
  const today = useAppSelector(selectToday);
  const isSoon = getCenterDay(booking.start) <= addDays(today, 1);
  const { sessionId, childId } = booking;

  return (
    <Card gap="sm">
      <Touchable
        disabled={isCarer}
        label={`${booking.title}, ${formatDayAndTime(booking.start)}`}
        onPress={() => navigation.navigate('ClassDetail', { sessionId, childId })}
      >
        <ClassHeading summary={booking} showsDay={showsDay} child={booking.child} />
      </Touchable>
      <BookingBadges booking={booking} />
      <RunningLateButton booking={booking} />
      {!isCarer && isSoon && <CancellationTerms start={booking.start} />}
      {!isCarer && <BookingActions booking={booking} />}
    </Card>
  );
}
