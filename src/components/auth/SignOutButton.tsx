import { useState } from 'react';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { Button, ConfirmDialog } from '../ui';

export function SignOutButton() {
  const { t } = useLocalization();
  const { backend } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="danger"
        icon="logout"
        label={t('more.signOut')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('more.signOutTitle')}
          message={t('more.signOutMessage')}
          confirmLabel={t('more.signOut')}
          onConfirm={() => void backend.signOut()}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
