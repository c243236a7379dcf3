import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { Button, ConfirmDialog } from '../ui';

export function RevokeLinkButton() {
  const { t } = useLocalization();
  const { backend } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const revocation = useAction(async () => {
    await backend.callFunction('revokeCalendarLink', {});
    setIsConfirming(false);
  });

  return (
    <>
      <Button
        variant="danger"
        isCompact
        icon="link-variant-off"
        label={t('calendar.revoke')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('calendar.revokeTitle')}
          message={t('calendar.revokeMessage')}
          confirmLabel={t('calendar.revokeConfirm')}
          onConfirm={revocation}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
