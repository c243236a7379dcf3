import {
  getFreeCancellationDeadline,
  isLateCancellation,
} from '../../../domain/booking/cancellation';
import {
  formatCenterTime,
  getCenterDay,
  type Instant,
} from '../../../domain/time';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { selectNow } from '../../store/selectors/device';
import { colors } from '../../theme';
import { Fact } from '../ui';

export function CancellationTerms({ start }: { start: Instant }) {
  const { t, formatDate } = useLocalization();
  const isLate = useAppSelector(state =>
    isLateCancellation(start, selectNow(state)),
  );
  const deadline = getFreeCancellationDeadline(start);

  if (isLate)
    return (
      <Fact
        icon="timer-alert-outline"
        color={colors.warning}
        text={t('booking.freeCancellationEnded')}
      />
    );
  return (
    <Fact
      icon="timer-outline"
      text={t('booking.freeCancellationUntil', {
        time: formatCenterTime(deadline),
        date: formatDate(getCenterDay(deadline)),
      })}
    />
  );
}
