import { useState } from 'react';
import { isUpcoming } from '../../../domain/booking/booking';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import type { FamilyBooking } from '../../store/selectors/booking';
import { selectNow } from '../../store/selectors/device';
import { Button, Column, Row } from '../ui';
import { BuyPackageButton } from './BuyPackageButton';
import { CancelBookingDialog } from './CancelBookingDialog';
import { CancellationTerms } from './CancellationTerms';

/** What a family can do with a confirmed booking before its class starts. */
export function BookingActions({ booking }: { booking: FamilyBooking }) {
  const { t, formatDayAndTime } = useLocalization();
  const isChangeable = useAppSelector(
    state => isUpcoming(booking, selectNow(state)) && !booking.pendingAction,
  );
  const [isCancelling, setIsCancelling] = useState(false);
  if (!isChangeable) return null;

  return (
    <Column gap="sm">
      <CancellationTerms start={booking.start} />
      <Row gap="sm" isWrapping>
        {booking.needsRenewal && <BuyPackageButton child={booking.child} />}
        <Button
          variant="danger"
          isCompact
          label={t('booking.cancel')}
          spokenLabel={[
            t('booking.cancel'),
            booking.child.name,
            formatDayAndTime(booking.start),
          ].join(', ')}
          onPress={() => setIsCancelling(true)}
        />
      </Row>
      {isCancelling && (
        <CancelBookingDialog
          booking={booking}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </Column>
  );
}
