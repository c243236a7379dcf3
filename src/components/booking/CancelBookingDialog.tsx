import { isLateCancellation } from '../../../domain/booking/cancellation';
import { useAction } from '../../hooks/useAction';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import type { FamilyBooking } from '../../store/selectors/booking';
import { selectNow } from '../../store/selectors/device';
import { Callout, ConfirmDialog } from '../ui';

interface Props {
  booking: FamilyBooking;
  onClose: () => void;
}

export function CancelBookingDialog({ booking, onClose }: Props) {
  const { t, formatDayAndTime } = useLocalization();
  const { backend } = useServices();
  const isLate = useAppSelector(state => isLateCancellation(booking.start, selectNow(state)));
  const cancellation = useAction(async () => {
    await backend.callFunction('cancelBooking', { bookingId: booking.id, isFreeExpected: !isLate });
    onClose();
  });

  return (
    <ConfirmDialog
      title={t('booking.cancelTitle')}
      message={[booking.child.name, booking.title, formatDayAndTime(booking.start)].join(' · ')}
      confirmLabel={t(isLate ? 'booking.cancelAnyway' : 'booking.cancelBooking')}
      dismissLabel={t('booking.keep')}
      onConfirm={cancellation}
      onDismiss={onClose}
    >
      {isLate ? (
        <Callout tone="warning" text={t('booking.lateWarning')} />
      ) : (
        <Callout tone="success" text={t('booking.cancellationIsFree')} />
      )}
    </ConfirmDialog>
  );
}
