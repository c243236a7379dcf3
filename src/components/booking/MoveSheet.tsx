import type { Booking } from '../../../domain/booking/booking';
import type { ClassSession } from '../../../domain/schedule/session';
import { useAction } from '../../hooks/useAction';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { colors } from '../../theme';
import { ClassHeading } from '../schedule/ClassHeading';
import { Callout, Sheet, SubmitButton, Text } from '../ui';
import { CancellationTerms } from './CancellationTerms';

interface Props {
  booking: Booking;
  target: ClassSession;
  needsRenewal: boolean;
  onMoved: () => void;
  onClose: () => void;
}

export function MoveSheet({ booking, target, needsRenewal, onMoved, onClose }: Props) {
  const { t } = useLocalization();
  const { backend } = useServices();
  const move = useAction(async () => {
    await backend.callFunction('moveBooking', { bookingId: booking.id, sessionId: target.id });
    onMoved();
  });

  return (
    <Sheet
      title={t('booking.moveTitle')}
      onClose={onClose}
      footer={<SubmitButton label={t('booking.moveBooking')} action={move} />}
    >
      <Text preset="overline" isMuted>
        {t('booking.moveFrom')}
      </Text>
      <ClassHeading summary={booking} showsDay />
      <Text preset="overline" color={colors.brand}>
        {t('booking.moveTo')}
      </Text>
      <ClassHeading summary={target} showsDay />
      <CancellationTerms start={target.start} />
      {needsRenewal && (
        <Callout
          tone="warning"
          text={`${t('booking.needsRenewal')}. ${t('booking.renewalRule')}`}
        />
      )}
    </Sheet>
  );
}
