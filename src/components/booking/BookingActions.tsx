import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { isUpcoming } from '../../../domain/booking/booking';
import { isMovable } from '../../../domain/booking/move';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import type { FamilyBooking } from '../../store/selectors/booking';
import { selectNow } from '../../store/selectors/device';
import { Button, Column, Row } from '../ui';
import { BuyPackageButton } from './BuyPackageButton';
import { CancelBookingDialog } from './CancelBookingDialog';

/** What a family can do with a confirmed booking before its class starts. */
export function BookingActions({ booking }: { booking: FamilyBooking }) {
  const { t, formatDayAndTime } = useLocalization();
  const isChangeable = useAppSelector(
    state => isUpcoming(booking, selectNow(state)) && !booking.pendingAction,
  );
  const [isCancelling, setIsCancelling] = useState(false);
  const canMove = useAppSelector(state => isMovable(booking, selectNow(state)));
  const navigation = useNavigation();
  if (!isChangeable) return null;

  const description = `${booking.child.name}, ${formatDayAndTime(booking.start)}`;

  return (
    <Column gap="sm">
      {booking.needsRenewal && <BuyPackageButton child={booking.child} />}
      <Row gap="sm" isWrapping>
        {canMove && (
          <Button
            variant="secondary"
            isCompact
            isGrowing
            label={t('booking.move')}
            spokenLabel={`${t('booking.move')}, ${description}`}
            onPress={() => navigation.navigate('MoveBooking', { bookingId: booking.id })}
          />
        )}
        <Button
          variant="danger"
          isCompact
          isGrowing
          label={t('booking.cancel')}
          spokenLabel={`${t('booking.cancel')}, ${description}`}
          onPress={() => setIsCancelling(true)}
        />
      </Row>
      {isCancelling && (
        <CancelBookingDialog booking={booking} onClose={() => setIsCancelling(false)} />
      )}
    </Column>
  );
}
