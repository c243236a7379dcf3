import { canReportRunningLate, type Booking } from '../../../domain/booking/booking';
import { useAction } from '../../hooks/useAction';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { selectNow } from '../../store/selectors/device';
import { Callout, SubmitButton } from '../ui';

export function RunningLateButton({ booking }: { booking: Booking }) {
  const { t } = useLocalization();
  const { backend } = useServices();
  const isAvailable = useAppSelector(state => canReportRunningLate(booking, selectNow(state)));
  const report = useAction(() =>
    backend.callFunction('reportRunningLate', { bookingId: booking.id }),
  );

  if (!isAvailable) return null;
  if (booking.isRunningLate) return <Callout tone="success" text={t('booking.runningLateSent')} />;
  return (
    <SubmitButton
      variant="secondary"
      isCompact
      icon="run-fast"
      label={t('booking.runningLate')}
      action={report}
    />
  );
}
