import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { selectUpcomingBookings } from '../../store/selectors/booking';
import { selectIsFamilyOwner } from '../../store/selectors/family';
import { Button, Callout, ConfirmDialog } from '../ui';

export function DeleteAccountButton() {
  const { t } = useLocalization();
  const { backend } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const bookingCount = useAppSelector(state =>
    selectIsFamilyOwner(state) ? selectUpcomingBookings(state).length : 0,
  );
  const deletion = useAction(async () => {
    await backend.callFunction('deleteAccount', { isConfirmed: true });
    await backend.signOut();
  });

  return (
    <>
      <Button
        variant="danger"
        icon="account-remove-outline"
        label={t('privacy.deleteAccount')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('privacy.deleteTitle')}
          message={t('privacy.deleteMessage')}
          confirmLabel={t('privacy.deleteAccount')}
          onConfirm={deletion}
          onDismiss={() => setIsConfirming(false)}
        >
          {bookingCount > 0 && (
            <Callout tone="warning" text={t('booking.willBeCancelled', { count: bookingCount })} />
          )}
        </ConfirmDialog>
      )}
    </>
  );
}
