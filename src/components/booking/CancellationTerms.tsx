import {
  getFreeCancellationDeadline,
  isLateCancellation,
} from '../../../domain/booking/cancellation';
import { formatCenterTime, getCenterDay, type Instant } from '../../../domain/time';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { selectNow, selectToday } from '../../store/selectors/device';
import { colors } from '../../theme';
import { Fact } from '../ui';

export function CancellationTerms({ start }: { start: Instant }) {
  const { t, formatDate } = useLocalization();
  const isLate = useAppSelector(state => isLateCancellation(start, selectNow(state)));
  const hasStarted = useAppSelector(state => start <= selectNow(state));
  const deadline = getFreeCancellationDeadline(start);
  const deadlineDay = getCenterDay(deadline);
  const isDeadlineToday = useAppSelector(selectToday) === deadlineDay;

  if (hasStarted) return null;
  if (isLate) {
    return (
      <Fact
        icon="timer-alert-outline"
        color={colors.warning}
        text={t('booking.freeCancellationEnded')}
      />
    );
  }
  return (
    <Fact
      icon="timer-outline"
      text={t(isDeadlineToday ? 'booking.freeCancellationToday' : 'booking.freeCancellationUntil', {
        time: formatCenterTime(deadline),
        date: formatDate(deadlineDay),
      })}
    />
  );
}
